import { type Track, Video } from 'node-datachannel';
import {
  PictureLossIndication,
  RtcpPacketConverter,
  RTP_EXTENSION_URI,
  RtpHeader,
  RtpPacket,
  serializeTransportWideCC,
} from 'werift-rtp';

import { createSsrc } from '../src/relay/rtp/rtpPacket.js';
import { serializeVp8Descriptor } from '../src/relay/video/videoPacket.js';
import { ClientConnection } from './ClientConnection.js';

const PAYLOAD_TYPE = 96;
const RID_EXTENSION_ID = 1;
const TRANSPORT_SEQUENCE_EXTENSION_ID = 2;
const TICKS_PER_MS = 90;
const MAX_FRAGMENT_BYTES = 1196;

interface VideoUplinkClientEvents {
  closed: [];
  keyFrameRequested: [layer: number];
}

/** Sends already encoded VP8 frames to the relay, as a phone's camera or screen does. */
export class VideoUplinkClient extends ClientConnection<VideoUplinkClientEvents> {
  readonly #layers: { ssrc: number; rid: string; sequenceNumber: number; pictureId: number }[];
  readonly #track: Track;
  #transportSequenceNumber = 0;

  constructor({ layerCount = 3, bindAddress }: { layerCount?: number; bindAddress?: string } = {}) {
    super(bindAddress);
    this.#layers = Array.from({ length: layerCount }, (_, layer) => ({
      ssrc: createSsrc(),
      rid: `r${layer}`,
      sequenceNumber: 0,
      pictureId: 0,
    }));
    const description = new Video('0', 'SendOnly');
    description.addVP8Codec(PAYLOAD_TYPE);
    [
      `a=rtcp-fb:${PAYLOAD_TYPE} transport-cc`,
      `a=extmap:${RID_EXTENSION_ID} ${RTP_EXTENSION_URI.sdesRTPStreamID}`,
      `a=extmap:${TRANSPORT_SEQUENCE_EXTENSION_ID} ${RTP_EXTENSION_URI.transportWideCC}`,
      ...this.#layers.map(({ rid }) => `a=rid:${rid} send`),
    ].forEach(line => description.parseSdpLine(line));
    this.#track = this.addTrack(description, data => this.#handleFeedback(data));
  }

  sendFrame(layer: number, frame: Buffer): void {
    const stream = this.#layers[layer];
    if (!stream) {
      throw new RangeError(`layer must be below ${this.#layers.length}, but is ${layer}`);
    }
    const timestamp = (performance.now() * TICKS_PER_MS) >>> 0;
    stream.pictureId += 1;
    for (let offset = 0; offset < frame.length; offset += MAX_FRAGMENT_BYTES) {
      const header = new RtpHeader({
        payloadType: PAYLOAD_TYPE,
        ssrc: stream.ssrc,
        sequenceNumber: stream.sequenceNumber++ & 0xffff,
        timestamp,
        marker: offset + MAX_FRAGMENT_BYTES >= frame.length,
        extensions: [
          { id: RID_EXTENSION_ID, payload: Buffer.from(stream.rid) },
          {
            id: TRANSPORT_SEQUENCE_EXTENSION_ID,
            payload: serializeTransportWideCC(this.#transportSequenceNumber++ & 0xffff),
          },
        ],
      });
      const payload = Buffer.concat([
        serializeVp8Descriptor(offset === 0, stream.pictureId),
        frame.subarray(offset, offset + MAX_FRAGMENT_BYTES),
      ]);
      this.sendPacket(new RtpPacket(header, payload).serialize());
    }
  }

  /** Sends one serialized RTP or RTCP packet. */
  sendPacket(data: Buffer): void {
    this.sendOnTrack(this.#track, data);
  }

  protected handleClosure(): void {
    this.emit('closed');
  }

  #handleFeedback(data: Buffer): void {
    for (const packet of RtcpPacketConverter.deSerialize(data)) {
      if ('feedback' in packet && packet.feedback instanceof PictureLossIndication) {
        const { mediaSsrc } = packet.feedback;
        this.emit(
          'keyFrameRequested',
          this.#layers.findIndex(({ ssrc }) => ssrc === mediaSsrc),
        );
      }
    }
  }
}
