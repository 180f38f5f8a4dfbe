import BleManager, { type Peripheral } from 'react-native-ble-manager';

import type { ButtonObserver, ButtonStatus, SearchObserver } from '../../talkButtons';
import type { WakeLock } from '../../wakeLock';
import { requestScanPermission, watchAdapter } from './bluetoothAdapter';

/** The characteristic notifies 1 for a press and 0 for a release. */
const SERVICE_UUID = 'ffe0';
const CHARACTERISTIC_UUID = 'ffe1';
export const RETRY_DELAY_MS = 2000;
/** Later retries wait until something else wakes the phone, so a faulty button drains no battery. */
const MAX_LOCKED_RETRY_COUNT = 5;

/** `uuid` is in its 16-bit or its 128-bit form, in either case. */
function matchesUuid(uuid: string, shortUuid: string): boolean {
  return [shortUuid, `0000${shortUuid}-0000-1000-8000-00805f9b34fb`].includes(uuid.toLowerCase());
}

const getName = ({ name, advertising }: Peripheral) => advertising.localName ?? name;

/** Some buttons advertise only their name. */
function isLikelyButton(peripheral: Peripheral): boolean {
  const { serviceUUIDs = [] } = peripheral.advertising;
  return (
    serviceUUIDs.some(uuid => matchesUuid(uuid, SERVICE_UUID)) ||
    /ptt/i.test(getName(peripheral) ?? '')
  );
}

export async function findBluetoothButtons(
  observer: SearchObserver,
  signal: AbortSignal,
): Promise<void> {
  const subscription = BleManager.onDiscoverPeripheral(peripheral => {
    if (isLikelyButton(peripheral)) {
      observer.onFound({
        kind: 'bluetooth',
        id: peripheral.id,
        name: getName(peripheral) || 'Bluetooth button',
      });
    }
  });
  signal.addEventListener('abort', () => subscription.remove());

  function startScan(): void {
    observer.onStatus('searching');
    BleManager.scan().catch(() => observer.onStatus('unsupported'));
    signal.addEventListener('abort', () => void Promise.allSettled([BleManager.stopScan()]));
  }

  if (!(await requestScanPermission())) {
    observer.onStatus('denied');
  } else if (!signal.aborted) {
    await watchAdapter({ onAvailable: startScan, onUnavailable: observer.onStatus }, signal);
  }
}

export function watchBluetoothButton(
  id: string,
  observer: ButtonObserver,
  signal: AbortSignal,
  wakeLock: WakeLock,
): Promise<void> {
  let phase: 'unavailable' | 'connecting' | 'connected' = 'unavailable';
  /** Identifies the latest attempt. The outcome of an earlier one is ignored. */
  let attemptId = 0;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelAttempt(): void {
    attemptId += 1;
    clearTimeout(retryTimer);
  }

  /** With `autoconnect`, Android connects more slowly but without a timeout, as iOS always does. */
  async function subscribeToButton(autoconnect: boolean): Promise<void> {
    await BleManager.connect(id, { autoconnect });
    await BleManager.retrieveServices(id, [SERVICE_UUID]);
    await BleManager.startNotification(id, SERVICE_UUID, CHARACTERISTIC_UUID);
  }

  function startAttempt(autoconnect: boolean): void {
    cancelAttempt();
    const ownAttemptId = attemptId;
    phase = 'connecting';
    observer.onStatus('searching');
    subscribeToButton(autoconnect).then(
      () => ownAttemptId === attemptId && handleConnected(),
      () => ownAttemptId === attemptId && scheduleRetry(),
    );
  }

  function handleConnected(): void {
    phase = 'connected';
    retryCount = 0;
    observer.onStatus('ready');
  }

  function scheduleRetry(): void {
    cancelAttempt();
    retryCount += 1;
    if (retryCount <= MAX_LOCKED_RETRY_COUNT) {
      wakeLock.acquireLock('buttonRetry', 2 * RETRY_DELAY_MS);
    }
    retryTimer = setTimeout(() => startAttempt(true), RETRY_DELAY_MS);
  }

  function handleUnavailable(status: ButtonStatus): void {
    cancelAttempt();
    phase = 'unavailable';
    observer.onStatus(status);
  }

  const subscriptions = [
    BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
      if (peripheral === id && matchesUuid(characteristic, CHARACTERISTIC_UUID)) {
        observer.onPressChange(value[0] === 1);
      }
    }),
    BleManager.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === id && phase === 'connected') {
        // Without a delay, because no timer fires once the phone sleeps.
        startAttempt(true);
      } else if (peripheral === id && phase === 'connecting') {
        observer.onStatus('searching');
        scheduleRetry();
      }
    }),
  ];
  signal.addEventListener('abort', () => {
    cancelAttempt();
    subscriptions.forEach(subscription => subscription.remove());
    if (phase !== 'unavailable') {
      // Also cancels a pending connection. It rejects for a button that was never found.
      void Promise.allSettled([BleManager.disconnect(id)]);
    }
  });

  return watchAdapter(
    { onAvailable: () => startAttempt(false), onUnavailable: handleUnavailable },
    signal,
  );
}
