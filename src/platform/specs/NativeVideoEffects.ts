import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type FirstFrameEvent = { trackId: string };

export interface Spec extends TurboModule {
  /** Registers a new frame processor with react-native-webrtc. `onFirstFrame` repeats `trackId`. */
  registerProcessor(name: string, trackId: string): Promise<void>;
  /** While disabled, the processor returns frames unchanged. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** `uri` is that of a bundled image. Without a scene, the background is blurred. */
  setScene(uri: string | null): Promise<void>;

  readonly onFirstFrame: CodegenTypes.EventEmitter<FirstFrameEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VideoEffects');
