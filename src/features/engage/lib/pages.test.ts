import { listItems } from '../../../api/pagination';
import { mergeItems } from './pages';

function createPages() {
  return { pages: [{ items: [{ id: 'first', upvoteCount: 1, upvoted: true }] }] };
}

it("keeps the viewer's own fields when a room-wide update arrives", () => {
  const data = createPages();

  mergeItems(data, [{ id: 'first', upvoteCount: 2 }], [], () => ({ upvoted: false }));

  expect(listItems(data)).toEqual([{ id: 'first', upvoteCount: 2, upvoted: true }]);
});

it('removes a deleted item', () => {
  const data = createPages();

  mergeItems(data, [], ['first'], () => ({ upvoted: false }));

  expect(listItems(data)).toEqual([]);
});

it('lists an item that is in two pages once', () => {
  expect(listItems({ pages: [...createPages().pages, ...createPages().pages] })).toHaveLength(1);
});
