import type { AudioRoute } from '../audioSession';

export interface AudioState {
  availableRoutes: AudioRoute[];
  currentRoute: AudioRoute;
  isInterrupted: boolean;
}

/** What `RoutedAudioSession` needs from a platform. */
export interface AudioDriver {
  /** Configures the audio for voice. Other apps' audio pauses for a call, and otherwise ducks. */
  activate(isCall: boolean): Promise<void>;
  /** Returns the audio to other apps between turns. Absent where the system does that itself. */
  enterIdle?(): Promise<void>;
  deactivate(): Promise<void>;
  /** Resolves when the request is accepted. Bluetooth can take seconds more to connect. */
  selectRoute(route: AudioRoute): Promise<void>;
  getState(): Promise<AudioState>;
  getVolume(): Promise<number>;
  /** Calls `listener` when the result of `getState` may have changed. */
  onStateChange(listener: () => void): unknown;
}
