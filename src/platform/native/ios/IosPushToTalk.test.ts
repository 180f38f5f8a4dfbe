import fc from 'fast-check';

import { createNativeEvent } from '../../../../test/createNativeEvent';
import { SYSTEM_TIMEOUT_MS } from '../ConditionWaiter';
import { IosPushToTalk, OUTAGE_DELAY_MS, PUSHED_TURN_TIMEOUT_MS } from './IosPushToTalk';
import { DEACTIVATION_TIMEOUT_MS } from './SystemAudio';
import { MAX_STOP_ATTEMPTS, STOP_RETRY_DELAY_MS } from './Transmitter';

const CHANNEL = { roomId: 'room-1', roomName: 'Ridge crew', canTalk: true, isConnected: true, hasHeadsetButtons: false };
const ACTIVATION_DELAY_MS = 1000;

let nativeModule;
let pushToTalk;
let events;
let isSystemAudioActive;
let awakeUntilMs;

jest.useFakeTimers();

async function emitEvent(type, detail = '') {
  nativeModule.onChannelEvent.emit({ type, detail });
  await jest.advanceTimersByTimeAsync(0);
}

function trackPromise(promise) {
  const result = { status: 'pending' };
  promise.then(
    () => (result.status = 'resolved'),
    () => (result.status = 'rejected'),
  );
  return result;
}

function createPushToTalk() {
  jest.clearAllTimers();
  nativeModule = {
    startEvents: jest.fn(),
    requestJoin: jest.fn(() => emitEvent('joined')),
    requestLeave: jest.fn(() => emitEvent('left')),
    requestBeginTransmitting: jest.fn(),
    requestStopTransmitting: jest.fn(),
    updateChannel: jest.fn(),
    setHeadsetButtonsEnabled: jest.fn(),
    setSpeakerName: jest.fn(),
    onChannelEvent: createNativeEvent(),
  };
  awakeUntilMs = 0;
  const wakeLock = { acquireLock: (_name, timeoutMs) => (awakeUntilMs = Date.now() + timeoutMs) };
  pushToTalk = new IosPushToTalk(nativeModule, wakeLock, { reportError: jest.fn() });
  events = [];
}

async function joinChannel() {
  pushToTalk.addListener(event => {
    if (event.type === 'systemAudioChanged') {
      isSystemAudioActive = event.isActive;
    } else {
      events.push(event);
    }
  });
  await pushToTalk.setChannel(CHANNEL);
}

async function startTransmitting() {
  const transmission = pushToTalk.beginTransmission();
  await emitEvent('appTransmissionBegan');
  await emitEvent('audioActivated');
  await transmission;
}

beforeEach(createPushToTalk);

describe('channel', () => {
  test('changes rooms without joining again', async () => {
    await joinChannel();

    await pushToTalk.setChannel({ ...CHANNEL, roomId: 'room-2', roomName: 'Base' });

    expect(nativeModule.requestJoin).toHaveBeenCalledTimes(1);
    expect(nativeModule.updateChannel).toHaveBeenLastCalledWith('room-2', 'Base', true, true);
  });

  test('disables headset buttons after each join', async () => {
    await joinChannel();
    await pushToTalk.setChannel(null);

    await pushToTalk.setChannel(CHANNEL);

    expect(nativeModule.setHeadsetButtonsEnabled.mock.calls).toEqual([[false], [false]]);
  });

  test('stays ready through the reconnection of a wake-up', async () => {
    await joinChannel();

    await pushToTalk.setChannel({ ...CHANNEL, isConnected: false });
    await jest.advanceTimersByTimeAsync(3000);
    await pushToTalk.setChannel(CHANNEL);
    await jest.advanceTimersByTimeAsync(OUTAGE_DELAY_MS);

    expect(nativeModule.updateChannel).not.toHaveBeenCalledWith('room-1', 'Ridge crew', true, false);
  });

  test('shows a lasting outage', async () => {
    await joinChannel();

    await pushToTalk.setChannel({ ...CHANNEL, isConnected: false });
    await jest.advanceTimersByTimeAsync(OUTAGE_DELAY_MS);

    expect(nativeModule.updateChannel).toHaveBeenLastCalledWith('room-1', 'Ridge crew', true, false);
  });

  test('reports a leave from the system’s interface', async () => {
    await joinChannel();

    await emitEvent('left');

    expect(events).toEqual([{ type: 'channelLeft' }]);
  });

  test('does not report a leave that the app requested', async () => {
    await joinChannel();

    await pushToTalk.setChannel(null);

    expect(nativeModule.requestLeave).toHaveBeenCalled();
    expect(events).toEqual([]);
  });

  test('delivers a restoration and its token once to a late listener', async () => {
    await emitEvent('restored', 'room-1');
    await emitEvent('tokenReceived', '0a1b');
    await emitEvent('restored', 'room-1');

    await joinChannel();

    expect(events).toEqual([{ type: 'channelRestored', roomId: 'room-1' }, { type: 'tokenReceived', token: '0a1b' }]);
  });

  test('allows talking without the system after a refused join', async () => {
    nativeModule.requestJoin.mockImplementation(() => emitEvent('joinFailed', 'call active'));
    await expect(joinChannel()).rejects.toThrow('call active');

    await pushToTalk.beginTransmission();

    expect(nativeModule.requestBeginTransmitting).not.toHaveBeenCalled();
    expect(pushToTalk.hasSystemTones()).toBe(false);
  });

  test('shows a speaker whose turn began before the join', async () => {
    await pushToTalk.setSpeakerName('Maya');

    await joinChannel();

    expect(nativeModule.setSpeakerName.mock.calls).toEqual([['Maya']]);
  });
});

