import { Encoder } from '@evan/opus';

import { MAX_PAUSE_LEVEL_DBOV } from '../transport/AudioUplink.js';
import { REPAIRED_AUDIO_BITRATE } from '../transport/mediaDescriptions.js';
import { GainControl } from './GainControl.js';
import { PCM_BYTES_PER_MS, PCM_SAMPLE_RATE } from './pcmFormat.js';
import { FRAME_DURATION_MS, type TurnAudio } from './TurnAudio.js';
import type { TurnSource } from './TurnSource.js';

const FRAME_BYTES = FRAME_DURATION_MS * PCM_BYTES_PER_MS;
const FULL_SCALE = 32_768;
/** Chunks are about 100 ms long and arrive over TCP. Playback stays this far behind them. */
const JITTER_DELAY_MS = 300;

function getLevelDbov(samples: Int16Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return 20 * Math.log10(Math.sqrt(meanSquare) / FULL_SCALE);
}

/** Encodes one turn whose speaker sends PCM on the socket, in place of RTP. */
export class PcmSource implements TurnSource {
  readonly #encoder = new Encoder({
    channels: 1,
    sample_rate: PCM_SAMPLE_RATE,
    application: 'voip',
  });
  readonly #gainControl = new GainControl();
  #audio: TurnAudio | undefined;
  /** Less than one frame. */
  #remainder = Buffer.alloc(0);
  #startedAtMs: number | undefined;

  startTurn(audio: TurnAudio): void {
    this.#encoder.bitrate = REPAIRED_AUDIO_BITRATE;
    this.#audio = audio;
    audio.repairDelayMs = JITTER_DELAY_MS;
  }

  appendPcm(pcm: Uint8Array): void {
    this.#remainder = Buffer.concat([this.#remainder, pcm]);
    while (this.#remainder.length >= FRAME_BYTES) {
      this.#appendFrame(this.#remainder.subarray(0, FRAME_BYTES));
      this.#remainder = this.#remainder.subarray(FRAME_BYTES);
    }
  }

  endTurn(): void {
    if (this.#remainder.length > 0) {
      this.appendPcm(Buffer.alloc(FRAME_BYTES - this.#remainder.length));
    }
    this.#audio?.complete();
  }

  #appendFrame(pcm: Buffer): void {
    const samples = this.#gainControl.amplifySamples(new Int16Array(new Uint8Array(pcm).buffer));
    this.#startedAtMs ??= performance.now();
    this.#audio?.append({
      payload: Buffer.from(this.#encoder.encode(samples)),
      isSilent: getLevelDbov(samples) <= MAX_PAUSE_LEVEL_DBOV,
      // The speech from before the grant arrives at once, and must play at its own pace.
      spokenAtMs: this.#startedAtMs + this.#audio.durationMs,
    });
  }
}
