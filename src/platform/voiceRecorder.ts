import type { LocalFile } from './files';

export interface VoiceRecording {
  /** `levelDb` is the present loudness in dBFS. */
  getStatus(): { durationMs: number; levelDb: number };
  /** Closes the microphone, also if it rejects. The caller deletes the temporary file. */
  stop(): Promise<LocalFile>;
}

export interface VoiceRecorder {
  /** Requires the microphone permission and a started `AudioSession`. */
  startRecording(): Promise<VoiceRecording>;
}
