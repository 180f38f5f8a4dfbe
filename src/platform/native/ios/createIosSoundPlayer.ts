import { nanoid } from '@reduxjs/toolkit';

import type { SoundPlayer } from '../../soundPlayer';
import type { Spec } from '../../specs/NativeSoundPlayerIOS';
import { resolveSoundUri } from '../resolveSoundUri';

export function createIosSoundPlayer(nativeModule: Spec): SoundPlayer {
  return {
    async loadSound(source) {
      const soundId = nanoid();
      await nativeModule.loadSound(soundId, await resolveSoundUri(source));
      return {
        play: () => nativeModule.playSound(soundId),
        setVolume: volume => nativeModule.setSoundVolume(soundId, volume),
        release: () => nativeModule.releaseSound(soundId),
      };
    },
  };
}
