import type { LoadSample } from './LoadSample.js';

/** So few viewers cost little, and a pause of the process must not take a small room's video. */
const MIN_VIEWER_LIMIT = 8;
const TARGET_UTILIZATION = 0.7;
const MAX_UTILIZATION = 0.85;
const MAX_DELAY_MS = 120;
/** About twice a viewer's measured share, so that an increase cannot overshoot by much. */
const UTILIZATION_PER_VIEWER = 0.01;
/** A new viewer costs nothing until the next key frame, which takes up to 2 s. */
const INCREASE_INTERVAL_MS = 3000;
const DECREASE_FACTOR = 0.8;
const DECREASE_HOLD_MS = 10_000;

/** Decides how many listeners of an edge worker get video, from the capacity that audio leaves. */
export class ViewerLimit {
  value = MIN_VIEWER_LIMIT;

  #increaseAtMs = 0;
  #peakUtilization = 0;
  #previousDelayMs = 0;

  addSample(sample: LoadSample): void {
    const { timeMs, utilization, averageUtilization, viewerCount } = sample;
    const delayMs = Math.max(sample.audioDelayMs, sample.videoDelayMs);
    // A delay or an average that is already falling needs no further decrease.
    const isLate = delayMs > MAX_DELAY_MS && delayMs >= this.#previousDelayMs;
    const isBusy = Math.min(utilization, averageUtilization) > MAX_UTILIZATION;
    this.#previousDelayMs = delayMs;

    if (isLate || isBusy) {
      this.#setValue(viewerCount * DECREASE_FACTOR, timeMs + DECREASE_HOLD_MS);
      return;
    }
    if (timeMs >= this.#increaseAtMs - INCREASE_INTERVAL_MS) {
      this.#peakUtilization = Math.max(this.#peakUtilization, averageUtilization);
    }
    if (timeMs >= this.#increaseAtMs) {
      const headroom = Math.max(0, TARGET_UTILIZATION - this.#peakUtilization);
      this.#setValue(
        viewerCount + headroom / UTILIZATION_PER_VIEWER,
        timeMs + INCREASE_INTERVAL_MS,
      );
    }
  }

  #setValue(value: number, increaseAtMs: number): void {
    this.value = Math.max(MIN_VIEWER_LIMIT, Math.round(value));
    this.#increaseAtMs = increaseAtMs;
    this.#peakUtilization = 0;
  }
}
