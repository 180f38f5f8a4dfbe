import { FRAME_DURATION_MS } from './TurnAudio.js';

const INITIAL_REPAIR_MS = 100;
const MAX_REPAIR_MS = 1000;
const AVERAGED_REPAIR_COUNT = 8;
/** A request or its answer is often lost too, so it is repeated before the answer is due. */
const REQUESTS_PER_REPAIR = 3;
const MIN_REQUEST_INTERVAL_MS = 30;
const MAX_QUEUE_DELAY_MS = 100;
/** Per packet. A pause in the sender's capture looks like a queue, and must be forgotten. */
const QUEUE_DELAY_DECAY_MS = 0.5;
const MAX_BATCH_SIZE = 6;

/** Paces the retransmission requests to one speaker, so that the answers do not fill the uplink. */
export class RepairTiming {
  /** The average time from the first request for a packet to its arrival. */
  repairMs = INITIAL_REPAIR_MS;

  #minTransitMs = Infinity;
  #queueDelayMs = 0;

  /** The time between two requests for one packet. */
  get requestIntervalMs(): number {
    return this.#isCongested
      ? this.repairMs + this.#queueDelayMs
      : Math.max(this.repairMs / REQUESTS_PER_REPAIR, MIN_REQUEST_INTERVAL_MS);
  }

  /** How many packets may be requested per frame duration. */
  get batchSize(): number {
    return this.#isCongested ? 1 : MAX_BATCH_SIZE;
  }

  get #isCongested(): boolean {
    return this.#queueDelayMs > MAX_QUEUE_DELAY_MS;
  }

  startTurn(): void {
    this.#minTransitMs = Infinity;
    this.#queueDelayMs = 0;
  }

  /** Call it for a packet that is not a retransmission. */
  addArrival(sequenceNumber: number, nowMs: number): void {
    const transitMs = nowMs - sequenceNumber * FRAME_DURATION_MS;
    this.#minTransitMs = Math.min(this.#minTransitMs + QUEUE_DELAY_DECAY_MS, transitMs);
    this.#queueDelayMs = transitMs - this.#minTransitMs;
  }

  addRepair(durationMs: number): void {
    if (!this.#isCongested) {
      this.repairMs +=
        (Math.min(durationMs, MAX_REPAIR_MS) - this.repairMs) / AVERAGED_REPAIR_COUNT;
    }
  }
}
