import {
  createSsrc,
  parseRtpPacket,
  type RtpPacket,
  subtractSequenceNumbers,
} from '../rtp/rtpPacket.js';
import type { DownlinkTrack } from './DownlinkTrack.js';
import type { OfferedMedia } from './sdp.js';

export const AUDIO_LEVEL_URI = 'urn:ietf:params:rtp-hdrext:ssrc-audio-level';
const SILENCE_DBOV = -127;

const PACKETS_PER_REPORT = 25;

// Every packet is multiplied by the audience and may go to disk, so a sender is limited to
// 160 kbit/s and 125 packets per second. The burst covers the backlog of a network stall.
const MAX_BYTES_PER_MS = 20;
const MIN_PACKET_INTERVAL_MS = 8;
const MAX_BURST_MS = 10_000;

/**
 * The Opus encoder adds in-band FEC only for the loss that is reported to it. The same packets
 * also cross every listener's link, so a report never states less than this.
 */
const MIN_REPORTED_LOSS_RATIO = 0.08;

export interface UplinkPacket extends RtpPacket {
  /** From `SILENCE_DBOV` to 0. */
  levelDbov: number;
  /** A packet with a higher sequence number has already arrived. */
  isReordered: boolean;
}

/** Finds the RFC 6464 level among one-byte header extension elements (RFC 8285). */
function readLevelDbov(extensions: Buffer, extensionId: number | undefined): number {
  let offset = 0;
  while (offset + 1 < extensions.length) {
    const header = extensions.readUInt8(offset);
    if (header >> 4 === extensionId) {
      return -(extensions.readUInt8(offset + 1) & 0x7f);
    }
    offset += header === 0 ? 1 : 2 + (header & 0x0f);
  }
  return SILENCE_DBOV;
}

/** Parses one client's microphone packets and answers them with receiver reports. */
export class AudioUplink {
  /** Replaces the client's SSRC, which another connection could also choose. */
  readonly #ssrc = createSsrc();
  #highestSequenceNumber: number | undefined;
  #expectedCount = 0;
  #receivedCount = 0;
  #allowanceUsedUntilMs = 0;

  constructor(
    private readonly media: OfferedMedia,
    private readonly feedbackTrack: DownlinkTrack,
  ) {}

  receive(data: Buffer): UplinkPacket | undefined {
    const packet = parseRtpPacket(data);
    if (packet?.payloadType !== this.media.payloadType || !this.#consumeAllowance(data.length)) {
      return undefined;
    }
    const { sequenceNumber, timestamp, marker, payload, extensions } = packet;
    const previous = this.#highestSequenceNumber ?? sequenceNumber - 1;
    const step = Math.max(subtractSequenceNumbers(sequenceNumber, previous), 0);
    this.#highestSequenceNumber = previous + step;
    this.#expectedCount += step;
    this.#receivedCount += 1;
    if (this.#expectedCount >= PACKETS_PER_REPORT) {
      this.#sendReceiverReport(packet.ssrc, this.#highestSequenceNumber);
    }
    const levelDbov = readLevelDbov(extensions, this.media.extensionIdsByUri.get(AUDIO_LEVEL_URI));
    const isReordered = step === 0;
    return { ssrc: this.#ssrc, sequenceNumber, timestamp, marker, payload, levelDbov, isReordered };
  }

  #consumeAllowance(sizeBytes: number): boolean {
    const nowMs = performance.now();
    if (this.#allowanceUsedUntilMs > nowMs + MAX_BURST_MS) {
      return false;
    }
    const costMs = Math.max(sizeBytes / MAX_BYTES_PER_MS, MIN_PACKET_INTERVAL_MS);
    this.#allowanceUsedUntilMs = Math.max(this.#allowanceUsedUntilMs, nowMs) + costMs;
    return true;
  }

  /** RFC 3550, section 6.4.2, with one report block. */
  #sendReceiverReport(sourceSsrc: number, highestSequenceNumber: number): void {
    const lossRatio = Math.max(
      1 - this.#receivedCount / this.#expectedCount,
      MIN_REPORTED_LOSS_RATIO,
    );
    const report = Buffer.alloc(32);
    report.set([0x81, 201, 0, 7]);
    report.writeUInt32BE(this.feedbackTrack.ssrc, 4);
    report.writeUInt32BE(sourceSsrc, 8);
    report.writeUInt8(Math.floor(lossRatio * 255), 12);
    report.writeUInt32BE(highestSequenceNumber >>> 0, 16);
    this.feedbackTrack.send(report);
    this.#expectedCount = 0;
    this.#receivedCount = 0;
  }
}
