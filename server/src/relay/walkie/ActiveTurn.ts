import { EventEmitter, once } from 'node:events';

import type { TurnGrant } from '../MediaRelay.js';
import { ArrivalPattern } from './ArrivalPattern.js';
import { PcmSource } from './PcmSource.js';
import { TurnAudio } from './TurnAudio.js';
import type { TurnSource } from './TurnSource.js';

/** A turn survives an outage of 4 s, and the loss of a few packets on either side of it. */
const MEDIA_TIMEOUT_MS = 4200;
/** Bounds the drain of a client that keeps sending after its release. */
const DRAIN_TIMEOUT_MS = 500;
/** The frames set the length of a playback, so they may not run far past the turn's limit. */
const DURATION_TOLERANCE_MS = 1000;

/** The time in which the floor holder may send: from the grant to the deadline or the drain's end. */
export class ActiveTurn extends EventEmitter<{ mediaTimedOut: []; ended: [] }> {
  readonly audio: TurnAudio;

  readonly #arrivals = new ArrivalPattern();
  readonly #deadlineTimers: NodeJS.Timeout[];
  /** Restarted by every packet. */
  #idleTimer = setTimeout(() => this.emit('mediaTimedOut'), MEDIA_TIMEOUT_MS);
  #source: TurnSource | undefined;
  #sentPacketCount: number | undefined;

  constructor(readonly grant: TurnGrant) {
    super();
    this.audio = new TurnAudio(grant, grant.maxDurationMs + DURATION_TOLERANCE_MS);
    this.#deadlineTimers = [setTimeout(() => this.end(), grant.maxDurationMs)];
    if (grant.isCaptured) {
      this.#setSource(new PcmSource());
    }
  }

  isAudibleTo(userId: string): boolean {
    return userId !== this.grant.speakerId && !this.grant.excludedListenerIds?.includes(userId);
  }

  /** The previous uplink, if any, must have stopped appending. A captured turn uses none. */
  setUplink(uplink: TurnSource): void {
    if (!this.grant.isCaptured) {
      this.#setSource(uplink);
    }
  }

  appendPcm(pcm: Uint8Array): void {
    if (this.#source instanceof PcmSource) {
      this.addArrival();
      this.#source.appendPcm(pcm);
    }
  }

  /** Call it for each packet from the speaker. */
  addArrival(): void {
    this.#idleTimer.refresh();
    this.#arrivals.addArrival(performance.now());
  }

  /** The release can overtake the last packets. */
  async drain(sentPacketCount: number | undefined): Promise<void> {
    this.#sentPacketCount = sentPacketCount;
    clearTimeout(this.#idleTimer);
    this.#idleTimer = setTimeout(
      () => this.end(),
      this.#arrivals.getIdleTimeoutMs(performance.now()),
    );
    this.#deadlineTimers.push(setTimeout(() => this.end(), DRAIN_TIMEOUT_MS));
    await once(this, 'ended');
  }

  end(): void {
    [this.#idleTimer, ...this.#deadlineTimers].forEach(timer => clearTimeout(timer));
    if (this.#source) {
      this.#source.endTurn(this.#sentPacketCount);
    } else {
      this.audio.complete();
    }
    this.emit('ended');
  }

  #setSource(source: TurnSource): void {
    this.#source = source;
    source.startTurn(this.audio);
  }
}
