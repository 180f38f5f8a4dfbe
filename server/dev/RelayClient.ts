import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Audio, PeerConnection, type Track, Video } from 'node-datachannel';

import { getOpusSampleCount, OPUS_SAMPLES_PER_MS } from '../src/relay/rtp/opus.js';
import {
  createSsrc,
  type ParsedRtpPacket,
  parseRtpPacket,
  serializeRtpPacket,
  writePayloadType,
} from '../src/relay/rtp/rtpPacket.js';
import { AUDIO_LEVEL_URI } from '../src/relay/transport/AudioUplink.js';

const OPUS_PAYLOAD_TYPE = 111;
const VP8_PAYLOAD_TYPE = 96;
const AUDIO_LEVEL_EXTENSION_ID = 1;
const SPEECH_LEVEL_DBOV = -20;
const CONNECT_TIMEOUT_MS = 20_000;

/** The defaults make a walkie offer. */
export interface RelayClientOptions {
  audioTrackCount?: number;
  videoSlotCount?: number;
  receiveOnly?: boolean;
  /** `false` leaves `audioPackets` and `videoPackets` empty, for a client that runs for long. */
  collectPackets?: boolean;
  bindAddress?: string;
}

export interface ReceivedPacket extends ParsedRtpPacket {
  /** The index among the m-lines of the packet's kind. */
  trackIndex: number;
  /** On the clock of `performance.now()`. */
  receivedAtMs: number;
}

interface RelayClientEvents {
  connected: [];
  closed: [];
  audio: [ReceivedPacket];
  video: [ReceivedPacket];
}

/** A main connection to the relay from Node, for tests, benchmarks and development bots. */
export class RelayClient extends EventEmitter<RelayClientEvents> {
  readonly audioPackets: ReceivedPacket[] = [];
  readonly videoPackets: ReceivedPacket[] = [];

  private readonly connection: PeerConnection;
  private readonly tracks: Track[] = [];
  private readonly microphoneTrack: Track;
  private readonly ssrc = createSsrc();
  private sequenceNumber = 0;
  private timestamp = 0;

  constructor(private readonly options: RelayClientOptions = {}) {
    super();
    const { audioTrackCount = 1, videoSlotCount = 0, bindAddress = '127.0.0.1' } = options;
    this.connection = new PeerConnection('client', {
      iceServers: [],
      bindAddress,
      disableAutoNegotiation: true,
    });
    this.connection.onStateChange(state => state === 'closed' && this.emit('closed'));
    this.microphoneTrack = this.addAudioTrack(0, !options.receiveOnly);
    this.microphoneTrack.onOpen(() => this.emit('connected'));
    for (let index = 1; index < audioTrackCount; index++) {
      this.addAudioTrack(index, false);
    }
    for (let index = 0; index < videoSlotCount; index++) {
      const description = new Video(String(this.tracks.length), 'RecvOnly');
      description.addVP8Codec(VP8_PAYLOAD_TYPE);
      this.addTrack(description, 'video', index);
    }
  }

  get isConnected(): boolean {
    return this.microphoneTrack.isOpen();
  }

  /** The Opus frames of `audioPackets`. */
  get audioFrames(): Buffer[] {
    return this.audioPackets.map(packet => packet.payload);
  }

  createOffer(): string {
    this.connection.setLocalDescription('offer');
    return this.connection.localDescription()?.sdp ?? '';
  }

  acceptAnswer(answerSdp: string): void {
    this.connection.setRemoteDescription(answerSdp, 'answer');
  }

  /** The relay's `peerConnected` event can follow this by a few milliseconds. */
  async waitUntilConnected(): Promise<void> {
    if (!this.isConnected) {
      await once(this, 'connected', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    }
  }

  /** Runs the three steps above. `exchangeSdp` delivers the offer and returns the answer. */
  async connect(exchangeSdp: (offerSdp: string) => Promise<string>): Promise<void> {
    this.acceptAnswer(await exchangeSdp(this.createOffer()));
    await this.waitUntilConnected();
  }

  /** Sends all frames at once. */
  sendFrames(frames: Buffer[], levelDbov = SPEECH_LEVEL_DBOV): void {
    for (const payload of frames) {
      const { ssrc, sequenceNumber, timestamp } = this;
      const data = serializeRtpPacket(
        { ssrc, sequenceNumber, timestamp, marker: false, payload },
        Buffer.from([AUDIO_LEVEL_EXTENSION_ID << 4, -levelDbov, 0, 0]),
      );
      writePayloadType(data, OPUS_PAYLOAD_TYPE);
      this.sendPacket(data);
      this.sequenceNumber += 1;
      this.timestamp += getOpusSampleCount(payload);
    }
  }

  /** Sends the frames in real time. Returns early on `signal` or when the connection closes. */
  async playFrames(
    frames: Iterable<Buffer>,
    { levelDbov, signal }: { levelDbov?: number; signal?: AbortSignal } = {},
  ): Promise<void> {
    let dueAtMs = performance.now();
    this.timestamp = Math.max(this.timestamp, Math.round(dueAtMs * OPUS_SAMPLES_PER_MS));
    for (const frame of frames) {
      if (signal?.aborted || !this.isConnected) {
        return;
      }
      this.sendFrames([frame], levelDbov);
      dueAtMs += getOpusSampleCount(frame) / OPUS_SAMPLES_PER_MS;
      await sleep(Math.max(dueAtMs - performance.now(), 0));
    }
  }

  /** Sends one serialized RTP or RTCP packet. */
  sendPacket(data: Buffer): void {
    this.microphoneTrack.sendMessageBinary(data);
  }

  close(): void {
    this.tracks.forEach(track => track.close());
    this.connection.close();
  }

  private addAudioTrack(trackIndex: number, sends: boolean): Track {
    const description = new Audio(String(this.tracks.length), sends ? 'SendRecv' : 'RecvOnly');
    description.addOpusCodec(OPUS_PAYLOAD_TYPE);
    if (sends) {
      description.addSSRC(this.ssrc, 'microphone');
      description.parseSdpLine(`a=extmap:${AUDIO_LEVEL_EXTENSION_ID} ${AUDIO_LEVEL_URI}`);
    }
    return this.addTrack(description, 'audio', trackIndex);
  }

  private addTrack(description: Audio | Video, kind: 'audio' | 'video', trackIndex: number): Track {
    const track = this.connection.addTrack(description);
    const packets = kind === 'audio' ? this.audioPackets : this.videoPackets;
    this.tracks.push(track);
    track.onClosed(() => this.close());
    track.onMessage(data => {
      const parsedPacket = parseRtpPacket(data);
      if (!parsedPacket) {
        return;
      }
      const packet = { ...parsedPacket, trackIndex, receivedAtMs: performance.now() };
      if (this.options.collectPackets ?? true) {
        packets.push(packet);
      }
      this.emit(kind, packet);
    });
    return track;
  }
}
