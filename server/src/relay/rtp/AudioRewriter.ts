import { getOpusSampleCount, OPUS_SAMPLES_PER_MS } from './opus.js';
import {
  createSsrc,
  type RtpPacket,
  subtractSequenceNumbers,
  subtractTimestamps,
} from './rtpPacket.js';

/** A larger step is a restart of the source, not loss or reordering. */
const MAX_SEQUENCE_STEP = 150;
/** A longer pause ends a spurt, because a sender's RTP time can stand still while it is muted. */
const MAX_PAUSE_MS = 1000;

/**
 * Joins talk spurts from any sources into one RTP stream.
 *
 * Within a spurt, gaps and order are preserved, so that the receiver can apply FEC. Between
 * spurts, sequence numbers are contiguous and the timestamp follows the clock. A jitter buffer
 * then sees silence; with contiguous timestamps it would see delay, and grow.
 */
export class AudioRewriter {
  #newestInput: RtpPacket | undefined;
  #lastArrivalMs = 0;
  #sequenceNumber = 0;
  #timestamp = 0;
  #sampleCount = 0;
  #spurtStartSequenceNumber = 0;

  constructor(private readonly ssrc = createSsrc()) {}

  /** Makes the next packet start a spurt, even if it repeats an earlier packet. */
  endSpurt(): void {
    this.#newestInput = undefined;
  }

  /**
   * Returns `undefined` for a duplicate, or a late packet of an earlier spurt. The output
   * timestamp is `nowMs` at the start of a spurt, in samples, and does not wrap.
   */
  rewrite(packet: RtpPacket, nowMs = performance.now()): RtpPacket | undefined {
    const previous = this.#newestInput;
    const pauseMs = nowMs - this.#lastArrivalMs;
    this.#lastArrivalMs = nowMs;
    if (previous?.ssrc !== packet.ssrc || pauseMs > MAX_PAUSE_MS) {
      return this.#startSpurt(packet, nowMs);
    }
    const sequenceStep = subtractSequenceNumbers(packet.sequenceNumber, previous.sequenceNumber);
    if (Math.abs(sequenceStep) > MAX_SEQUENCE_STEP) {
      return this.#startSpurt(packet, nowMs);
    }
    const timestampStep = subtractTimestamps(packet.timestamp, previous.timestamp);
    const isContinuous = timestampStep === sequenceStep * this.#sampleCount;
    const sequenceNumber = this.#sequenceNumber + sequenceStep;
    const timestamp = this.#timestamp + timestampStep;
    if (sequenceStep > 0) {
      return isContinuous
        ? this.#advance(packet, sequenceNumber, timestamp)
        : this.#startSpurt(packet, nowMs);
    }
    const fillsGap =
      isContinuous && sequenceStep < 0 && sequenceNumber > this.#spurtStartSequenceNumber;
    return fillsGap ? this.#createOutput(packet, sequenceNumber, timestamp) : undefined;
  }

  #startSpurt(packet: RtpPacket, nowMs: number): RtpPacket {
    const clockTimestamp = Math.round(nowMs * OPUS_SAMPLES_PER_MS);
    const timestamp = Math.max(clockTimestamp, this.#timestamp + this.#sampleCount);
    this.#spurtStartSequenceNumber = this.#sequenceNumber + 1;
    return this.#advance(packet, this.#spurtStartSequenceNumber, timestamp);
  }

  #advance(packet: RtpPacket, sequenceNumber: number, timestamp: number): RtpPacket {
    this.#newestInput = packet;
    this.#sequenceNumber = sequenceNumber;
    this.#timestamp = timestamp;
    this.#sampleCount = getOpusSampleCount(packet.payload);
    return this.#createOutput(packet, sequenceNumber, timestamp);
  }

  #createOutput(packet: RtpPacket, sequenceNumber: number, timestamp: number): RtpPacket {
    const marker = sequenceNumber === this.#spurtStartSequenceNumber;
    return { ssrc: this.ssrc, sequenceNumber, timestamp, marker, payload: packet.payload };
  }
}
