import {
  serializeRtpPacket,
  serializeTransportSequence,
  subtractTimestamps,
  writePaddingFlag,
} from '../rtp/rtpPacket.js';
import type { DownlinkTrack } from '../transport/DownlinkTrack.js';
import { EXTENSION_URIS } from '../transport/extensionUris.js';
import type { DeliveryTracker, SentPacket } from './DeliveryTracker.js';
import { PACKET_OVERHEAD_BYTES, serializeVp8Descriptor, type VideoPacket } from './videoPacket.js';

const TICKS_PER_MS = 90;
const HISTORY_MS = 1000;
const MAX_RETRANSMISSION_COUNT = 4;
/** The most that RTP allows. The last byte states the length. */
const PADDING = Buffer.alloc(255, 255);

interface HistoryEntry {
  data: Buffer;
  sentAtMs: number;
  retransmissionCount: number;
}

/** Joins frames from any sources into one continuous VP8 stream, and answers its NACKs. */
export class VideoDownlink {
  readonly #history = new Map<number, HistoryEntry>();
  readonly #extensionId: number | undefined;
  #sequenceNumber = 0;
  #pictureId = 0;
  #timestamp = 0;
  #sourceTimestamp = 0;
  #isInsideFrame = false;

  constructor(
    private readonly track: DownlinkTrack,
    private readonly tracker: DeliveryTracker,
  ) {
    this.#extensionId = track.media.extensionIdsByUri.get(EXTENSION_URIS.transportSequence);
  }

  get ssrc(): number {
    return this.track.ssrc;
  }

  get hasFeedback(): boolean {
    return this.#extensionId !== undefined;
  }

  /** The packets of a frame must be consecutive. */
  get canSendPadding(): boolean {
    return !this.#isInsideFrame;
  }

  /** Call before sending the first packet of another source or layer. */
  startSource(firstPacket: VideoPacket): void {
    const clockTimestamp = Math.round(performance.now() * TICKS_PER_MS);
    this.#timestamp = Math.max(clockTimestamp, this.#timestamp + TICKS_PER_MS);
    this.#sourceTimestamp = firstPacket.timestamp;
  }

  sendVideo(packet: VideoPacket): SentPacket {
    this.#timestamp += subtractTimestamps(packet.timestamp, this.#sourceTimestamp);
    this.#sourceTimestamp = packet.timestamp;
    this.#pictureId += packet.startsFrame ? 1 : 0;
    this.#isInsideFrame = !packet.endsFrame;
    const descriptor = serializeVp8Descriptor(packet.startsFrame, this.#pictureId);
    return this.#sendPayload(Buffer.concat([descriptor, packet.payload]), packet.endsFrame);
  }

  sendPadding(): void {
    this.#sendPayload(PADDING, false);
  }

  /** Resends identical bytes: SRTP must not encrypt different data under one sequence number. */
  retransmit(sequenceNumbers: number[]): void {
    this.#pruneHistory();
    for (const sequenceNumber of sequenceNumbers) {
      const entry = this.#history.get(sequenceNumber & 0xffff);
      if (entry && entry.retransmissionCount++ < MAX_RETRANSMISSION_COUNT) {
        this.track.sendRtp(entry.data);
      }
    }
  }

  /** Gives up the present frame and all retransmissions. Video must resume with a key frame. */
  stopSource(): void {
    this.#history.clear();
    this.#isInsideFrame = false;
  }

  #sendPayload(payload: Buffer, marker: boolean): SentPacket {
    const sentPacket = this.tracker.addPacket(payload.length + PACKET_OVERHEAD_BYTES);
    const sequenceNumber = ++this.#sequenceNumber & 0xffff;
    const data = serializeRtpPacket(
      { ssrc: this.ssrc, sequenceNumber, timestamp: this.#timestamp, marker, payload },
      serializeTransportSequence(this.#extensionId, sentPacket.sequenceNumber),
    );
    if (payload === PADDING) {
      writePaddingFlag(data);
    }
    this.track.sendRtp(data);
    this.#history.set(sequenceNumber, {
      data,
      sentAtMs: sentPacket.sentAtMs,
      retransmissionCount: 0,
    });
    this.#pruneHistory();
    return sentPacket;
  }

  #pruneHistory(): void {
    const oldestMs = performance.now() - HISTORY_MS;
    for (const [sequenceNumber, entry] of this.#history) {
      if (entry.sentAtMs >= oldestMs) {
        return;
      }
      this.#history.delete(sequenceNumber);
    }
  }
}
