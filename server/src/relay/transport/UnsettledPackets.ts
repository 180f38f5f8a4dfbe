import type { Acknowledgement, ReceptionReport, RtcpFeedback } from '../rtp/rtcpFeedback.js';
import { subtractSequenceNumbers } from '../rtp/rtpPacket.js';

/** 30 s of audio. A phone sends a report at least every 7.5 s. */
const MAX_PACKET_COUNT = 1500;
/** Up to this many packets go unreported when an acknowledgement or two are lost. */
const MAX_UNREPORTED_COUNT = 15;
/** Enough to raise the measured loss, which turns acknowledgements on. */
const MAX_UNLOCATED_LOSS_COUNT = 2;

export interface SentPacket {
  sequenceNumber: number;
  /** Present if the packet asked for an acknowledgement. */
  transportSequenceNumber: number | undefined;
  /** How many of the packets just before it this one repeats. */
  redundantFrameCount: number;
  sentAtMs: number;
  data: Buffer;
  /** A packet that is still `unreported` when it is settled counts as received. */
  status: 'unreported' | 'received' | 'lost';
  isNacked?: boolean;
}

function countByStatus(packets: SentPacket[], status: SentPacket['status']): number {
  return packets.filter(packet => packet.status === status).length;
}

/**
 * The consecutive packets of a downlink whose fate is not known yet. Each method returns the
 * packets that it settles, oldest first.
 */
export class UnsettledPackets {
  readonly #packets: SentPacket[] = [];
  /** That of `#packets[0]`. A downlink numbers its packets from 0. */
  #firstSequenceNumber = 0;
  /** The receiver's `totalLostCount`, as far as the settled packets explain it. */
  #settledLostCount = 0;
  #hasAcknowledgement = false;

  add(packet: SentPacket): SentPacket[] {
    return this.#settle(this.#packets.push(packet) - MAX_PACKET_COUNT);
  }

  /** Returns the oldest packet from `firstSequenceNumber` on that asked for an acknowledgement. */
  findUnacknowledged(firstSequenceNumber: number): SentPacket | undefined {
    // A receiver that has settled packets by reports alone sends no acknowledgements.
    if (!this.#hasAcknowledgement && this.#firstSequenceNumber > 0) {
      return undefined;
    }
    return this.#packets.find(
      ({ sequenceNumber, transportSequenceNumber }) =>
        sequenceNumber >= firstSequenceNumber && transportSequenceNumber !== undefined,
    );
  }

  settleAll(): SentPacket[] {
    return this.#settle(this.#packets.length);
  }

  applyFeedback({ nackedSequenceNumbers, report, acknowledgement }: RtcpFeedback): SentPacket[] {
    for (const sequenceNumber of nackedSequenceNumbers) {
      const packet = this.#packets[this.#getIndex(sequenceNumber)];
      if (packet) {
        packet.status = 'lost';
        packet.isNacked = true;
      }
    }
    return [
      ...(acknowledgement ? this.#applyAcknowledgement(acknowledgement) : []),
      ...(report ? this.#applyReport(report) : []),
    ];
  }

  #applyAcknowledgement({ baseSequenceNumber, statuses }: Acknowledgement): SentPacket[] {
    let unacknowledgedCount = 0;
    for (const packet of this.#packets) {
      if (packet.transportSequenceNumber === undefined) {
        continue;
      }
      const index = subtractSequenceNumbers(packet.transportSequenceNumber, baseSequenceNumber);
      if (index >= statuses.length) {
        break;
      }
      // A receiver's first acknowledgement starts at the first packet that reached it.
      if (index >= 0 || !this.#hasAcknowledgement) {
        packet.status = statuses[index] ? 'received' : 'lost';
      }
      unacknowledgedCount += Number(packet.status !== 'received');
    }
    this.#hasAcknowledgement = true;

    const count = this.#packets.findLastIndex(packet => packet.status === 'received') + 1;
    const unreportedCount = countByStatus(this.#packets.slice(0, count), 'unreported');
    // An outage may have begun among the unreported packets. The next report gives its length.
    const needsReport = unacknowledgedCount > 1 && unreportedCount > MAX_UNREPORTED_COUNT;
    return needsReport ? [] : this.#settle(count);
  }

  /**
   * libwebrtc NACKs at most the last second of an outage, but sends a report with each NACK. The
   * losses that only the report counts are the packets just before the first NACKed one.
   */
  #applyReport({ highestSequenceNumber, totalLostCount }: ReceptionReport): SentPacket[] {
    const count = this.#getIndex(highestSequenceNumber) + 1;
    if (count < 0 || count > this.#packets.length) {
      return [];
    }
    const packets = this.#settle(count);
    const unexplainedCount = totalLostCount - this.#settledLostCount;
    this.#settledLostCount = totalLostCount;

    const firstNackedIndex = packets.findIndex(packet => packet.isNacked);
    const endIndex =
      firstNackedIndex >= 0
        ? firstNackedIndex
        : packets.findLastIndex(packet => packet.status === 'lost');
    const candidates =
      endIndex >= 0 ? packets.slice(0, endIndex) : packets.slice(-MAX_UNLOCATED_LOSS_COUNT - 1, -1);
    candidates
      .filter(packet => packet.status === 'unreported')
      .reverse()
      .slice(0, Math.max(unexplainedCount, 0))
      .forEach(packet => (packet.status = 'lost'));
    return packets;
  }

  #getIndex(sequenceNumber: number): number {
    return subtractSequenceNumbers(sequenceNumber, this.#firstSequenceNumber);
  }

  #settle(count: number): SentPacket[] {
    const packets = this.#packets.splice(0, count);
    this.#firstSequenceNumber += packets.length;
    this.#settledLostCount += countByStatus(packets, 'lost');
    return packets;
  }
}
