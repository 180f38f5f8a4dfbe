import { PacketStatus, RecvDelta, RunLengthChunk, TransportWideCC } from 'werift-rtp';

import { findExtension, type ParsedRtpPacket, subtractSequenceNumbers } from '../rtp/rtpPacket.js';

export const FEEDBACK_INTERVAL_MS = 100;

// draft-holmer-rmcat-transport-wide-cc-extensions-01, section 3.1.
const TICK_US = 250;
const TICKS_PER_REFERENCE_UNIT = 256;
const MAX_SMALL_DELTA_TICKS = 255;
/** Keeps a feedback packet within one datagram. */
const MAX_STATUS_COUNT = 256;

function createDelta(ticks: number): RecvDelta {
  const type =
    ticks >= 0 && ticks <= MAX_SMALL_DELTA_TICKS
      ? PacketStatus.TypeTCCPacketReceivedSmallDelta
      : PacketStatus.TypeTCCPacketReceivedLargeDelta;
  return new RecvDelta({ type, delta: ticks * TICK_US });
}

/** werift-rtp pads a packet to 32 bits only if its header declares padding. */
function needsPadding({ packetChunks, recvDeltas }: TransportWideCC): boolean {
  const largeDeltaCount = recvDeltas.filter(
    delta => delta.type === PacketStatus.TypeTCCPacketReceivedLargeDelta,
  ).length;
  return (2 * packetChunks.length + recvDeltas.length + largeDeltaCount) % 4 !== 0;
}

/** Tells a sender when each of its packets arrived, from which it estimates its bandwidth. */
export class TransportFeedback {
  /** Indexed from `#baseSequenceNumber`. A lost packet leaves a hole. */
  #arrivalTicks: (number | undefined)[] = [];
  #baseSequenceNumber: number | undefined;
  #feedbackCount = 0;
  /** libwebrtc ignores feedback that names none of its streams. */
  #newestSsrc = 0;

  /** `extensionId` is that of the transport-wide sequence number. */
  constructor(private readonly extensionId: number | undefined) {}

  addPacket(packet: ParsedRtpPacket, nowMs: number): void {
    const extension = findExtension(packet, this.extensionId);
    if (extension?.length !== 2) {
      return;
    }
    const sequenceNumber = extension.readUInt16BE();
    this.#newestSsrc = packet.ssrc;
    this.#baseSequenceNumber ??= sequenceNumber;
    let index = subtractSequenceNumbers(sequenceNumber, this.#baseSequenceNumber);
    if (Math.abs(index) >= MAX_STATUS_COUNT) {
      this.#baseSequenceNumber = sequenceNumber;
      this.#arrivalTicks = [];
      index = 0;
    }
    if (index >= 0) {
      this.#arrivalTicks[index] = Math.round((nowMs * 1000) / TICK_US);
    }
  }

  /** Covers the packets since the previous call. Returns `undefined` if none has arrived. */
  takeFeedback(senderSsrc: number): TransportWideCC | undefined {
    const arrivalTicks = this.#arrivalTicks.splice(0);
    const firstTicks = arrivalTicks.find(ticks => ticks !== undefined);
    if (firstTicks === undefined || this.#baseSequenceNumber === undefined) {
      return undefined;
    }
    const referenceTime = Math.floor(firstTicks / TICKS_PER_REFERENCE_UNIT);
    const feedback = new TransportWideCC({
      senderSsrc,
      mediaSourceSsrc: this.#newestSsrc,
      baseSequenceNumber: this.#baseSequenceNumber,
      packetStatusCount: arrivalTicks.length,
      referenceTime: referenceTime & 0xffffff,
      fbPktCount: this.#feedbackCount++ & 0xff,
    });
    this.#baseSequenceNumber = (this.#baseSequenceNumber + arrivalTicks.length) & 0xffff;

    let previousTicks = referenceTime * TICKS_PER_REFERENCE_UNIT;
    let chunk: RunLengthChunk | undefined;
    for (const ticks of arrivalTicks) {
      const delta = ticks === undefined ? undefined : createDelta(ticks - previousTicks);
      const packetStatus = delta?.type ?? PacketStatus.TypeTCCPacketNotReceived;
      previousTicks = ticks ?? previousTicks;
      if (delta) {
        feedback.recvDeltas.push(delta);
      }
      if (chunk?.packetStatus !== packetStatus) {
        chunk = new RunLengthChunk({ packetStatus, runLength: 0 });
        feedback.packetChunks.push(chunk);
      }
      chunk.runLength += 1;
    }
    feedback.header.padding = needsPadding(feedback);
    return feedback;
  }
}
