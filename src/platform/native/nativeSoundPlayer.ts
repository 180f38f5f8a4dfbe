import { Asset } from 'expo-asset';
import NativeSound from 'react-native-sound';

import type { SoundPlayer } from '../soundPlayer';

/** In a release build on Android, an asset is a resource that must first be copied to a file. */
async function resolveFileUri(source: number | string): Promise<string> {
  if (typeof source === 'string') {
    return source;
  }
  const asset = await Asset.fromModule(source).downloadAsync();
  return asset.localUri ?? asset.uri;
}

export const nativeSoundPlayer: SoundPlayer = {
  async loadSound(source) {
    // iOS parses the argument as a URL, so a decoded path with a space would not load.
    const fileUri = await resolveFileUri(source);
    const sound = await new Promise<NativeSound>((resolve, reject) => {
      const loadingSound: NativeSound = new NativeSound(fileUri, '', (error: unknown) =>
        error
          ? reject(new Error(`Cannot load the sound ${fileUri}`, { cause: error }))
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
