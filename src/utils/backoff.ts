const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 30_000;
const JITTER_RATIO = 0.2;
const INITIAL_OVERLOAD_DELAY_MS = 4000;
const MAX_OVERLOAD_DELAY_MS = 20_000;

export function addJitter(delayMs: number): number {
  return delayMs * (1 + JITTER_RATIO * (2 * Math.random() - 1));
}

/** Exponential backoff with jitter. `attemptIndex` is 0 for the first retry. */
export function getBackoffDelayMs(attemptIndex: number, maxDelayMs = MAX_DELAY_MS): number {
  return addJitter(Math.min(INITIAL_DELAY_MS * 2 ** attemptIndex, maxDelayMs));
}

/** For a denial that thousands of phones can get at once: slower, and jittered over its whole range. */
export function getOverloadDelayMs(attemptIndex: number): number {
  return (
    Math.random() * Math.min(INITIAL_OVERLOAD_DELAY_MS * 2 ** attemptIndex, MAX_OVERLOAD_DELAY_MS)
  );
}
