/** About a syllable, plus the share of scattered losses that the decoder conceals. */
const LOSS_TOLERANCE_MS = 200;
const LOSS_TOLERANCE_RATIO = 0.02;

export function hasGap(lostMs: number, totalMs: number, longestGapMs = 0): boolean {
  return (
    longestGapMs > LOSS_TOLERANCE_MS ||
    lostMs > Math.min(LOSS_TOLERANCE_MS + LOSS_TOLERANCE_RATIO * totalMs, totalMs / 2)
  );
}
