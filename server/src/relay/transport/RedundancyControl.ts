/**
 * Each loss ratio that a link reaches adds one earlier frame to every packet. One lost packet keeps
 * the average above the first step for 6 s.
 */
const LOSS_RATIO_STEPS = [0.0001, 0.02, 0.05, 0.09, 0.22];
export const MAX_REDUNDANT_FRAME_COUNT = LOSS_RATIO_STEPS.length;
/** A new link gets one earlier frame until this many packets have shown that it is clean. */
const MIN_CLEAN_PACKET_COUNT = 20;

const ROUND_TRIP_SAMPLE_COUNT = 200;
/** A link is congested when its round trip stays this far above its minimum for this long. */
const MAX_QUEUE_DELAY_MS = 120;
const MIN_QUEUE_DURATION_MS = 300;
/** Feedback that follows a pause in the audio is late without any queue. */
const MIN_QUEUE_SAMPLE_COUNT = 5;
const CONGESTION_MEMORY_MS = 30_000;
/** A packet with one earlier frame fits in 64 kbit/s. */
const MAX_CONGESTED_FRAME_COUNT = 1;

/** Chooses a downlink's redundancy from its loss, and limits it on a link that it would fill. */
export class RedundancyControl {
  readonly #roundTripsMs: number[] = [];
  #queue: { sinceMs: number; sampleCount: number } | undefined;
  #congestedUntilMs = 0;
  #arrivalCount = 0;

  get hasQueue(): boolean {
    return this.#queue !== undefined;
  }

  addArrivals(packetCount: number): void {
    this.#arrivalCount += packetCount;
  }

  addRoundTrip(roundTripMs: number): void {
    const nowMs = performance.now();
    if (this.#roundTripsMs.push(roundTripMs) > ROUND_TRIP_SAMPLE_COUNT) {
      this.#roundTripsMs.shift();
    }
    if (roundTripMs - Math.min(...this.#roundTripsMs) <= MAX_QUEUE_DELAY_MS) {
      this.#queue = undefined;
      return;
    }
    const queue = (this.#queue ??= { sinceMs: nowMs, sampleCount: 0 });
    queue.sampleCount += 1;
    if (
      queue.sampleCount >= MIN_QUEUE_SAMPLE_COUNT &&
      nowMs - queue.sinceMs >= MIN_QUEUE_DURATION_MS
    ) {
      this.#congestedUntilMs = nowMs + CONGESTION_MEMORY_MS;
    }
  }

  getRedundantFrameCount(lossRatio: number): number {
    const stepCount = LOSS_RATIO_STEPS.filter(step => lossRatio >= step).length;
    const minFrameCount = this.#arrivalCount < MIN_CLEAN_PACKET_COUNT ? 1 : 0;
    const frameCount = Math.max(stepCount, minFrameCount);
    if (performance.now() >= this.#congestedUntilMs) {
      return frameCount;
    }
    return this.hasQueue ? 0 : Math.min(frameCount, MAX_CONGESTED_FRAME_COUNT);
  }
}
