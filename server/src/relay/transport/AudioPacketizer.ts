import {
  getOpusSampleCount,
  hasInBandFec,
  OPUS_SAMPLES_PER_MS,
  OPUS_SILENCE_FRAME,
} from '../rtp/opus.js';
import { canCarryBlock, serializeRedundantPayload } from '../rtp/redundantPayload.js';
import {
  type RtpPacket,
  serializeRtpPacket,
  serializeTransportSequence,
  writePayloadType,
} from '../rtp/rtpPacket.js';
import { EXTENSION_URIS } from './extensionUris.js';
import { MAX_REDUNDANT_FRAME_COUNT } from './RedundancyControl.js';
import type { OfferedMedia } from './sdp.js';
import type { SentPacket } from './UnsettledPackets.js';

const SILENCE_SAMPLE_COUNT = getOpusSampleCount(OPUS_SILENCE_FRAME);

interface FramePacket extends RtpPacket {
  /** It follows a gap in the timestamps, or a silent frame whose loss would leave one. */
  followsSilence: boolean;
}

/**
 * A decoder fills the gap before a spurt from its first frame's in-band FEC, which holds a frame
 * that it has already played. A silent block at that timestamp takes precedence.
 */
function listLeadingSilence(packet: FramePacket): RtpPacket[] {
  const timestamp = packet.timestamp - SILENCE_SAMPLE_COUNT;
  return packet.followsSilence && hasInBandFec(packet.payload)
    ? [{ ...packet, timestamp, payload: OPUS_SILENCE_FRAME }]
    : [];
}

/** Turns the frames of one listener's track into numbered RTP packets. */
export class AudioPacketizer {
  readonly #transportExtensionId: number | undefined;
  #recentPackets: FramePacket[] = [];
  #sequenceNumber = 0;
  /** Where the previous frame ended. */
  #timestamp = -Infinity;
  #hasSpurtEnded = true;

  constructor(
    private readonly ssrc: number,
    private readonly media: OfferedMedia,
  ) {
    this.#transportExtensionId = media.extensionIdsByUri.get(EXTENSION_URIS.transportSequence);
  }

  get requestsAcknowledgements(): boolean {
    return this.#transportExtensionId !== undefined;
  }

  endSpurt(): void {
    this.#hasSpurtEnded = true;
  }

  /** No later packet repeats the frames so far. */
  clearRedundancy(): void {
    this.#recentPackets = [];
  }

  createPacket(
    payload: Buffer,
    maxRedundantFrameCount: number,
  ): Pick<SentPacket, 'sequenceNumber' | 'redundantFrameCount' | 'data'> {
    const sequenceNumber = this.#sequenceNumber++;
    const clockTimestamp = Math.round(performance.now() * OPUS_SAMPLES_PER_MS);
    const marker = this.#hasSpurtEnded;
    const hasGap = marker && clockTimestamp >= this.#timestamp + SILENCE_SAMPLE_COUNT;
    const timestamp = hasGap ? clockTimestamp : this.#timestamp;
    const followsSilence = hasGap || this.#recentPackets.at(-1)?.payload === OPUS_SILENCE_FRAME;
    const packet = { ssrc: this.ssrc, sequenceNumber, timestamp, marker, payload, followsSilence };

    const redundantPackets = this.#recentPackets.filter(
      earlier =>
        sequenceNumber - earlier.sequenceNumber <= maxRedundantFrameCount &&
        [...listLeadingSilence(earlier), earlier].every(block => canCarryBlock(packet, block)),
    );
    this.#hasSpurtEnded = false;
    this.#timestamp = timestamp + getOpusSampleCount(payload);
    if (this.media.redundancyPayloadType) {
      this.#recentPackets = [...this.#recentPackets, packet].slice(-MAX_REDUNDANT_FRAME_COUNT);
    }
    const data = this.#serializePacket(packet, [
      ...redundantPackets.flatMap(earlier => [...listLeadingSilence(earlier), earlier]),
      ...listLeadingSilence(packet),
    ]);
    return { sequenceNumber, redundantFrameCount: redundantPackets.length, data };
  }

  #serializePacket(packet: RtpPacket, blocks: RtpPacket[]): Buffer {
    const { payloadType, redundancyPayloadType } = this.media;
    const encoding =
      redundancyPayloadType && blocks.length > 0
        ? {
            payloadType: redundancyPayloadType,
            payload: serializeRedundantPayload(packet, blocks, payloadType),
          }
        : { payloadType, payload: packet.payload };
    const data = serializeRtpPacket(
      { ...packet, payload: encoding.payload },
      serializeTransportSequence(this.#transportExtensionId, packet.sequenceNumber),
    );
    writePayloadType(data, encoding.payloadType);
    return data;
  }
}
