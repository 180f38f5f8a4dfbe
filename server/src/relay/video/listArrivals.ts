import { PacketStatus, RunLengthChunk, type TransportWideCC } from 'werift-rtp';

const REFERENCE_UNIT_MS = 64;
const RECEIVED_STATUSES: number[] = [
  PacketStatus.TypeTCCPacketReceivedSmallDelta,
  PacketStatus.TypeTCCPacketReceivedLargeDelta,
];

interface Arrival {
  sequenceNumber: number;
  /** Absent for a lost packet. */
  receivedAtMs?: number;
}

/** Replaces `TransportWideCC.packetResults`, which misreads feedback that has several chunks. */
export function listArrivals(feedback: TransportWideCC): Arrival[] {
  const statuses: number[] = [];
  for (const chunk of feedback.packetChunks) {
    const remainingCount = feedback.packetStatusCount - statuses.length;
    statuses.push(
      ...(chunk instanceof RunLengthChunk
        ? new Array<number>(Math.min(chunk.runLength, remainingCount)).fill(chunk.packetStatus)
        : chunk.symbolList.slice(0, remainingCount)),
    );
  }

  let receivedAtMs = feedback.referenceTime * REFERENCE_UNIT_MS;
  let deltaIndex = 0;
  return statuses.map((status, index) => {
    const sequenceNumber = (feedback.baseSequenceNumber + index) & 0xffff;
    if (!RECEIVED_STATUSES.includes(status)) {
      return { sequenceNumber };
    }
    receivedAtMs += (feedback.recvDeltas[deltaIndex++]?.delta ?? 0) / 1000;
    return { sequenceNumber, receivedAtMs };
  });
}
