import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type Route = 'speaker' | 'earpiece' | 'bluetooth' | 'wired';

export type AudioManagerState = {
  availableRoutes: Route[];
  currentRoute: Route;
  /** The system's mode, whichever app set it. `telephony` includes ringing. */
  mode: 'normal' | 'communication' | 'telephony';
  /** Another app has taken the requested focus, and will return it. */
  isFocusSuspended: boolean;
};

export interface Spec extends TurboModule {
  /** Idempotent. */
  startEvents(): Promise<void>;
  /** Requests transient focus. Other apps pause, or with `allowsDucking` lower their volume. */
  requestFocus(allowsDucking: boolean): Promise<void>;
  abandonFocus(): Promise<void>;
  /** `false` withdraws only this app's request for the mode. */
  setCommunicationMode(isEnabled: boolean): Promise<void>;
  /** Resolves when the request is accepted. Bluetooth can take seconds more to connect. */
  selectRoute(route: string): Promise<void>;
  /** Also closes the Bluetooth SCO link. */
  clearRoute(): Promise<void>;
  getState(): Promise<AudioManagerState>;
  /** The call volume, from 0 to 1. */
  getVolume(): Promise<number>;

  /** The result of `getState` may have changed. */
  readonly onStateChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioManagerAndroid');
