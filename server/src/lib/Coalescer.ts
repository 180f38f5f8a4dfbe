import { setTimeout as sleep } from 'node:timers/promises';

type Task = () => Promise<void> | void;

/**
 * Limits how often a task runs. The first call for a key runs at once; calls made while it runs,
 * or within `intervalMs` afterwards, collapse into one run of the newest task.
 */
export class Coalescer {
  readonly #activeKeys = new Set<string>();
  readonly #pendingTasks = new Map<string, Task>();

  constructor(private readonly onError: (error: unknown) => void) {}

  schedule(key: string, intervalMs: number, task: Task): void {
    this.#pendingTasks.set(key, task);
    if (!this.#activeKeys.has(key)) {
      void this.#runPendingTasks(key, intervalMs);
    }
  }

  cancelAll(): void {
    this.#pendingTasks.clear();
  }

  async #runPendingTasks(key: string, intervalMs: number): Promise<void> {
    this.#activeKeys.add(key);
    for (let task = this.#pendingTasks.get(key); task; task = this.#pendingTasks.get(key)) {
      this.#pendingTasks.delete(key);
      try {
        await task();
      } catch (error) {
        this.onError(error);
      }
      await sleep(intervalMs, undefined, { ref: false });
    }
    this.#activeKeys.delete(key);
  }
}
