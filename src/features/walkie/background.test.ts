import { createRadioRuntime } from '../../../test/createRadioRuntime';
import {
  createMemoryStorage,
  createTestRuntime,
  mockService,
} from '../../../test/createTestRuntime';
import { createWalkieRuntime } from '../../../test/createWalkieRuntime';
import { FakePeerConnection } from '../../../test/FakePeerConnection';
import { ACTIVATION_DELAY_MS, FakePushToTalkModule } from '../../../test/FakePushToTalkModule';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { IosPushToTalk } from '../../platform/native/ios/IosPushToTalk';
import { foregroundChanged } from '../base/connection/connectionSlice';
import {
  audioSessionChanged,
  listeningStarted,
  listeningStopped,
} from '../base/mediaSession/mediaSessionSlice';

const OTHER_TURN = { turnId: 'turn-9', speaker: { id: 'user-2', displayName: 'Maya' } };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

function listSentEvents(type) {
  return FakeWebSocket.instances
    .flatMap(socket => socket.sentEvents)
    .filter(event => event.type === type);
}

function createWakeLock() {
  const expiriesByName = new Map();
  return {
    acquireLock: (name, timeoutMs) => void expiriesByName.set(name, Date.now() + timeoutMs),
    releaseLock: name => void expiriesByName.delete(name),
    isHeld: () => [...expiriesByName.values()].some(expiryMs => expiryMs > Date.now()),
  };
}

async function createIphone() {
  const system = new FakePushToTalkModule();
  const wakeLock = createWakeLock();
  const backgroundPushToTalk = new IosPushToTalk(system, wakeLock, mockService());
  const walkie = await createWalkieRuntime({ services: { backgroundPushToTalk, wakeLock } });
  const { showNotice } = walkie.dependencies.services.notificationDisplay;
  await advanceTime(5000);
  return { ...walkie, showNotice, system, wakeLock };
}

async function lockPhone(phone) {
  phone.store.dispatch(foregroundChanged(false));
  await advanceTime(11_000);
  return phone;
}

describe('a Lock Screen press on a suspended iPhone', () => {
  const listSentChunks = () => listSentEvents('turn.audio').map(event => event.pcmBase64);
  let phone;

  beforeEach(async () => {
    phone = await lockPhone(await createIphone());
  });

  async function connectAfter(delayMs) {
    await advanceTime(delayMs);
    phone.acceptSocket();
    await advanceTime(3000);
  }

  it.each([
    ['before the audio is active', 200],
    ['during the speech', 1500],
    ['after the release', 6000],
  ])('is sent whole when the socket opens %s', async (_time, delayMs) => {
    const chunks = Array.from({ length: 15 }, (_, index) => `chunk-${index}`);

    void phone.system.speak(chunks);
    await connectAfter(delayMs);

    expect(listSentChunks()).toEqual(chunks);
    expect(phone.floor).toMatchObject({ requestCount: 1, openTurnId: undefined });
    expect(phone.showNotice).not.toHaveBeenCalled();
  });

  it('continues the turn of an earlier press that is still unsent', async () => {
    void phone.system.speak(['first']).then(() => phone.system.speak(['second']));
    await connectAfter(3000);

    expect(listSentChunks()).toEqual(['first', 'second']);
  });

  it('is sent when its activation ends an interruption from before the suspension', async () => {
    phone.store.dispatch(audioSessionChanged({ type: 'interruptionStarted' }));

    void phone.system.speak(['first', 'second']);
    await advanceTime(ACTIVATION_DELAY_MS);
    phone.store.dispatch(audioSessionChanged({ type: 'interruptionEnded' }));
    await connectAfter(500);

    expect(listSentChunks()).toEqual(['first', 'second']);
  });

  it('takes no turn when it is released before the audio is active', async () => {
    phone.system.beginTransmission();
    await advanceTime(300);
    phone.system.endTransmission();
    await connectAfter(0);

    expect(phone.floor.requestCount).toBe(0);
    expect(phone.showNotice).not.toHaveBeenCalled();
  });

  it('is discarded with a notification after 15 s without a socket', async () => {
    void phone.system.speak(['hello']);
    await connectAfter(15_100);

    expect(phone.floor.requestCount).toBe(0);
    expect(phone.showNotice.mock.calls).toEqual([
      ['Your turn wasn’t sent', 'There was no connection. Say it again.'],
    ]);
  });

  it('is discarded with a notification when someone else has the floor', async () => {
    void phone.system.speak(['hello']);
    await advanceTime(2000);
    FakeWebSocket.prototype.send.mockImplementation(function (frame) {
      this.sentEvents.push(JSON.parse(frame));
    });
    phone.acceptSocket();
    await advanceTime(0);

    phone.receiveEvent({ type: 'turn.denied', reason: 'busy' });
    phone.receiveEvent({ type: 'ack', requestId: listSentEvents('turn.request')[0].requestId });
    await advanceTime(100);

    expect(listSentChunks()).toEqual([]);
    expect(phone.showNotice.mock.calls).toEqual([
      ['Your turn wasn’t sent', 'Someone else was talking. Say it again.'],
    ]);
  });

  it.each([
    ['the socket closes', () => phone.closeSocket()],
    ['the capture fails', () => phone.system.emitEvent('captureFailed')],
  ])('stops with a notification when %s during the turn', async (_cause, causeFault) => {
    void phone.system.speak(Array(100).fill('word'));
    await connectAfter(0);

    causeFault();
    await advanceTime(500);

    expect(phone.system.isTransmitting).toBe(false);
    expect(phone.showNotice).toHaveBeenCalledWith(
      'The end of your turn wasn’t sent',
      expect.any(String),
    );
  });

  it('sends nothing for a headset whose button is switched off', async () => {
    phone.system.beginTransmission('headsetTransmissionBegan');
    phone.system.emitEvent('audioCaptured', 'private');
    await advanceTime(3000);

    void phone.system.speak(['hello']);
    await connectAfter(0);

    expect(listSentChunks()).toEqual(['hello']);
  });
});

