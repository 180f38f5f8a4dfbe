import { SequenceUnwrapper } from '../rtp/SequenceUnwrapper.js';
import type { UplinkPacket } from '../transport/AudioUplink.js';
import type { LinkQuality } from '../transport/LinkQuality.js';
import { RepairBuffer } from './RepairBuffer.js';
import { RepairTiming } from './RepairTiming.js';
import { FRAME_DURATION_MS, type TurnAudio } from './TurnAudio.js';

/** 5 s, which is longer than a turn survives without media. */
const MAX_GAP_PACKET_COUNT = 250;
/** How many more packets a release may claim than the time since the newest one explains. */
const IN_FLIGHT_PACKET_COUNT = 25;
/** From this loss on, playback keeps a delay that hides most repairs, instead of waiting at each. */
const MIN_DELAYED_LOSS_RATIO = 0.02;
const REPAIR_DELAY_FACTOR = 2.5;
const MAX_REPAIR_DELAY_MS = 1000;

interface OpenTurn {
  audio: TurnAudio;
  /** Absent until the turn's first sequence number is known. */
  buffer?: RepairBuffer;
}

/** Divides the packets of one connection among its turns. A turn's repair can outlast the turn. */
export class SpeakerUplink {
  readonly #sequence = new SequenceUnwrapper(MAX_GAP_PACKET_COUNT);
  readonly #timing = new RepairTiming();
  #buffers: RepairBuffer[] = [];
  #turn: OpenTurn | undefined;
  /** The sender's number for the connection's first packet, which has the marker bit. */
  #firstWrappedNumber: number | undefined;
  /** Where the previous turn ended, if its release said so. */
  #boundarySequenceNumber: number | undefined;
  /** The later of the turn's start and the arrival of the highest sequence number. */
  #idleSinceMs = 0;

  constructor(
    private readonly quality: LinkQuality,
    private readonly requestRetransmission: (wrappedNumbers: number[]) => void,
  ) {}

  startTurn(audio: TurnAudio): void {
    const boundary = this.#boundarySequenceNumber;
    this.#turn = { audio };
    this.#idleSinceMs = performance.now();
    this.#timing.startTurn();
    if (boundary !== undefined) {
      this.#turn.buffer = this.#addBuffer(audio, Math.max(boundary, this.#sequence.highest + 1));
    }
  }

  /** Completes the turn's audio, now or after its repair. `sentPacketCount` covers the connection. */
  endTurn(sentPacketCount: number | undefined): void {
    const turn = this.#turn;
    this.#turn = undefined;
    this.#boundarySequenceNumber = this.#findBoundary(sentPacketCount);
    if (turn?.buffer) {
      turn.buffer.finish(this.#boundarySequenceNumber ?? this.#sequence.highest + 1);
    } else {
      turn?.audio.complete();
    }
    this.#discardCompleteBuffers();
  }

  /** Call it between turns too, so that those packets are not taken for lost ones. */
  receive(packet: UplinkPacket): void {
    const previousHighest = this.#sequence.highest;
    const sequenceNumber = this.#sequence.add(packet.sequenceNumber);
    if (this.#turn && sequenceNumber > previousHighest) {
      const hasLostFirstPacket = previousHighest < 0 && !packet.marker;
      const lostCount = hasLostFirstPacket ? this.#countIdleFrames() : 0;
      this.#turn.buffer ??= this.#addBuffer(this.#turn.audio, sequenceNumber - lostCount);
      this.#measureLink(this.#turn.audio, sequenceNumber - previousHighest - 1);
    }
    if (packet.marker && sequenceNumber <= 0) {
      this.#firstWrappedNumber = packet.sequenceNumber;
      this.#buffers.forEach(buffer => buffer.discardBefore(sequenceNumber));
    }
    this.#buffers.forEach(buffer => buffer.add(sequenceNumber, packet));
    this.#discardCompleteBuffers();
  }

  close(): void {
    this.#buffers.forEach(buffer => buffer.flush());
  }

  #addBuffer(audio: TurnAudio, startSequenceNumber: number): RepairBuffer {
    const buffer = new RepairBuffer(audio, startSequenceNumber, this.#timing, sequenceNumbers =>
      this.requestRetransmission(sequenceNumbers.map(number => this.#sequence.wrap(number))),
    );
    this.#buffers.push(buffer);
    return buffer;
  }

  #discardCompleteBuffers(): void {
    this.#buffers = this.#buffers.filter(buffer => !buffer.audio.isComplete);
  }

  #countIdleFrames(): number {
    const frameCount = Math.ceil((performance.now() - this.#idleSinceMs) / FRAME_DURATION_MS);
    return Math.min(frameCount + 1, MAX_GAP_PACKET_COUNT);
  }

  /** Ignores a count that would let the client keep talking after its release. */
  #findBoundary(sentPacketCount: number | undefined): number | undefined {
    if (sentPacketCount === undefined || this.#firstWrappedNumber === undefined) {
      return undefined;
    }
    const boundary = this.#sequence.unwrap(this.#firstWrappedNumber + sentPacketCount);
    const lostCount = boundary - this.#sequence.highest - 1;
    return lostCount <= this.#countIdleFrames() + IN_FLIGHT_PACKET_COUNT ? boundary : undefined;
  }

  #measureLink(audio: TurnAudio, lostCount: number): void {
    this.#idleSinceMs = performance.now();
    this.#timing.addArrival(this.#sequence.highest, this.#idleSinceMs);
    this.quality.addArrival('uplink', lostCount);
    audio.repairDelayMs =
      this.quality.getLossRatio('uplink') >= MIN_DELAYED_LOSS_RATIO
        ? Math.min(REPAIR_DELAY_FACTOR * this.#timing.repairMs, MAX_REPAIR_DELAY_MS)
        : 0;
  }
}
