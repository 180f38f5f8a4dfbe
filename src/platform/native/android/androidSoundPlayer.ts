import NativeSound from 'react-native-sound';

import type { SoundPlayer } from '../../soundPlayer';
import { resolveSoundUri } from '../resolveSoundUri';

export const androidSoundPlayer: SoundPlayer = {
  async loadSound(source, usage) {
    const fileUri = await resolveSoundUri(source);
    // `true` makes the sound request no audio focus.
    // @ts-expect-error The library's types list only the categories of iOS.
    NativeSound.setCategory(usage === 'ring' ? 'Playback' : 'Voice', true);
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
