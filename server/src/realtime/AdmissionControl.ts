import { performance } from 'node:perf_hooks';

/** Under a second of work, so that an admitted phone never reaches a timeout. */
export const MAX_PENDING_COUNT = 50;
/** A full broadcast. */
export const MAX_QUEUE_LENGTH = 5000;
/**
 * An idle event loop has emptied the accept queue. A synchronization that has not arrived by then
 * is on a slow link or went to another instance, and must not hold up other phones.
 */
const SYNC_IDLE_TIMEOUT_MS = 20;
const SYNC_TIMEOUT_MS = 10_000;
const DEADLINE_CHECK_INTERVAL_MS = 20;
/** The interval between the retries of two deferred phones. */
const RETRY_INTERVAL_MS = 4;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends `connection.ready`. Returns the user's id, unless the socket has closed. Never rejects. */
type AcceptSocket = () => Promise<string | undefined> | string | undefined;

interface Handshake {
  acceptSocket: AcceptSocket;
  deferSocket(retryAfterMs: number): void;
}

/**
 * Limits the phones that are connecting at once. Each counts from its handshake to the end of its
 * synchronization, which is never refused, so admitted phones finish before more are taken. The
 * next ones wait on their open socket, because their retries would take the time of a slow server.
 */
export class AdmissionControl {
  #runningCount = 0;
  /** The users whose socket is ready and whose synchronization has not arrived. */
  readonly #deadlinesByUser = new Map<string, { timeMs: number; idleTimeMs: number }>();
  /** Oldest first. */
  readonly #queue = new Set<AcceptSocket>();
  #queueTimer: NodeJS.Timeout | undefined;
  #lastRetryAtMs = 0;

  queueHandshake(handshake: Handshake): void {
    if (this.#queue.size < MAX_QUEUE_LENGTH) {
      this.queueSocket(handshake.acceptSocket);
    } else {
      handshake.deferSocket(this.#reserveRetryDelayMs());
    }
  }

  /** Never refuses, so it also suits an open socket that must synchronize again. */
  queueSocket(acceptSocket: AcceptSocket): void {
    this.#queue.add(acceptSocket);
    this.#processQueue();
  }

  async runSynchronization<Result>(
    userId: string,
    loadChanges: () => Promise<Result>,
  ): Promise<Result> {
    this.#deadlinesByUser.delete(userId);
    this.#runningCount += 1;
    try {
      return await loadChanges();
    } finally {
      this.#runningCount -= 1;
      this.#processQueue();
    }
  }

  #processQueue(): void {
    clearTimeout(this.#queueTimer);
    for (const acceptSocket of this.#queue) {
      if (!this.#hasCapacity()) {
        this.#queueTimer = setTimeout(() => this.#processQueue(), DEADLINE_CHECK_INTERVAL_MS);
        return;
      }
      this.#queue.delete(acceptSocket);
      void this.#admitSocket(acceptSocket);
    }
  }

  async #admitSocket(acceptSocket: AcceptSocket): Promise<void> {
    this.#runningCount += 1;
    const userId = await acceptSocket();
    this.#runningCount -= 1;
    if (userId) {
      this.#deadlinesByUser.set(userId, {
        timeMs: performance.now() + SYNC_TIMEOUT_MS,
        idleTimeMs: performance.nodeTiming.idleTime + SYNC_IDLE_TIMEOUT_MS,
      });
    }
  }

  #hasCapacity(): boolean {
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
  #reserveRetryDelayMs(): number {
    const nowMs = performance.now();
    const nextDelayMs = this.#lastRetryAtMs + RETRY_INTERVAL_MS - nowMs;
    const delayMs = Math.min(Math.max(nextDelayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS);
    this.#lastRetryAtMs = nowMs + delayMs;
    return Math.round(delayMs);
  }
}
