import { act, render, renderHook, screen } from '@testing-library/react-native';

import { createChatResponses, createTestMessage } from '../../../test/chatFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom } from '../../../test/fixtures';
import { AppProviders } from '../../app/AppProviders';
import { blockUser } from '../base/blocks/blockThunks';
import { selectVisibleMeetPins } from '../map/mapSelectors';
import { meetPinCreated } from '../map/mapSlice';
import { selectMessages } from './chatSelectors';
import { MessageQuote } from './components/message/MessageQuote';
import { useTypingLabel } from './hooks/useTypingLabel';
import { MessageCommandsContext } from './MessageCommandsContext';

const roomId = testRoom.id;
const BLOCKED_USER = createTestMessage(1).author;
const createAnswer = (sequence, askerId) =>
  createTestMessage(sequence, { authorId: 'assistant', author: null, askerId });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(500));

async function startApp(messages = []) {
  const responses = {
    ...createChatResponses(messages),
    [`PUT /me/blocks/${BLOCKED_USER.id}`]: null,
    'GET /notifications': { items: [] },
  };
  const runtime = await createTestRuntime({}, responses);
  await advanceTime();
  return {
    ...runtime,
    responses,
    wrapper: ({ children }) => <AppProviders {...runtime}>{children}</AppProviders>,
    async addBlock() {
      await act(() => runtime.store.dispatch(blockUser(BLOCKED_USER)));
      await advanceTime();
    },
  };
}

it("hides a blocked user's messages and the assistant's answers to them", async () => {
  const app = await startApp([
    createTestMessage(1),
    createAnswer(2, BLOCKED_USER.id),
    createAnswer(3, 'user-3'),
  ]);

  await app.addBlock();

  expect(selectMessages(app.store.getState(), roomId)).toMatchObject([{ sequence: 3 }]);
});

it.each([
  ['message', createTestMessage(1)],
  ['answer', createAnswer(1, BLOCKED_USER.id)],
])("hides the quote of a blocked user's %s", async (_kind, quote) => {
  const { addBlock, wrapper } = await startApp();
  await addBlock();

  render(
    <MessageCommandsContext value={{}}>
      <MessageQuote entry={createTestMessage(2, { authorId: 'user-3', quote })} />
    </MessageCommandsContext>,
    { wrapper },
  );

  expect(screen.getByText('A message from someone you blocked')).toBeOnTheScreen();
});

it('reloads the reaction counts that the phone had stored', async () => {
  const message = createTestMessage(1, { authorId: 'user-3' });
  const app = await startApp([{ ...message, reactions: [{ emoji: '👎', count: 1 }] }]);
  app.dependencies.http.request.mockClear();
  Object.assign(app.responses, createChatResponses([message]));

  await app.addBlock();

  expect(app.dependencies.http.request).toHaveBeenCalledWith({
    url: `/rooms/${roomId}/chat`,
    params: { lastEventId: null },
  });
  expect(selectMessages(app.store.getState(), roomId)).toMatchObject([{ reactions: [] }]);
});

it('does not say that a blocked user is typing', async () => {
  const { addBlock, wrapper } = await startApp([createTestMessage(1)]);
  FakeWebSocket.getLatest().receive({ type: 'chat.typing', roomId, userId: BLOCKED_USER.id });
  const { result } = renderHook(() => useTypingLabel(testRoom), { wrapper });
  expect(result.current).toBe('Maya is typing…');

  await addBlock();

  expect(result.current).toBeUndefined();
});

it("hides a blocked user's meet pin", async () => {
  const { store, addBlock } = await startApp();
  store.dispatch(meetPinCreated({ id: 'pin-1', roomId, creatorId: BLOCKED_USER.id }));
  store.dispatch(meetPinCreated({ id: 'pin-2', roomId, creatorId: 'user-3' }));

  await addBlock();

  expect(selectVisibleMeetPins(store.getState(), roomId)).toMatchObject([{ id: 'pin-2' }]);
});

it('withdraws the notifications that the server no longer lists', async () => {
  const app = await startApp();
  const { notificationDisplay } = app.dependencies.services;
  await notificationDisplay.show({ id: 'notification-1', kind: 'meet_pin', roomId }, 60_000);

  await app.addBlock();

  expect(await notificationDisplay.listShown()).toEqual([]);
});
