import { act, render } from '@testing-library/react-native';

import { createMessageEvent, createTestMessage, createTestSnapshot } from '../../test/chatFixtures';
import { createTestRuntime } from '../../test/createTestRuntime';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom, testUser } from '../../test/fixtures';
import { RequestError } from '../api/errors';
import { selectMessages, selectUnreadCount } from '../features/chat/chatSelectors';
import { roomEntered } from '../features/chat/chatSlice';
import { App } from './App';

const roomId = testRoom.id;
const NO_CHANGES = { rooms: { items: [], removedIds: [] }, chats: {}, keys: {} };
const EMPTY_KEYS = {
  members: [],
  latestEpoch: 0,
  shares: [],
  recipients: [],
  replacedKeys: [],
  grantableItems: [],
  version: 'first',
};

const flushListeners = () => act(() => jest.advanceTimersByTimeAsync(1000));
const receiveEvent = event => act(() => FakeWebSocket.getLatest().receive(event));

function createPreview(sequence, olderUnreadCount = 0) {
  return createTestSnapshot([createTestMessage(sequence)], {
    snapshotStartSequence: sequence,
    preview: { olderUnreadCount },
  });
}

async function startApp(rooms = [testRoom]) {
  const chats = Object.fromEntries(rooms.map(({ id }) => [id, createPreview(8, 7)]));
  const responses = {
    'POST /sync': { rooms: { items: rooms, removedIds: [] }, chats },
    'PUT /me/identity-key': undefined,
    'GET /me/invites': { items: [], nextCursor: null },
    ...Object.fromEntries(rooms.map(({ id }) => [`GET /rooms/${id}/keys`, EMPTY_KEYS])),
  };
  const runtime = await createTestRuntime({}, responses);
  const { http, realtime, services } = runtime.dependencies;
  services.push.register.mockResolvedValue(testUser.pushToken);
  await flushListeners();

  return {
    ...runtime,
    responses,
    listRequests: () => http.request.mock.calls.map(([{ url }]) => url),
    listBodies: () => selectMessages(runtime.store.getState(), roomId).map(({ body }) => body),
    async reconnectSocket(changes, delayMs = 0) {
      const { identityKey } = runtime.store.getState().encryption;
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const body = { ...NO_CHANGES, user: { ...testUser, identityKey, timeZone }, ...changes };
      responses['POST /sync'] = new Promise(resolve => setTimeout(resolve, delayMs, body));
      http.request.mockClear();
      await act(() => realtime.reconnect());
      await receiveEvent({ type: 'connection.ready', serverTime: new Date().toISOString() });
      await flushListeners();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('reconnects a member of 200 rooms with one request', async () => {
  const rooms = Array.from({ length: 200 }, (_, index) => ({
    ...testRoom,
    id: `room-${index}`,
    encrypted: index % 50 === 0,
  }));
  const app = await startApp(rooms);
  await render(<App store={app.store} dependencies={app.dependencies} />);
  await flushListeners();

  await app.reconnectSocket({
    chats: { 'room-1': createPreview(9), 'room-2': createPreview(9) },
    keys: { 'room-50': { ...EMPTY_KEYS, version: 'second' } },
  });

  expect(app.listRequests()).toEqual(['/sync']);
});

it('reconnects a member of a few rooms on the socket alone', async () => {
  const app = await startApp();
  app.dependencies.realtime.requestChanges.mockRestore();
  await app.reconnectSocket({});
  const { sentEvents } = FakeWebSocket.getLatest();
  const { requestId } = sentEvents.find(({ type }) => type === 'sync.request');

  const rooms = { items: [{ ...testRoom, name: 'Renamed' }], removedIds: [] };
  await receiveEvent({ type: 'sync.changes', requestId, changes: { ...NO_CHANGES, rooms } });
  await flushListeners();

  expect(app.store.getState().rooms.entities[roomId].name).toBe('Renamed');
  expect(app.listRequests()).not.toContain('/sync');
});

it('stores the keys that have changed', async () => {
  const app = await startApp([{ ...testRoom, encrypted: true }]);

  await app.reconnectSocket({ keys: { [roomId]: { ...EMPTY_KEYS, version: 'second' } } });

  expect(app.store.getState().encryption.rooms[roomId].version).toBe('second');
});

it('keeps the unchanged rooms and drops a removed one', async () => {
  const app = await startApp([testRoom, { ...testRoom, id: 'other-room' }]);

  await app.reconnectSocket({ rooms: { items: [], removedIds: ['other-room'] } });

  expect(app.store.getState().rooms.ids).toEqual([roomId]);
});

it('repeats a failed synchronization', async () => {
  const app = await startApp();
  app.dependencies.http.request.mockRejectedValueOnce(new RequestError('service_unavailable', ''));

  await app.reconnectSocket({ chats: { [roomId]: createPreview(9) } });

  expect(app.listBodies()).toEqual(['Message 9']);
});

it('counts the unread messages that a preview leaves out', async () => {
  const { store } = await startApp();

  await receiveEvent(createMessageEvent(9));

  expect(selectUnreadCount(store.getState(), roomId)).toBe(9);
});

it('loads the history when the user enters the room', async () => {
  const app = await startApp();
  const messages = [createTestMessage(7), createTestMessage(8)];
  app.responses[`GET /rooms/${roomId}/chat`] = createTestSnapshot(messages);

  app.store.dispatch(roomEntered({ roomId, openedAtMs: Date.now() }));
  await flushListeners();

  expect(app.listBodies()).toEqual(['Message 7', 'Message 8']);
});

it('does not restore a message that was deleted while the response was on its way', async () => {
  const app = await startApp();
  await app.reconnectSocket({ chats: { [roomId]: createPreview(9) } }, 1500);

  await receiveEvent(createMessageEvent(9));
  const removals = [{ messageId: 'message-9', reason: 'deleted' }];
  await receiveEvent({ type: 'chat.removed', roomId, eventId: 10, removals });
  await flushListeners();

  expect(app.listBodies()).toEqual(['Message 8']);
});
