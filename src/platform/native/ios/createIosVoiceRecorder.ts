import { setAudioModeAsync } from 'expo-audio';

import type { VoiceRecorder } from '../../voiceRecorder';
import { expoVoiceRecorder } from '../expoVoiceRecorder';

/**
 * expo-audio sets the category and activates the audio session, and has no option against either.
 * `restoreSession` returns both decisions to `AudioSessionController`.
 */
export function createIosVoiceRecorder(restoreSession: () => Promise<void>): VoiceRecorder {
  return {
    async startRecording() {
      try {
        // The category of a walkie room, so that a turn can start before the recorder has stopped.
        await setAudioModeAsync({
          allowsRecording: true,
          playsInSilentMode: true,
          interruptionMode: 'duckOthers',
        });
        const recording = await expoVoiceRecorder.startRecording();
        return { ...recording, stop: () => recording.stop().finally(() => void restoreSession()) };
      } catch (error) {
        await restoreSession();
        throw error;
      }
    },
  };
}
