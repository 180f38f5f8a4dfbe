import NativeGeolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { createPositionCallbacks, type Geolocation, type PositionObserver } from '../geolocation';

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

/** Without a distance filter, a phone that lies still keeps reporting and its marker stays fresh. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 5000,
  maximumAge: 0,
};

function configureLibrary(): void {
  // With "when in use" access, the library allows background updates only if it skips its own prompts.
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });
}

function startWatch(observer: PositionObserver, signal: AbortSignal): void {
  const watchId = NativeGeolocation.watchPosition(
    ...createPositionCallbacks(observer),
    WATCH_OPTIONS,
  );
  signal.addEventListener('abort', () => NativeGeolocation.clearWatch(watchId));
}

function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

const iosGeolocation: Geolocation = {
  requestPermission() {
    configureLibrary();
    // Its callbacks never run when the user has already answered.
    NativeGeolocation.requestAuthorization(undefined, () => {});
    return Promise.resolve();
  },
  async watchPosition(observer, signal) {
    // This also creates the CLLocationManager, which background updates are then enabled on.
    await iosGeolocation.requestPermission();
    if (!signal.aborted) {
      // A watch stays silent about an earlier denial; a single request reports it.
      const [, handleError] = createPositionCallbacks(observer);
      NativeGeolocation.getCurrentPosition(() => {}, handleError, WATCH_OPTIONS);
      startWatch(observer, signal);
    }
  },
  openDirections: destination =>
    Linking.openURL(`https://maps.apple.com/?daddr=${formatCoordinates(destination)}`),
};

const androidGeolocation: Geolocation = {
  async requestPermission() {
    await PermissionsAndroid.requestMultiple([COARSE_PERMISSION, FINE_PERMISSION]);
  },
  async watchPosition(observer, signal) {
    const isGranted = await PermissionsAndroid.check(COARSE_PERMISSION);
    if (signal.aborted) {
      return;
    }
    if (isGranted) {
      configureLibrary();
      startWatch(observer, signal);
    } else {
      observer.onFailure('denied');
    }
  },
  openDirections(destination) {
    const coordinates = formatCoordinates(destination);
    // A parenthesis would end the label.
    const label = encodeURIComponent(destination.label.replace(/[()]/g, ''));
    return Linking.openURL(`geo:${coordinates}?q=${coordinates}(${label})`);
  },
};

export const nativeGeolocation = Platform.OS === 'ios' ? iosGeolocation : androidGeolocation;
