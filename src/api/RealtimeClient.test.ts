import { FakeWebSocket } from '../../test/FakeWebSocket';
import { RealtimeClient } from './RealtimeClient';

const PING = { type: 'connection.ping' };

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
});
afterEach(() => jest.clearAllTimers());

function startClient() {
  const callbacks = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  const client = new RealtimeClient('https://server.example', callbacks);
  client.start('session-token');
  FakeWebSocket.getLatest().receive({ type: 'connection.ready' });
  return { client, callbacks, socket: FakeWebSocket.getLatest() };
}

it('sends the token as a subprotocol, not in the URL', () => {
  expect(startClient().socket).toMatchObject({
    url: 'wss://server.example/realtime',
    protocols: ['squelch', 'session-token'],
  });
});

it('waits longer after each failed attempt', () => {
  startClient();

  const delaysMs = [0, 1, 2].map(() => {
    const closedAtMs = Date.now();
    FakeWebSocket.getLatest().onclose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  });

  expect(delaysMs[1]).toBeGreaterThan(delaysMs[0]);
  expect(delaysMs[2]).toBeGreaterThan(delaysMs[1]);
});

it('returns after about the time that a busy server names', () => {
  const { client } = startClient();
  client.reconnect();
  const deferredAtMs = Date.now();

  FakeWebSocket.getLatest().receive({ type: 'connection.deferred', retryAfterMs: 5000 });
  jest.advanceTimersToNextTimer();

  expect(FakeWebSocket.instances).toHaveLength(3);
  expect(Math.abs(Date.now() - deferredAtMs - 5000)).toBeLessThanOrEqual(1000);
});

it('waits for admission while heartbeats arrive', () => {
  const { client } = startClient();
  client.setPriority('media');
  client.reconnect();
  const socket = FakeWebSocket.getLatest();

  for (let elapsedMs = 0; elapsedMs < 20_000; elapsedMs += 5000) {
    jest.advanceTimersByTime(5000);
    socket.receive({ type: 'connection.heartbeat' });
  }

  expect(FakeWebSocket.getLatest()).toBe(socket);
});

it('reports a disconnect when a ping is not answered', () => {
  const { callbacks } = startClient();

  jest.advanceTimersByTime(35_000);

  expect(callbacks.onDisconnect).toHaveBeenCalledTimes(1);
});

it('does not send an event from a disconnected period after reconnecting', () => {
  const { client, socket } = startClient();
  socket.onclose();

  client.send(PING);
  jest.advanceTimersToNextTimer();
  FakeWebSocket.getLatest().receive({ type: 'connection.ready' });

  expect(FakeWebSocket.getLatest().sentEvents).toEqual([]);
});

it("rejects a request with the server's error code", async () => {
  const { client, socket } = startClient();

  const reply = client.request(PING);
  socket.receive({
    type: 'error',
    requestId: socket.sentEvents[0].requestId,
    error: { code: 'forbidden', message: '' },
  });

  await expect(reply).rejects.toMatchObject({ code: 'forbidden' });
});

it('rejects a pending request when the socket closes', async () => {
  const { client, socket } = startClient();

  const reply = client.request(PING);
  socket.onclose();

  await expect(reply).rejects.toMatchObject({ code: 'no_connection' });
});

it('opens no socket after stop', () => {
  const { client } = startClient();

  client.stop();
  client.checkConnection();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
