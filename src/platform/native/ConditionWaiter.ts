export const SYSTEM_TIMEOUT_MS = 5000;

interface Waiter {
  isSatisfied: () => boolean;
  settle: (error?: Error) => void;
}

/** Turns state that native callbacks change into promises. */
export class ConditionWaiter {
  private readonly waiters = new Set<Waiter>();

  waitUntil(
    description: string,
    isSatisfied: () => boolean,
    timeoutMs = SYSTEM_TIMEOUT_MS,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => waiter.settle(new Error(`${description} timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
      const waiter: Waiter = {
        isSatisfied,
        settle: error => {
          clearTimeout(timer);
          this.waiters.delete(waiter);
          return error ? reject(error) : resolve();
        },
      };
      this.waiters.add(waiter);
      this.checkConditions();
    });
  }

  /** Call after each state change. */
  checkConditions(): void {
    [...this.waiters].filter(waiter => waiter.isSatisfied()).forEach(waiter => waiter.settle());
  }

  rejectAll(error: Error): void {
    this.waiters.forEach(waiter => waiter.settle(error));
  }
}
