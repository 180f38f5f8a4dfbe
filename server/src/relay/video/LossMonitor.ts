const WINDOW_MS = 3000;
/** Retransmission hides less loss than this from viewers. */
const WEAK_LOSS_RATIO = 0.12;

/** Reports when an uplink starts or stops losing many packets. */
export class LossMonitor {
  #windowStartMs = performance.now();
  #expectedCount = 0;
  #lostCount = 0;
  #isWeak = false;

  constructor(private readonly onChange: (isWeak: boolean) => void) {}

  addSample(expectedCount: number, receivedCount: number): void {
    this.#expectedCount += expectedCount;
    this.#lostCount += expectedCount - receivedCount;
    if (performance.now() - this.#windowStartMs < WINDOW_MS) {
      return;
    }
    const isWeak = this.#lostCount > WEAK_LOSS_RATIO * this.#expectedCount;
    this.#windowStartMs = performance.now();
    this.#expectedCount = 0;
    this.#lostCount = 0;
    if (isWeak !== this.#isWeak) {
      this.#isWeak = isWeak;
      this.onChange(isWeak);
    }
  }
}
