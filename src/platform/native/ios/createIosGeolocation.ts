import { Linking } from 'react-native';

import type { Geolocation } from '../../geolocation';
import type { Spec } from '../../specs/NativeLocationIOS';
import { formatCoordinates } from '../formatCoordinates';

/**
 * Replaces @react-native-community/geolocation on iOS, where version 3.4.0 ignores
 * `enableBackgroundLocationUpdates`, and takes its options as C structs that a TurboModule cannot fill.
 */
export function createIosGeolocation(nativeModule: Spec): Geolocation {
  return {
    requestPermission() {
      nativeModule.requestPermission();
      return Promise.resolve();
    },

    watchPosition({ onPosition, onFailure }, signal) {
      const subscriptions = [
        nativeModule.onPosition(position => {
          if (position.accuracyM >= 0) {
            onPosition(position);
          }
        }),
        nativeModule.onFailure(({ failure }) => onFailure(failure)),
      ];
      signal.addEventListener('abort', () => {
        subscriptions.forEach(subscription => subscription.remove());
        nativeModule.stopUpdates();
      });
      // "Allow Once" expires, and updates then wait for a new answer.
      nativeModule.requestPermission();
      nativeModule.startUpdates();
      return Promise.resolve();
    },

    openDirections: destination =>
      Linking.openURL(`https://maps.apple.com/?daddr=${formatCoordinates(destination)}`),
  };
}
