import NativeGeolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid } from 'react-native';

import { createNativeEvent } from '../../../test/createNativeEvent';
import { androidGeolocation } from './android/androidGeolocation';
import { createIosGeolocation } from './ios/createIosGeolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const DESTINATION = { lat: 1e-7, lng: 11.25, label: 'Bar (A&B) #2' };
const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 5, measuredAtMs: 1000 };
const observer = { onPosition: jest.fn(), onFailure: jest.fn() };

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true));

  it('reports a permission that was denied earlier', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);

    await androidGeolocation.watchPosition(observer, new AbortController().signal);

    expect(observer.onFailure).toHaveBeenCalledWith('denied');
  });

  it('ends the watch when the signal aborts', async () => {
    const controller = new AbortController();
    await androidGeolocation.watchPosition(observer, controller.signal);

    controller.abort();

    expect(NativeGeolocation.clearWatch).toHaveBeenCalledWith(7);
  });

  it('starts no watch when the signal aborts during the permission check', async () => {
    const controller = new AbortController();

    const watch = androidGeolocation.watchPosition(observer, controller.signal);
    controller.abort();
    await watch;

    expect(NativeGeolocation.watchPosition).not.toHaveBeenCalled();
  });

  it('opens the maps app with a URL that the label cannot alter', async () => {
    await androidGeolocation.openDirections(DESTINATION);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'geo:0.000000,11.250000?q=0.000000,11.250000(Bar%20A%26B%20%232)',
    );
  });
});

describe('on iOS', () => {
  async function startWatch() {
    const controller = new AbortController();
    const nativeModule = {
      requestPermission: jest.fn(),
      startUpdates: jest.fn(),
      stopUpdates: jest.fn(),
      onPosition: createNativeEvent(),
      onFailure: createNativeEvent(),
    };
    await createIosGeolocation(nativeModule).watchPosition(observer, controller.signal);
    return { controller, nativeModule };
  }

  it('reports only positions with valid coordinates', async () => {
    const { nativeModule } = await startWatch();

    nativeModule.onPosition.emit({ ...POSITION, accuracyM: -1 });
    nativeModule.onPosition.emit(POSITION);

    expect(observer.onPosition.mock.calls).toEqual([[POSITION]]);
  });

  it('reports a denied permission', async () => {
    const { nativeModule } = await startWatch();

    nativeModule.onFailure.emit({ failure: 'denied' });

    expect(observer.onFailure).toHaveBeenCalledWith('denied');
  });

  it('ends the watch when the signal aborts', async () => {
    const { controller, nativeModule } = await startWatch();

    controller.abort();
    nativeModule.onPosition.emit(POSITION);

    expect(nativeModule.stopUpdates).toHaveBeenCalled();
    expect(observer.onPosition).not.toHaveBeenCalled();
  });

  it('opens Apple Maps with decimal coordinates', async () => {
    await createIosGeolocation({}).openDirections(DESTINATION);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=0.000000,11.250000',
    );
  });
});
