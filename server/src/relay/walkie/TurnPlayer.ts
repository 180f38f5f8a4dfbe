import { EventEmitter } from 'node:events';

import type { AudioDownlink } from '../transport/AudioDownlink.js';
import type { FrameOutcome } from '../transport/UnsettledPackets.js';
import { GapMeter } from './GapMeter.js';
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
/** How long a listener has to acknowledge a frame, once the turn's audio is complete. */
const CONFIRMATION_TIMEOUT_MS = 10_000;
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
 * pauses. The turn may still be growing. A frame is sent again only if it is known to be `unplayed`.
 */
export class TurnPlayer extends EventEmitter<{ started: []; finished: [] }> {
  /** The length of the frames that reached the listener or were skipped as silence. */
  deliveredMs = 0;
  /** Whether `started` has been emitted since `play`. */
  hasStarted = false;

  /** The frames whose outcome the downlink has yet to report, oldest first. */
  readonly #unsettledIndexes = new Set<number>();
  /** The frames that were sent or skipped, except the `unplayed` ones. None is sent again. */
  readonly #playedIndexes = new Set<number>();
  readonly #gaps = new GapMeter();
  #nextIndex: number;
  #downlink: AudioDownlink | undefined;
  /** Any frame is late for the initial value, so the first one sets the offset. */
  #offsetMs = -Infinity;
  /** When the newest sent frame ends. */
  #sentUntilMs = 0;
  #isAwaitingAcknowledgement = false;
  #startedAtMs = 0;
  #confirmationDeadlineMs: number | undefined;
  #repeatedFrameCount = 0;
  #timer: NodeJS.Timeout | undefined;

  constructor(
    readonly audio: TurnAudio,
    private readonly options: PlayerOptions,
  ) {
    super();
    this.#nextIndex = options.startIndex;
  }

  /** The most speech in a row that the listener lost, or has yet to confirm. */
  get longestGapMs(): number {
    const [firstIndex = this.#nextIndex] = this.#unsettledIndexes;
    return Math.max(this.#gaps.longestMs, (this.audio.frameCount - firstIndex) * FRAME_DURATION_MS);
  }

  play(downlink: AudioDownlink): void {
    this.#downlink = downlink;
    // An outage that began before a pause is still one.
    if (this.#unsettledIndexes.size === 0) {
      this.#startedAtMs = performance.now();
    }
    this.#confirmationDeadlineMs = undefined;
    this.audio.on('appended', this.#advance).on('completed', this.#advance);
    this.audio.requestFrames();
    this.#advance();
  }

  /** Counts the frames in flight as delivered, unless any turn's acknowledgement is overdue. */
  assumeDelivery(): void {
    if (this.#downlink && !this.#downlink.isAcknowledgementOverdue(0)) {
      this.#downlink.assumeDelivery();
    }
  }

  /** The frames in flight still settle, and decide where the next `play` continues. */
  pause(): void {
    clearTimeout(this.#timer);
    this.audio.off('appended', this.#advance).off('completed', this.#advance);
    this.#downlink = undefined;
    this.#offsetMs = -Infinity;
    this.hasStarted = false;
  }

  readonly #advance = (): void => {
    clearTimeout(this.#timer);
    this.#isAwaitingAcknowledgement = false;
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
    // A frame that arrived now would make the listener play past those that an outage has taken.
    if (this.#hasOutage(downlink)) {
      this.#awaitAcknowledgement(downlink);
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
    return this.#unsettledIndexes.size > 0 && downlink.isAcknowledgementOverdue(this.#startedAtMs);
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
      this.#unsettledIndexes.add(index);
      downlink.send(frame.payload, outcome => this.#settleFrame(index, outcome));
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
    if (!downlink.requestsAcknowledgements) {
      downlink.assumeDelivery();
    }
    if (this.#unsettledIndexes.size === 0) {
      this.emit('finished');
    } else {
      this.#awaitAcknowledgement(downlink);
    }
  }

  /** Sends a probe when one is due, however often it is called. */
  #awaitAcknowledgement(downlink: AudioDownlink): void {
    const nowMs = performance.now();
    if (this.audio.isComplete) {
      this.#confirmationDeadlineMs ??= nowMs + CONFIRMATION_TIMEOUT_MS;
    }
    if (nowMs >= (this.#confirmationDeadlineMs ?? Infinity)) {
      this.emit('finished');
      return;
    }
    if (downlink.nextProbeAtMs - nowMs < MIN_WAIT_MS) {
      downlink.sendProbe();
    }
    this.#isAwaitingAcknowledgement = true;
    this.#timer = setTimeout(this.#advance, downlink.nextProbeAtMs - nowMs);
  }

  #settleFrame(index: number, outcome: FrameOutcome): void {
    this.#unsettledIndexes.delete(index);
    this.#confirmationDeadlineMs = undefined;
    this.#applyOutcome(index, outcome);
    if (this.#isAwaitingAcknowledgement || outcome === 'unplayed') {
      clearTimeout(this.#timer);
      this.#timer = setTimeout(this.#advance);
    }
  }

  #applyOutcome(index: number, outcome: FrameOutcome): void {
    if (outcome === 'delivered') {
      this.deliveredMs += this.#getDurationMs(index);
      this.#gaps.endGap();
    } else if (outcome === 'unplayed' && this.#repeatedFrameCount < MAX_REPEATED_FRAME_COUNT) {
      this.#repeatedFrameCount += 1;
      this.#playedIndexes.delete(index);
      this.#nextIndex = Math.min(this.#nextIndex, index);
    } else if (!this.audio.getFrame(index)?.isSilent) {
      this.#gaps.extendGap(this.#getDurationMs(index));
    }
  }

  /** A frame that never reached the relay has no length. */
  #getDurationMs(index: number): number {
    const frame = this.audio.getFrame(index);
    return frame?.payload.length ? getFrameDurationMs(frame) : 0;
  }
}
