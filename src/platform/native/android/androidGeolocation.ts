import NativeGeolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid } from 'react-native';

import { createPositionCallbacks, type Geolocation, type PositionObserver } from '../../geolocation';
import { formatCoordinates } from '../formatCoordinates';

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

/** Without a distance filter, a phone that lies still keeps reporting and its marker stays fresh. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 5000,
  maximumAge: 0,
};

function startWatch(observer: PositionObserver, signal: AbortSignal): void {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
  const watchId = NativeGeolocation.watchPosition(
    ...createPositionCallbacks(observer),
    WATCH_OPTIONS,
  );
  signal.addEventListener('abort', () => NativeGeolocation.clearWatch(watchId));
}

export const androidGeolocation: Geolocation = {
  async requestPermission() {
    await PermissionsAndroid.requestMultiple([COARSE_PERMISSION, FINE_PERMISSION]);
  },

  async watchPosition(observer, signal) {
    const isGranted = await PermissionsAndroid.check(COARSE_PERMISSION);
    if (signal.aborted) {
      return;
    }
    if (isGranted) {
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
