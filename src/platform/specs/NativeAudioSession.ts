import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type Route = 'speaker' | 'earpiece' | 'bluetooth' | 'wired';

export type AudioState = {
  availableRoutes: Route[];
  currentRoute: Route;
  isInterrupted: boolean;
};

export interface Spec extends TurboModule {
  /** Sets the audio mode for voice, and on Android requests audio focus. */
  activate(isCall: boolean): Promise<void>;
  deactivate(): Promise<void>;
  /** Resolves when the request is accepted. Bluetooth can take seconds more to connect. */
  selectRoute(route: string): Promise<void>;
  getState(): Promise<AudioState>;

  /** The result of `getState` may have changed. */
  readonly onStateChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioSession');
