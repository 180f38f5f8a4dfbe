import {
  createMemoryStorage,
  createTestRuntime,
  mockService,
} from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { TestNotificationDisplay } from '../../../test/TestNotificationDisplay';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { microphonePermissionChecked } from '../base/mediaSession/mediaSessionSlice';
import { preferencesChanged } from '../base/preferences/preferencesSlice';
import { endSession } from '../base/session/sessionThunks';
import { screenFocused } from './notificationsSlice';

const roomId = testRoom.id;
const LIFETIME_MS = 2000;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

const flushEffects = () => jest.advanceTimersByTimeAsync(10);

function createNotification(id, fields = {}) {
  return {
    id,
    kind: 'message',
    roomId,
    subjectId: `message-${id}`,
    body: 'Maya: door 4821',
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
    ...fields,
  };
}

async function startApp({
  display = new TestNotificationDisplay(),
  push = {},
  pending = [],
  ...services
} = {}) {
  const { store, dependencies } = await createTestRuntime(
    {
      notificationDisplay: display,
      push: mockService({ hasSystemDelivery: false, register: async () => null, ...push }),
      ...services,
    },
    {
      'GET /me': { ...testUser, pushToken: null },
      'PATCH /me': { ...testUser, pushToken: 'a1b2' },
      'GET /rooms': { items: [testRoom], nextCursor: null },
      'GET /notifications': { items: pending, nextCursor: null },
    },
  );
  await flushEffects();

  async function receiveEvent(event) {
    FakeWebSocket.getLatest().receive({ roomId, ...event });
    await flushEffects();
  }

  return {
    store,
    ...dependencies,
    receiveEvent,
    receiveNotification: notification =>
      receiveEvent({ type: 'notification.created', notification }),
    async dispatchAction(action) {
      await store.dispatch(action);
      await flushEffects();
    },
    getShownIds: () => display.shown.map(({ id }) => id),
  };
}

const apnsPush = { hasSystemDelivery: true, register: async () => 'a1b2' };

describe('display', () => {
  test('a notification from both the socket and a push is shown once', async () => {
    const app = await startApp({ push: apnsPush });
    const [emitPush] = app.services.push.onMessage.mock.lastCall;

    emitPush(createNotification('a'));
    await app.receiveNotification(createNotification('a'));

    expect(app.getShownIds()).toEqual(['a']);
  });

  test('the open chat gets a notification only while the app is in the background', async () => {
    const app = await startApp();
    await app.dispatchAction(screenFocused({ name: 'Chat', roomId }));

    await app.receiveNotification(createNotification('a'));
    await app.dispatchAction(foregroundChanged(false));
    await app.receiveNotification(createNotification('b'));

    expect(app.getShownIds()).toEqual(['b']);
  });

  test('an iPhone in the background leaves the display to APNs', async () => {
    const app = await startApp({ push: apnsPush });
    await app.dispatchAction(foregroundChanged(false));

    await app.receiveNotification(createNotification('a'));

    expect(app.getShownIds()).toEqual([]);
  });

  test('a restart shows what was missed and repeats nothing', async () => {
    const storage = createMemoryStorage({ 'v1:account': JSON.stringify({ user: testUser }) });
    const firstApp = await startApp({ storage });
    await firstApp.receiveNotification(createNotification('a'));
    await jest.advanceTimersByTimeAsync(1000);

    const app = await startApp({
      storage,
      pending: [createNotification('a'), createNotification('b')],
    });

    expect(app.getShownIds()).toEqual(['b']);
  });

  test('a tap on a push requests its message', async () => {
    const app = await startApp({
      push: { onPress: listener => listener({ notification: createNotification('a') }) },
    });

    expect(app.store.getState().navigation.requestedRoute).toEqual({
      name: 'Room',
      params: { roomId, screen: 'Chat', params: { messageId: 'message-a' } },
    });
  });
});

