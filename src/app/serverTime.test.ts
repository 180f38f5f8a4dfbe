import {
  createChatResponses,
  createMessageEvent,
  createTestMessage,
} from '../../test/chatFixtures';
import { createTestRuntime } from '../../test/createTestRuntime';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom } from '../../test/fixtures';
import { getServerTimeMs } from '../features/base/connection/serverTime';
import { selectMessages } from '../features/chat/chatSelectors';

const HOUR_MS = 3_600_000;
const SERVER_TIME_MS = Date.parse('2030-01-01T12:00:00Z');
const serverTime = new Date(SERVER_TIME_MS).toISOString();
const expiresAt = new Date(SERVER_TIME_MS + HOUR_MS).toISOString();

let store, dependencies;

const flushListeners = () => jest.advanceTimersByTimeAsync(500);
const receiveEvent = event => FakeWebSocket.getLatest().receive(event);
const correctClock = () => jest.setSystemTime(SERVER_TIME_MS);
const getLastSyncRequest = () =>
  dependencies.http.request.mock.calls.flat().findLast(({ url }) => url === '/sync');

async function reconnectSocket(time = serverTime) {
  dependencies.realtime.reconnect();
  receiveEvent({ type: 'connection.ready', serverTime: time });
  await flushListeners();
}

// The phone connects with its clock two hours slow.
beforeEach(async () => {
  jest.useFakeTimers({ now: SERVER_TIME_MS - 2 * HOUR_MS });
  const responses = createChatResponses([createTestMessage(1, { expiresAt })]);
  ({ store, dependencies } = await createTestRuntime({}, responses));
  await reconnectSocket();
  const sendRequest = dependencies.http.request.getMockImplementation();
  dependencies.http.request.mockImplementation(async request =>
    request.data?.chats?.histories[0]?.lastEventId ? {} : sendRequest(request),
  );
});
afterEach(() => jest.clearAllTimers());

it('keeps unexpired messages when the clock is corrected', async () => {
  correctClock();
  receiveEvent(createMessageEvent(2, { expiresAt }));
  await flushListeners();

  expect(selectMessages(store.getState(), testRoom.id)).toHaveLength(2);
});

it('asks for the time once when the clock has changed', () => {
  correctClock();
  receiveEvent(createMessageEvent(2));
  receiveEvent(createMessageEvent(3));

  const pings = FakeWebSocket.getLatest().sentEvents.filter(
    ({ type }) => type === 'connection.ping',
  );
  expect(pings).toHaveLength(1);
});

it("uses a pong's time after the connection has ended", () => {
  correctClock();
  receiveEvent({ type: 'connection.pong', serverTime });
  dependencies.realtime.stop();

  expect(getServerTimeMs(store.getState())).toBe(SERVER_TIME_MS);
});

it('removes a message that expired while the phone slept', async () => {
  jest.setSystemTime(Date.now() + HOUR_MS);
  receiveEvent({ type: 'connection.pong', serverTime: expiresAt });
  await flushListeners();

  expect(selectMessages(store.getState(), testRoom.id)).toEqual([]);
});

it('loads the messages again that a wrong clock removed while offline', async () => {
  correctClock();

  await reconnectSocket();

  expect(selectMessages(store.getState(), testRoom.id)).toHaveLength(1);
});

it('resumes as usual after a timely expiry', async () => {
  jest.setSystemTime(Date.now() + HOUR_MS);

  await reconnectSocket(expiresAt);

  expect(getLastSyncRequest().data.chats.histories).toMatchObject([{ lastEventId: 1 }]);
});
