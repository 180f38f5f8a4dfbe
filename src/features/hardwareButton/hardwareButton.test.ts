import BleManager from 'react-native-ble-manager';

import { createNativeEvent } from '../../../test/createNativeEvent';
import { mockService } from '../../../test/createTestRuntime';
import { createWalkieRuntime, TURN_LIMIT_MS } from '../../../test/createWalkieRuntime';
import { ACTIVATION_DELAY_MS, FakePushToTalkModule } from '../../../test/FakePushToTalkModule';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { IosPushToTalk } from '../../platform/native/ios/IosPushToTalk';
import { RETRY_DELAY_MS } from '../../platform/native/talkButtons/bluetoothButtons';
import { createTalkButtons } from '../../platform/native/talkButtons/createTalkButtons';
import { TalkKeys } from '../../platform/native/talkButtons/TalkKeys';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { listeningStopped } from '../base/mediaSession/mediaSessionSlice';
import { preferencesChanged } from '../base/preferences/preferencesSlice';
import { buttonTestChanged } from './hardwareButtonSlice';

jest.mock('react-native-ble-manager', () => ({}));

const BLUETOOTH_BUTTON = { kind: 'bluetooth', id: 'AA:01', name: 'PTT-Z01' };
const SONIM_KEY = { kind: 'key', id: 'sonim', name: 'Sonim talk key' };
const SONIM_DOWN = { action: 'com.sonim.intent.action.PTT_KEY_DOWN' };
const SONIM_UP = { action: 'com.sonim.intent.action.PTT_KEY_UP' };
const KNOX_ACTION = 'com.samsung.android.knox.intent.action.HARD_KEY_REPORT';

let keysModule;
let talkButtons;
let wakeLock;

const advanceTime = (durationMs = 300) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(BleManager, {
    isStarted: async () => true,
    checkState: async () => 'on',
    scan: async () => {},
    stopScan: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    retrieveServices: jest.fn(),
    startNotification: jest.fn(),
    onDidUpdateState: createNativeEvent(),
    onDidUpdateValueForCharacteristic: createNativeEvent(),
    onDisconnectPeripheral: createNativeEvent(),
    onDiscoverPeripheral: createNativeEvent(),
  });
  keysModule = { setActions: jest.fn(), onBroadcast: createNativeEvent() };
  wakeLock = { acquireLock: jest.fn() };
  talkButtons = createTalkButtons(wakeLock, new TalkKeys(keysModule));
});
afterEach(() => jest.clearAllTimers());

/** Listens to a walkie room with `talkButton` paired and the screen off. */
async function startWithButton(talkButton, options) {
  const walkie = await createWalkieRuntime({
    ...options,
    services: { ...options?.services, talkButtons },
  });
  walkie.store.dispatch(preferencesChanged({ talkButton }));
  walkie.store.dispatch(foregroundChanged(false));
  await advanceTime();
  return { ...walkie, getButtonStatus: () => walkie.store.getState().hardwareButton.status };
}

async function notifyValue(value) {
  BleManager.onDidUpdateValueForCharacteristic.emit({
    peripheral: BLUETOOTH_BUTTON.id,
    characteristic: '0000FFE1-0000-1000-8000-00805F9B34FB',
    value: [value],
  });
  await advanceTime();
}

async function sendBroadcast(broadcast) {
  keysModule.onBroadcast.emit(broadcast);
  await advanceTime();
}

const disconnectButton = () =>
  BleManager.onDisconnectPeripheral.emit({ peripheral: BLUETOOTH_BUTTON.id });

