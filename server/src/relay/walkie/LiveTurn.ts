import { EventEmitter, once } from 'node:events';

import type { TurnGrant } from '../MediaRelay.js';
import { AudioRewriter } from '../rtp/AudioRewriter.js';
import { OPUS_SAMPLES_PER_MS } from '../rtp/opus.js';
import type { RtpPacket } from '../rtp/rtpPacket.js';
import type { UplinkPacket } from '../transport/AudioUplink.js';
import { ArrivalPattern } from './ArrivalPattern.js';
import { TurnAudio } from './TurnAudio.js';

const MEDIA_TIMEOUT_MS = 2000;
/** Bounds the drain of a client that keeps sending after its release. */
const DRAIN_TIMEOUT_MS = 500;
/** RTP time sets the length of a playback, so it may not run far past the turn's limit. */
const TIMESTAMP_TOLERANCE_MS = 1000;

/** The floor holder's uplink, from the grant until the deadline or the end of the drain. */
export class LiveTurn extends EventEmitter<{ mediaTimedOut: []; ended: [] }> {
  readonly audio: TurnAudio;

  readonly #startedAtMs = performance.now();
  readonly #rewriter = new AudioRewriter();
  readonly #arrivals = new ArrivalPattern();
  readonly #deadlineTimers: NodeJS.Timeout[];
  /** Restarted by every packet. */
  #idleTimer = setTimeout(() => this.emit('mediaTimedOut'), MEDIA_TIMEOUT_MS);

  constructor(readonly grant: TurnGrant) {
    super();
    this.audio = new TurnAudio(grant.turnId);
    this.#deadlineTimers = [setTimeout(() => this.end(), grant.maxDurationMs)];
  }

  /** Stores the packet and returns it in the turn's numbering, unless it is outside the turn. */
  accept(packet: UplinkPacket): RtpPacket | undefined {
    if (packet.isReordered && this.audio.sizeBytes === 0) {
      return undefined;
    }
    const output = this.#rewriter.rewrite(packet, performance.now() - this.#startedAtMs);
    const maxOffsetMs = this.grant.maxDurationMs + TIMESTAMP_TOLERANCE_MS;
    if (!output || output.timestamp > maxOffsetMs * OPUS_SAMPLES_PER_MS) {
      return undefined;
    }
    this.#idleTimer.refresh();
    this.#arrivals.addArrival(performance.now());
    this.audio.append(output);
    return output;
  }

  /** The release travels over TCP and can overtake the last packets. */
  async drain(): Promise<void> {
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
    this.audio.complete();
    this.emit('ended');
  }
}
