import { AudioModule, RecordingPresets } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { VoiceRecorder } from '../voiceRecorder';

/** Mono AAC, 1.8 MB for 5 minutes. The constructor takes a platform's options at the top level. */
function createOptions() {
  const { android, ios, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
  return {
    ...(Platform.OS === 'ios' ? ios : android),
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 48_000,
    isMeteringEnabled: true,
  };
}

export const expoVoiceRecorder: VoiceRecorder = {
  async startRecording() {
    const recorder = new AudioModule.AudioRecorder(createOptions());
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      recorder.release();
      throw error;
    }
    const { uri } = recorder;
    return {
      getStatus() {
        const { durationMillis, metering = -Infinity } = recorder.getStatus();
        return { durationMs: durationMillis, levelDb: metering };
      },
      async stop() {
        await recorder.stop().finally(() => recorder.release());
        if (!uri) {
          throw new Error('The recorder has no uri');
        }
        return { uri, name: 'Voice message.m4a', mime: 'audio/mp4', sizeBytes: new File(uri).size };
      },
    };
  },
};
