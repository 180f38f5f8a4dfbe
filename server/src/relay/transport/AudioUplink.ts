import { ReceptionStatistics } from '../rtp/ReceptionStatistics.js';
import { serializeNack } from '../rtp/rtcpFeedback.js';
import { createSsrc, findExtension, parseRtpPacket, type RtpPacket } from '../rtp/rtpPacket.js';
import type { DownlinkTrack } from './DownlinkTrack.js';
import { EXTENSION_URIS } from './extensionUris.js';
import { MIN_OUTAGE_PACKET_COUNT } from './LinkQuality.js';
import type { AudioProfile } from './mediaDescriptions.js';
import type { OfferedMedia } from './sdp.js';

const SILENCE_DBOV = -127;
export const MAX_PAUSE_LEVEL_DBOV = -55;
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
  /** The packet states a level, and that level is too low for speech. */
  isSilent: boolean;
}

/** RFC 6464, section 3. */
function readLevelDbov(extension: Buffer | undefined): number {
  return extension?.length ? -(extension.readUInt8() & 0x7f) : SILENCE_DBOV;
}

/** Parses one client's microphone packets, and reports their loss to an encoder that uses FEC. */
export class AudioUplink {
  /** Replaces the client's SSRC, which another connection could also choose. */
  readonly #ssrc = createSsrc();
  /** FEC cannot repair an outage, and would take bits from the speech that follows it. */
  readonly #statistics = new ReceptionStatistics(MIN_OUTAGE_PACKET_COUNT);
  #clientSsrc = 0;
  #allowanceUsedUntilMs = 0;

  constructor(
    private readonly media: OfferedMedia,
    private readonly feedbackTrack: DownlinkTrack,
    private readonly profile: Pick<AudioProfile, 'retransmits'>,
  ) {}

  receive(data: Buffer): UplinkPacket | undefined {
    const packet = parseRtpPacket(data);
    const hasAudio = packet?.payloadType === this.media.payloadType && packet.payload.length > 0;
    if (!hasAudio || !this.#consumeAllowance(data.length)) {
      return undefined;
    }
    const { sequenceNumber, timestamp, marker, payload } = packet;
    this.#clientSsrc = packet.ssrc;
    if (!this.profile.retransmits) {
      this.#reportLoss(sequenceNumber);
    }
    const levelExtensionId = this.media.extensionIdsByUri.get(EXTENSION_URIS.audioLevel);
    const levelExtension = findExtension(packet, levelExtensionId);
    const levelDbov = readLevelDbov(levelExtension);
    const isSilent = levelExtension !== undefined && levelDbov <= MAX_PAUSE_LEVEL_DBOV;
    return { ssrc: this.#ssrc, sequenceNumber, timestamp, marker, payload, levelDbov, isSilent };
  }

  requestRetransmission(sequenceNumbers: number[]): void {
    this.feedbackTrack.send(
      serializeNack(this.feedbackTrack.ssrc, this.#clientSsrc, sequenceNumbers),
    );
  }

  #reportLoss(sequenceNumber: number): void {
    this.#statistics.addPacket(sequenceNumber);
    if (this.#statistics.expectedCount >= PACKETS_PER_REPORT) {
      const report = this.#statistics.createReport({
        senderSsrc: this.feedbackTrack.ssrc,
        sourceSsrc: this.#clientSsrc,
        minLossRatio: MIN_REPORTED_LOSS_RATIO,
      });
      this.feedbackTrack.send(report);
    }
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
}
