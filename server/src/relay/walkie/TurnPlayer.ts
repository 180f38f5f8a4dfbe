import { OPUS_SAMPLES_PER_MS } from '../rtp/opus.js';
import type { AudioDownlink } from '../transport/AudioDownlink.js';
import type { TurnAudio } from './TurnAudio.js';

const PACKET_INTERVAL_MS = 20;

/** Sends one stored turn at the pace at which it was spoken. The turn may still be growing. */
export class TurnPlayer {
  #offset = 0;
  /** How long after its original time each packet is due. */
  #lagMs: number | undefined;
  #timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly audio: TurnAudio,
    private readonly downlink: AudioDownlink,
    private readonly onFinished: () => void,
  ) {
    downlink.endSpurt();
    this.#sendDuePackets();
  }

  stop(): void {
    clearTimeout(this.#timer);
  }

  #sendDuePackets(): void {
    const nowMs = performance.now();
    for (let next = this.audio.read(this.#offset); next; next = this.audio.read(this.#offset)) {
      const spokenAtMs = next.packet.timestamp / OPUS_SAMPLES_PER_MS;
      this.#lagMs ??= nowMs - spokenAtMs;
      const waitMs = spokenAtMs + this.#lagMs - nowMs;
      if (waitMs >= 1) {
        this.#timer = setTimeout(() => this.#sendDuePackets(), waitMs);
        return;
      }
      this.downlink.send(next.packet);
      this.#offset = next.nextOffset;
    }
    const nextStep = this.audio.isComplete ? this.onFinished : () => this.#sendDuePackets();
    this.#timer = setTimeout(nextStep, PACKET_INTERVAL_MS);
  }
}