describe('an iPhone', () => {
  it('requests the floor for a Lock Screen press that ended before the app had launched', async () => {
    const system = new FakePushToTalkModule();
    const backgroundPushToTalk = new IosPushToTalk(system, mockService(), mockService());
    void system.speak(['hello']);
    await advanceTime(2000);
    system.emitEvent('restored', testRoom.id);
    const webRtc = mockService({
      createPeerConnection: () => new FakePeerConnection(),
      hasPermission: async () => true,
    });
    const storage = createMemoryStorage({
      'v1:account': JSON.stringify({ user: testUser }),
      'v1:rooms': JSON.stringify({ ids: [testRoom.id], entities: { [testRoom.id]: testRoom } }),
    });

    await createTestRuntime({ backgroundPushToTalk, storage, webRtc });
    await advanceTime(100);

    expect(listSentEvents('turn.request')).toMatchObject([
      { roomId: testRoom.id, isCaptured: true },
    ]);
  });

  it('sends a system press through WebRTC while it has a media connection', async () => {
    const phone = await createIphone();

    phone.system.beginTransmission();
    await advanceTime(ACTIVATION_DELAY_MS + 200);

    expect(phone.isSending()).toBe(true);
  });

  it('shows a notification when iOS refuses its channel in the background', async () => {
    const phone = await createIphone();
    phone.store.dispatch(listeningStopped());
    await lockPhone(phone);
    phone.system.requestJoin = async () => phone.system.emitEvent('joinFailed');

    phone.store.dispatch(listeningStarted(testRoom.id));
    await advanceTime(30_000);

    expect(phone.showNotice.mock.calls).toEqual([
      [`You’re not hearing ${testRoom.name}`, 'Tap to resume listening'],
    ]);
  });

  it('holds a background task until its suspension is acknowledged', async () => {
    const { store, wakeLock } = await createIphone();

    store.dispatch(foregroundChanged(false));
    await advanceTime(1520);
    expect(listSentEvents('media.suspend')).toHaveLength(1);
    expect(wakeLock.isHeld()).toBe(true);

    await advanceTime(50);
    expect(wakeLock.isHeld()).toBe(false);
  });

  it('lets a turn that has already ended play only once its audio is active', async () => {
    const { receiveEvent } = await createIphone();

    receiveEvent({
      type: 'playback.pending',
      turn: { turnId: 'turn-9', priority: 'normal', ageMs: 0 },
    });
    await advanceTime(ACTIVATION_DELAY_MS - 1);
    expect(listSentEvents('media.join').at(-1).isGated).toBe(true);
    expect(listSentEvents('playback.gate')).toEqual([]);

    await advanceTime(1);
    expect(listSentEvents('playback.gate').at(-1).isOpen).toBe(true);
  });
});

