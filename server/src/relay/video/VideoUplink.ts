import { EventEmitter } from 'node:events';

import {
  GenericNack,
  type MediaStreamTrack,
  RTCPeerConnection,
  RtcpTransportLayerFeedback,
  type RTCRtpReceiver,
  type RtpPacket,
} from 'werift';

import { applyPublicAddress, createOfferError, parseOffer } from '../transport/sdp.js';
import { catchErrors, type WorkerContext } from '../worker/WorkerContext.js';
import { ReorderBuffer } from './ReorderBuffer.js';
import { parseVideoPacket, type VideoPacket } from './videoPacket.js';
import { createWeriftConfig } from './weriftConfig.js';

const MAX_LAYER_COUNT = 3;
const CONNECT_TIMEOUT_MS = 30_000;

interface VideoUplinkEvents {
  connected: [];
  /** The transport failed or the client closed it. Not emitted after `close`. */
  disconnected: [];
  /** In order. After a loss, a layer resumes with a key frame. */
  packet: [VideoPacket];
  keyFrameNeeded: [layer: number];
}

interface LayerStream {
  receiver: RTCRtpReceiver;
  buffer: ReorderBuffer<RtpPacket>;
  isDecodable: boolean;
  /** Unknown until the layer's first packet. */
  ssrc?: number;
}

/** A connection that receives one camera or screen. */
export class VideoUplink extends EventEmitter<VideoUplinkEvents> {
  readonly #connection: RTCPeerConnection;
  readonly #layers = new Map<number, LayerStream>();
  readonly #connectTimer = setTimeout(() => this.emit('disconnected'), CONNECT_TIMEOUT_MS);

  constructor(private readonly context: WorkerContext) {
    super();
    const { bindAddress, ports } = context.settings;
    this.#connection = new RTCPeerConnection({
      ...createWeriftConfig(bindAddress),
      icePortRange: ports?.videoUplinkRange,
    });
    this.#connection.connectionStateChange.subscribe(state => {
      if (state === 'connected') {
        clearTimeout(this.#connectTimer);
        this.emit('connected');
      } else if (state === 'failed' || state === 'closed') {
        this.emit('disconnected');
      }
    });
  }

  get layerCount(): number {
    return this.#layers.size;
  }

  async createAnswer(offerSdp: string): Promise<string> {
    const { sdp, audio, video } = parseOffer(offerSdp);
    const [media] = video;
    if (!media?.sends || audio.length + video.length > 1 || media.rids.length > MAX_LAYER_COUNT) {
      throw createOfferError(
        `expected one sendonly video m-line of 1 to ${MAX_LAYER_COUNT} layers`,
      );
    }
    await this.#connection.setRemoteDescription({ type: 'offer', sdp }).catch((error: Error) => {
      throw createOfferError(error.message, error);
    });
    await this.#connection.setLocalDescription(await this.#connection.createAnswer());
    for (const receiver of this.#connection.getReceivers()) {
      const simulcastTracks = media.rids.flatMap(
        rid => receiver.tracks.find(track => track.rid === rid) ?? [],
      );
      const tracks = simulcastTracks.length > 0 ? simulcastTracks : [receiver.track];
      tracks.forEach((track, layer) => this.#receiveLayer(layer, receiver, track));
      // A client's `close()` changes only the DTLS state.
      receiver.dtlsTransport.onStateChange.subscribe(state => {
        if (state === 'closed') {
          this.emit('disconnected');
        }
      });
    }
    const answerSdp = this.#connection.localDescription?.sdp;
    if (!answerSdp?.includes('a=candidate')) {
      throw new Error('Cannot bind a UDP port; check RELAY_BIND_ADDRESS and RELAY_PORT_RANGE');
    }
    return applyPublicAddress(answerSdp, this.context.settings.publicAddress);
  }

  requestKeyFrame(layer: number): void {
    const stream = this.#layers.get(layer);
    if (stream?.ssrc !== undefined) {
      stream.receiver.sendRtcpPLI(stream.ssrc).catch(this.context.logError);
    }
  }

  close(): void {
    this.removeAllListeners();
    clearTimeout(this.#connectTimer);
    this.#layers.forEach(stream => stream.buffer.reset());
    this.#connection.close().catch(this.context.logError);
  }

  #receiveLayer(layer: number, receiver: RTCRtpReceiver, track: MediaStreamTrack): void {
    const stream: LayerStream = {
      receiver,
      isDecodable: false,
      buffer: new ReorderBuffer({
        deliver: packet => this.#deliverPacket(stream, parseVideoPacket(packet, layer)),
        requestRetransmission: lost => this.#sendNack(stream, lost),
        reportLoss: () => {
          stream.isDecodable = false;
          this.emit('keyFrameNeeded', layer);
        },
      }),
    };
    this.#layers.set(layer, stream);
    track.onReceiveRtp.subscribe(
      catchErrors(this.context, (packet: RtpPacket) => {
        stream.ssrc = packet.header.ssrc;
        stream.buffer.add(packet.header.sequenceNumber, packet);
      }),
    );
  }

  #deliverPacket(stream: LayerStream, packet: VideoPacket | undefined): void {
    if (!packet) {
      return;
    }
    stream.isDecodable ||= packet.startsKeyFrame;
    if (stream.isDecodable) {
      this.emit('packet', packet);
    } else {
      this.emit('keyFrameNeeded', packet.layer);
    }
  }

  #sendNack({ receiver, ssrc }: LayerStream, lost: number[]): void {
    const feedback = new GenericNack({
      senderSsrc: receiver.rtcpSsrc,
      mediaSourceSsrc: ssrc,
      lost,
    });
    receiver.dtlsTransport
      .sendRtcp([new RtcpTransportLayerFeedback({ feedback })])
      .catch(this.context.logError);
  }
}
