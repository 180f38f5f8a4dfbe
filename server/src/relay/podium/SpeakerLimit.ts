import { MAX_SPEAKER_COUNT } from '../conference/SpeakerSelector.js';
import type { LoadSample } from './LoadSample.js';

const SATURATED_UTILIZATION = 0.95;
const MAX_AUDIO_DELAY_MS = 120;
/** One pause of the process can affect two samples. */
const OVERLOAD_SAMPLE_COUNT = 3;
const MAX_PREDICTED_UTILIZATION = 0.85;
const INCREASE_INTERVAL_MS = 5000;

/** Decides how many simultaneous speakers of each podium an edge worker forwards. */
export class SpeakerLimit {
  value = MAX_SPEAKER_COUNT;

  /** The audio delays of the latest consecutive samples that show overload. */
  #overloadDelaysMs: number[] = [];
  #increaseAtMs = 0;

  /** Audio needs the whole worker. This turns true one sample before `value` first falls. */
  get isOverloaded(): boolean {
    return (
      this.value < MAX_SPEAKER_COUNT || this.#overloadDelaysMs.length === OVERLOAD_SAMPLE_COUNT - 1
    );
  }

  addSample(sample: LoadSample): void {
    const { timeMs, utilization, averageUtilization, audioDelayMs, hasShedAudio } = sample;
    if (utilization > SATURATED_UTILIZATION && audioDelayMs > MAX_AUDIO_DELAY_MS) {
      this.#addOverloadDelay(audioDelayMs);
      this.#increaseAtMs = timeMs + INCREASE_INTERVAL_MS;
      return;
    }
    this.#overloadDelaysMs = [];
    const predictedUtilization = (averageUtilization * (this.value + 1)) / this.value;
    if (hasShedAudio && predictedUtilization > MAX_PREDICTED_UTILIZATION) {
      this.#increaseAtMs = timeMs + INCREASE_INTERVAL_MS;
    } else if (timeMs >= this.#increaseAtMs) {
      this.value = Math.min(MAX_SPEAKER_COUNT, this.value + 1);
      this.#increaseAtMs = timeMs + INCREASE_INTERVAL_MS;
    }
  }

  #addOverloadDelay(delayMs: number): void {
    const [firstDelayMs = delayMs] = this.#overloadDelaysMs;
    if (this.#overloadDelaysMs.push(delayMs) < OVERLOAD_SAMPLE_COUNT) {
      return;
    }
    this.#overloadDelaysMs = [];
    // A worker that is catching up is also saturated.
    if (delayMs >= firstDelayMs) {
      this.value = Math.max(1, this.value - 1);
    }
  }
}
