const MIN_IDLE_TIMEOUT_MS = 30;
const MAX_IDLE_TIMEOUT_MS = 120;
const INTERVAL_MARGIN = 1.5;
/** A shorter turn says too little about its link. */
const MIN_OBSERVED_MS = 300;

/** Tells from a turn's arrival times how long a pause must be to mean that its audio has ended. */
export class ArrivalPattern {
  #newestArrivalMs: number | undefined;
  #observedMs = 0;
  #maxIntervalMs = 0;

  addArrival(nowMs: number): void {
    const intervalMs = this.#getIdleMs(nowMs);
    this.#newestArrivalMs = nowMs;
    this.#observedMs += intervalMs;
    this.#maxIntervalMs = Math.max(this.#maxIntervalMs, intervalMs);
  }

  getIdleTimeoutMs(nowMs: number): number {
    if (this.#observedMs < MIN_OBSERVED_MS) {
      return MAX_IDLE_TIMEOUT_MS;
    }
    const timeoutMs = INTERVAL_MARGIN * Math.max(this.#maxIntervalMs, this.#getIdleMs(nowMs));
    return Math.min(Math.max(timeoutMs, MIN_IDLE_TIMEOUT_MS), MAX_IDLE_TIMEOUT_MS);
  }

  #getIdleMs(nowMs: number): number {
    return nowMs - (this.#newestArrivalMs ?? nowMs);
  }
}
