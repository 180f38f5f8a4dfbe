import { EventEmitter } from 'node:events';

import type { AudioDownlink, FrameOutcome } from '../transport/AudioDownlink.js';
import {
  FRAME_DURATION_MS,
  getFrameDurationMs,
  type TurnAudio,
  type TurnFrame,
} from './TurnAudio.js';

/** The listener's jitter buffer absorbs a frame that is this late. A later one raises the offset. */
const MAX_JITTER_MS = 80;
/** A frame that is due this soon is sent at once, so a clean link needs no timer. */
const MIN_WAIT_MS = 5;
/** Catching up keeps this many silent frames after speech, and before it. */
const TRAILING_SILENCE_FRAME_COUNT = 6;
const LEADING_SILENCE_FRAME_COUNT = 2;
const PROBE_INTERVAL_MS = 100;
const MAX_PROBE_COUNT = 100;
/** 30 s per turn. A listener that keeps reporting outages cannot prolong a turn further. */
const MAX_REPEATED_FRAME_COUNT = 1500;

interface PlayerOptions {
  startIndex: number;
  /** Whether pauses are shortened while the playback is behind the speaker. */
  catchesUp: boolean;
}

/**
 * Sends one turn to one listener. Each frame is due at its `spokenAtMs` plus an offset, which is 0
 * on clean links. The offset grows when a frame is late or must be sent again, and shrinks in
 * pauses. The turn may still be growing.
 */
export class TurnPlayer extends EventEmitter<{ started: []; finished: [] }> {
  /** The length of the frames that reached the listener or were skipped as silence. */
  deliveredMs = 0;
  /** Whether `started` has been emitted since `play`. */
  hasStarted = false;

  /** The frame index of each unsettled sequence number, oldest first. */
  readonly #unsettledIndexes = new Map<number, number>();
  /** The frames that were sent or skipped, except those that an outage took. None is sent again. */
  readonly #playedIndexes = new Set<number>();
  #nextIndex: number;
  #downlink: AudioDownlink | undefined;
  /** Any frame is late for the initial value, so the first one sets the offset. */
  #offsetMs = -Infinity;
  /** When the newest sent frame ends. */
  #sentUntilMs = 0;
  #probeCount = 0;
  #nextProbeAtMs = 0;
  #repeatedFrameCount = 0;
  #timer: NodeJS.Timeout | undefined;

  constructor(
    readonly audio: TurnAudio,
    private readonly options: PlayerOptions,
  ) {
    super();
    this.#nextIndex = options.startIndex;
  }

