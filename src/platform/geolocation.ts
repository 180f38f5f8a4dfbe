export interface DevicePosition {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Epoch milliseconds by the phone's clock. */
  measuredAtMs: number;
}

/** `unavailable`: location services are off, or have no signal. */
export type PositionFailure = 'denied' | 'unavailable';

export interface PositionObserver {
  onPosition: (position: DevicePosition) => void;
  onFailure: (failure: PositionFailure) => void;
}

export interface Geolocation {
  /** Shows the system's prompt where it may. `watchPosition` reports the answer. */
  requestPermission(): Promise<void>;
  /** Reports positions until `signal` aborts. Only one watch may run at a time. */
  watchPosition(observer: PositionObserver, signal: AbortSignal): Promise<void>;
  /** Opens the phone's maps app. */
  openDirections(destination: { lat: number; lng: number; label: string }): Promise<void>;
}

interface StandardPosition {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
}

const PERMISSION_DENIED_CODE = 1;

/** Returns the success and error callbacks of the W3C Geolocation API, which the library follows. */
export function createPositionCallbacks({ onPosition, onFailure }: PositionObserver) {
  function handlePosition({ coords, timestamp }: StandardPosition) {
    onPosition({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      measuredAtMs: timestamp,
    });
  }
  function handleError({ code }: { code: number }) {
    onFailure(code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable');
  }
  return [handlePosition, handleError] as const;
}
