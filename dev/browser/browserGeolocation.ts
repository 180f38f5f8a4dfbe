import { createPositionCallbacks, type Geolocation } from '../../src/platform/geolocation';

/** A browser reports only changes, while a phone keeps reporting a position that it still has. */
const REPEAT_INTERVAL_MS = 60_000;

export const browserGeolocation: Geolocation = {
  // A browser prompts when the watch starts.
  requestPermission: () => Promise.resolve(),
  watchPosition(observer, signal) {
    const startWatch = () =>
      navigator.geolocation.watchPosition(...createPositionCallbacks(observer));
    let watchId = startWatch();
    const timer = setInterval(() => {
      navigator.geolocation.clearWatch(watchId);
      watchId = startWatch();
    }, REPEAT_INTERVAL_MS);
    signal.addEventListener('abort', () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watchId);
    });
    return Promise.resolve();
  },
  openDirections: ({ lat, lng, label }) =>
    Promise.resolve(
      alert(`A phone opens its maps app with directions to:\n\n${label} (${lat}, ${lng})`),
    ),
};
