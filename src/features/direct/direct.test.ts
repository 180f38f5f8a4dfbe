import { createTestRuntime, mockService } from '../../../test/createTestRuntime';
import { FakePeerConnection } from '../../../test/FakePeerConnection';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom } from '../../../test/fixtures';
import { TestNotificationDisplay } from '../../../test/TestNotificationDisplay';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { selectAudibleRoomId } from '../base/mediaSession/mediaSessionSlice';
import { alertSeen, selectIncomingAlert } from './alertsSlice';
import { openDirectChat, sendAlert, startDirectTalk } from './directThunks';

const peer = { id: 'user-2', displayName: 'Maya', avatarUrl: null };
const directRoom = { ...testRoom, name: 'Maya', peer };
const roomId = directRoom.id;
const alert = {
  id: 'alert-1',
  kind: 'alert',
  roomId,
  createdAt: new Date().toISOString(),
  expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
};

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

const flushEffects = () => jest.advanceTimersByTimeAsync(10);

async function startApp({ room = directRoom, notifications = [] } = {}) {
  const display = new TestNotificationDisplay();
  const sound = { play: jest.fn(), release: jest.fn() };
  const { store, dependencies } = await createTestRuntime(
    {
      notificationDisplay: display,
      push: mockService({ hasSystemDelivery: false, register: async () => null }),
      backgroundPushToTalk: mockService({ hasSystemTones: () => false }),
      webRtc: mockService({ createPeerConnection: () => new FakePeerConnection() }),
      soundPlayer: { loadSound: async () => sound },
    },
    {
      'GET /rooms': { items: [room], nextCursor: null },
      'GET /notifications': { items: notifications, nextCursor: null },
      'GET /me/invites': { items: [{ code: 'ABCDE23456', room: { id: 'room-2' } }] },
      'POST /invites/ABCDE23456/accept': { roomId: 'room-2' },
      [`PUT /me/direct-rooms/${peer.id}`]: room,
      [`PUT /rooms/${roomId}/alert`]: null,
    },
  );
  await flushEffects();

  return {
    store,
    display,
    sound,
    async dispatchAction(action) {
      await store.dispatch(action);
      await flushEffects();
    },
    async receiveEvent(event) {
      FakeWebSocket.getLatest().receive(event);
      await flushEffects();
    },
    async pressNotification(notification) {
      display.onPress.mock.lastCall[0]({ notification });
      await flushEffects();
    },
    countRequests: url =>
      dependencies.http.request.mock.calls.filter(([request]) => request.url === url).length,
  };
}

describe('the person sheet', () => {
  test('Talk makes an accepted direct room the talk room', async () => {
    const app = await startApp();

    await app.store.dispatch(startDirectTalk(peer));

    expect(selectAudibleRoomId(app.store.getState())).toBe(roomId);
  });

  test('Talk keeps the talk room until the other person has accepted', async () => {
    const app = await startApp({ room: { ...directRoom, memberCount: 1 } });

    await app.store.dispatch(startDirectTalk(peer));

    expect(selectAudibleRoomId(app.store.getState())).toBeNull();
  });

  test('Message opens an accepted chat without a request', async () => {
    const app = await startApp();

    await app.dispatchAction(openDirectChat(peer));

    expect(app.store.getState().navigation.requestedRoute.params).toEqual({
      roomId,
      screen: 'Chat',
    });
    expect(app.countRequests(`/me/direct-rooms/${peer.id}`)).toBe(0);
  });

  test('Alert asks a person who has not accepted, and says so', async () => {
    const app = await startApp({ room: { ...directRoom, memberCount: 1 } });

    await app.dispatchAction(sendAlert(peer));

    expect(app.store.getState().toast.message).toContain('once they accept');
  });
});

describe('an alert', () => {
  test('rings repeatedly in the foreground', async () => {
    const app = await startApp();

    await app.receiveEvent({ type: 'notification.created', roomId, notification: alert });
    await jest.advanceTimersByTimeAsync(13_000);

    expect(app.sound.play).toHaveBeenCalledTimes(3);
  });

  test('stops ringing when it is seen', async () => {
    const app = await startApp({ notifications: [alert] });

    await app.dispatchAction(alertSeen(alert));
    await jest.advanceTimersByTimeAsync(13_000);

    expect(app.sound.play).toHaveBeenCalledTimes(1);
    expect(app.sound.release).toHaveBeenCalled();
  });

  test('continues as a notification when the phone locks', async () => {
    const app = await startApp({ notifications: [alert] });

    await app.dispatchAction(foregroundChanged(false));

    expect(app.display.shown).toEqual([alert]);
  });

  test('is seen with a tap on its notification', async () => {
    const app = await startApp({ notifications: [alert] });

    await app.pressNotification(alert);

    expect(selectIncomingAlert(app.store.getState())).toBeUndefined();
    expect(app.countRequests('/me/alerts/alert-1')).toBe(1);
  });

  test('that was seen offline is reported on reconnecting, and stays silent', async () => {
    const app = await startApp({ notifications: [alert] });
    await app.dispatchAction(alertSeen(alert));

    await app.receiveEvent({ type: 'connection.ready', serverTime: new Date().toISOString() });

    expect(selectIncomingAlert(app.store.getState())).toBeUndefined();
    expect(app.countRequests('/me/alerts/alert-1')).toBe(2);
  });

  test('ends when its sender leaves the room', async () => {
    const app = await startApp({ notifications: [alert] });

    await app.receiveEvent({ type: 'members.changed', roomId, memberCount: 1 });

    expect(app.sound.release).toHaveBeenCalled();
  });
});

test("a tap on an invite's notification accepts it and opens the room", async () => {
  const app = await startApp();

  await app.pressNotification({ kind: 'invite', roomId: 'room-2' });

  expect(app.store.getState().navigation.requestedRoute).toEqual({
    name: 'Room',
    params: { roomId: 'room-2' },
  });
});