describe('transmission', () => {
  beforeEach(joinChannel);

  test('waits for iOS to activate audio', async () => {
    const transmission = trackPromise(pushToTalk.beginTransmission());

    await emitEvent('appTransmissionBegan');
    await jest.advanceTimersByTimeAsync(ACTIVATION_DELAY_MS);
    expect(transmission.status).toBe('pending');

    await emitEvent('audioActivated');
    expect(transmission.status).toBe('resolved');
  });

  test('rejects when iOS refuses it', async () => {
    const transmission = trackPromise(pushToTalk.beginTransmission());

    await emitEvent('beginFailed', 'call active');

    expect(transmission.status).toBe('rejected');
  });

  test('is stopped if it begins after its timeout', async () => {
    const transmission = trackPromise(pushToTalk.beginTransmission());

    await jest.advanceTimersByTimeAsync(SYSTEM_TIMEOUT_MS);
    await emitEvent('appTransmissionBegan');

    expect(transmission.status).toBe('rejected');
    expect(nativeModule.requestStopTransmitting).toHaveBeenCalledTimes(1);
  });

  test('defers the stop of a quick tap until iOS has begun', async () => {
    await Promise.all([pushToTalk.beginTransmission(), pushToTalk.endTransmission()]);
    expect(nativeModule.requestStopTransmitting).not.toHaveBeenCalled();

    await emitEvent('appTransmissionBegan');
    expect(nativeModule.requestStopTransmitting).toHaveBeenCalledTimes(1);
  });

  test('repeats a stop until iOS confirms it', async () => {
    await startTransmitting();

    await pushToTalk.endTransmission();
    await jest.advanceTimersByTimeAsync(STOP_RETRY_DELAY_MS);
    await emitEvent('transmissionEnded');
    await jest.advanceTimersByTimeAsync(STOP_RETRY_DELAY_MS);

    expect(nativeModule.requestStopTransmitting).toHaveBeenCalledTimes(2);
  });

  test('can begin again after a stop that iOS never confirms', async () => {
    await startTransmitting();
    await pushToTalk.endTransmission();

    trackPromise(pushToTalk.beginTransmission());
    await jest.advanceTimersByTimeAsync(STOP_RETRY_DELAY_MS * MAX_STOP_ATTEMPTS);

    expect(nativeModule.requestBeginTransmitting).toHaveBeenCalledTimes(2);
  });

  test('from the Lock Screen is reported and not requested again', async () => {
    await emitEvent('systemTransmissionBegan');
    await emitEvent('audioActivated');
    await pushToTalk.beginTransmission();
    await emitEvent('transmissionEnded');

    expect(events).toEqual([{ type: 'transmissionStarted' }, { type: 'transmissionEnded' }]);
    expect(nativeModule.requestBeginTransmitting).not.toHaveBeenCalled();
  });

  test('from the Lock Screen is not restarted by an activation after its release', async () => {
    await emitEvent('systemTransmissionBegan');
    const transmission = trackPromise(pushToTalk.beginTransmission());

    await emitEvent('transmissionEnded');
    expect(transmission.status).toBe('resolved');
    await jest.advanceTimersByTimeAsync(ACTIVATION_DELAY_MS);
    await emitEvent('audioActivated');

    expect(events).toEqual([{ type: 'transmissionStarted' }, { type: 'transmissionEnded' }]);
    expect(nativeModule.requestBeginTransmitting).not.toHaveBeenCalled();
  });

  test('from a headset can be stopped by the app', async () => {
    await emitEvent('headsetTransmissionBegan');

    await pushToTalk.endTransmission();

    expect(events).toEqual([{ type: 'headsetTransmissionStarted' }]);
    expect(nativeModule.requestStopTransmitting).toHaveBeenCalledTimes(1);
  });

  test('follows the last press or release, whenever the callbacks arrive', async () => {
    const actionLists = fc.array(fc.constantFrom('press', 'release', 'callback'), { maxLength: 20 });
    const property = fc.asyncProperty(actionLists, async actions => {
      createPushToTalk();
      await joinChannel();
      const pendingCallbacks = [];
      nativeModule.requestBeginTransmitting = () => pendingCallbacks.push('appTransmissionBegan');
      nativeModule.requestStopTransmitting = () => pendingCallbacks.push('transmissionEnded');
      let isSystemTransmitting = false;

      // At most a stop and a begin are outstanding after the last action.
      for (const action of [...actions, 'callback', 'callback']) {
        if (action !== 'callback') {
          trackPromise(action === 'press' ? pushToTalk.beginTransmission() : pushToTalk.endTransmission());
        } else if (pendingCallbacks.length > 0) {
          isSystemTransmitting = pendingCallbacks[0] === 'appTransmissionBegan';
          await emitEvent(pendingCallbacks.shift());
        }
      }

      expect(isSystemTransmitting).toBe(actions.findLast(action => action !== 'callback') === 'press');
      expect(events).toEqual([]);
    });

    await fc.assert(property, { seed: 1 });
  });
});

