import type { TurnAudio } from './TurnAudio.js';

/** Where a turn's frames come from. */
export interface TurnSource {
  startTurn(audio: TurnAudio): void;
  /** Completes the audio, now or within a few seconds. */
  endTurn(sentPacketCount: number | undefined): void;
}
