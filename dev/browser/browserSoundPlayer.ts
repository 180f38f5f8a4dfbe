import { Asset } from 'expo-asset';

import type { SoundPlayer } from '../../src/platform/soundPlayer';

export const browserSoundPlayer: SoundPlayer = {
  loadSound(source) {
    const element = new Audio(typeof source === 'string' ? source : Asset.fromModule(source).uri);
    return Promise.resolve({
      play() {
        element.currentTime = 0;
        element.play().catch(console.warn);
      },
      setVolume(volume) {
        element.volume = volume;
      },
      release: () => element.pause(),
    });
  },
};
