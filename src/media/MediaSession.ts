import type { IceServer, VideoKind } from '../api/generated';
import type { PlatformServices } from '../platform/services';
import type { PeerConnection, WebRtc } from '../platform/webRtc';
import { Camera } from './Camera';
import { IncomingAudio } from './IncomingAudio';
import { Microphone } from './Microphone';
import { MicrophoneLoopback } from './MicrophoneLoopback';
import { RelayConnection } from './RelayConnection';
import { RetainedPeer } from './RetainedPeer';
import { ScreenShare } from './ScreenShare';
import {
  type CheckStatistics,
  readAudioStatistic,
  readCheckStatistics,
  type StatisticField,
} from './statistics';
import { VideoUplink } from './VideoUplink';

/** The relay uses no others, and each codec lengthens every video m-line of an offer. */
const VIDEO_MIME_TYPES = ['video/VP8', 'video/rtx'];

export type AudioDirection = 'outgoing' | 'incoming' | 'loopback';

/** The fixed tracks of a main connection. The relay switches what each one carries. */
export interface TrackLayout {
  canSend: boolean;
  audioTrackCount: number;
  videoSlotCount: number;
}

/** The main connection to the audible room, and the devices that feed that room. */
export class MediaSession {
  readonly microphone: Microphone;
  readonly loopback: MicrophoneLoopback;
  readonly camera: Camera;
  readonly screen: ScreenShare;
  readonly incomingAudio = new IncomingAudio();
  /** The incoming video of the main connection, by slot index. */
  slotStreams: (MediaStream | undefined)[] = [];
  private readonly webRtc: WebRtc;
  private connection: RelayConnection | null = null;
  private audioSender: RTCRtpSender | null = null;
  private retainedPeer: RetainedPeer | null = null;

  constructor({ screenCapture, videoEffects, webRtc }: PlatformServices) {
    this.webRtc = webRtc;
    this.microphone = new Microphone(webRtc);
    this.loopback = new MicrophoneLoopback(webRtc);
    this.camera = new Camera(webRtc, videoEffects);
    this.screen = new ScreenShare(screenCapture);
  }

  /** Replaces the main connection. The new one sends nothing until `startSending`. */
  createConnection(iceServers: IceServer[], layout: TrackLayout): RelayConnection {
    this.closeConnection();
    this.connection = new RelayConnection(this.webRtc, iceServers, closingPeer =>
      this.closePeer(closingPeer),
    );
    const { peer } = this.connection;
    this.incomingAudio.setPeer(peer);
    this.audioSender = peer.addTransceiver('audio', {
      direction: layout.canSend ? 'sendrecv' : 'recvonly',
    }).sender;
    for (let index = 1; index < layout.audioTrackCount; index += 1) {
      peer.addTransceiver('audio', { direction: 'recvonly' });
    }
    this.slotStreams = [];
    for (let index = 0; index < layout.videoSlotCount; index += 1) {
      this.addVideoSlot(peer, index);
    }
    return this.connection;
  }

  /** Requires an open camera or screen. The caller closes the uplink. */
  createVideoUplink(iceServers: IceServer[], kind: VideoKind): VideoUplink {
    const track = this[kind].stream?.getVideoTracks()[0];
    if (!track) {
      throw new Error(`createVideoUplink requires an open ${kind}`);
    }
    return new VideoUplink(this.webRtc, iceServers, kind, track);
  }

  closeConnection(): void {
    this.connection?.close();
  }

  /** Makes the open connection keep the phone's audio active after it closes, in place of an earlier one. */
  retainAudio(): void {
    if (this.connection?.isOpen && this.audioSender) {
      this.releaseAudio();
      this.retainedPeer = new RetainedPeer(this.connection.peer, this.audioSender);
    }
  }

  /** Undoes `retainAudio`. */
  releaseAudio(): void {
    this.retainedPeer?.release();
    this.retainedPeer = null;
  }

  /** Requires an open connection and an open microphone. */
  async startSending(): Promise<void> {
    const sender = this.getOpenSender();
    if (!sender || !this.microphone.track) {
      throw new Error('startSending requires an open connection and an open microphone');
    }
    await sender.replaceTrack(this.microphone.track);
  }

  /** Detaches the track. A track that is only disabled would still send packets of silence. */
  async stopSending(): Promise<void> {
    await this.getOpenSender()?.replaceTrack(null);
  }

  /** Counts over the whole connection, without retransmissions. */
  async getSentPacketCount(): Promise<number> {
    if (!this.connection?.isOpen) {
      return 0;
    }
    const report = await this.connection.peer.getStats();
    return (
      readAudioStatistic(report, 'outbound-rtp', 'packetsSent') -
      readAudioStatistic(report, 'outbound-rtp', 'retransmittedPacketsSent')
    );
  }

  async getCheckStatistics(): Promise<CheckStatistics> {
    return readCheckStatistics(
      this.connection?.isOpen ? await this.connection.peer.getStats() : new Map(),
    );
  }

  /** Returns the linear level, from 0 to 1, of what is being sent or of the loudest incoming track. */
  getAudioLevel(direction: AudioDirection): Promise<number> {
    if (direction === 'loopback') {
      return this.loopback.getAudioLevel();
    }
    return this.getAudioStatistic(
      direction === 'outgoing' ? 'media-source' : 'inbound-rtp',
      'audioLevel',
    );
  }

  private closePeer(peer: PeerConnection): void {
    if (peer === this.retainedPeer?.peer) {
      void this.retainedPeer.detach();
    } else {
      peer.close();
    }
  }

  private addVideoSlot(peer: PeerConnection, slotIndex: number): void {
    const transceiver = peer.addTransceiver('video', { direction: 'recvonly' });
    transceiver.setCodecPreferences(
      this.webRtc.listVideoDecoders().filter(({ mimeType }) => VIDEO_MIME_TYPES.includes(mimeType)),
    );
    peer.addEventListener('track', event => {
      if (event.transceiver === transceiver) {
        this.slotStreams[slotIndex] = event.streams[0];
      }
    });
  }

  private async getAudioStatistic(type: RTCStatsType, field: StatisticField): Promise<number> {
    return this.connection?.isOpen
      ? readAudioStatistic(await this.connection.peer.getStats(), type, field)
      : 0;
  }

  private getOpenSender(): RTCRtpSender | null {
    return this.connection?.isOpen ? this.audioSender : null;
  }
}