describe('withdrawal', () => {
  test.each([
    ['its chat is opened', app => app.dispatchAction(screenFocused({ name: 'Chat', roomId }))],
    [
      'its message is deleted',
      app =>
        app.receiveEvent({
          type: 'chat.removed',
          eventId: 1,
          removals: [{ messageId: 'message-a', reason: 'deleted' }],
        }),
    ],
    ['its room is deleted', app => app.receiveEvent({ type: 'room.deleted' })],
    ['the user signs out', app => app.dispatchAction(endSession())],
  ])('a notification is withdrawn when %s', async (_description, performStep) => {
    const app = await startApp({ pending: [createNotification('a')] });
    expect(app.getShownIds()).toEqual(['a']);

    await performStep(app);

    expect(app.getShownIds()).toEqual([]);
  });

  test('a notification is withdrawn at its expiry', async () => {
    const app = await startApp({ pending: [createNotification('a')] });
    const expiresAt = new Date(Date.now() + LIFETIME_MS).toISOString();
    await app.receiveNotification(createNotification('b', { expiresAt }));
    expect(app.getShownIds()).toEqual(['a', 'b']);

    await jest.advanceTimersByTimeAsync(LIFETIME_MS);

    expect(app.getShownIds()).toEqual(['a']);
  });

  test('connecting withdraws what the server no longer lists', async () => {
    const app = await startApp({ display: new TestNotificationDisplay([createNotification('a')]) });

    expect(app.getShownIds()).toEqual([]);
  });

  test('a notification that arrives after the deletion of its message is not shown', async () => {
    const app = await startApp();
    await app.receiveEvent({
      type: 'chat.removed',
      eventId: 1,
      removals: [{ messageId: 'message-a', reason: 'deleted' }],
    });

    await app.receiveNotification(createNotification('a'));

    expect(app.getShownIds()).toEqual([]);
  });
});

describe('registration', () => {
  test('switching notifications off clears the push token', async () => {
    const app = await startApp({ push: apnsPush });

    await app.dispatchAction(preferencesChanged({ areNotificationsEnabled: false }));

    expect(app.http.request).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/me', data: { pushToken: null } }),
    );
  });

  test('after a failed registration, notifications still arrive by socket', async () => {
    const register = () => Promise.reject(new Error('APNs is unreachable'));
    const app = await startApp({ push: { ...apnsPush, register } });

    await app.receiveNotification(createNotification('a'));

    expect(app.store.getState().notifications.hasRegistrationFailed).toBe(true);
    expect(app.getShownIds()).toEqual(['a']);
  });

  test.each([
    ['a chat is opened', screenFocused({ name: 'Chat', roomId })],
    ['the microphone dialog is answered', microphonePermissionChecked({ isGranted: true })],
  ])('the permission is requested once, when %s', async (_description, action) => {
    const display = new TestNotificationDisplay();
    display.hasPermission.mockResolvedValue(false);
    display.requestPermission.mockResolvedValue(false);
    const app = await startApp({ display });

    await app.dispatchAction(screenFocused({ name: 'Live', roomId }));
    expect(display.requestPermission).not.toHaveBeenCalled();

    await app.dispatchAction(action);
    await app.dispatchAction(action);
    expect(display.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a launch without Stay connected stops a service that Android restarted', async () => {
    const { services } = await startApp();

    expect(services.backgroundActivity.stop).toHaveBeenCalledWith('messages');
  });

  test('Stay connected runs the background activity until sign-out', async () => {
    const { dispatchAction, services } = await startApp();
    services.backgroundActivity.stop.mockClear();

    await dispatchAction(preferencesChanged({ isStayConnectedEnabled: true }));
    expect(services.backgroundActivity.start).toHaveBeenCalledWith('messages', expect.any(String));
    expect(services.backgroundActivity.stop).not.toHaveBeenCalledWith('messages');

    await dispatchAction(endSession());
    expect(services.backgroundActivity.stop).toHaveBeenCalledWith('messages');
  });
});

it("shows a call's notification while the room's chat is on screen", async () => {
  const app = await startApp();
  await app.dispatchAction(screenFocused({ name: 'Chat', roomId }));

  await app.receiveNotification(createNotification('a', { kind: 'call_started' }));

  expect(app.getShownIds()).toEqual(['a']);
});
