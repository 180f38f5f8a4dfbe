import {
  GenericNack,
  PictureLossIndication,
  RtcpPayloadSpecificFeedback,
  type RtcpSrPacket,
} from 'werift-rtp';

import { ReceptionStatistics } from '../rtp/ReceptionStatistics.js';
import type { RtpPacket } from '../rtp/rtpPacket.js';
import type { DownlinkTrack } from '../transport/DownlinkTrack.js';
import { ReorderBuffer } from './ReorderBuffer.js';
import { parseVideoPacket, type VideoPacket } from './videoPacket.js';

/** RFC 4588, section 4: a retransmission starts with the original sequence number. */
const RETRANSMISSION_HEADER_BYTES = 2;

interface LayerCallbacks {
  /** In order. After a loss, the layer resumes with a key frame. */
  onPacket(packet: VideoPacket): void;
  onKeyFrameNeeded(): void;
}

/** One simulcast layer of an uplink. It has lost packets sent again. */
export class UplinkLayer {
  /** Each is unknown until its first packet. */
  #ssrc: number | undefined;
  #retransmissionSsrc: number | undefined;
  #isDecodable = false;

  readonly #statistics = new ReceptionStatistics();
  readonly #buffer = new ReorderBuffer<RtpPacket>({
    deliver: packet => this.#deliverPacket(parseVideoPacket(packet, this.index)),
    requestRetransmission: lost =>
      this.feedbackTrack.send(
        new GenericNack({
          senderSsrc: this.feedbackTrack.ssrc,
          mediaSourceSsrc: this.#ssrc,
          lost,
        }).serialize(),
      ),
    reportLoss: () => {
      this.#isDecodable = false;
      this.callbacks.onKeyFrameNeeded();
    },
  });

  constructor(
    private readonly index: number,
    private readonly feedbackTrack: DownlinkTrack,
    private readonly callbacks: LayerCallbacks,
  ) {}

  hasSsrc(ssrc: number): boolean {
    return ssrc === this.#ssrc || ssrc === this.#retransmissionSsrc;
  }

  addPacket(packet: RtpPacket): void {
    this.#ssrc = packet.ssrc;
    this.#statistics.addPacket(packet.sequenceNumber);
    this.#buffer.add(packet.sequenceNumber, packet);
  }

  /** A sender that probes for bandwidth also sends padding and old packets this way. */
  addRetransmission({ payload, ...header }: RtpPacket): void {
    this.#retransmissionSsrc = header.ssrc;
    if (payload.length > RETRANSMISSION_HEADER_BYTES) {
      const original = { ...header, payload: payload.subarray(RETRANSMISSION_HEADER_BYTES) };
      this.#buffer.fillGap(payload.readUInt16BE(), original);
    }
  }

  answerSenderReport({ ssrc, senderInfo }: RtcpSrPacket): void {
    if (ssrc === this.#ssrc) {
      const report = this.#statistics.createReport({
        senderSsrc: this.feedbackTrack.ssrc,
        sourceSsrc: ssrc,
        senderReportTimestamp: senderInfo.ntpTimestamp,
      });
      this.feedbackTrack.send(report);
    }
  }

  requestKeyFrame(): void {
    if (this.#ssrc !== undefined) {
      const senderSsrc = this.feedbackTrack.ssrc;
      const feedback = new PictureLossIndication({ senderSsrc, mediaSsrc: this.#ssrc });
      this.feedbackTrack.send(new RtcpPayloadSpecificFeedback({ feedback }).serialize());
    }
  }

  close(): void {
    this.#buffer.reset();
  }

  #deliverPacket(packet: VideoPacket | undefined): void {
    if (!packet) {
      return;
    }
    this.#isDecodable ||= packet.startsKeyFrame;
    if (this.#isDecodable) {
      this.callbacks.onPacket(packet);
    } else {
      this.callbacks.onKeyFrameNeeded();
    }
  }
}
