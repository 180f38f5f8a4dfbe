import { AppRegistry, AppState, PermissionsAndroid } from 'react-native';

import { createNativeEvent } from '../../../../test/createNativeEvent';
import { AUTOPLAY_WINDOW_MS, createAndroidPushToTalk } from './createAndroidPushToTalk';
import { ForegroundService } from './ForegroundService';

const CHANNEL = { roomId: 'room-1', roomName: 'Ridge crew', canTalk: true, isConnected: true, hasHeadsetButtons: true };

let nativeModule;
let service;
let pushToTalk;
let events;
let wakeLock;

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getServiceTypes = () => nativeModule.start.mock.lastCall[0];
const getNotification = () => nativeModule.start.mock.lastCall[1];

async function setAppState(status) {
  AppState.currentState = status;
  AppState.addEventListener.mock.lastCall[1](status);
  await flushPromises();
}

async function pressControl(control) {
  nativeModule.onControl.emit({ control });
  await flushPromises();
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  nativeModule = { start: jest.fn(), stop: jest.fn(), startEvents: jest.fn(), saveRestartPlan: jest.fn(), scheduleAlarm: jest.fn(), onAlarm: createNativeEvent(), onAudioDeviceAdded: createNativeEvent(), onControl: createNativeEvent(), onStop: createNativeEvent() };
  const crashReporter = { reportError: jest.fn() };
  service = new ForegroundService(nativeModule, crashReporter);
  wakeLock = { acquireLock: jest.fn(), releaseLock: jest.fn() };
  pushToTalk = createAndroidPushToTalk(service, wakeLock, crashReporter);
  events = [];
  pushToTalk.addListener(({ type }) => events.push(type));
});

