import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createMemoryStorage, createTestRuntime } from '../../test/createTestRuntime';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom } from '../../test/fixtures';
import { RequestError } from '../api/errors';
import { api } from '../api/generated';
import { preferencesChanged } from '../features/base/preferences/preferencesSlice';
import { roomsSlice } from '../features/base/rooms/roomsSlice';
import { signOut } from '../features/base/session/sessionThunks';
import { draftChanged } from '../features/chat/draftsSlice';
import { sendDraft } from '../features/chat/messageThunks';
import { AccountActions } from '../screens/settings/components/AccountActions';
import { App } from './App';
import { AppProviders } from './AppProviders';

const RESPONSES = {
  'GET /rooms': { items: [testRoom], nextCursor: null },
  'DELETE /auth/session': '',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const waitForPersistence = () => act(() => jest.advanceTimersByTimeAsync(500));

it('shows the stored rooms after a restart, before the server answers', async () => {
  const { dependencies } = await createTestRuntime({}, RESPONSES);
  await waitForPersistence();

  render(<App {...await createTestRuntime({ storage: dependencies.services.storage })} />);

  expect(await screen.findByText(testRoom.name)).toBeVisible();
});

it('keeps a room that was created while an older room list was on its way', async () => {
  const emptyPage = { items: [], nextCursor: null };
  const responses = {
    'GET /rooms': new Promise(resolve => setTimeout(resolve, 2000, emptyPage)),
    'POST /rooms': { ...testRoom, mode: 'podium' },
  };
  const { store } = await createTestRuntime({}, responses);
  await waitForPersistence();

  await store.dispatch(api.endpoints.createRoom.initiate({ newRoom: {} }));
  responses['GET /rooms'] = RESPONSES['GET /rooms'];
  await jest.advanceTimersByTimeAsync(2000);

  expect(store.getState().rooms.ids).toEqual([testRoom.id]);
});

it('ignores a token that the keychain kept through a reinstall', async () => {
  render(<App {...await createTestRuntime({ storage: createMemoryStorage() })} />);

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeVisible();
});

it('removes the token and the stored rooms on sign-out', async () => {
  const { store, dependencies } = await createTestRuntime({}, RESPONSES);
  await waitForPersistence();

  await store.dispatch(signOut());
  await waitForPersistence();

  expect(await dependencies.services.secureStorage.getItem('sessionToken')).toBeNull();
  expect(await dependencies.services.storage.getItem('v1:rooms')).not.toContain(testRoom.name);
});

it("keeps the phone's preferences on sign-out", async () => {
  const { store } = await createTestRuntime({}, RESPONSES);
  store.dispatch(preferencesChanged({ appearance: 'dark' }));

  await store.dispatch(signOut());

  expect(store.getState().preferences.appearance).toBe('dark');
});

it('warns about an unsent message before signing out', async () => {
  const runtime = await createTestRuntime({}, RESPONSES);
  await waitForPersistence();
  runtime.store.dispatch(draftChanged({ roomId: testRoom.id, text: 'On my way' }));
  runtime.store.dispatch(sendDraft(testRoom.id, []));
  render(
    <AppProviders {...runtime}>
      <NavigationContainer>
        <AccountActions />
      </NavigationContainer>
    </AppProviders>,
  );

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText('1 unsent message will be deleted.')).toBeOnTheScreen();
});

it('ignores a room list that arrives after sign-out', async () => {
  const response = new Promise(resolve => setTimeout(resolve, 2000, RESPONSES['GET /rooms']));
  const { store } = await createTestRuntime({}, { ...RESPONSES, 'GET /rooms': response });
  await waitForPersistence();

  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(2000);

  expect(store.getState().rooms).toEqual(roomsSlice.getInitialState());
});

it('revokes the token of an offline sign-out at the next start', async () => {
  const { store, dependencies } = await createTestRuntime();
  dependencies.http.request.mockRejectedValue(new RequestError('no_connection', 'Network Error'));
  await store.dispatch(signOut());

  const restarted = await createTestRuntime({ secureStorage: dependencies.services.secureStorage });
  await waitForPersistence();

  expect(restarted.dependencies.http.request).toHaveBeenCalledWith({
    method: 'DELETE',
    url: '/auth/session',
    headers: { Authorization: 'Bearer session-token' },
  });
});

it('reconnects when an abandoned socket has replaced the current one', async () => {
  await createTestRuntime();
  const socket = FakeWebSocket.getLatest();

  socket.receive({ type: 'connection.closing', reason: 'connection_replaced' });
  socket.onclose();
  await jest.advanceTimersByTimeAsync(500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('stops pushes on an offline sign-out', async () => {
  const { store, dependencies } = await createTestRuntime();
  dependencies.http.request.mockRejectedValue(new RequestError('no_connection', 'Network Error'));

  await store.dispatch(signOut());

  expect(dependencies.services.push.unregister).toHaveBeenCalled();
});

it('revokes the session although the keychain cannot be read', async () => {
  const { store, dependencies } = await createTestRuntime({}, RESPONSES);
  dependencies.services.secureStorage.getItem = () => Promise.reject(new Error('Locked'));

  await store.dispatch(signOut());

  expect(dependencies.http.request).toHaveBeenCalledWith(
    expect.objectContaining({ method: 'DELETE', url: '/auth/session' }),
  );
});
