import { describe, expect, it } from 'vitest';

import { allocateLayers } from './allocateLayers.js';
import { BandwidthEstimator, UPDATE_INTERVAL_MS } from './BandwidthEstimator.js';

const SUBSCRIBED_BITRATE = 1_000_000;
const PACKET_INTERVAL_MS = 10;
const MAX_QUEUE_DELAY_MS = 300;

/** A sender that follows the estimate, on a link with a bounded queue, in simulated time. */
function createSimulation() {
  const estimator = new BandwidthEstimator();
  let nowMs = 0;
  let busyUntilMs = 0;

  return function runLink(
    durationMs,
    { capacity = 1e8, lossInterval = Infinity, stallMs = 0 } = {},
  ) {
    busyUntilMs += stallMs;
    let maxQueueDelayMs = 0;
    for (let count = 1; count <= durationMs / PACKET_INTERVAL_MS; count++) {
      nowMs += PACKET_INTERVAL_MS;
      const videoBitrate = Math.min(estimator.availableBitrate, SUBSCRIBED_BITRATE);
      const sizeBytes =
        (Math.max(videoBitrate, estimator.probeBitrate) * PACKET_INTERVAL_MS) / 8000;
      const isLost = count % lossInterval === 0 || busyUntilMs - nowMs > MAX_QUEUE_DELAY_MS;
      busyUntilMs = Math.max(busyUntilMs, nowMs) + (isLost ? 0 : (sizeBytes * 8000) / capacity);
      maxQueueDelayMs = Math.max(maxQueueDelayMs, busyUntilMs - nowMs);
      const receivedAtMs = isLost ? undefined : busyUntilMs;
      estimator.addDeliveries([{ sentAtMs: nowMs, sizeBytes, receivedAtMs }], videoBitrate, nowMs);
      if (nowMs % UPDATE_INTERVAL_MS === 0) {
        estimator.update(videoBitrate < SUBSCRIBED_BITRATE, nowMs);
      }
    }
    return { bitrate: estimator.availableBitrate, maxQueueDelayMs };
  };
}

describe('BandwidthEstimator', () => {
  it('sets no limit at 5% loss', () => {
    expect(createSimulation()(10_000, { lossInterval: 20 }).bitrate).toBe(Infinity);
  });

  it.each([200_000, 900_000])('settles just below a capacity of %d bit/s', capacity => {
    const { bitrate } = createSimulation()(10_000, { capacity });

    expect(bitrate).toBeGreaterThan(0.6 * capacity);
    expect(bitrate).toBeLessThan(capacity);
  });

  it('reacts to a sudden cap before the queue is full', () => {
    const runLink = createSimulation();
    runLink(2000);

    expect(runLink(5000, { capacity: 200_000 }).maxQueueDelayMs).toBeLessThan(MAX_QUEUE_DELAY_MS);
  });

  it('sets no limit after a fast link stalls once', () => {
    const runLink = createSimulation();
    runLink(2000);

    expect(runLink(2000, { stallMs: 250 }).bitrate).toBe(Infinity);
  });

  it('probes a capped link without filling its queue', () => {
    const runLink = createSimulation();
    runLink(5000, { capacity: 200_000 });

    expect(runLink(60_000, { capacity: 200_000 }).maxQueueDelayMs).toBeLessThan(100);
  });

  it('recovers when the cap is lifted', () => {
    const runLink = createSimulation();
    runLink(10_000, { capacity: 200_000 });

    expect(runLink(10_000).bitrate).toBeGreaterThanOrEqual(SUBSCRIBED_BITRATE);
  });
});

describe('allocateLayers', () => {
  it.each([
    ['gives every tile its highest layer', Infinity, [2, 1, 0]],
    ['lowers layers before it drops a tile', 500, [1, 0, 0]],
    ['drops the tiles of lowest priority', 150, [0, -1, -1]],
    ['leaves audio only', 50, [-1, -1, -1]],
  ])('%s with a budget of %d', (_name, budget, expected) => {
    expect(allocateLayers([[100, 300, 900], [100, 300], [100]], budget)).toEqual(expected);
  });
});
