import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { mockService } from './createTestRuntime';

// Native code is replaced by a library's own Jest mock, or else in `NativeModules`.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
// These create C++ objects when they are imported.
jest.mock('expo-audio', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
// Sentry does nothing without a DSN, and Jest would have to compile hundreds of its files.
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));

const mockLoadAsset = jest.fn();
jest.mock('../assets/licenses.json', () => mockLoadAsset('licenses'));
jest.mock('../assets/map/worldLabels.json', () => mockLoadAsset('worldLabels'));
jest.mock('../assets/map/worldTiles.json', () => mockLoadAsset('worldTiles'));

const NATIVE_MODULE_NAMES = [
  'Billing',
  'BleManager',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNCWebViewModule',
  'RNDocumentPicker',
  'RNDocumentViewer',
  'RNKeychainManager',
  'VideoEffects',
  'WakeLock',
  'WebRTCModule',
  ...Platform.select({
    android: [
      'AudioManagerAndroid',
      'ForegroundServiceAndroid',
      'RNCGeolocation',
      'RNSound',
      'TalkKeysAndroid',
      'TimersAndroid',
    ],
    ios: [
      'AudioSessionIOS',
      'LocationIOS',
      'PushIOS',
      'PushToTalkIOS',
      'ScreenBroadcastIOS',
      'SoundPlayerIOS',
    ],
  }),
];

beforeAll(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://server.example';
  for (const name of NATIVE_MODULE_NAMES) {
    NativeModules[name] = mockService();
  }
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('launches to the sign-in screen without an error', async () => {
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(console, 'error');
  const fakeTimers = { setTimeout, clearTimeout };

  require('../index');
  // Android's entry replaces them with those of `TimersAndroid`, whose mock never fires.
  Object.assign(globalThis, fakeTimers);
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect(console.error).not.toHaveBeenCalled();
});

// Jest evaluates every static import, so this holds whichever of them Metro inlines.
it('imports neither the world map nor the licences', () => {
  require('../index');

  expect(mockLoadAsset).not.toHaveBeenCalled();
});
