import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import deniedSound from '../../../../assets/sounds/denied.wav';
import disconnectedSound from '../../../../assets/sounds/disconnected.wav';
import emergencySound from '../../../../assets/sounds/emergency.wav';
import endedSound from '../../../../assets/sounds/ended.wav';
import grantedSound from '../../../../assets/sounds/granted.wav';
import interruptedSound from '../../../../assets/sounds/interrupted.wav';
import warningSound from '../../../../assets/sounds/warning.wav';
import type { Sound, SoundPlayer } from '../../../platform/soundPlayer';

const CUES = {
  granted: { asset: grantedSound, vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy) },
  denied: {
    asset: deniedSound,
    vibrate: () => notificationAsync(NotificationFeedbackType.Error),
  },
  warning: {
    asset: warningSound,
    vibrate: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  ended: { asset: endedSound, vibrate: () => impactAsync(ImpactFeedbackStyle.Light) },
  interrupted: { asset: interruptedSound, vibrate: () => Vibration.vibrate([0, 120, 80, 120]) },
  emergency: { asset: emergencySound, vibrate: () => Vibration.vibrate() },
  disconnected: { asset: disconnectedSound, vibrate: () => Vibration.vibrate() },
};

export type Cue = keyof typeof CUES;

/** The sounds and vibrations that tell the state of a turn without a look at the screen. */
export class CuePlayer {
  private readonly sounds = new Map<string, Sound>();

  /** Loads every sound ahead of time, so that none is late. */
  async loadSounds(soundPlayer: SoundPlayer): Promise<void> {
    for (const [cue, { asset }] of Object.entries(CUES)) {
      this.sounds.set(cue, await soundPlayer.loadSound(asset));
    }
  }

  playSound(cue: Cue): void {
    this.sounds.get(cue)?.play();
  }

  playVibration(cue: Cue): void {
    void CUES[cue].vibrate();
  }
}