describe('a Bluetooth button', () => {
  it('talks while it is held', async () => {
    const walkie = await startWithButton(BLUETOOTH_BUTTON);

    await notifyValue(1);
    expect(walkie.isSending()).toBe(true);

    await notifyValue(0);
    expect(walkie.isSending()).toBe(false);
  });

  it('keeps its turn when the screen turns on', async () => {
    const walkie = await startWithButton(BLUETOOTH_BUTTON);
    await notifyValue(1);

    walkie.store.dispatch(foregroundChanged(true));
    await advanceTime();

    expect(walkie.isSending()).toBe(true);
  });

  it('can start a turn straight after the previous one', async () => {
    const walkie = await startWithButton(BLUETOOTH_BUTTON);

    for (const value of [1, 0, 1]) {
      await notifyValue(value);
    }

    expect(walkie.floor.requestCount).toBe(2);
  });

  it('wakes a suspended Android phone', async () => {
    const walkie = await startWithButton(BLUETOOTH_BUTTON);
    await advanceTime(11_000);
    expect(walkie.store.getState().mediaSession.isSuspended).toBe(true);

    await notifyValue(1);

    expect(walkie.isSending()).toBe(true);
  });

  it('wakes a suspended iPhone', async () => {
    const walkie = await startWithButton(BLUETOOTH_BUTTON, { suspendsBetweenTurns: true });
    await advanceTime(2000);
    expect(walkie.store.getState().mediaSession.isSuspended).toBe(true);

    await notifyValue(1);
    walkie.acceptSocket();
    await advanceTime();

    expect(walkie.isSending()).toBe(true);
  });

  it.each([
    ['it disconnects', disconnectButton],
    ['Bluetooth is turned off', () => BleManager.onDidUpdateState.emit({ state: 'off' })],
    ['it is forgotten', ({ store }) => store.dispatch(preferencesChanged({ talkButton: null }))],
  ])('ends its turn when %s during a press', async (_cause, loseButton) => {
    const walkie = await startWithButton(BLUETOOTH_BUTTON);
    await notifyValue(1);

    loseButton(walkie);
    await advanceTime();

    expect(walkie.floor).toMatchObject({ requestCount: 1, openTurnId: undefined });
    expect(walkie.isSending()).toBe(false);
  });

  it('reconnects after a disconnection without waiting for a timer', async () => {
    await startWithButton(BLUETOOTH_BUTTON);

    disconnectButton();

    expect(BleManager.connect).toHaveBeenLastCalledWith(BLUETOOTH_BUTTON.id, { autoconnect: true });
  });

  it('retries a failed connection', async () => {
    BleManager.connect.mockRejectedValueOnce('Device disconnected');
    const walkie = await startWithButton(BLUETOOTH_BUTTON);
    expect(walkie.getButtonStatus()).toBe('searching');

    await advanceTime(RETRY_DELAY_MS);

    expect(walkie.getButtonStatus()).toBe('ready');
  });

  it('keeps the phone awake for its first five retries only', async () => {
    BleManager.connect.mockRejectedValue('Device disconnected');
    await startWithButton(BLUETOOTH_BUTTON);

    await advanceTime(10 * RETRY_DELAY_MS);

    expect(wakeLock.acquireLock).toHaveBeenCalledTimes(5);
  });

  it('connects when Bluetooth is turned on', async () => {
    BleManager.checkState = async () => 'off';
    const walkie = await startWithButton(BLUETOOTH_BUTTON);
    expect(walkie.getButtonStatus()).toBe('bluetoothOff');

    BleManager.onDidUpdateState.emit({ state: 'on' });
    await advanceTime();

    expect(walkie.getButtonStatus()).toBe('ready');
  });

  it('starts no turn while its settings screen is visible', async () => {
    const walkie = await startWithButton(BLUETOOTH_BUTTON);
    walkie.store.dispatch(foregroundChanged(true));
    walkie.store.dispatch(buttonTestChanged(true));

    await notifyValue(1);

    expect(walkie.floor.requestCount).toBe(0);
  });

  it('is found by its service or its name', async () => {
    const observer = { onStatus: jest.fn(), onFound: jest.fn() };
    await talkButtons.findButtons('bluetooth', observer, new AbortController().signal);

    [
      { id: 'ring', advertising: { serviceUUIDs: ['FFE0'] } },
      { id: 'clip', name: 'PTT-Z01', advertising: {} },
      { id: 'television', name: 'Living room', advertising: { serviceUUIDs: ['180a'] } },
    ].forEach(BleManager.onDiscoverPeripheral.emit);

    expect(observer.onFound.mock.calls.map(([{ id }]) => id)).toEqual(['ring', 'clip']);
  });
});

