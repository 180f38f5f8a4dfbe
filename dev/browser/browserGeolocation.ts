import { createPositionCallbacks, type Geolocation } from '../../src/platform/geolocation';

export const browserGeolocation: Geolocation = {
  // A browser prompts when the watch starts.
  requestPermission: () => Promise.resolve(),
  watchPosition(observer, signal) {
    const watchId = navigator.geolocation.watchPosition(...createPositionCallbacks(observer));
    signal.addEventListener('abort', () => navigator.geolocation.clearWatch(watchId));
    return Promise.resolve();
  },
  openDirections: ({ lat, lng, label }) =>
    Promise.resolve(
      alert(`A phone opens its maps app with directions to:\n\n${label} (${lat}, ${lng})`),
    ),
};
