import { EventEmitter } from 'node:events';

import type { TurnAddress } from '../MediaRelay.js';
import { getOpusSampleCount, OPUS_SAMPLES_PER_MS } from '../rtp/opus.js';
import { GapMeter } from './GapMeter.js';

/** The packet duration that a walkie answer asks for. */
export const FRAME_DURATION_MS = 20;

const MIN_BUFFER_BYTES = 16 * 1024;
/** 120 s at 128 kbit/s, four times the rate at which the app sends. */
const MAX_BYTES = 2 * 1024 * 1024;
/** A record is `spokenAtMs` as a double, `isSilent` as a byte, and the payload. */
const SILENCE_FLAG_OFFSET = 8;
const PAYLOAD_OFFSET = 9;

export interface TurnFrame {
  /** One Opus packet. It is empty for a frame that never arrived. */
  payload: Buffer;
  isSilent: boolean;
  /** When the frame would have arrived on a perfect link, on the clock of `performance.now()`. */
  spokenAtMs: number;
}

export function getFrameDurationMs({ payload }: TurnFrame): number {
  return payload.length > 0 ? getOpusSampleCount(payload) / OPUS_SAMPLES_PER_MS : FRAME_DURATION_MS;
}

/**
 * The frames of one turn, in order. Any source can append them, and every reader follows the
 * events. They share one buffer, because an object per frame would take four times the memory.
 */
export class TurnAudio extends EventEmitter<{ appended: [TurnFrame]; completed: [] }> {
  readonly roomId: string;
  readonly turnId: string;
  isComplete = false;
  /** The length of the frames that arrived, and of those that never did. */
  durationMs = 0;
  missingMs = 0;
  readonly gaps = new GapMeter();
  /** How late the source expects to append a repaired frame. Players stay this far behind. */
  repairDelayMs = 0;

  readonly #recordOffsets: number[] = [];
  #buffer = Buffer.alloc(0);
  #usedBytes = 0;
  #newestFrameEndMs = Infinity;

  constructor(
    { roomId, turnId }: TurnAddress,
    private readonly maxDurationMs = Infinity,
  ) {
    super();
    this.setMaxListeners(0);
    this.roomId = roomId;
    this.turnId = turnId;
  }

  get sizeBytes(): number {
    return this.#usedBytes;
  }

  get frameCount(): number {
    return this.#recordOffsets.length;
  }

  /**
   * Speech is continuous, so a `spokenAtMs` after the end of the previous frame is moved back to
   * it. Ignores a frame past the limits of size and duration.
   */
  append({ payload, isSilent, spokenAtMs }: TurnFrame): void {
    const offset = this.#usedBytes;
    const requiredBytes = offset + PAYLOAD_OFFSET + payload.length;
    if (requiredBytes > MAX_BYTES || this.durationMs + this.missingMs >= this.maxDurationMs) {
      return;
    }
    if (requiredBytes > this.#buffer.length) {
      this.#resize(Math.max(MIN_BUFFER_BYTES, 2 * requiredBytes));
    }
    const frame = { payload, isSilent, spokenAtMs: Math.min(spokenAtMs, this.#newestFrameEndMs) };
    this.#buffer.writeDoubleBE(frame.spokenAtMs, offset);
    this.#buffer.writeUInt8(Number(isSilent), offset + SILENCE_FLAG_OFFSET);
    payload.copy(this.#buffer, offset + PAYLOAD_OFFSET);
    this.#recordOffsets.push(offset);
    this.#usedBytes = requiredBytes;

    const durationMs = getFrameDurationMs(frame);
    this.#newestFrameEndMs = frame.spokenAtMs + durationMs;
    if (payload.length > 0) {
      this.durationMs += durationMs;
      this.gaps.endGap();
    } else {
      this.missingMs += durationMs;
      this.gaps.extendGap(durationMs);
    }
    this.emit('appended', frame);
  }

  /** A player calls this before it reads. A live source appends without being asked. */
  requestFrames(): void {}

  complete(): void {
    this.isComplete = true;
    this.repairDelayMs = 0;
    this.#resize(this.#usedBytes);
    this.emit('completed');
    this.removeAllListeners();
  }

  getFrame(index: number): TurnFrame | undefined {
    const offset = this.#recordOffsets[index];
    if (offset === undefined) {
      return undefined;
    }
    const endOffset = this.#recordOffsets[index + 1] ?? this.#usedBytes;
    return {
      payload: this.#buffer.subarray(offset + PAYLOAD_OFFSET, endOffset),
      isSilent: this.#buffer.readUInt8(offset + SILENCE_FLAG_OFFSET) === 1,
      spokenAtMs: this.#buffer.readDoubleBE(offset),
    };
  }

  listFrames(): TurnFrame[] {
    return this.#recordOffsets.flatMap((_offset, index) => this.getFrame(index) ?? []);
  }

  #resize(sizeBytes: number): void {
    const buffer = Buffer.alloc(sizeBytes);
    this.#buffer.copy(buffer, 0, 0, this.#usedBytes);
    this.#buffer = buffer;
  }
}
