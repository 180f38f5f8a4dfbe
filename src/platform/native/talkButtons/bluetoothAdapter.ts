import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';

import type { ButtonStatus } from '../../talkButtons';

/** `unknown` and `resetting` are absent, because another state follows them. */
const STATUS_BY_STATE: Record<string, ButtonStatus> = {
  off: 'bluetoothOff',
  turning_off: 'bluetoothOff',
  turning_on: 'bluetoothOff',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

const NEARBY_DEVICE_PERMISSIONS: Permission[] = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
];

interface AdapterObserver {
  onAvailable: () => void;
  onUnavailable: (status: ButtonStatus) => void;
}

const needsNearbyDevicePermission = () => Platform.OS === 'android' && Platform.Version >= 31;

/** Resolves with `false` if it is denied. iOS prompts when the adapter is first used instead. */
export async function requestScanPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const results = await PermissionsAndroid.requestMultiple(
    needsNearbyDevicePermission()
      ? NEARBY_DEVICE_PERMISSIONS
      : ['android.permission.ACCESS_FINE_LOCATION'],
  );
  return Object.values(results).every(result => result === 'granted');
}

/** Reports whether Bluetooth can be used, now and at each change, until `signal` aborts. */
export async function watchAdapter(observer: AdapterObserver, signal: AbortSignal): Promise<void> {
  let currentState: string | undefined;
  function handleState(state: string): void {
    if (state === currentState || signal.aborted) {
      return;
    }
    currentState = state;
    if (state === 'on') {
      observer.onAvailable();
    } else {
      observer.onUnavailable(STATUS_BY_STATE[state] ?? 'searching');
    }
  }

  const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
  signal.addEventListener('abort', () => subscription.remove());

  if (
    needsNearbyDevicePermission() &&
    !(await PermissionsAndroid.check('android.permission.BLUETOOTH_CONNECT'))
  ) {
    subscription.remove();
    handleState('unauthorized');
    return;
  }
  if (!(await BleManager.isStarted())) {
    // With the key, iOS launches a terminated app when its button is pressed.
    await BleManager.start({ showAlert: false, restoreIdentifierKey: 'talkButton' });
  }
  handleState(await BleManager.checkState());
}
