import type { UplinkPacket } from '../transport/AudioUplink.js';
import type { RepairTiming } from './RepairTiming.js';
import { FRAME_DURATION_MS, type TurnAudio } from './TurnAudio.js';

/** libwebrtc keeps a sent packet for this long, and for longer only once it has stopped sending. */
const SENDER_HISTORY_MS = 3000;
/** A packet that the sender may not have is still requested for this many repair times. */
const MIN_REPAIR_COUNT = 3;
const MIN_TIMEOUT_MS = 400;
const MAX_PENDING_COUNT = 500;
const MISSING_PACKET = { payload: Buffer.alloc(0), isSilent: true };

/** One sequence number that has not been appended yet. */
interface Slot {
  sequenceNumber: number;
  packet?: Pick<UplinkPacket, 'payload' | 'isSilent'>;
  /** Until then, the sender is known to have the packet. */
  availableUntilMs: number;
  firstRequestedAtMs: number;
  lastRequestedAtMs: number;
}

/** Appends one turn's packets to its audio in order, and has the missing ones sent again. */
export class RepairBuffer {
  /** Consecutive, and ending before `#endSequenceNumber`. The first one has no packet. */
  readonly #slots: Slot[] = [];
  #endSequenceNumber: number;
  #hasReceivedPacket = false;
  #isFinished = false;
  #requestTimer: NodeJS.Timeout | undefined;

  constructor(
    readonly audio: TurnAudio,
    startSequenceNumber: number,
    private readonly timing: RepairTiming,
    private readonly requestPackets: (sequenceNumbers: number[]) => void,
  ) {
    this.#endSequenceNumber = startSequenceNumber;
  }

  /** Ignores a duplicate, and a packet outside the turn. Sequence numbers do not wrap. */
  add(sequenceNumber: number, packet: UplinkPacket): void {
    if (!this.#isFinished) {
      this.#extendTo(sequenceNumber + 1);
    }
    const slot = this.#slots[this.#getIndex(sequenceNumber)];
    if (!slot || slot.packet) {
      return;
    }
    slot.packet = packet;
    this.#hasReceivedPacket = true;
    if (slot.firstRequestedAtMs < Infinity) {
      this.timing.addRepair(performance.now() - slot.firstRequestedAtMs);
    }
    this.#advance();
  }

  /** Corrects a `startSequenceNumber` that was too low. */
  discardBefore(sequenceNumber: number): void {
    this.#slots.splice(0, this.#getIndex(sequenceNumber));
  }

  /** Completes the audio once every packet before `endSequenceNumber` has arrived or timed out. */
  finish(endSequenceNumber: number): void {
    this.#extendTo(endSequenceNumber);
    this.#isFinished = true;
    this.#advance();
  }

  /** Stops waiting for the missing packets. */
  flush(): void {
    this.#slots.forEach(slot => (slot.packet ??= MISSING_PACKET));
    this.#advance();
  }

  #getIndex(sequenceNumber: number): number {
    return sequenceNumber - this.#endSequenceNumber + this.#slots.length;
  }

  #estimateSpokenAtMs(sequenceNumber: number): number {
    return performance.now() - (this.#endSequenceNumber - 1 - sequenceNumber) * FRAME_DURATION_MS;
  }

  #extendTo(endSequenceNumber: number): void {
    const firstSequenceNumber = this.#endSequenceNumber;
    this.#endSequenceNumber = Math.max(endSequenceNumber, firstSequenceNumber);
    for (let next = firstSequenceNumber; next < endSequenceNumber; next++) {
      this.#slots.push({
        sequenceNumber: next,
        // The numbers before a turn's first arrival may never have been sent in it.
        availableUntilMs: this.#hasReceivedPacket
          ? this.#estimateSpokenAtMs(next) + SENDER_HISTORY_MS
          : 0,
        firstRequestedAtMs: Infinity,
        lastRequestedAtMs: Number.MIN_SAFE_INTEGER,
      });
    }
    this.#slots.slice(0, -MAX_PENDING_COUNT).forEach(slot => (slot.packet ??= MISSING_PACKET));
  }

  #advance(): void {
    for (let slot = this.#slots[0]; slot?.packet; slot = this.#slots[0]) {
      this.#slots.shift();
      const spokenAtMs = this.#estimateSpokenAtMs(slot.sequenceNumber);
      this.audio.append({ ...slot.packet, spokenAtMs });
    }
    if (this.#slots.length > 0) {
      this.#requestTimer ??= this.#startRequests();
      return;
    }
    clearInterval(this.#requestTimer);
    this.#requestTimer = undefined;
    if (this.#isFinished && !this.audio.isComplete) {
      this.audio.complete();
    }
  }

  #startRequests(): NodeJS.Timeout {
    this.#requestDuePackets();
    return setInterval(() => {
      this.#expireSlots();
      this.#requestDuePackets();
      this.#advance();
    }, FRAME_DURATION_MS);
  }

  #expireSlots(): void {
    const nowMs = performance.now();
    const timeoutMs = Math.max(MIN_REPAIR_COUNT * this.timing.repairMs, MIN_TIMEOUT_MS);
    for (const slot of this.#slots) {
      if (nowMs > Math.max(slot.availableUntilMs, slot.firstRequestedAtMs + timeoutMs)) {
        slot.packet ??= MISSING_PACKET;
      }
    }
  }

  #requestDuePackets(): void {
    const nowMs = performance.now();
    const { requestIntervalMs, batchSize } = this.timing;
    const dueSlots = this.#slots
      .filter(slot => !slot.packet && nowMs - slot.lastRequestedAtMs >= requestIntervalMs)
      .sort((first, second) => first.lastRequestedAtMs - second.lastRequestedAtMs)
      .slice(0, batchSize);
    for (const slot of dueSlots) {
      slot.firstRequestedAtMs = Math.min(slot.firstRequestedAtMs, nowMs);
      slot.lastRequestedAtMs = nowMs;
    }
    if (dueSlots.length > 0) {
      this.requestPackets(dueSlots.map(slot => slot.sequenceNumber));
    }
  }
}
