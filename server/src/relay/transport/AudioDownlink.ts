import { EventEmitter } from 'node:events';

import { getOpusSampleCount, OPUS_SAMPLES_PER_MS, OPUS_SILENCE_FRAME } from '../rtp/opus.js';
import { canCarryBlock, serializeRedundantPayload } from '../rtp/redundantPayload.js';
import { parseRtcpFeedback } from '../rtp/rtcpFeedback.js';
import {
  type RtpPacket,
  serializeRtpPacket,
  serializeTransportSequence,
  writePayloadType,
} from '../rtp/rtpPacket.js';
import type { DownlinkTrack } from './DownlinkTrack.js';
import { EXTENSION_URIS } from './extensionUris.js';
import { type LinkQuality, MIN_OUTAGE_PACKET_COUNT } from './LinkQuality.js';
import { MAX_REDUNDANT_FRAME_COUNT, RedundancyControl } from './RedundancyControl.js';
import { type SentPacket, UnsettledPackets } from './UnsettledPackets.js';

/** Above this loss, every packet asks for an acknowledgement. */
const MAX_CLEAN_LOSS_RATIO = 0.005;
/** On a clean link, one packet in this many does. Nothing else reveals an outage while it lasts. */
const CLEAN_ACKNOWLEDGEMENT_INTERVAL = 10;
/** Added to the round trip. A phone holds an acknowledgement for up to 250 ms, and one can be lost. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 450;
const MAX_ROUND_TRIP_MS = 1000;
/** A phone sends at most one NACK per packet, and 20 acknowledgements a second. */
const MAX_FEEDBACK_COUNT_PER_SECOND = 100;

/** `outage` is a loss in a run of at least `MIN_OUTAGE_PACKET_COUNT` frames. */
export type FrameOutcome = 'delivered' | 'lost' | 'outage';

/**
 * One walkie listener's audio track. It numbers the frames, protects them against the link's
 * loss, and emits `settled` once for each of them, in order.
 */
