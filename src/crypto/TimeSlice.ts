const SLICE_DURATION_MS = 8;

/** Divides a long computation, so that touches and socket events are handled while it runs. */
export class TimeSlice {
  private startedAtMs = Date.now();

  get isExhausted(): boolean {
    return Date.now() - this.startedAtMs >= SLICE_DURATION_MS;
  }

  /** Waits for a timer, because a resolved promise would not return to the event loop. */
  async yieldIfExhausted(): Promise<void> {
    if (this.isExhausted) {
      await new Promise(resolve => setTimeout(resolve, 0));
      this.startedAtMs = Date.now();
    }
  }
}
