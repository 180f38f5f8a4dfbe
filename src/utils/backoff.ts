const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 30_000;
const JITTER_RATIO = 0.2;

/** Exponential backoff with jitter. `attemptIndex` is 0 for the first retry. */
export function getBackoffDelayMs(attemptIndex: number, maxDelayMs = MAX_DELAY_MS): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptIndex, maxDelayMs);
  return delayMs * (1 + JITTER_RATIO * (2 * Math.random() - 1));
}
