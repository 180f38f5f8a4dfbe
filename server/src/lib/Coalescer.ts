import { setTimeout as sleep } from 'node:timers/promises';

import { KeyedQueue } from './KeyedQueue.js';

type Task = () => Promise<void> | void;

/**
 * Limits how often a task runs. The first call for a key runs at once; calls made while it runs,
 * or within `intervalMs` afterwards, collapse into one run of the newest task.
 */
export class Coalescer {
  readonly #activeKeys = new Set<string>();
  readonly #pendingTasks = new Map<string, Task>();
  readonly #pendingIds = new Map<string, Set<string>>();
  readonly #runningTasks = new KeyedQueue();
  #isStopped = false;

  constructor(private readonly onError: (error: unknown) => void) {}

  schedule(key: string, intervalMs: number, task: Task): void {
    if (this.#isStopped) {
      return;
    }
    this.#pendingTasks.set(key, task);
    if (!this.#activeKeys.has(key)) {
      void this.#runPendingTasks(key, intervalMs);
    }
  }

  /** Like `schedule`, and `task` receives the distinct `id` of every call that its run replaces. */
  scheduleBatch(
    key: string,
    intervalMs: number,
    id: string,
    task: (ids: string[]) => Promise<void>,
  ): void {
    const ids = this.#pendingIds.get(key) ?? new Set();
    this.#pendingIds.set(key, ids.add(id));
    this.schedule(key, intervalMs, () => {
      this.#pendingIds.delete(key);
      return task([...ids]);
    });
  }

  /** Runs the pending tasks now, for the clients of other instances, and waits for every task. */
  async stop(): Promise<void> {
    this.#isStopped = true;
    for (const [key, task] of this.#pendingTasks) {
      this.#runningTasks.run(key, task).catch(this.onError);
    }
    this.#pendingTasks.clear();
    await this.#runningTasks.waitUntilIdle();
  }

  async #runPendingTasks(key: string, intervalMs: number): Promise<void> {
    this.#activeKeys.add(key);
    for (let task = this.#pendingTasks.get(key); task; task = this.#pendingTasks.get(key)) {
      this.#pendingTasks.delete(key);
      await this.#runningTasks.run(key, task).catch(this.onError);
      await sleep(intervalMs, undefined, { ref: false });
    }
    this.#activeKeys.delete(key);
  }
}
