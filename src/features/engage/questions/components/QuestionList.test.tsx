import { act, render, screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../../../test/FakeWebSocket';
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

async function renderQuestions(upvotedIds = []) {
  const runtime = await createTestRuntime(
    {},
    {
      [`GET /rooms/${testRoom.id}/questions`]: { items: [question], nextCursor: null, upvotedIds },
    },
  );
  render(
    <AppProviders {...runtime}>
      <RoomContext value={testRoom}>
        <QuestionList />
      </RoomContext>
    </AppProviders>,
  );
  await screen.findByText(question.text);
  return runtime;
}

it("shows the viewer's upvote on a question that an event brings from another page", async () => {
  await renderQuestions(['other-question']);
  const questions = [{ ...question, id: 'other-question', text: 'Parking?', upvoted: undefined }];

  await act(async () =>
    FakeWebSocket.getLatest().receive({
      type: 'qa.updated',
      roomId: testRoom.id,
      questions,
      deletedIds: [],
    }),
  );

  expect(await screen.findByLabelText(/^Upvote Parking/)).toBeChecked();
});

it('hides the question of a blocked person', async () => {
  const runtime = await renderQuestions();

  act(() => void runtime.store.dispatch(userBlocked(author)));

  expect(screen.queryByText(question.text)).toBeNull();
});
