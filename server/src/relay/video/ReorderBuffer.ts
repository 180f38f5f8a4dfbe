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
      this.#packets.set(expected + distance, packet);
      this.#deliverFrom(expected);
    }
  }

  reset(): void {
    this.#cancelRetry();
    this.#packets.clear();
    this.#nextSequenceNumber = undefined;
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

  /** werift sends all of its own NACKs within 50 ms, too early to notice a lost retransmission. */
  #scheduleRetry(gapStart: number, retryCount: number): void {
    this.#retryTimer = setTimeout(() => {
      if (retryCount === MAX_RETRY_COUNT) {
        this.reset();
        this.callbacks.reportLoss();
        return;
      }
      const length = Math.max(...this.#packets.keys()) - gapStart;
      const span = Array.from({ length }, (_, index) => gapStart + index);
      const missing = span.filter(sequenceNumber => !this.#packets.has(sequenceNumber));
      this.callbacks.requestRetransmission(missing.map(sequenceNumber => sequenceNumber & 0xffff));
      this.#scheduleRetry(gapStart, retryCount + 1);
    }, RETRY_INTERVAL_MS);
  }

  #cancelRetry(): void {
    clearTimeout(this.#retryTimer);
    this.#retryTimer = undefined;
  }
}
