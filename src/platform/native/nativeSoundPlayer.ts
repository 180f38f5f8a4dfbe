import { Asset } from 'expo-asset';
import NativeSound from 'react-native-sound';

import type { SoundPlayer } from '../soundPlayer';

/** In a release build on Android, an asset is a resource that must first be copied to a file. */
async function resolveFilePath(source: number | string): Promise<string> {
  const uri =
    typeof source === 'string' ? source : (await Asset.fromModule(source).downloadAsync()).localUri;
  return decodeURIComponent(String(uri).replace(/^file:\/\//, ''));
}

export const nativeSoundPlayer: SoundPlayer = {
  async loadSound(source) {
    const filePath = await resolveFilePath(source);
    const sound = await new Promise<NativeSound>((resolve, reject) => {
      const loadingSound: NativeSound = new NativeSound(filePath, '', (error: unknown) =>
        error
          ? reject(new Error(`Cannot load the sound ${filePath}`, { cause: error }))
          : resolve(loadingSound),
      );
    });
    return {
      play: () => void sound.setCurrentTime(0).play(),
      setVolume: volume => void sound.setVolume(volume),
      release: () => void sound.release(),
    };
  },
};
