import { EventEmitter } from 'node:events';

import { PeerConnection, RtcpNackResponder, type Track } from 'node-datachannel';

import { catchErrors, type WorkerContext } from '../worker/WorkerContext.js';
import { AudioUplink, type UplinkPacket } from './AudioUplink.js';
import { DownlinkTrack } from './DownlinkTrack.js';
import { type AudioProfile, describeAudio, describeVideo } from './mediaDescriptions.js';
import { applyPublicAddress, createOfferError, type Offer, type OfferedMedia } from './sdp.js';

export const FIRST_AUDIO_SSRC = 1000;

const FIRST_VIDEO_SSRC = 2000;
const CONNECT_TIMEOUT_MS = 30_000;
const AUDIO_HISTORY_PACKET_COUNT = 50;

interface PeerEvents {
  connected: [];
  /** The transport failed or the client closed it. Not emitted after `close`. */
  disconnected: [];
  audio: [UplinkPacket];
  videoFeedback: [slotIndex: number, data: Buffer];
}

/** A client's main connection: one microphone uplink and a fixed set of downlink tracks. */
export class Peer extends EventEmitter<PeerEvents> {
  readonly answerSdp: string;
  readonly audioTracks: DownlinkTrack[] = [];
  readonly videoTracks: DownlinkTrack[] = [];
  state: 'connecting' | 'connected' | 'closed' = 'connecting';

  readonly #connection: PeerConnection;
  readonly #nativeTracks: Track[] = [];
  readonly #connectTimer = setTimeout(() => this.#handleClosure(), CONNECT_TIMEOUT_MS);

  constructor(
    private readonly context: WorkerContext,
    offer: Offer,
    audioProfile: AudioProfile,
  ) {
    super();
    const { bindAddress, publicAddress, ports } = context.settings;
    this.#connection = new PeerConnection('relay', {
      iceServers: [],
      bindAddress,
      enableIceUdpMux: true,
      disableAutoNegotiation: true,
      ...(ports && { portRangeBegin: ports.main, portRangeEnd: ports.main }),
    });
    this.#connection.onStateChange(
      catchErrors(context, state => {
        if (['disconnected', 'failed', 'closed'].includes(state)) {
          this.#handleClosure();
        }
      }),
    );
    try {
      offer.audio.forEach(media => this.#addAudioTrack(media, audioProfile));
      offer.video.forEach(media => this.#addVideoTrack(media));
      this.answerSdp = applyPublicAddress(this.#createAnswer(offer), publicAddress);
    } catch (error) {
      this.close();
      throw error;
    }
  }

  close(): void {
    if (this.state === 'closed') {
      return;
    }
    this.state = 'closed';
    clearTimeout(this.#connectTimer);
    // Closing only the connection leaks the native memory of its tracks.
    this.#nativeTracks.forEach(track => track.close());
    this.#connection.close();
  }

  #createAnswer(offer: Offer): string {
    try {
      this.#connection.setRemoteDescription(offer.sdp, 'offer');
    } catch (error) {
      throw createOfferError((error as Error).message, error);
    }
    // Without a STUN server, gathering completes within this call.
    this.#connection.setLocalDescription('answer');
    const answer = this.#connection.localDescription();
    if (!answer) {
      throw new Error('setLocalDescription produced no answer');
    }
    return answer.sdp;
  }

  #addAudioTrack(media: OfferedMedia, profile: AudioProfile): void {
    const ssrc = FIRST_AUDIO_SSRC + this.audioTracks.length;
    const track = this.#connection.addTrack(describeAudio(media, ssrc, profile));
    const downlink = new DownlinkTrack(ssrc, media, track, this.context.counters);
    this.audioTracks.push(downlink);
    this.#observeTrack(track);
    if (profile.retransmits) {
      track.setMediaHandler(new RtcpNackResponder(AUDIO_HISTORY_PACKET_COUNT));
    }
    if (media.sends) {
      const uplink = new AudioUplink(media, downlink);
      track.onMessage(
        catchErrors(this.context, data => {
          const packet = this.state !== 'closed' && uplink.receive(data);
          if (packet) {
            this.emit('audio', packet);
          }
        }),
      );
    }
  }

  #addVideoTrack(media: OfferedMedia): void {
    const slotIndex = this.videoTracks.length;
    const ssrc = FIRST_VIDEO_SSRC + slotIndex;
    const track = this.#connection.addTrack(describeVideo(media, ssrc));
    this.videoTracks.push(new DownlinkTrack(ssrc, media, track, this.context.counters));
    this.#observeTrack(track);
    track.onMessage(catchErrors(this.context, data => this.emit('videoFeedback', slotIndex, data)));
  }

  #observeTrack(track: Track): void {
    this.#nativeTracks.push(track);
    track.onOpen(catchErrors(this.context, () => this.#handleTrackOpen()));
    track.onClosed(catchErrors(this.context, () => this.#handleClosure()));
  }

  #handleTrackOpen(): void {
    if (this.state === 'connecting' && this.#nativeTracks.every(track => track.isOpen())) {
      this.state = 'connected';
      clearTimeout(this.#connectTimer);
      this.emit('connected');
    }
  }

  #handleClosure(): void {
    if (this.state !== 'closed') {
      this.close();
      this.emit('disconnected');
    }
  }
}
