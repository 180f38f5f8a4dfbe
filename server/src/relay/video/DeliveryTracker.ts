import type { TransportWideCC } from 'werift-rtp';

import { listArrivals } from './listArrivals.js';

/** Bounds the memory used for a client that sends no feedback. */
const HISTORY_SIZE = 2048;

export interface SentPacket {
  sequenceNumber: number;
  sentAtMs: number;
  sizeBytes: number;
  status: 'unknown' | 'lost' | 'received';
}

export interface Delivery {
  sentAtMs: number;
  sizeBytes: number;
  /** On the client's clock. Absent for a lost packet. */
  receivedAtMs?: number;
}

/** Numbers one client's video packets, and matches its transport-wide feedback to them. */
export class DeliveryTracker {
  sentBytes = 0;

  readonly #history: SentPacket[] = [];
  #nextSequenceNumber = 0;

  /** Feedback updates the `status` of the returned object. */
  addPacket(sizeBytes: number): SentPacket {
    const sequenceNumber = this.#nextSequenceNumber++ & 0xffff;
    const sentAtMs = performance.now();
    const packet: SentPacket = { sequenceNumber, sentAtMs, sizeBytes, status: 'unknown' };
    this.#history[sequenceNumber % HISTORY_SIZE] = packet;
    this.sentBytes += sizeBytes;
    return packet;
  }

  /** Returns first reports only: the timing of a retransmission says nothing about the link. */
  applyFeedback(feedback: TransportWideCC): Delivery[] {
    const deliveries: Delivery[] = [];
    for (const { sequenceNumber, receivedAtMs } of listArrivals(feedback)) {
      const packet = this.#history[sequenceNumber % HISTORY_SIZE];
      if (packet?.sequenceNumber !== sequenceNumber || packet.status === 'received') {
        continue;
      }
      if (packet.status === 'unknown') {
        const { sentAtMs, sizeBytes } = packet;
        deliveries.push({ sentAtMs, sizeBytes, receivedAtMs });
      }
      packet.status = receivedAtMs === undefined ? 'lost' : 'received';
    }
    return deliveries;
  }
}
