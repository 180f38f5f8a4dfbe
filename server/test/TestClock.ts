import type { CancelTimer, Clock } from '../src/lib/clock.js';

interface Timer {
  dueAtMs: number;
  callback: () => void;
  handle?: NodeJS.Timeout;
}

/** Runs at real speed, and `advance` moves it forward. */
export class TestClock implements Clock {
  #offsetMs: number;
  readonly #timers = new Set<Timer>();

  constructor(startTime?: Date) {
    this.#offsetMs = startTime ? startTime.getTime() - Date.now() : 0;
  }

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer: Timer = { dueAtMs: this.now().getTime() + delayMs, callback };
    this.#timers.add(timer);
    this.#scheduleTimer(timer);
    return () => {
      clearTimeout(timer.handle);
      this.#timers.delete(timer);
    };
  }

  advance(durationMs: number): void {
    this.#offsetMs += durationMs;
    this.#timers.forEach(timer => this.#scheduleTimer(timer));
  }

  #scheduleTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    const delayMs = Math.max(0, timer.dueAtMs - this.now().getTime());
    timer.handle = setTimeout(() => {
      this.#timers.delete(timer);
      timer.callback();
    }, delayMs);
  }
}
