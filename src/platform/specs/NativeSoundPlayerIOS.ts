import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Leaves the audio session inactive. */
  loadSound(soundId: string, fileUri: string): Promise<void>;
  /** Plays from the start. iOS activates the audio session if it is inactive. */
  playSound(soundId: string): void;
  setSoundVolume(soundId: string, volume: number): void;
  releaseSound(soundId: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SoundPlayerIOS');