describe('incoming turn', () => {
  beforeEach(joinChannel);

  test('is audible only after iOS activates audio', async () => {
    const playback = trackPromise(pushToTalk.setSpeakerName('Maya'));

    await jest.advanceTimersByTimeAsync(0);
    expect(playback.status).toBe('pending');

    await emitEvent('audioActivated');
    expect(playback.status).toBe('resolved');
  });

  test('from a push is reported once audio is active', async () => {
    await emitEvent('pushReceived', 'room-1');
    expect(events).toEqual([]);

    await emitEvent('audioActivated');
    expect(events).toEqual([{ type: 'turnPushReceived', roomId: 'room-1' }]);
  });

  test('from a push can be cleared although the app never set a speaker', async () => {
    await emitEvent('pushReceived', 'room-1');

    await pushToTalk.setSpeakerName(null);

    expect(nativeModule.setSpeakerName.mock.calls).toEqual([[null]]);
  });

  test('from a push is cleared if it never reaches the app', async () => {
    await emitEvent('pushReceived', 'room-1');

    await jest.advanceTimersByTimeAsync(PUSHED_TURN_TIMEOUT_MS);

    expect(nativeModule.setSpeakerName.mock.calls).toEqual([[null]]);
  });

  test('from a push is not cleared while the app plays it', async () => {
    await emitEvent('pushReceived', 'room-1');
    await emitEvent('audioActivated');

    await pushToTalk.setSpeakerName('Maya');
    await jest.advanceTimersByTimeAsync(PUSHED_TURN_TIMEOUT_MS);

    expect(nativeModule.setSpeakerName.mock.calls).toEqual([['Maya']]);
  });
});

describe('audio session', () => {
  beforeEach(joinChannel);

  test('is reported as active from its activation', async () => {
    await emitEvent('pushReceived', 'room-1');
    await jest.advanceTimersByTimeAsync(ACTIVATION_DELAY_MS);
    expect(isSystemAudioActive).toBe(false);

    await emitEvent('audioActivated');
    expect(isSystemAudioActive).toBe(true);
  });

  test('already holds a background task when iOS deactivates it and would suspend the app', async () => {
    await emitEvent('audioActivated');

    await jest.advanceTimersByTimeAsync(120_000);

    expect(awakeUntilMs).toBeGreaterThan(Date.now());
  });

  test('lets iOS suspend the app shortly after its deactivation', async () => {
    await emitEvent('audioActivated');

    await emitEvent('audioDeactivated');

    expect(awakeUntilMs - Date.now()).toBe(DEACTIVATION_TIMEOUT_MS);
  });
});

describe('capture', () => {
  function listAudioEvents() {
    const audioEvents = [];
    pushToTalk.addListener(event => audioEvents.push(event.pcmBase64 ?? event.type));
    return audioEvents;
  }

  test('of a press that ended before the app listened is delivered in order', async () => {
    await emitEvent('captureStarted');
    await emitEvent('systemTransmissionBegan');
    await emitEvent('audioActivated');
    await emitEvent('audioCaptured', 'AQA=');
    await emitEvent('transmissionEnded');
    await emitEvent('audioCaptured', 'AgA=');
    await emitEvent('captureEnded');

    expect(listAudioEvents()).toEqual(['transmissionStarted', 'AQA=', 'transmissionEnded', 'AgA=', 'captureEnded']);
  });

  test('drops a chunk that arrives after its end', async () => {
    await emitEvent('captureStarted');
    await emitEvent('captureEnded');

    await emitEvent('audioCaptured', 'AQA=');

    expect(listAudioEvents()).toEqual(['captureEnded']);
  });
});
