// werift's parser expands 32 bytes of transport feedback into as many as 65,535 objects, and
// loading werift would delay a worker's first walkie connection.
const TRANSPORT_LAYER_FEEDBACK = 205;
const NACK_FORMAT = 1;
const TRANSPORT_WIDE_FORMAT = 15;

const FEEDBACK_HEADER_BYTES = 12;
const MAX_NACK_ITEM_COUNT = 64;
const MAX_STATUS_COUNT = 2048;

/** `statuses[index]` is whether transport-wide number `baseSequenceNumber + index` arrived. */
export interface Acknowledgement {
  baseSequenceNumber: number;
  /** How many acknowledgements the receiver sent before this one, modulo 256. */
  feedbackCount: number;
  statuses: boolean[];
}

/** What one compound RTCP packet says about one stream. */
interface RtcpFeedback {
  nackedSequenceNumbers: number[];
  acknowledgement?: Acknowledgement;
}

/** RFC 4585, section 6.2.1. */
function parseNackItems(items: Buffer): number[] {
  const sequenceNumbers = [];
  for (let offset = 0; offset < Math.min(items.length, 4 * MAX_NACK_ITEM_COUNT); offset += 4) {
    const lostMask = (items.readUInt16BE(offset + 2) << 1) | 1;
    for (let bit = 0; bit <= 16; bit++) {
      if (lostMask & (1 << bit)) {
        sequenceNumbers.push((items.readUInt16BE(offset) + bit) & 0xffff);
      }
    }
  }
  return sequenceNumbers;
}

/** draft-holmer-rmcat-transport-wide-cc-extensions-01, sections 3.1.3 and 3.1.4. */
function parseStatusChunk(chunk: number): boolean[] {
  const isRunLength = (chunk & 0x8000) === 0;
  if (isRunLength) {
    return new Array<boolean>(Math.min(chunk & 0x1fff, MAX_STATUS_COUNT)).fill(chunk >> 13 !== 0);
  }
  const symbolBits = chunk & 0x4000 ? 2 : 1;
  return Array.from({ length: 14 / symbolBits }, (_, index) => {
    const symbol = (chunk >> (14 - symbolBits * (index + 1))) & ((1 << symbolBits) - 1);
    return symbol !== 0;
  });
}

function parseAcknowledgement(body: Buffer): Acknowledgement | undefined {
  if (body.length < 8) {
    return undefined;
  }
  const statusCount = Math.min(body.readUInt16BE(2), MAX_STATUS_COUNT);
  const statuses: boolean[] = [];
  for (let offset = 8; offset < body.length && statuses.length < statusCount; offset += 2) {
    statuses.push(...parseStatusChunk(body.readUInt16BE(offset)));
  }
  return {
    baseSequenceNumber: body.readUInt16BE(0),
    feedbackCount: body.readUInt8(7),
    statuses: statuses.slice(0, statusCount),
  };
}

/** Ignores other kinds of packet, and a truncated one. */
export function parseRtcpFeedback(data: Buffer): RtcpFeedback {
  const feedback: RtcpFeedback = { nackedSequenceNumbers: [] };
  let remainder = data;
  while (remainder.length >= 4) {
    const sizeBytes = 4 * (remainder.readUInt16BE(2) + 1);
    if (sizeBytes > remainder.length) {
      break;
    }
    const packet = remainder.subarray(0, sizeBytes);
    const format = packet.readUInt8(0) & 0x1f;
    const type = packet.readUInt8(1);
    if (type === TRANSPORT_LAYER_FEEDBACK && format === NACK_FORMAT) {
      feedback.nackedSequenceNumbers = parseNackItems(packet.subarray(FEEDBACK_HEADER_BYTES));
    } else if (type === TRANSPORT_LAYER_FEEDBACK && format === TRANSPORT_WIDE_FORMAT) {
      feedback.acknowledgement ??= parseAcknowledgement(packet.subarray(FEEDBACK_HEADER_BYTES));
    }
    remainder = remainder.subarray(sizeBytes);
  }
  return feedback;
}

export function serializeNack(
  senderSsrc: number,
  sourceSsrc: number,
  sequenceNumbers: number[],
): Buffer {
  const data = Buffer.alloc(FEEDBACK_HEADER_BYTES + 4 * sequenceNumbers.length);
  data.set([0x80 | NACK_FORMAT, TRANSPORT_LAYER_FEEDBACK]);
  data.writeUInt16BE(data.length / 4 - 1, 2);
  data.writeUInt32BE(senderSsrc, 4);
  data.writeUInt32BE(sourceSsrc, 8);
  sequenceNumbers.forEach((sequenceNumber, index) =>
    data.writeUInt16BE(sequenceNumber & 0xffff, FEEDBACK_HEADER_BYTES + 4 * index),
  );
  return data;
}