  play(downlink: AudioDownlink): void {
    this.#downlink = downlink;
    this.#probeCount = 0;
    downlink.on('settled', this.#settleFrame);
    this.audio.on('appended', this.#advance).on('completed', this.#advance);
    this.audio.requestFrames();
    this.#advance();
  }

  /** The next `play` continues from the first frame that is not known to have arrived. */
  pause(): void {
    clearTimeout(this.#timer);
    this.audio.off('appended', this.#advance).off('completed', this.#advance);
    this.#downlink?.off('settled', this.#settleFrame);
    this.#downlink = undefined;
    this.#offsetMs = -Infinity;
    this.hasStarted = false;
    this.#unsettledIndexes.forEach(index => this.#requeueFrame(index));
    this.#unsettledIndexes.clear();
  }

  readonly #advance = (): void => {
    clearTimeout(this.#timer);
    const downlink = this.#downlink;
    if (!downlink) {
      return;
    }
    const nowMs = performance.now();
    let frame = this.audio.getFrame(this.#nextIndex);
    if (!this.hasStarted && (frame || this.audio.isComplete)) {
      this.hasStarted = true;
      this.emit('started');
    }
    // A frame that was sent now could arrive before the ones that the outage has taken.
    if (this.#hasOutage(downlink) && this.#probeCount < MAX_PROBE_COUNT) {
      this.#sendProbe(downlink);
      return;
    }
    for (; frame; frame = this.audio.getFrame(this.#nextIndex)) {
      if (this.#playedIndexes.has(this.#nextIndex)) {
        this.#offsetMs = Math.max(this.#offsetMs - getFrameDurationMs(frame), 0);
        this.#nextIndex += 1;
        continue;
      }
      this.#raiseOffset(downlink, frame, nowMs);
      const waitMs = frame.spokenAtMs + this.#offsetMs - nowMs;
      if (waitMs >= MIN_WAIT_MS) {
        this.#timer = setTimeout(this.#advance, waitMs);
        return;
      }
      this.#playFrame(downlink, frame, this.#nextIndex++);
    }
    if (this.audio.isComplete) {
      this.#confirmDelivery(downlink);
    }
  };

  #hasOutage(downlink: AudioDownlink): boolean {
    const [firstSequenceNumber] = this.#unsettledIndexes.keys();
    return firstSequenceNumber !== undefined && downlink.hasOutage(firstSequenceNumber);
  }

  #raiseOffset(downlink: AudioDownlink, { spokenAtMs }: TurnFrame, nowMs: number): void {
    if (nowMs - spokenAtMs > this.#offsetMs + MAX_JITTER_MS) {
      this.#offsetMs = Math.max(nowMs - spokenAtMs, this.audio.repairDelayMs);
      downlink.endSpurt();
    }
    // Frames that arrived in a burst leave in one only while the playback is live.
    if (this.#offsetMs > MAX_JITTER_MS) {
      this.#offsetMs = Math.max(this.#offsetMs, this.#sentUntilMs - spokenAtMs);
    }
  }

  #playFrame(downlink: AudioDownlink, frame: TurnFrame, index: number): void {
    this.#playedIndexes.add(index);
    const excessMs = this.#offsetMs - this.audio.repairDelayMs;
    if (this.options.catchesUp && excessMs > FRAME_DURATION_MS / 2 && this.#isInPause(index)) {
      this.#offsetMs -= Math.min(getFrameDurationMs(frame), excessMs);
      this.deliveredMs += this.#getDurationMs(index);
    } else if (frame.payload.length > 0) {
      this.#unsettledIndexes.set(downlink.send(frame.payload), index);
      this.#sentUntilMs = frame.spokenAtMs + this.#offsetMs + getFrameDurationMs(frame);
    } else {
      downlink.endSpurt();
    }
  }

  #isInPause(index: number): boolean {
    const lastIndex = index + LEADING_SILENCE_FRAME_COUNT;
    for (let next = index - TRAILING_SILENCE_FRAME_COUNT; next <= lastIndex; next++) {
      if (this.audio.getFrame(next)?.isSilent === false) {
        return false;
      }
    }
    return true;
  }

  /** Keeps the next turn waiting, because an outage may have taken the end of this one. */
  #confirmDelivery(downlink: AudioDownlink): void {
    if (this.#unsettledIndexes.size === 0 || this.#probeCount >= MAX_PROBE_COUNT) {
      this.emit('finished');
    } else {
      this.#sendProbe(downlink);
    }
  }

  /** Sends at most one in `PROBE_INTERVAL_MS`, however often a new frame calls it. */
  #sendProbe(downlink: AudioDownlink): void {
    const waitMs = this.#nextProbeAtMs - performance.now();
    if (waitMs >= MIN_WAIT_MS) {
      this.#timer = setTimeout(this.#advance, waitMs);
      return;
    }
    this.#probeCount += 1;
    this.#nextProbeAtMs = performance.now() + PROBE_INTERVAL_MS;
    this.#timer = setTimeout(this.#advance, PROBE_INTERVAL_MS);
    downlink.sendProbe();
  }

  readonly #settleFrame = (sequenceNumber: number, outcome: FrameOutcome): void => {
    const index = this.#unsettledIndexes.get(sequenceNumber);
    if (index === undefined) {
      return;
    }
    this.#unsettledIndexes.delete(sequenceNumber);
    this.#probeCount = 0;
    if (outcome === 'delivered') {
      this.deliveredMs += this.#getDurationMs(index);
    } else if (outcome === 'outage' && this.#repeatedFrameCount < MAX_REPEATED_FRAME_COUNT) {
      this.#repeatedFrameCount += 1;
      this.#requeueFrame(index);
    }
    if (this.#unsettledIndexes.size === 0 || outcome === 'outage') {
      clearTimeout(this.#timer);
      this.#timer = setTimeout(this.#advance);
    }
  };

  /** A frame that never reached the relay has no length. */
  #getDurationMs(index: number): number {
    const frame = this.audio.getFrame(index);
    return frame?.payload.length ? getFrameDurationMs(frame) : 0;
  }

  #requeueFrame(index: number): void {
    this.#playedIndexes.delete(index);
    this.#nextIndex = Math.min(this.#nextIndex, index);
  }
}
