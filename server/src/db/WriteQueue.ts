import { setTimeout as sleep } from 'node:timers/promises';

import { KeyedQueue } from '../lib/KeyedQueue.js';
import { isConnectionError } from './connectionErrors.js';

const RETRY_INTERVAL_MS = 500;

/** Runs the writes that share a key in order, and repeats each while the database is unreachable. */
export class WriteQueue {
  readonly #queue = new KeyedQueue();
  #isRetryEnabled = true;

  /** `write` must be idempotent, because a connection can fail after its commit. */
  run<Result>(key: string, write: () => Promise<Result>): Promise<Result> {
    return this.#queue.run(key, async () => {
      for (;;) {
        try {
          return await write();
        } catch (error) {
          if (!isConnectionError(error) || !this.#isRetryEnabled) {
            throw error;
          }
          await sleep(RETRY_INTERVAL_MS);
        }
      }
    });
  }

  /** Waits for the writes that are queued under `key` now. */
  waitForWrites(key: string): Promise<void> {
    return this.#queue.run(key, () => undefined);
  }

  waitUntilIdle(): Promise<void> {
    return this.#queue.waitUntilIdle();
  }

  /** Each remaining write gets one more attempt, so that an outage cannot block a shutdown. */
  disableRetries(): void {
    this.#isRetryEnabled = false;
  }
}
