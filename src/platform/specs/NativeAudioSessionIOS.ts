import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type Route = 'speaker' | 'earpiece' | 'bluetooth' | 'wired';

export type AudioState = {
  availableRoutes: Route[];
  currentRoute: Route;
  isInterrupted: boolean;
};

/** Implements `AudioDriver` in audioDriver.ts. */
export interface Spec extends TurboModule {
  activate(isCall: boolean): Promise<void>;
  deactivate(): Promise<void>;
  /** Undoes the category and the activation that expo-audio has set. */
  restoreSession(): Promise<void>;
  selectRoute(route: string): Promise<void>;
  getState(): Promise<AudioState>;
  getVolume(): Promise<number>;

  readonly onStateChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioSessionIOS');
