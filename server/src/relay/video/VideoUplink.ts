import { RtcpSrPacket } from 'werift-rtp';

import { findExtension, isRtcp, type ParsedRtpPacket, parseRtpPacket } from '../rtp/rtpPacket.js';
import { Connection, type ConnectionEvents } from '../transport/Connection.js';
import { DownlinkTrack } from '../transport/DownlinkTrack.js';
import { EXTENSION_URIS } from '../transport/extensionUris.js';
import { describeVideoUplink } from '../transport/mediaDescriptions.js';
import {
  acceptSimulcast,
  createOfferError,
  type Offer,
  type OfferedMedia,
} from '../transport/sdp.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { LossMonitor } from './LossMonitor.js';
import { parseRtcpPackets } from './parseRtcpPackets.js';
import { FEEDBACK_INTERVAL_MS, TransportFeedback } from './TransportFeedback.js';
import { UplinkLayer } from './UplinkLayer.js';
import type { VideoPacket } from './videoPacket.js';

const MAX_LAYER_COUNT = 3;
const FEEDBACK_SSRC = 1;

interface VideoUplinkEvents extends ConnectionEvents {
  /** In order. After a loss, a layer resumes with a key frame. */
  packet: [VideoPacket];
  keyFrameNeeded: [layer: number];
  qualityChanged: [isWeak: boolean];
}

function requireVideoMedia({ audio, video }: Offer): OfferedMedia {
  const [media] = video;
  if (!media?.sends || audio.length + video.length > 1 || media.rids.length > MAX_LAYER_COUNT) {
    throw createOfferError(`expected one sendonly video m-line of 1 to ${MAX_LAYER_COUNT} layers`);
  }
  return media;
}

/** A connection that receives one camera or screen. */
export class VideoUplink extends Connection<VideoUplinkEvents> {
  readonly answerSdp: string;
  readonly layers: UplinkLayer[] = [];

  readonly #media: OfferedMedia;
  readonly #transportFeedback: TransportFeedback;
  readonly #lossMonitor = new LossMonitor(isWeak => this.emit('qualityChanged', isWeak));
  #feedbackTimer: NodeJS.Timeout | undefined;

  constructor(context: WorkerContext, offer: Offer) {
    const media = requireVideoMedia(offer);
    super(context);
    this.#media = media;
    this.#transportFeedback = new TransportFeedback(
      media.extensionIdsByUri.get(EXTENSION_URIS.transportSequence),
    );
    const answerSdp = this.acceptOffer(offer, () => this.#addVideoTrack());
    this.answerSdp = acceptSimulcast(answerSdp, media.rids);
  }

  override close(): void {
    super.close();
    clearInterval(this.#feedbackTimer);
    this.layers.forEach(layer => layer.close());
  }

  #addVideoTrack(): void {
    const track = this.addTrack(describeVideoUplink(this.#media), data =>
      isRtcp(data) ? this.#receiveRtcp(data) : this.#receiveRtp(data),
    );
    const feedbackTrack = new DownlinkTrack(
      FEEDBACK_SSRC,
      this.#media,
      track,
      this.context.counters,
    );
    for (let index = 0; index < Math.max(this.#media.rids.length, 1); index += 1) {
      this.layers[index] = new UplinkLayer(index, feedbackTrack, {
        onPacket: packet => this.emit('packet', packet),
        onKeyFrameNeeded: () => this.emit('keyFrameNeeded', index),
      });
    }
    this.#feedbackTimer = setInterval(
      () => this.#sendFeedback(feedbackTrack),
      FEEDBACK_INTERVAL_MS,
    );
  }

  #receiveRtcp(data: Buffer): void {
    for (const packet of parseRtcpPackets(data)) {
      if (packet instanceof RtcpSrPacket) {
        this.layers.forEach(layer => layer.answerSenderReport(packet));
      }
    }
  }

  #receiveRtp(data: Buffer): void {
    const packet = parseRtpPacket(data);
    if (!packet) {
      return;
    }
    this.#transportFeedback.addPacket(packet, performance.now());
    if (packet.payloadType === this.#media.payloadType) {
      this.#findLayer(packet, EXTENSION_URIS.rid)?.addPacket(packet);
    } else if (packet.payloadType === this.#media.retransmissionPayloadType) {
      this.#findLayer(packet, EXTENSION_URIS.repairedRid)?.addRetransmission(packet);
    }
  }

  /** A sender leaves the rid out once a receiver report has shown that the SSRC is known. */
  #findLayer(packet: ParsedRtpPacket, ridUri: string): UplinkLayer | undefined {
    if (this.layers.length === 1) {
      return this.layers[0];
    }
    const { extensionIdsByUri, rids } = this.#media;
    const rid = findExtension(packet, extensionIdsByUri.get(ridUri));
    return rid
      ? this.layers[rids.indexOf(rid.toString())]
      : this.layers.find(layer => layer.hasSsrc(packet.ssrc));
  }

  #sendFeedback(track: DownlinkTrack): void {
    const feedback = this.#transportFeedback.takeFeedback(track.ssrc);
    this.#lossMonitor.addSample(feedback?.packetStatusCount ?? 0, feedback?.recvDeltas.length ?? 0);
    if (feedback) {
      track.send(feedback.serialize());
    }
  }
}
