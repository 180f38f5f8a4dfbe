import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type PositionEvent = {
  lat: number;
  lng: number;
  /** Negative if the coordinates are invalid. */
  accuracyM: number;
  measuredAtMs: number;
};

export type FailureEvent = { failure: 'denied' | 'unavailable' };

export interface Spec extends TurboModule {
  /** Asks for "when in use" access, unless the user has already answered. */
  requestPermission(): void;
  /** Updates continue in the background. `onFailure` also reports an earlier denial. */
  startUpdates(): void;
  stopUpdates(): void;

  readonly onPosition: CodegenTypes.EventEmitter<PositionEvent>;
  readonly onFailure: CodegenTypes.EventEmitter<FailureEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LocationIOS');