export class AudioDownlink extends EventEmitter<{
  settled: [sequenceNumber: number, outcome: FrameOutcome];
}> {
  readonly #transportExtensionId: number | undefined;
  readonly #unsettledPackets = new UnsettledPackets();
  readonly #redundancy = new RedundancyControl();
  #recentPackets: RtpPacket[] = [];
  #sequenceNumber = 0;
  #transportSequenceNumber = 0;
  #timestamp = 0;
  #spurtStartSequenceNumber = 0;
  #settledSequenceNumber = -1;
  #feedbackWindow = { endsAtMs: 0, count: 0 };

  constructor(
    private readonly track: DownlinkTrack,
    private readonly quality: LinkQuality,
  ) {
    super();
    this.#transportExtensionId = track.media.extensionIdsByUri.get(
      EXTENSION_URIS.transportSequence,
    );
  }

  /**
   * Makes the next frame's timestamp follow the clock. A jitter buffer then sees silence; with a
   * contiguous timestamp it would see delay, and grow.
   */
  endSpurt(): void {
    this.#spurtStartSequenceNumber = this.#sequenceNumber;
  }

  /** Returns the sequence number that `settled` will carry. */
  send(payload: Buffer): number {
    const sequenceNumber = this.#sequenceNumber++;
    const marker = sequenceNumber === this.#spurtStartSequenceNumber;
    const clockTimestamp = Math.round(performance.now() * OPUS_SAMPLES_PER_MS);
    const timestamp = marker ? Math.max(clockTimestamp, this.#timestamp) : this.#timestamp;
    const packet = { ssrc: this.track.ssrc, sequenceNumber, timestamp, marker, payload };

    const sentPacket = this.#serializePacket(packet);
    this.track.send(sentPacket.data);
    this.#timestamp = timestamp + getOpusSampleCount(payload);
    this.#recentPackets = [...this.#recentPackets, packet].slice(-MAX_REDUNDANT_FRAME_COUNT);
    this.#settlePackets(this.#unsettledPackets.add(sentPacket));
    return sequenceNumber;
  }

  /** Sends a silent frame that asks for an acknowledgement, since lost final frames leave no gap. */
  sendProbe(): void {
    if (this.#transportExtensionId === undefined) {
      this.assumeDelivery();
      return;
    }
    this.endSpurt();
    this.send(OPUS_SILENCE_FRAME);
  }

  /** Whether the acknowledgement of a packet from `firstSequenceNumber` on is overdue. */
  hasOutage(firstSequenceNumber: number): boolean {
    const packet = this.#unsettledPackets.findUnacknowledged(firstSequenceNumber);
    const excessMs = packet ? performance.now() - packet.sentAtMs - ACKNOWLEDGEMENT_TIMEOUT_MS : 0;
    return excessMs > 0 && excessMs > Math.min(this.#redundancy.minRoundTripMs, MAX_ROUND_TRIP_MS);
  }

  /** Settles every frame without waiting for feedback. */
  assumeDelivery(): void {
    this.#settlePackets(this.#unsettledPackets.settleAll());
  }

  handleFeedback(data: Buffer): void {
    const nowMs = performance.now();
    if (nowMs >= this.#feedbackWindow.endsAtMs) {
      this.#feedbackWindow = { endsAtMs: nowMs + 1000, count: 0 };
    }
    if (++this.#feedbackWindow.count > MAX_FEEDBACK_COUNT_PER_SECOND) {
      return;
    }
    const packets = this.#unsettledPackets.applyFeedback(parseRtcpFeedback(data, this.track.ssrc));
    const newestPacket = packets.at(-1);
    if (newestPacket) {
      this.#redundancy.addRoundTrip(nowMs - newestPacket.sentAtMs);
    }
    this.#settlePackets(packets);
  }

  #serializePacket(packet: RtpPacket): SentPacket {
    const { payloadType, redundancyPayloadType } = this.track.media;
    const lossRatio = this.quality.getLossRatio('downlink');
    // A receiver cannot NACK the first packets after a long silence, so those are acknowledged.
    const needsAcknowledgement =
      lossRatio > MAX_CLEAN_LOSS_RATIO ||
      packet.sequenceNumber % CLEAN_ACKNOWLEDGEMENT_INTERVAL === 0 ||
      this.#settledSequenceNumber < this.#spurtStartSequenceNumber;
    const extensions = needsAcknowledgement
      ? serializeTransportSequence(this.#transportExtensionId, this.#transportSequenceNumber)
      : undefined;

    const blocks = redundancyPayloadType ? this.#listRedundantBlocks(packet, lossRatio) : [];
    const encoding =
      redundancyPayloadType && blocks.length > 0
        ? {
            payloadType: redundancyPayloadType,
            payload: serializeRedundantPayload(packet, blocks, payloadType),
          }
        : { payloadType, payload: packet.payload };
    const data = serializeRtpPacket({ ...packet, payload: encoding.payload }, extensions);
    writePayloadType(data, encoding.payloadType);
    return {
      sequenceNumber: packet.sequenceNumber,
      transportSequenceNumber: extensions ? this.#transportSequenceNumber++ : undefined,
      redundantFrameCount: blocks.length,
      sentAtMs: performance.now(),
      data,
      status: 'unreported',
    };
  }

  #listRedundantBlocks(packet: RtpPacket, lossRatio: number): RtpPacket[] {
    const frameCount = this.#redundancy.getRedundantFrameCount(lossRatio);
    return this.#recentPackets.filter(
      block =>
        packet.sequenceNumber - block.sequenceNumber <= frameCount && canCarryBlock(packet, block),
    );
  }

  #settlePackets(packets: SentPacket[]): void {
    const lostRun: SentPacket[] = [];
    for (const packet of packets) {
      this.#settledSequenceNumber = packet.sequenceNumber;
      if (packet.status === 'lost') {
        lostRun.push(packet);
      } else {
        this.quality.addArrival('downlink', lostRun.length);
        this.#settleLostRun(lostRun.splice(0), packet.redundantFrameCount);
        this.emit('settled', packet.sequenceNumber, 'delivered');
      }
    }
    this.#settleLostRun(lostRun, 0);
  }

  /** A packet is settled once, so no number of NACKs makes it be sent more than twice. */
  #settleLostRun(lostRun: SentPacket[], recoveredCount: number): void {
    const lostCount = lostRun.length - recoveredCount;
    const lossOutcome = lostCount >= MIN_OUTAGE_PACKET_COUNT ? 'outage' : 'lost';
    lostRun.forEach(({ sequenceNumber, data }, index) => {
      const outcome = index < lostCount ? lossOutcome : 'delivered';
      if (outcome === 'lost' && !this.#redundancy.hasQueue) {
        this.track.send(data);
      }
      this.emit('settled', sequenceNumber, outcome);
    });
  }
}
