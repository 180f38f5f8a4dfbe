const INITIAL_DELAY_MS = 450;
const MAX_DELAY_MS = 1500;
const DELAY_SAMPLE_COUNT = 20;
const DELAY_QUANTILE = 0.9;
/** Jitter or one lost acknowledgement must not stop the playback on a clean link. */
const MARGIN_MS = 150;
/** After an outage, a needless stop is better than losing speech to the next one. */
const MARGIN_AFTER_OUTAGE_MS = 15;
const OUTAGE_MEMORY_MS = 60_000;
/** Random loss takes several acknowledgements in a row, so it keeps the full margin and adds to it. */
const MIN_RANDOM_LOSS_RATIO = 0.02;
const MARGIN_MS_PER_LOSS_PERCENT = 10;

/**
 * How long a downlink keeps sending speech after a packet that is not acknowledged. An outage that
 * ends within this time loses its frames, because the listener plays the ones that follow it.
 */
export class AcknowledgementTimeout {
  readonly #delaysMs: number[] = [];
  #lastOutageAtMs = -Infinity;

  /** `delayMs` is the age of the oldest packet that an acknowledgement confirms. */
  addDelay(delayMs: number): void {
    if (this.#delaysMs.push(Math.min(delayMs, MAX_DELAY_MS)) > DELAY_SAMPLE_COUNT) {
      this.#delaysMs.shift();
    }
  }

  addOutage(): void {
    this.#lastOutageAtMs = performance.now();
  }

  getTimeoutMs(lossRatio: number): number {
    const delaysMs = this.#delaysMs.toSorted((first, second) => first - second);
    const delayMs = delaysMs[Math.ceil(DELAY_QUANTILE * (delaysMs.length - 1))] ?? INITIAL_DELAY_MS;
    const hadOutage = performance.now() - this.#lastOutageAtMs < OUTAGE_MEMORY_MS;
    const marginMs =
      hadOutage && lossRatio < MIN_RANDOM_LOSS_RATIO ? MARGIN_AFTER_OUTAGE_MS : MARGIN_MS;
    return delayMs + marginMs + 100 * lossRatio * MARGIN_MS_PER_LOSS_PERCENT;
  }
}
