import { parseRtpPacket, type RtpPacket, serializeRtpPacket } from '../rtp/rtpPacket.js';

const INITIAL_BYTES = 16 * 1024;
/** 120 s at 128 kbit/s, four times the rate at which the app sends. */
const MAX_BYTES = 2 * 1024 * 1024;
const LENGTH_PREFIX_BYTES = 2;

/** The packets of one turn, in one buffer: an object per packet would take four times the memory. */
export class TurnAudio {
  isComplete = false;

  #buffer = Buffer.alloc(INITIAL_BYTES);
  #usedBytes = 0;

  constructor(readonly turnId: string) {}

  get sizeBytes(): number {
    return this.#usedBytes;
  }

  append(packet: RtpPacket): void {
    const data = serializeRtpPacket(packet);
    const requiredBytes = this.#usedBytes + LENGTH_PREFIX_BYTES + data.length;
    if (requiredBytes > MAX_BYTES) {
      return;
    }
    if (requiredBytes > this.#buffer.length) {
      this.#resize(2 * requiredBytes);
    }
    data.copy(this.#buffer, this.#buffer.writeUInt16BE(data.length, this.#usedBytes));
    this.#usedBytes = requiredBytes;
  }

  complete(): void {
    this.isComplete = true;
    this.#resize(this.#usedBytes);
  }

  /** `offset` is 0 or an earlier `nextOffset`. Returns `undefined` after the newest packet. */
  read(offset: number): { packet: RtpPacket; nextOffset: number } | undefined {
    if (offset >= this.#usedBytes) {
      return undefined;
    }
    const start = offset + LENGTH_PREFIX_BYTES;
    const nextOffset = start + this.#buffer.readUInt16BE(offset);
    const packet = parseRtpPacket(this.#buffer.subarray(start, nextOffset));
    return packet && { packet, nextOffset };
  }

  #resize(sizeBytes: number): void {
    const buffer = Buffer.alloc(sizeBytes);
    this.#buffer.copy(buffer, 0, 0, this.#usedBytes);
    this.#buffer = buffer;
  }
}
