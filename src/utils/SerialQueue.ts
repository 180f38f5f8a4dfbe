/** Runs asynchronous tasks one at a time, in order. A rejection reaches only that task's caller. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
