export type CancelTimer = () => void;

/** The source of time for services, so that tests advance it instead of sleeping. */
export interface Clock {
  now(): Date;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  now: () => new Date(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
