import { getOpusSampleCount, OPUS_SAMPLES_PER_MS } from '../rtp/opus.js';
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

/** A shorter wait leaves the timestamps contiguous. */
const MIN_GAP_SAMPLE_COUNT = 20 * OPUS_SAMPLES_PER_MS;

/** Turns the frames of one listener's track into numbered RTP packets. */
export class AudioPacketizer {
  readonly #transportExtensionId: number | undefined;
  #recentPackets: RtpPacket[] = [];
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
    const hasGap = marker && clockTimestamp >= this.#timestamp + MIN_GAP_SAMPLE_COUNT;
    const timestamp = hasGap ? clockTimestamp : this.#timestamp;
    const packet = { ssrc: this.ssrc, sequenceNumber, timestamp, marker, payload };

    const redundantPackets = this.#recentPackets.filter(
      earlier =>
        sequenceNumber - earlier.sequenceNumber <= maxRedundantFrameCount &&
        canCarryBlock(packet, earlier),
    );
    this.#hasSpurtEnded = false;
    this.#timestamp = timestamp + getOpusSampleCount(payload);
    if (this.media.redundancyPayloadType) {
      this.#recentPackets = [...this.#recentPackets, packet].slice(-MAX_REDUNDANT_FRAME_COUNT);
    }
    const data = this.#serializePacket(packet, redundantPackets);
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
