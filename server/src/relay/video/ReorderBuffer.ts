import { subtractSequenceNumbers } from '../rtp/rtpPacket.js';

const RETRY_INTERVAL_MS = 100;
const MAX_RETRY_COUNT = 6;
const MAX_SPAN = 512;

interface ReorderCallbacks<Packet> {
  deliver(packet: Packet): void;
  requestRetransmission(sequenceNumbers: number[]): void;
  /** Packets are missing before the next delivery. */
  reportLoss(): void;
}

/**
 * Delivers one RTP stream in order. Waiting here adds no delay, because no receiver could decode
 * past the gap either, and it lets each downlink number its packets with a plain counter.
 */
export class ReorderBuffer<Packet> {
  /** Keyed by sequence numbers that do not wrap. */
  readonly #packets = new Map<number, Packet>();
  #nextSequenceNumber: number | undefined;
  #highestSequenceNumber = -Infinity;
  #retryTimer: NodeJS.Timeout | undefined;

  constructor(private readonly callbacks: ReorderCallbacks<Packet>) {}

  add(sequenceNumber: number, packet: Packet): void {
    const expected = this.#nextSequenceNumber ?? sequenceNumber;
    const distance = subtractSequenceNumbers(sequenceNumber, expected);
    if (Math.abs(distance) > MAX_SPAN) {
      this.reset();
      this.callbacks.reportLoss();
      this.add(sequenceNumber, packet);
    } else if (distance >= 0) {
      const firstUnrequested = Math.max(expected, this.#highestSequenceNumber + 1);
      this.#highestSequenceNumber = Math.max(this.#highestSequenceNumber, expected + distance);
      this.#packets.set(expected + distance, packet);
      this.#requestMissingPackets(firstUnrequested);
      this.#deliverFrom(expected);
    }
  }

  /** Like `add`, for a retransmission. It can be of any age, so it never restarts the stream. */
  fillGap(sequenceNumber: number, packet: Packet): void {
    const expected = this.#nextSequenceNumber;
    if (
      expected !== undefined &&
      Math.abs(subtractSequenceNumbers(sequenceNumber, expected)) <= MAX_SPAN
    ) {
      this.add(sequenceNumber, packet);
    }
  }

  reset(): void {
    this.#cancelRetry();
    this.#packets.clear();
    this.#nextSequenceNumber = undefined;
    this.#highestSequenceNumber = -Infinity;
  }

  #deliverFrom(firstSequenceNumber: number): void {
    let next = firstSequenceNumber;
    for (let packet = this.#packets.get(next); packet; packet = this.#packets.get(++next)) {
      this.#cancelRetry();
      this.#packets.delete(next);
      this.callbacks.deliver(packet);
    }
    this.#nextSequenceNumber = next;
    if (this.#packets.size > 0 && !this.#retryTimer) {
      this.#scheduleRetry(next, 0);
    }
  }

  #requestMissingPackets(firstSequenceNumber: number): void {
    const missing: number[] = [];
    for (let next = firstSequenceNumber; next < this.#highestSequenceNumber; next += 1) {
      if (!this.#packets.has(next)) {
        missing.push(next & 0xffff);
      }
    }
    if (missing.length > 0) {
      this.callbacks.requestRetransmission(missing);
    }
  }

  #scheduleRetry(gapStart: number, retryCount: number): void {
    this.#retryTimer = setTimeout(() => {
      if (retryCount === MAX_RETRY_COUNT) {
        this.reset();
        this.callbacks.reportLoss();
        return;
      }
      this.#requestMissingPackets(gapStart);
      this.#scheduleRetry(gapStart, retryCount + 1);
    }, RETRY_INTERVAL_MS);
  }

  #cancelRetry(): void {
    clearTimeout(this.#retryTimer);
    this.#retryTimer = undefined;
  }
}
