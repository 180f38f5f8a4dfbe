/** A player lands on an audio frame, which can start just before the position of a seek. */
const SEEK_TOLERANCE_SEC = 0.15;

/** Returns the index of the last item that has started, or -1. `items` are in time order. */
export function findActiveIndex(items: { startSec: number }[], positionSec: number): number {
  const nextIndex = items.findIndex(item => item.startSec > positionSec + SEEK_TOLERANCE_SEC);
  return (nextIndex === -1 ? items.length : nextIndex) - 1;
}

/** Returns `barCount` levels. Each is the peak of the `levels` that it covers. */
export function resampleLevels(levels: number[], barCount: number): number[] {
  const levelsPerBar = levels.length / barCount;
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor(index * levelsPerBar);
    const end = Math.max(start + 1, Math.round((index + 1) * levelsPerBar));
    return Math.max(0, ...levels.slice(start, end));
  });
}
