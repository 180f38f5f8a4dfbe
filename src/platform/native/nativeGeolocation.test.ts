import NativeGeolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { nativeGeolocation } from './nativeGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const observer = { onPosition: jest.fn(), onFailure: jest.fn() };

function setPermission(isGranted) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
  NativeGeolocation.getCurrentPosition.mockImplementation(
    (_onSuccess, onError) => isGranted || onError({ code: 1 }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
});

it('reports a permission that was denied earlier', async () => {
  setPermission(false);

  await nativeGeolocation.watchPosition(observer, new AbortController().signal);

  expect(observer.onFailure).toHaveBeenCalledWith('denied');
});

it('ends the watch when the signal aborts', async () => {
  const controller = new AbortController();
  await nativeGeolocation.watchPosition(observer, controller.signal);

  controller.abort();

  expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(7);
});

it('starts no watch when the signal aborts during the permission check', async () => {
  const controller = new AbortController();

  const watch = nativeGeolocation.watchPosition(observer, controller.signal);
  controller.abort();
  await watch;

  expect(NativeGeolocation.watchPosition).not.toHaveBeenCalled();
});

it('opens the maps app with a URL that the label cannot alter', async () => {
  await nativeGeolocation.openDirections({ lat: 1e-7, lng: 11.25, label: 'Bar (A&B) #2' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=0.000000,11.250000',
      android: 'geo:0.000000,11.250000?q=0.000000,11.250000(Bar%20A%26B%20%232)',
    }),
  );
});
