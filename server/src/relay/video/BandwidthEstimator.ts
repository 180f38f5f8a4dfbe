import type { Delivery } from './DeliveryTracker.js';
import { measureBottleneck } from './measureBottleneck.js';

export const UPDATE_INTERVAL_MS = 500;

/** Retransmission repairs less loss than this, and sending less would not reduce radio loss. */
const CONGESTION_LOSS_RATIO = 0.2;
const MIN_LOSS_SAMPLE_COUNT = 40;
const CONGESTION_DELAY_MS = 100;
/** A queue that shrinks by this much per update is draining, as it does after a key frame. */
const DRAINING_DELAY_STEP_MS = 10;
/** The base delay is the minimum of this many updates, so that it follows clock drift. */
const BASE_DELAY_UPDATE_COUNT = 60;
const DELIVERY_WINDOW_MS = 400;
/** The share of a measured bitrate that video may use. */
const UTILIZATION = 0.85;
/** Lower, because video that floods a link also takes the share of audio. */
const COLLAPSE_UTILIZATION = 0.6;
const RECENT_ARRIVAL_COUNT = 32;
const MIN_PROBE_BITRATE = 50_000;
const PROBE_GROWTH = 1.25;
/** Low enough that a failed probe does not interrupt audio. */
const PROBE_ABORT_DELAY_MS = 40;
const PROBE_BACKOFF_MS = 3000;
const LIMIT_EXPIRY_MS = 30_000;

/**
 * Estimates the video bitrate that one client's downlink can carry beside its audio. There is no
 * limit until loss or a standing queue shows one. The limit then rises only as far as probing with
 * padding has proved, so a tile does not appear and vanish again.
 */
export class BandwidthEstimator {
  /** In bits per second. */
  availableBitrate = Infinity;
  /** The total of video and padding to send, or 0 between probes. */
  probeBitrate = 0;

  #arrivals: Required<Delivery>[] = [];
  #recentArrivals: Required<Delivery>[] = [];
  #sampleCount = 0;
  #lostCount = 0;
  /** Minimum one-way delays. Each includes the unknown offset between the two clocks. */
  #recentDelaysMs: number[] = [];
  #baseDelayMs = Infinity;
  #delayMs = Infinity;
  #previousQueueDelayMs = 0;
  #reducedAtMs = -Infinity;
  #limitedAtMs = 0;
  #nextProbeAtMs = 0;