describe('lifetime', () => {
  test('runs until the channel and every activity have stopped', async () => {
    await pushToTalk.setChannel(CHANNEL);
    await service.start('location', 'Sharing your location');

    await pushToTalk.setChannel(null);
    expect(nativeModule.stop).not.toHaveBeenCalled();

    await service.stop('location');
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('keeps its headless task pending until the service stops', async () => {
    const [, createTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
    const onFinish = jest.fn();
    createTask()({}).then(onFinish);

    await flushPromises();
    expect(onFinish).not.toHaveBeenCalled();

    nativeModule.onStop.emit();
    await flushPromises();
    expect(onFinish).toHaveBeenCalled();
  });

  test('retries a refused start when the app returns to the foreground', async () => {
    nativeModule.start.mockRejectedValueOnce(new Error('not allowed'));
    await expect(pushToTalk.setChannel(CHANNEL)).rejects.toThrow('not allowed');

    await setAppState('active');

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});

describe('service types', () => {
  test.each([
    ['call', ['mediaPlayback', 'microphone']],
    ['emergency', ['location']],
    ['location', ['location']],
    ['messages', ['specialUse']],
  ])('activity %s requests %j', async (kind, expected) => {
    await service.start(kind, 'Running');

    expect(getServiceTypes()).toEqual(expected);
  });

  test('omit those whose permission is denied', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);

    await pushToTalk.setChannel(CHANNEL);
    await service.start('location', 'Sharing your location');

    expect(getServiceTypes()).toEqual(['mediaPlayback']);
  });

  test('gain the microphone when it is granted later', async () => {
    PermissionsAndroid.check.mockResolvedValueOnce(false);
    await pushToTalk.setChannel(CHANNEL);

    await setAppState('active');

    expect(getServiceTypes()).toEqual(['mediaPlayback', 'microphone']);
  });

  test('do not change in the background', async () => {
    await service.start('messages', 'Connected');
    await setAppState('background');

    await pushToTalk.setChannel(CHANNEL);

    expect(getServiceTypes()).toEqual(['specialUse']);
  });
});

describe('notification', () => {
  test.each([
    [{}, 'Channel free', ['talk', 'leave']],
    [{ canTalk: false }, 'Listening only', ['leave']],
    [{ isConnected: false }, 'No connection. Reconnecting…', ['talk', 'leave']],
  ])('of a channel with %j says "%s"', async (changes, text, controls) => {
    await pushToTalk.setChannel({ ...CHANNEL, ...changes });

    expect(getNotification()).toEqual({ title: 'Ridge crew', text, subText: '', controls, hasHeadsetButtons: true });
  });

  test('names the speaker', async () => {
    await pushToTalk.setChannel(CHANNEL);

    await pushToTalk.setSpeakerName('Maya');
    await flushPromises();

    expect(getNotification().text).toBe('Maya is talking');
  });

  test('offers Stop during a turn that the app began', async () => {
    await pushToTalk.setChannel(CHANNEL);

    await pushToTalk.beginTransmission();
    await flushPromises();

    expect(getNotification().controls).toEqual(['stop', 'leave']);
  });

  test('discloses location sharing beside the channel', async () => {
    await service.start('location', 'Sharing your location');

    await pushToTalk.setChannel(CHANNEL);

    expect(getNotification().subText).toBe('Sharing your location');
  });
});

describe('controls', () => {
  beforeEach(() => pushToTalk.setChannel(CHANNEL));

  test.each([
    [['talk', 'stop'], ['transmissionStarted', 'transmissionEnded']],
    [['toggle', 'toggle'], ['transmissionStarted', 'transmissionEnded']],
    [['talk', 'talk'], ['transmissionStarted']],
    [['stop'], []],
    [['leave'], ['channelLeft']],
  ])('%j emits %j', async (controls, expected) => {
    for (const control of controls) {
      await pressControl(control);
    }

    expect(events).toEqual(expected);
  });

  test('the headset button starts a new turn after the app ended one', async () => {
    await pressControl('toggle');
    await pushToTalk.endTransmission();

    await pressControl('toggle');

    expect(events).toEqual(['transmissionStarted', 'transmissionStarted']);
  });

  test.each([
    [2000, []],
    [AUTOPLAY_WINDOW_MS, ['transmissionStarted']],
  ])('Play %i ms after a car connects emits %j', async (delayMs, expected) => {
    nativeModule.onAudioDeviceAdded.emit();
    await jest.advanceTimersByTimeAsync(delayMs);

    await pressControl('play');

    expect(events).toEqual(expected);
  });

  test('a turn from Play ends when the car’s audio device appears just after it', async () => {
    await pressControl('play');
    await jest.advanceTimersByTimeAsync(500);

    nativeModule.onAudioDeviceAdded.emit();

    expect(events).toEqual(['transmissionStarted', 'transmissionEnded']);
  });

  test('a listener cannot start a turn', async () => {
    await pushToTalk.setChannel({ ...CHANNEL, canTalk: false });

    await pressControl('toggle');

    expect(events).toEqual([]);
  });
});

test('offers Stop for a call that is on air', async () => {
  const onStop = jest.fn();
  await service.start('call', 'You’re on air', onStop);

  await pressControl('stop');

  expect(getNotification().controls).toEqual(['stop']);
  expect(onStop).toHaveBeenCalledTimes(1);
});

describe('power', () => {
  test('a quiet channel acquires no wake lock', async () => {
    await pushToTalk.setChannel(CHANNEL);

    expect(wakeLock.acquireLock).not.toHaveBeenCalled();
  });

  test('a turn holds a timed wake lock until it ends', async () => {
    await pushToTalk.setChannel(CHANNEL);

    await pushToTalk.setSpeakerName('Maya');
    expect(wakeLock.acquireLock).toHaveBeenCalledWith('turn', expect.any(Number));

    await pushToTalk.setSpeakerName(null);
    expect(wakeLock.releaseLock).toHaveBeenCalledWith('turn');
  });

  test('the alarm repeats only while the service runs', async () => {
    await service.start('messages', 'Connected');
    nativeModule.onAlarm.emit();
    expect(nativeModule.scheduleAlarm).toHaveBeenCalledTimes(2);

    await service.stop('messages');
    nativeModule.onAlarm.emit();
    expect(nativeModule.scheduleAlarm).toHaveBeenCalledTimes(2);
  });
});

describe('restart', () => {
  test('is planned for Stay connected and the channel', async () => {
    await service.start('messages', 'Connected');
    await pushToTalk.setChannel(CHANNEL);

    expect(nativeModule.saveRestartPlan).toHaveBeenLastCalledWith('Connected', 'You’re not hearing Ridge crew');
  });

  test('is not planned after the user left', async () => {
    await pushToTalk.setChannel(CHANNEL);

    await pushToTalk.setChannel(null);

    expect(nativeModule.saveRestartPlan).toHaveBeenLastCalledWith(null, null);
  });

  test('leaves a service that the app can stop', async () => {
    const [, createTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
    createTask()({ restartedTitle: 'Connected' });

    await service.stop('messages');

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });
});
