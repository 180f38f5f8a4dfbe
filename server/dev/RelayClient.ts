import { setTimeout as sleep } from 'node:timers/promises';

import { Audio, RtcpNackResponder, type Track, Video } from 'node-datachannel';

import { getOpusSampleCount, OPUS_SAMPLES_PER_MS } from '../src/relay/rtp/opus.js';
import {
  createSsrc,
  type ParsedRtpPacket,
  parseRtpPacket,
  serializeRtpPacket,
  writePayloadType,
} from '../src/relay/rtp/rtpPacket.js';
import { EXTENSION_URIS } from '../src/relay/transport/extensionUris.js';
import { ClientConnection } from './ClientConnection.js';

const OPUS_PAYLOAD_TYPE = 111;
const VP8_PAYLOAD_TYPE = 96;
const AUDIO_LEVEL_EXTENSION_ID = 1;
const SPEECH_LEVEL_DBOV = -20;
/** 3 s, as on a phone. */
const HISTORY_PACKET_COUNT = 150;

/** The defaults make a walkie offer. */
export interface RelayClientOptions {
  audioTrackCount?: number;
  videoSlotCount?: number;
  receiveOnly?: boolean;
  hasDataChannel?: boolean;
  /** `false` leaves `audioPackets` and `videoPackets` empty, for a client that runs for long. */
  collectPackets?: boolean;
  /** Asks for transport-wide sequence numbers on video. The caller must send the feedback. */
  transportSequenceExtensionId?: number;
  bindAddress?: string;
}

interface ReceivedPacket extends ParsedRtpPacket {
  /** The index among the m-lines of the packet's kind. */
  trackIndex: number;
  /** On the clock of `performance.now()`. */
  receivedAtMs: number;
}

interface RelayClientEvents {
  closed: [];
  audio: [ReceivedPacket];
  video: [ReceivedPacket];
}

/** A main connection to the relay from Node, for tests, benchmarks and development bots. */
export class RelayClient extends ClientConnection<RelayClientEvents> {
  readonly audioPackets: ReceivedPacket[] = [];
  readonly videoPackets: ReceivedPacket[] = [];

  readonly #microphoneTrack: Track;
  readonly #ssrc = createSsrc();
  #sequenceNumber = 0;
  #timestamp = 0;

  constructor(private readonly options: RelayClientOptions = {}) {
    super(options.bindAddress);
    const { audioTrackCount = 1, videoSlotCount = 0, transportSequenceExtensionId } = options;
    this.#microphoneTrack = this.#addAudioTrack(0, !options.receiveOnly);
    if (!options.receiveOnly) {
      this.#microphoneTrack.setMediaHandler(new RtcpNackResponder(HISTORY_PACKET_COUNT));
    }
    for (let index = 1; index < audioTrackCount; index++) {
      this.#addAudioTrack(index, false);
    }
    for (let index = 0; index < videoSlotCount; index++) {
      const description = new Video(String(this.tracks.length), 'RecvOnly');
      description.addVP8Codec(VP8_PAYLOAD_TYPE);
      if (transportSequenceExtensionId) {
        description.parseSdpLine(
          `a=extmap:${transportSequenceExtensionId} ${EXTENSION_URIS.transportSequence}`,
        );
      }
      this.addTrack(description, data => this.#receivePacket('video', index, data));
    }
    if (options.hasDataChannel) {
      this.addDataChannel();
    }
  }

  /** The Opus frames of `audioPackets`. */
  get audioFrames(): Buffer[] {
    return this.audioPackets.map(packet => packet.payload);
  }

  /** Without retransmissions, as a release states it. */
  get sentPacketCount(): number {
    return this.#sequenceNumber;
  }

  /** Sends all frames at once. */
  sendFrames(frames: Buffer[], levelDbov = SPEECH_LEVEL_DBOV): void {
    for (const payload of frames) {
      const data = serializeRtpPacket(
        {
          ssrc: this.#ssrc,
          sequenceNumber: this.#sequenceNumber,
          timestamp: this.#timestamp,
          marker: this.#sequenceNumber === 0,
          payload,
        },
        Buffer.from([AUDIO_LEVEL_EXTENSION_ID << 4, -levelDbov, 0, 0]),
      );
      writePayloadType(data, OPUS_PAYLOAD_TYPE);
      this.sendPacket(data);
      this.#sequenceNumber += 1;
      this.#timestamp += getOpusSampleCount(payload);
    }
  }

  /** Sends the frames in real time. Returns early on `signal` or when the connection closes. */
  async playFrames(
    frames: Iterable<Buffer>,
    { levelDbov, signal }: { levelDbov?: number; signal?: AbortSignal } = {},
  ): Promise<void> {
    let dueAtMs = performance.now();
    this.#timestamp = Math.max(this.#timestamp, Math.round(dueAtMs * OPUS_SAMPLES_PER_MS));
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
    this.sendOnTrack(this.#microphoneTrack, data);
  }

  protected handleClosure(): void {
    this.emit('closed');
  }

  #addAudioTrack(trackIndex: number, sends: boolean): Track {
    const description = new Audio(String(this.tracks.length), sends ? 'SendRecv' : 'RecvOnly');
    description.addOpusCodec(OPUS_PAYLOAD_TYPE);
    if (sends) {
      description.addSSRC(this.#ssrc, 'microphone');
      description.parseSdpLine(`a=extmap:${AUDIO_LEVEL_EXTENSION_ID} ${EXTENSION_URIS.audioLevel}`);
    }
    return this.addTrack(description, data => this.#receivePacket('audio', trackIndex, data));
  }

  #receivePacket(kind: 'audio' | 'video', trackIndex: number, data: Buffer): void {
    const parsedPacket = parseRtpPacket(data);
    if (!parsedPacket?.payload.length) {
      return;
    }
    const packet = Object.assign(parsedPacket, { trackIndex, receivedAtMs: performance.now() });
    if (this.options.collectPackets ?? true) {
      (kind === 'audio' ? this.audioPackets : this.videoPackets).push(packet);
    }
    this.emit(kind, packet);
  }
}