  /** Reports a link that has fallen below half of `sentBitrate`, which cannot wait for `update`. */
  addDeliveries(
    deliveries: Delivery[],
    sentBitrate: number,
    nowMs: number,
  ): { isCongested: boolean } {
    let delayMs = Infinity;
    for (const { sentAtMs, sizeBytes, receivedAtMs } of deliveries) {
      if (sentAtMs <= this.#reducedAtMs) {
        continue;
      }
      this.#sampleCount += 1;
      if (receivedAtMs === undefined) {
        this.#lostCount += 1;
      } else {
        this.#arrivals.push({ sentAtMs, sizeBytes, receivedAtMs });
        this.#checkForCollapse({ sentAtMs, sizeBytes, receivedAtMs }, sentBitrate, nowMs);
        delayMs = Math.min(delayMs, receivedAtMs - sentAtMs);
      }
    }
    this.#delayMs = Math.min(this.#delayMs, delayMs);
    if (this.probeBitrate > 0 && this.#getQueueDelayMs(delayMs) > PROBE_ABORT_DELAY_MS) {
      this.#stopProbe(nowMs);
    }
    return { isCongested: this.#reducedAtMs === nowMs };
  }

  /** Call every `UPDATE_INTERVAL_MS`. `isLimited` says that the client could use more bitrate. */
  update(isLimited: boolean, nowMs: number): { isCongested: boolean } {
    const deliveredBitrate = this.#takeDeliveredBitrate();
    const hasStandingQueue = this.#detectStandingQueue();
    const isCongested = this.#detectHeavyLoss() || hasStandingQueue;
    if (isLimited) {
      this.#limitedAtMs = nowMs;
    }
    if (isCongested) {
      this.#reduceEstimate(UTILIZATION * Math.min(this.availableBitrate, deliveredBitrate), nowMs);
    } else if (!isLimited) {
      this.probeBitrate = 0;
      if (nowMs - this.#limitedAtMs > LIMIT_EXPIRY_MS) {
        this.availableBitrate = Infinity;
      }
    } else if (nowMs >= this.#nextProbeAtMs) {
      this.#advanceProbe(deliveredBitrate);
    }
    return { isCongested };
  }

  #checkForCollapse(arrival: Required<Delivery>, sentBitrate: number, nowMs: number): void {
    if (this.#recentArrivals.push(arrival) > RECENT_ARRIVAL_COUNT) {
      this.#recentArrivals.shift();
    }
    const queueDelayMs = this.#getQueueDelayMs(arrival.receivedAtMs - arrival.sentAtMs);
    if (queueDelayMs > CONGESTION_DELAY_MS) {
      const linkBitrate = measureBottleneck(this.#recentArrivals, queueDelayMs) ?? Infinity;
      if (linkBitrate < sentBitrate / 2) {
        this.#reduceEstimate(COLLAPSE_UTILIZATION * linkBitrate, nowMs);
      }
    }
  }

  #reduceEstimate(bitrate: number, nowMs: number): void {
    this.availableBitrate = bitrate;
    this.#reducedAtMs = nowMs;
    this.#limitedAtMs = nowMs;
    this.#previousQueueDelayMs = 0;
    this.#recentArrivals = [];
    this.#stopProbe(nowMs);
  }

  #advanceProbe(deliveredBitrate: number): void {
    const provedBitrate = Math.min(this.probeBitrate, deliveredBitrate);
    this.availableBitrate = Math.max(this.availableBitrate, UTILIZATION * provedBitrate);
    const nextBitrate = (PROBE_GROWTH * this.availableBitrate) / UTILIZATION;
    this.probeBitrate = Math.max(nextBitrate, MIN_PROBE_BITRATE);
  }

  #stopProbe(nowMs: number): void {
    this.probeBitrate = 0;
    this.#nextProbeAtMs = nowMs + PROBE_BACKOFF_MS;
  }

  #getQueueDelayMs(delayMs: number): number {
    return delayMs === Infinity ? 0 : delayMs - Math.min(delayMs, this.#baseDelayMs);
  }

  #takeDeliveredBitrate(): number {
    const windowStartMs = (this.#arrivals.at(-1)?.receivedAtMs ?? 0) - DELIVERY_WINDOW_MS;
    const deliveredBytes = this.#arrivals
      .filter(arrival => arrival.receivedAtMs > windowStartMs)
      .reduce((sum, arrival) => sum + arrival.sizeBytes, 0);
    this.#arrivals = [];
    return (deliveredBytes * 8000) / DELIVERY_WINDOW_MS;
  }

  #detectStandingQueue(): boolean {
    const previousMs = this.#previousQueueDelayMs;
    const queueDelayMs = this.#getQueueDelayMs(this.#delayMs);
    this.#previousQueueDelayMs = queueDelayMs;
    this.#recentDelaysMs = [...this.#recentDelaysMs, this.#delayMs].slice(-BASE_DELAY_UPDATE_COUNT);
    this.#baseDelayMs = Math.min(...this.#recentDelaysMs);
    this.#delayMs = Infinity;
    return (
      Math.min(previousMs, queueDelayMs) > CONGESTION_DELAY_MS &&
      queueDelayMs > previousMs - DRAINING_DELAY_STEP_MS
    );
  }

  #detectHeavyLoss(): boolean {
    if (this.#sampleCount < MIN_LOSS_SAMPLE_COUNT) {
      return false;
    }
    const lossRatio = this.#lostCount / this.#sampleCount;
    this.#sampleCount = 0;
    this.#lostCount = 0;
    return lossRatio > CONGESTION_LOSS_RATIO;
  }
}
