import {
  filterMentionCandidates,
  findEditEnd,
  findMentionQuery,
  resolveMentions,
} from './mentions';
import { isRightToLeft, splitIntoSegments } from './textSegments';

const members = ['Zoë Ann Lee', 'Мария', '李明', 'Ann', 'Ann Marie', 'C++ (Ops)'].map(
  displayName => ({ id: `id of ${displayName}`, displayName }),
);

const listNames = users => users.map(user => user.displayName);

it.each([
  ['@zoe a', ['Zoë Ann Lee']],
  ['Hi @lee', ['Zoë Ann Lee']],
  ['@ма', ['Мария']],
  ['你好＠李', ['李明']],
  ['@Мария ', []],
  ['mail@ann', []],
  ['meet @ ann', []],
])('offers the right members for "%s"', (text, expectedNames) => {
  const mention = findMentionQuery(text, text.length);

  expect(mention ? listNames(filterMentionCandidates(members, mention.query)) : []).toEqual(
    expectedNames,
  );
});

it.each([
  ['@Ann Marie, hi', ['Ann Marie']],
  ['@ann and @Ann', ['Ann']],
  ['@李明你好', ['李明']],
  ['@C++ (Ops)', ['C++ (Ops)']],
  ['@Annabel', []],
])('resolves the mentions in "%s"', (text, expectedNames) => {
  expect(listNames(resolveMentions(text, [], members))).toEqual(expectedNames);
});

it('mentions the picked one of two members with the same name', () => {
  const pickedUser = { id: 'second Ann', displayName: 'Ann' };

  expect(resolveMentions('@Ann', [pickedUser], [...members, pickedUser])).toEqual([pickedUser]);
});

it('drops a picked mention whose text was deleted', () => {
  expect(resolveMentions('Hello', [members[0]], members)).toEqual([]);
});

it('splits text into mentions, links and plain text', () => {
  expect(splitIntoSegments('@Ann see example.com/@Ann.', ['Ann'])).toEqual([
    { text: '@Ann', isMention: true },
    { text: ' see ' },
    { text: 'example.com/@Ann', url: 'https://example.com/@Ann' },
    { text: '.' },
  ]);
});

it('does not link a local file', () => {
  expect(splitIntoSegments('file:///data/app', [])).toEqual([{ text: 'file:///data/app' }]);
});

it.each([
  ['@', '@李', 2],
  ['Hi @ there', 'Hi @ма there', 6],
  ['@An', '@Ann', 4],
  ['@Ann, hi', '@An, hi', 3],
])('finds the cursor after "%s" becomes "%s"', (previousText, text, expectedIndex) => {
  expect(findEditEnd(previousText, text)).toBe(expectedIndex);
});

it.each([
  ['18:00 نلتقي عند Gate B', true],
  ['שלום', true],
  ['The sign says خروج', false],
  ['👍', false],
])('reports %j as right-to-left: %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
