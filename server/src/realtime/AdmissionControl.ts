import { performance } from 'node:perf_hooks';

/** Under a second of work, so that an admitted phone never reaches a timeout. */
export const MAX_PENDING_COUNT = 50;
/**
 * An idle event loop has emptied the accept queue. A synchronization that has not arrived by then
 * is on a slow link or went to another instance, and must not hold up other phones.
 */
const SYNC_IDLE_TIMEOUT_MS = 20;
const SYNC_TIMEOUT_MS = 10_000;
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
  readonly #deadlinesByUser = new Map<string, { timeMs: number; idleTimeMs: number }>();
  #lastRetryAtMs = 0;

  hasCapacity(): boolean {
    const nowMs = performance.now();
    const { idleTime } = performance.nodeTiming;
    for (const [userId, deadline] of this.#deadlinesByUser) {
      if (nowMs >= deadline.timeMs || idleTime >= deadline.idleTimeMs) {
        this.#deadlinesByUser.delete(userId);
      }
    }
    return this.#runningCount + this.#deadlinesByUser.size < MAX_PENDING_COUNT;
  }

  /** Gives each deferred phone a later time than the previous one, which spreads their retries. */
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
      this.#deadlinesByUser.set(userId, {
        timeMs: performance.now() + SYNC_TIMEOUT_MS,
        idleTimeMs: performance.nodeTiming.idleTime + SYNC_IDLE_TIMEOUT_MS,
      });
    }
  }

  runSynchronization<Result>(userId: string, loadChanges: () => Promise<Result>): Promise<Result> {
    this.#deadlinesByUser.delete(userId);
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
}