describe('a key', () => {
  it.each([
    ['sonim', SONIM_DOWN, SONIM_UP],
    [
      'zebra',
      { action: 'com.symbol.button.L2', keyEventAction: 0 },
      { action: 'com.symbol.button.L2', keyEventAction: 1 },
    ],
    [
      'xcover',
      { action: KNOX_ACTION, knoxKeyCode: 1015, knoxReportType: 1 },
      { action: KNOX_ACTION, knoxKeyCode: 1015, knoxReportType: 2 },
    ],
  ])('of protocol %s talks while it is held', async (id, down, up) => {
    const walkie = await startWithButton({ ...SONIM_KEY, id });

    await sendBroadcast(down);
    expect(walkie.isSending()).toBe(true);

    await sendBroadcast(up);
    expect(walkie.isSending()).toBe(false);
  });

  it('starts no second turn by repeating after the time limit', async () => {
    const walkie = await startWithButton(SONIM_KEY);
    await sendBroadcast(SONIM_DOWN);
    await advanceTime(TURN_LIMIT_MS);

    await sendBroadcast(SONIM_DOWN);

    expect(walkie.floor.requestCount).toBe(1);
  });

  it('is the only one received, and only while a room is audible', async () => {
    const walkie = await startWithButton(SONIM_KEY);

    walkie.store.dispatch(listeningStopped());
    await advanceTime();

    expect(keysModule.setActions.mock.calls).toEqual([
      [[SONIM_DOWN.action, SONIM_UP.action]],
      [[]],
    ]);
  });

  it('is found only after both a press and a release', async () => {
    const onFound = jest.fn();
    await talkButtons.findButtons('key', { onFound }, new AbortController().signal);

    await sendBroadcast(SONIM_DOWN);
    expect(onFound).not.toHaveBeenCalled();

    await sendBroadcast(SONIM_UP);
    expect(onFound).toHaveBeenCalledWith(SONIM_KEY);
  });
});

it.each([
  [undefined, 0],
  [true, 1],
])(
  'a headset press on iOS with the setting %s starts %i turns',
  async (isEnabled, expectedCount) => {
    const walkie = await createWalkieRuntime();
    walkie.store.dispatch(preferencesChanged(isEnabled ? { areHeadsetButtonsEnabled: true } : {}));

    walkie.emitSystemEvent({ type: 'headsetTransmissionStarted' });
    await advanceTime();

    expect(walkie.floor.requestCount).toBe(expectedCount);
  },
);

describe('a Bluetooth button in the channel of a suspended iPhone', () => {
  let system;
  let walkie;

  beforeEach(async () => {
    system = new FakePushToTalkModule();
    const backgroundPushToTalk = new IosPushToTalk(system, mockService(), mockService());
    walkie = await startWithButton(BLUETOOTH_BUTTON, { services: { backgroundPushToTalk } });
    await advanceTime(2000);
  });

  it('sends the speech of a press that ends before the socket opens', async () => {
    await notifyValue(1);
    await advanceTime(ACTIVATION_DELAY_MS);
    system.emitEvent('audioCaptured', 'hello');
    await notifyValue(0);

    walkie.acceptSocket();
    await advanceTime(1000);

    expect(FakeWebSocket.getLatest().sentEvents).toContainEqual(
      expect.objectContaining({ type: 'turn.audio', pcmBase64: 'hello' }),
    );
    expect(walkie.floor).toMatchObject({ requestCount: 1, openTurnId: undefined });
  });

  it('stops capturing when it disconnects during a press', async () => {
    await notifyValue(1);
    expect(system.isCapturing).toBe(true);

    disconnectButton();
    await advanceTime();

    expect(system).toMatchObject({ isCapturing: false, isTransmitting: false });
  });
});
