import { act, render, screen } from '@testing-library/react-native';

import { createChatResponses } from '../../test/chatFixtures';
import { createTestRuntime, mockService } from '../../test/createTestRuntime';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom, testUser } from '../../test/fixtures';
import { api } from '../api/generated';
import { draftChanged, selectDraft } from '../features/chat/draftsSlice';
import { sendDraft } from '../features/chat/messageThunks';
import { SignOutBanner } from '../screens/auth/components/SignOutBanner';
import { AppProviders } from './AppProviders';

const roomId = testRoom.id;
const draft = { text: 'Meet at', files: [{ key: 'plan', name: 'plan.pdf' }] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const flushListeners = () => act(() => jest.advanceTimersByTimeAsync(500));

/** The server ends a session that has an unsent message and a draft, and the app restarts. */
async function restartAfterSignOut(reason, nextUser = testUser) {
  const fileStore = mockService({ listKeys: async () => ['plan'] });
  const { store, dependencies } = await createTestRuntime({ fileStore }, createChatResponses());
  await flushListeners();
  store.dispatch(draftChanged({ roomId, text: 'On my way' }));
  store.dispatch(sendDraft(roomId, []));
  store.dispatch(draftChanged({ roomId, ...draft }));
  fileStore.deleteFile.mockClear();
  FakeWebSocket.getLatest().receive({ type: 'connection.closing', reason });
  await flushListeners();

  const { storage, secureStorage } = dependencies.services;
  return createTestRuntime(
    { storage, secureStorage, fileStore },
    { ...createChatResponses(), 'POST /auth/verify': { token: 'new-token', user: nextUser } },
  );
}

async function signIn({ store }) {
  await store.dispatch(api.endpoints.verifyCode.initiate({ credentials: {} }));
  const socket = FakeWebSocket.getLatest();
  socket.receive({ type: 'connection.ready', serverTime: new Date().toISOString() });
  await flushListeners();
  return socket.sentEvents.filter(event => event.type === 'chat.send').map(event => event.body);
}

it.each(['session_replaced', 'unauthenticated'])(
  'sends an unsent message when the user signs in after %s',
  async reason => {
    expect(await signIn(await restartAfterSignOut(reason))).toEqual(['On my way']);
  },
);

it('keeps a draft and its file', async () => {
  const runtime = await restartAfterSignOut('session_replaced');

  await signIn(runtime);

  expect(selectDraft(runtime.store.getState(), roomId)).toMatchObject(draft);
  expect(runtime.dependencies.services.fileStore.deleteFile).not.toHaveBeenCalled();
});

it('says that a message is waiting', async () => {
  render(
    <AppProviders {...await restartAfterSignOut('session_replaced')}>
      <SignOutBanner />
    </AppProviders>,
  );

  expect(await screen.findByText(/1 unsent message will be sent/)).toBeOnTheScreen();
});

it('gives nothing to another account', async () => {
  const runtime = await restartAfterSignOut('session_replaced', { ...testUser, id: 'user-9' });

  expect(await signIn(runtime)).toEqual([]);
  expect(runtime.store.getState().drafts.byRoomId).toEqual({});
});

it('loads the rooms of another account', async () => {
  const runtime = await restartAfterSignOut('session_replaced', { ...testUser, id: 'user-9' });

  await signIn(runtime);

  expect(runtime.store.getState().rooms.ids).toEqual([roomId]);
});

it('keeps nothing of a deleted account', async () => {
  const { store } = await restartAfterSignOut('account_deleted');

  expect(store.getState().outbox.messages).toEqual([]);
});
