import { createTestRuntime } from '../../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { api } from '../../../api/generated';
import { screenFocused } from '../../notifications/notificationsSlice';

const roomId = testRoom.id;
const quiz = {
  id: 'quiz-1',
  roomId,
  question: 'Which exit?',
  options: ['Gate A', 'Gate C'],
  isQuiz: true,
  isClosed: false,
};
const closedQuiz = { ...quiz, isClosed: true, correctIndex: 1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function getToastAfterUpdate(screenName, cachedPolls, updatedPoll) {
  const { store } = await createTestRuntime(
    {},
    { [`GET /rooms/${roomId}/polls`]: { items: cachedPolls, nextCursor: null } },
  );
  await store.dispatch(api.endpoints.polls.initiate(roomId));
  store.dispatch(screenFocused({ name: screenName, roomId }));
  const event = { type: 'poll.updated', roomId, polls: [updatedPoll], deletedIds: [] };
  FakeWebSocket.getLatest().receive(event);
  await jest.advanceTimersByTimeAsync(0);
  return store.getState().toast.message;
}

it.each([
  ['PodiumFullScreen', 'New quiz: Which exit?'],
  ['Live', ''],
])('announces a new quiz on the %s screen with "%s"', async (screenName, expectedMessage) => {
  expect(await getToastAfterUpdate(screenName, [], quiz)).toBe(expectedMessage);
});

it.each([
  [1, 'You got it right. The answer: Gate C'],
  [0, 'Not this time. The answer: Gate C'],
  [null, ''],
])('announces the result of option %s with "%s"', async (ownOptionIndex, expectedMessage) => {
  const cachedPolls = [{ ...quiz, ownOptionIndex }];

  expect(await getToastAfterUpdate('Live', cachedPolls, closedQuiz)).toBe(expectedMessage);
});

it("ignores a poll of an unloaded page, which has the viewer's vote", async () => {
  const firstPage = { items: [{ ...quiz, createdAt: '2027-01-02T00:00:00Z' }], nextCursor: 'next' };
  const { store } = await createTestRuntime({}, { [`GET /rooms/${roomId}/polls`]: firstPage });
  await store.dispatch(api.endpoints.polls.initiate(roomId));
  const polls = [{ ...quiz, id: 'quiz-0', createdAt: '2027-01-01T00:00:00Z' }];

  FakeWebSocket.getLatest().receive({ type: 'poll.updated', roomId, polls, deletedIds: [] });
  await jest.advanceTimersByTimeAsync(0);

  expect(api.endpoints.polls.select(roomId)(store.getState()).data.pages).toEqual([firstPage]);
});
