import type { Delivery } from './DeliveryTracker.js';

const MIN_MEASUREMENT_MS = 50;

/**
 * Returns the bitrate of a link whose queue is growing fast, or `undefined` for any other link. The
 * newest of `arrivals` was queued for `queueDelayMs`, so the link was busy for all that time.
 */
export function measureBottleneck(
  arrivals: Required<Delivery>[],
  queueDelayMs: number,
): number | undefined {
  const busySinceMs = (arrivals.at(-1)?.receivedAtMs ?? 0) - queueDelayMs;
  const busyArrivals = arrivals.filter(({ receivedAtMs }) => receivedAtMs >= busySinceMs);
  const intervals = busyArrivals
    .flatMap(({ sentAtMs, receivedAtMs, sizeBytes }, index) => {
      const previous = busyArrivals[index - 1];
      return previous
        ? {
            sendMs: sentAtMs - previous.sentAtMs,
            receiveMs: receivedAtMs - previous.receivedAtMs,
            sizeBytes,
          }
        : [];
    })
    // The longest interval is left out, because a radio can stall once without being slow.
    .sort((left, right) => left.receiveMs - right.receiveMs)
    .slice(0, -1);

  const sumField = (field: 'sendMs' | 'receiveMs' | 'sizeBytes') =>
    intervals.reduce((sum, interval) => sum + interval[field], 0);
  const receiveMs = sumField('receiveMs');
  return receiveMs >= Math.max(MIN_MEASUREMENT_MS, 2 * sumField('sendMs'))
    ? (sumField('sizeBytes') * 8000) / receiveMs
    : undefined;
}