describe('a quiet Android phone in the background', () => {
  const roomIds = [testRoom.id, 'medics', 'gates'];
  const listSuspendedRoomIds = () => listSentEvents('media.suspend').map(event => event.roomId);
  const listConnectedRoomIds = () => phone.store.getState().mediaSession.connectedRoomIds;
  let phone, wakeLock;

  beforeEach(async () => {
    wakeLock = createWakeLock();
    phone = await lockPhone(await createRadioRuntime({ services: { wakeLock } }));
  });

  function expectNothingHeld() {
    const { media, services } = phone.dependencies;
    expect(listConnectedRoomIds()).toEqual([]);
    expect(media.microphone.track).toBeNull();
    expect(services.audioSession.start).toHaveBeenLastCalledWith('idle');
    expect(wakeLock.isHeld()).toBe(false);
  }

  it('holds no media connection, microphone, audio focus or wake lock', () => {
    expectNothingHeld();
  });

  it("sends nothing while the server's heartbeat arrives, not even for an alarm", async () => {
    const { sentEvents } = FakeWebSocket.getLatest();
    sentEvents.length = 0;

    for (let count = 0; count < 5; count += 1) {
      phone.receiveEvent({ type: 'connection.heartbeat' });
      await advanceTime(24_999);
      phone.dependencies.services.backgroundActivity.addKeepAliveListener.mock.lastCall[0]();
    }

    expect(sentEvents).toEqual([]);
  });

  it('joins its rooms for a turn in any of them, that one first', async () => {
    phone.receiveEvent({ type: 'turn.granted', roomId: 'gates', ...OTHER_TURN });
    await advanceTime(200);

    expect(listConnectedRoomIds()).toEqual(['gates', testRoom.id, 'medics']);
  });

  it('stays awake after a turn until it has released everything again', async () => {
    phone.receiveEvent({ type: 'turn.granted', ...OTHER_TURN });
    await advanceTime(60_000);
    phone.receiveEvent({ type: 'turn.end', ...OTHER_TURN });

    await advanceTime(9900);
    expect(wakeLock.isHeld()).toBe(true);

    await advanceTime(500);
    expectNothingHeld();
  });

  it("sends the notification's press without replacing its socket", async () => {
    phone.emitSystemEvent({ type: 'transmissionStarted' });
    await advanceTime(500);

    expect(phone.isSending()).toBe(true);
    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it.each([
    [
      'its socket is replaced',
      () => (phone.dependencies.realtime.reconnect(), phone.acceptSocket()),
    ],
    ['the server closes a room', () => phone.receiveEvent({ type: 'media.closed' })],
  ])('repeats its suspension when %s', async (_cause, causeLoss) => {
    causeLoss();
    await advanceTime(200);

    expect(listSuspendedRoomIds()).toEqual([...roomIds, ...roomIds]);
  });
});

it("holds a turn until a Bluetooth headset's link is open", async () => {
  const { dependencies, emitAudioSessionEvent, receiveEvent } = await createWalkieRuntime();
  emitAudioSessionEvent({
    type: 'routesChanged',
    availableRoutes: ['bluetooth'],
    currentRoute: 'bluetooth',
  });
  dependencies.services.audioSession.start.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 1500)),
  );

  receiveEvent({ type: 'turn.granted', ...OTHER_TURN });
  await advanceTime(1400);
  expect(listSentEvents('playback.gate').at(-1).isOpen).toBe(false);

  await advanceTime(100);
  expect(listSentEvents('playback.gate').at(-1).isOpen).toBe(true);
});
