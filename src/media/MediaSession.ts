import type { IceServer } from '../api/generated';
import type { WebRtc } from '../platform/webRtc';
import { Microphone } from './Microphone';
import { RelayConnection } from './RelayConnection';
import { readAudioStatistic, type StatisticField } from './statistics';

/** The fixed tracks of a main connection. The relay switches what each one carries. */
export interface TrackLayout {
  canSend: boolean;
  audioTrackCount: number;
  videoSlotCount: number;
}

/** The main connection to the audible room, and the microphone that feeds it. */
export class MediaSession {
  readonly microphone: Microphone;
  private connection: RelayConnection | null = null;
  private audioSender: RTCRtpSender | null = null;

  constructor(private readonly webRtc: WebRtc) {
    this.microphone = new Microphone(webRtc);
  }

  /** Replaces the main connection. The new one sends nothing until `startSending`. */
  createConnection(iceServers: IceServer[], layout: TrackLayout): RelayConnection {
    this.closeConnection();
    this.connection = new RelayConnection(this.webRtc, iceServers);
    const { peer } = this.connection;
    this.audioSender = peer.addTransceiver('audio', {
      direction: layout.canSend ? 'sendrecv' : 'recvonly',
    }).sender;
    for (let index = 1; index < layout.audioTrackCount; index += 1) {
      peer.addTransceiver('audio', { direction: 'recvonly' });
    }
    for (let index = 0; index < layout.videoSlotCount; index += 1) {
      peer.addTransceiver('video', { direction: 'recvonly' });
    }
    return this.connection;
  }

  closeConnection(): void {
    this.connection?.close();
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

  getSentPacketCount(): Promise<number> {
    return this.getAudioStatistic('outbound-rtp', 'packetsSent');
  }

  getReceivedPacketCount(): Promise<number> {
    return this.getAudioStatistic('inbound-rtp', 'packetsReceived');
  }

  /** Returns the linear level, from 0 to 1, of what is being sent or of the loudest incoming track. */
  getAudioLevel(direction: 'outgoing' | 'incoming'): Promise<number> {
    return this.getAudioStatistic(
      direction === 'outgoing' ? 'media-source' : 'inbound-rtp',
      'audioLevel',
    );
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
