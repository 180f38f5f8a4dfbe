/** About one second of work, so that an admitted phone never reaches a timeout. */
export const MAX_PENDING_COUNT = 200;
/** A phone's synchronization can be slow to arrive, or go to another instance. */
const SYNC_ARRIVAL_TIMEOUT_MS = 1000;
/** The interval between the retries of two deferred phones. */
const RETRY_INTERVAL_MS = 4;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Limits the phones that are connecting at once. Each counts from its handshake to the end of its
 * synchronization, which is never refused, so admitted phones finish before more are taken.
 */
export class AdmissionControl {
  #runningCount = 0;
  /** The users whose socket is ready and whose synchronization has not arrived. */
  readonly #timersByUser = new Map<string, NodeJS.Timeout>();
  #lastRetryAtMs = 0;

  get isFull(): boolean {
    return this.#runningCount + this.#timersByUser.size >= MAX_PENDING_COUNT;
  }

  /** Gives each deferred phone a later time than the previous one, so that they return in a line. */
  reserveRetryDelayMs(): number {
    const nowMs = performance.now();
    const nextDelayMs = this.#lastRetryAtMs + RETRY_INTERVAL_MS - nowMs;
    const delayMs = Math.min(Math.max(nextDelayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
    this.#lastRetryAtMs = nowMs + delayMs;
    return Math.round(delayMs);
  }

  /** `acceptConnection` resolves with the user's id, or `undefined` if the socket has closed. */
  async runHandshake(acceptConnection: () => Promise<string | undefined>): Promise<void> {
    const userId = await this.#runTask(acceptConnection);
    if (userId) {
      this.#stopWaiting(userId);
      const timer = setTimeout(() => this.#stopWaiting(userId), SYNC_ARRIVAL_TIMEOUT_MS);
      this.#timersByUser.set(userId, timer.unref());
    }
  }

  runSynchronization<Result>(userId: string, loadChanges: () => Promise<Result>): Promise<Result> {
    this.#stopWaiting(userId);
    return this.#runTask(loadChanges);
  }

  async #runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    this.#runningCount += 1;
    try {
      return await task();
    } finally {
      this.#runningCount -= 1;
    }
  }

  #stopWaiting(userId: string): void {
    clearTimeout(this.#timersByUser.get(userId));
    this.#timersByUser.delete(userId);
  }
}
