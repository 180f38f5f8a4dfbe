import type { Acknowledgement } from '../rtp/rtcpFeedback.js';
import { subtractSequenceNumbers } from '../rtp/rtpPacket.js';
import { MAX_REDUNDANT_FRAME_COUNT } from './RedundancyControl.js';

/** 30 s of audio. */
const MAX_PACKET_COUNT = 1500;
/** A few lost acknowledgements leave this much unreported. A longer span can hide an outage. */
const MAX_UNREPORTED_MS = 400;

/**
 * `lost`: the listener may not have played the frame, and may have played a later one.
 * `unplayed`: the listener has reported that neither the frame nor any later one arrived.
 */
export type FrameOutcome = 'delivered' | 'lost' | 'unplayed';

export interface SentPacket {
  /** Also its transport-wide sequence number. */
  sequenceNumber: number;
  /** How many of the packets just before it this one repeats. */
  redundantFrameCount: number;
  sentAtMs: number;
  data: Buffer;
  /** A probe holds no speech. */
  isProbe: boolean;
  /** Without a report, an `unreported` packet counts as delivered, and a `doubtful` one as lost. */
  status: 'unreported' | 'doubtful' | 'received' | 'missing';
  isRetransmitted?: boolean;
  onSettled?: (outcome: FrameOutcome) => void;
}

export interface SettledPacket extends SentPacket {
  outcome: FrameOutcome;
}

function countsAsReceived({ status }: SentPacket): boolean {
  return status === 'received' || status === 'unreported';
}

/** The consecutive packets of a downlink whose outcome is not decided yet, oldest first. */
export class UnsettledPackets {
  readonly #packets: SentPacket[] = [];
  /** That of `#packets[0]`. A downlink numbers its packets from 0. */
  #firstSequenceNumber = 0;
  #hasAcknowledgement = false;
  /** Stays unknown if the listener's first acknowledgement was lost. */
  #firstReceivedNumber: number | undefined;

  add(packet: SentPacket): SettledPacket[] {
    return this.#packets.push(packet) > MAX_PACKET_COUNT ? this.#settle(1) : [];
  }

  findFirstSince(sinceMs: number): SentPacket | undefined {
    return this.#packets.find(packet => packet.sentAtMs >= sinceMs);
  }

  markMissing(sequenceNumbers: number[]): void {
    sequenceNumbers
      .flatMap(sequenceNumber => this.#packets[this.#getIndex(sequenceNumber)] ?? [])
      .forEach(packet => (packet.status = 'missing'));
  }

  /** Settles the packets up to the newest one that arrived. */
  applyAcknowledgement(acknowledgement: Acknowledgement): SettledPacket[] {
    const { baseSequenceNumber, feedbackCount, statuses } = acknowledgement;
    const baseIndex = this.#getIndex(baseSequenceNumber);
    if (baseIndex + statuses.length > this.#packets.length) {
      return [];
    }
    const isFirstAcknowledgement = feedbackCount === 0 && !this.#hasAcknowledgement;
    if (isFirstAcknowledgement) {
      this.#firstReceivedNumber = this.#firstSequenceNumber + baseIndex;
    }
    this.#markPacketsBefore(baseIndex, isFirstAcknowledgement);
    this.#hasAcknowledgement = true;

    // A late packet makes libwebrtc report again from there, but it forgets arrivals after 500 ms.
    const startsAtLatePacket =
      statuses[0] && (baseIndex < 0 || this.#packets[baseIndex]?.status === 'missing');
    statuses.forEach((hasArrived, offset) => {
      const packet = this.#packets[baseIndex + offset];
      if (packet && (hasArrived || !startsAtLatePacket)) {
        packet.status = hasArrived ? 'received' : 'missing';
      }
    });
    return this.#settle(this.#packets.findLastIndex(packet => packet.status === 'received') + 1);
  }

  /**
   * Settles every packet by the listener's `packetSpan` (see `PeerOffer`). If the span's start is
   * unknown, any packet may have been played.
   */
  applyPacketSpan(packetSpan: number): SettledPacket[] {
    if (this.#firstReceivedNumber === undefined) {
      this.#packets.forEach(packet => (packet.status = packetSpan === 0 ? 'missing' : 'doubtful'));
    } else {
      const lastIndex = this.#firstReceivedNumber + packetSpan - 1 - this.#firstSequenceNumber;
      this.#markPacketsBefore(lastIndex, false);
      this.#packets
        .slice(Math.max(lastIndex + 1, 0))
        .forEach(packet => (packet.status = 'missing'));
    }
    return this.settleAll();
  }

  /** The missing packets that only a retransmission can repair. */
  listLost(): SettledPacket[] {
    const count = this.#packets.findLastIndex(packet => packet.status === 'missing') + 1;
    return this.#decideOutcomes(count).filter(packet => packet.outcome === 'lost');
  }

  settleAll(): SettledPacket[] {
    return this.#settle(this.#packets.length);
  }

  /** A receiver's first acknowledgement starts at the first packet that reached it. */
  #markPacketsBefore(baseIndex: number, isFirstAcknowledgement: boolean): void {
    const basePacket = this.#packets[baseIndex];
    if (!basePacket) {
      return;
    }
    const packets = this.#packets
      .slice(0, baseIndex)
      .filter(packet => packet.status === 'unreported');
    const oldestFrame = packets.find(packet => !packet.isProbe) ?? basePacket;
    if (isFirstAcknowledgement) {
      packets.forEach(packet => (packet.status = 'missing'));
    } else if (basePacket.sentAtMs - oldestFrame.sentAtMs > MAX_UNREPORTED_MS) {
      packets.forEach(packet => (packet.status = 'doubtful'));
    }
  }

  #decideOutcomes(count: number): SettledPacket[] {
    const lastPlayableIndex = this.#packets.findLastIndex(
      ({ isProbe, status, isRetransmitted }) =>
        !isProbe && (status !== 'missing' || isRetransmitted),
    );
    return this.#packets.slice(0, count).map((packet, index) => {
      const lossOutcome = index > lastPlayableIndex ? 'unplayed' : 'lost';
      const outcome: FrameOutcome = this.#isDelivered(index) ? 'delivered' : lossOutcome;
      return Object.assign(packet, { outcome });
    });
  }

  /** Whether the packet arrived, or a later one that repeats its frame. */
  #isDelivered(index: number): boolean {
    return this.#packets
      .slice(index, index + 1 + MAX_REDUNDANT_FRAME_COUNT)
      .some(
        (packet, distance) => countsAsReceived(packet) && packet.redundantFrameCount >= distance,
      );
  }

  #getIndex(sequenceNumber: number): number {
    return subtractSequenceNumbers(sequenceNumber, this.#firstSequenceNumber);
  }

  #settle(count: number): SettledPacket[] {
    const packets = this.#decideOutcomes(count);
    this.#packets.splice(0, count);
    this.#firstSequenceNumber += count;
    return packets;
  }
}
