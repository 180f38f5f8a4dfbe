import type { IceServer, VideoKind } from '../api/generated';
import type { PlatformServices } from '../platform/services';
import type { PeerConnection, WebRtc } from '../platform/webRtc';
import { Camera } from './Camera';
import { FloorChannel } from './FloorChannel';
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
  readPacketSpan,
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
  hasFloorChannel?: boolean;
}

interface MainConnection {
  connection: RelayConnection;
  audioSender: RTCRtpSender;
  floorChannel: FloorChannel | undefined;
}

/** The main connection to each room that the user hears, and the devices that feed those rooms. */
export class MediaSession {
  readonly microphone: Microphone;
  readonly loopback: MicrophoneLoopback;
  readonly camera: Camera;
  readonly screen: ScreenShare;
  readonly incomingAudio = new IncomingAudio();
  /** The incoming video of the newest main connection, by slot index. */
  slotStreams: (MediaStream | undefined)[] = [];
  private readonly webRtc: WebRtc;
  /** Keyed by room id. */
  private readonly connections = new Map<string, MainConnection>();
  /** The final statistics of each walkie room's last answered connection. */
  private readonly previousReports = new Map<string, Promise<RTCStatsReport>>();
  private retainedPeer: RetainedPeer | null = null;

  constructor({ screenCapture, videoEffects, webRtc }: PlatformServices) {
    this.webRtc = webRtc;
    this.microphone = new Microphone(webRtc);
    this.loopback = new MicrophoneLoopback(webRtc);
    this.camera = new Camera(webRtc, videoEffects);
    this.screen = new ScreenShare(screenCapture);
  }

  /** Replaces the room's main connection. The new one sends nothing until `startSending`. */
  createConnection(roomId: string, iceServers: IceServer[], layout: TrackLayout): RelayConnection {
    this.closeConnection(roomId);
    const connection = new RelayConnection(this.webRtc, iceServers, closingPeer => {
      if (connection.isAnswered && layout.hasFloorChannel) {
        this.previousReports.set(
          roomId,
          closingPeer.getStats().catch(() => new Map()),
        );
      }
      this.closePeer(closingPeer);
    });
    const { peer } = connection;
    this.incomingAudio.addConnection(connection);
    const { sender: audioSender } = peer.addTransceiver('audio', {
      direction: layout.canSend ? 'sendrecv' : 'recvonly',
    });
    const floorChannel = layout.hasFloorChannel ? new FloorChannel(peer) : undefined;
    this.connections.set(roomId, { connection, audioSender, floorChannel });
    for (let index = 1; index < layout.audioTrackCount; index += 1) {
      peer.addTransceiver('audio', { direction: 'recvonly' });
    }
    this.slotStreams = [];
    for (let index = 0; index < layout.videoSlotCount; index += 1) {
      this.addVideoSlot(peer, index);
    }
    return connection;
  }

  /** Requires an open camera or screen. The caller closes the uplink. */
  createVideoUplink(iceServers: IceServer[], kind: VideoKind): VideoUplink {
    const track = this[kind].stream?.getVideoTracks()[0];
    if (!track) {
      throw new Error(`createVideoUplink requires an open ${kind}`);
    }
    return new VideoUplink(this.webRtc, iceServers, kind, track);
  }

  findFloorChannel(roomId: string): FloorChannel | undefined {
    return this.findOpenConnection(roomId)?.floorChannel;
  }

  closeConnection(roomId: string): void {
    this.connections.get(roomId)?.connection.close();
    this.connections.delete(roomId);
  }

  /** Makes the room's open connection keep the phone's audio active after it closes, in place of an earlier one. */
  retainAudio(roomId: string): void {
    const main = this.findOpenConnection(roomId);
    if (main) {
      this.releaseAudio();
      this.retainedPeer = new RetainedPeer(main.connection.peer, main.audioSender);
    }
  }

  /** Undoes `retainAudio`. */
  releaseAudio(): void {
    this.retainedPeer?.release();
    this.retainedPeer = null;
  }

  /** Requires an open connection to the room, and an open microphone. */
  async startSending(roomId: string): Promise<void> {
    const sender = this.findOpenConnection(roomId)?.audioSender;
    if (!sender || !this.microphone.track) {
      throw new Error(
        `startSending requires an open connection to room ${roomId} and an open microphone`,
      );
    }
    await sender.replaceTrack(this.microphone.track);
  }

  /** Detaches the track from every room. A track that is only disabled would still send silence. */
  async stopSending(): Promise<void> {
    const openConnections = [...this.connections.values()].filter(main => main.connection.isOpen);
    await Promise.all(openConnections.map(({ audioSender }) => audioSender.replaceTrack(null)));
  }

  /** Counts over the whole connection, without retransmissions. */
  async getSentPacketCount(roomId: string): Promise<number> {
    const report = await this.getStatistics(roomId);
    return (
      readAudioStatistic(report, 'outbound-rtp', 'packetsSent') -
      readAudioStatistic(report, 'outbound-rtp', 'retransmittedPacketsSent')
    );
  }

  /** Tells the relay where a turn continues that the room's previous connection was playing. */
  async getPreviousPacketSpan(roomId: string): Promise<number> {
    return readPacketSpan((await this.previousReports.get(roomId)) ?? new Map());
  }

  async getCheckStatistics(roomId: string): Promise<CheckStatistics> {
    return readCheckStatistics(await this.getStatistics(roomId));
  }

  /**
   * Returns the linear level, from 0 to 1, of what is being sent to the room or of its loudest
   * incoming track. `loopback` ignores `roomId`.
   */
  async getAudioLevel(direction: AudioDirection, roomId: string | null): Promise<number> {
    if (direction === 'loopback') {
      return this.loopback.getAudioLevel();
    }
    const type = direction === 'outgoing' ? 'media-source' : 'inbound-rtp';
    return roomId ? readAudioStatistic(await this.getStatistics(roomId), type, 'audioLevel') : 0;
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

  private async getStatistics(roomId: string): Promise<RTCStatsReport> {
    return (await this.findOpenConnection(roomId)?.connection.peer.getStats()) ?? new Map();
  }

  private findOpenConnection(roomId: string): MainConnection | undefined {
    const main = this.connections.get(roomId);
    return main?.connection.isOpen ? main : undefined;
  }
}
