import { act, render, screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../../../test/createTestRuntime';
import { testRoom } from '../../../../../test/fixtures';
import { AppProviders } from '../../../../app/AppProviders';
import { userBlocked } from '../../../base/blocks/blocksSlice';
import { RoomContext } from '../../../base/rooms/RoomContext';
import { QuestionList } from './QuestionList';

const author = { id: 'author', displayName: 'Theo', avatarUrl: null };
const question = {
  id: 'question',
  roomId: testRoom.id,
  authorId: author.id,
  author,
  text: 'Want cheap tickets?',
  upvoteCount: 0,
  upvoted: false,
  answered: false,
  createdAt: new Date().toISOString(),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('hides the question of a blocked person', async () => {
  const runtime = await createTestRuntime(
    {},
    { [`GET /rooms/${testRoom.id}/questions`]: { items: [question], nextCursor: null } },
  );
  render(
    <AppProviders {...runtime}>
      <RoomContext value={testRoom}>
        <QuestionList />
      </RoomContext>
    </AppProviders>,
  );
  await screen.findByText(question.text);

  act(() => void runtime.store.dispatch(userBlocked(author)));

  expect(screen.queryByText(question.text)).toBeNull();
});
