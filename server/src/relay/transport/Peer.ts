import { isRtcp } from '../rtp/rtpPacket.js';
import type { WorkerContext } from '../worker/WorkerContext.js';
import { AudioUplink, type UplinkPacket } from './AudioUplink.js';
import { Connection, type ConnectionEvents } from './Connection.js';
import { DownlinkTrack } from './DownlinkTrack.js';
import { type AudioProfile, describeAudio, describeVideoSlot } from './mediaDescriptions.js';
import type { Offer, OfferedMedia } from './sdp.js';

export const FIRST_AUDIO_SSRC = 1000;

const FIRST_VIDEO_SSRC = 2000;

interface PeerEvents extends ConnectionEvents {
  audio: [UplinkPacket];
  audioFeedback: [data: Buffer];
  videoFeedback: [slotIndex: number, data: Buffer];
  message: [message: string];
}

/** A client's main connection: one microphone uplink and a fixed set of downlink tracks. */
export class Peer extends Connection<PeerEvents> {
  readonly answerSdp: string;
  readonly audioTracks: DownlinkTrack[] = [];
  readonly videoTracks: DownlinkTrack[] = [];

  #microphone: AudioUplink | undefined;

  constructor(context: WorkerContext, offer: Offer, audioProfile: AudioProfile) {
    super(context);
    this.answerSdp = this.acceptOffer(offer, () => {
      offer.audio.forEach(media => this.#addAudioTrack(media, audioProfile));
      offer.video.forEach(media => this.#addVideoTrack(media));
      if (offer.hasDataChannel) {
        this.addMessageChannel(message => this.emit('message', message));
      }
    });
  }

  /** Asks the client for microphone packets again. */
  requestRetransmission(sequenceNumbers: number[]): void {
    this.#microphone?.requestRetransmission(sequenceNumbers);
  }

  #addAudioTrack(media: OfferedMedia, profile: AudioProfile): void {
    const ssrc = FIRST_AUDIO_SSRC + this.audioTracks.length;
    const track = this.addTrack(
      describeAudio(media, ssrc, profile),
      media.sends || profile.retransmits ? data => this.#receiveAudio(data) : undefined,
    );
    const downlink = new DownlinkTrack(ssrc, media, track, this.context.counters);
    this.audioTracks.push(downlink);
    if (media.sends) {
      this.#microphone = new AudioUplink(media, downlink, profile);
    }
  }

  #receiveAudio(data: Buffer): void {
    if (isRtcp(data)) {
      this.emit('audioFeedback', data);
      return;
    }
    const packet = this.#microphone?.receive(data);
    if (packet) {
      this.emit('audio', packet);
    }
  }

  #addVideoTrack(media: OfferedMedia): void {
    const slotIndex = this.videoTracks.length;
    const ssrc = FIRST_VIDEO_SSRC + slotIndex;
    const track = this.addTrack(describeVideoSlot(media, ssrc), data =>
      this.emit('videoFeedback', slotIndex, data),
    );
    this.videoTracks.push(new DownlinkTrack(ssrc, media, track, this.context.counters));
  }
}
