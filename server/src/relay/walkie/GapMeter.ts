/** Measures the longest run of lost frames. */
export class GapMeter {
  longestMs = 0;

  #currentMs = 0;

  extendGap(durationMs: number): void {
    this.#currentMs += durationMs;
    this.longestMs = Math.max(this.longestMs, this.#currentMs);
  }

  endGap(): void {
    this.#currentMs = 0;
  }
}
