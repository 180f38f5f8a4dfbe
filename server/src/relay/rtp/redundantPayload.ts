import type { RtpPacket } from './rtpPacket.js';

// RFC 2198, section 3.
const MAX_TIMESTAMP_OFFSET = 0x3fff;
const MAX_BLOCK_BYTES = 0x3ff;
const HAS_NEXT_BLOCK_BIT = 0x80;

type Block = Pick<RtpPacket, 'timestamp' | 'payload'>;

/** Whether a block header of `primary`'s packet can describe `block`. */
export function canCarryBlock(primary: Block, block: Block): boolean {
  return (
    primary.timestamp - block.timestamp <= MAX_TIMESTAMP_OFFSET &&
    block.payload.length <= MAX_BLOCK_BYTES
  );
}

/** Returns a RED payload. `redundantBlocks` are oldest first, and all have `payloadType`. */
export function serializeRedundantPayload(
  primary: Block,
  redundantBlocks: Block[],
  payloadType: number,
): Buffer {
  const headers = Buffer.alloc(4 * redundantBlocks.length + 1);
  redundantBlocks.forEach(({ timestamp, payload }, index) => {
    headers.writeUInt8(HAS_NEXT_BLOCK_BIT | payloadType, 4 * index);
    headers.writeUIntBE(((primary.timestamp - timestamp) << 10) | payload.length, 4 * index + 1, 3);
  });
  headers.writeUInt8(payloadType, headers.length - 1);
  return Buffer.concat([headers, ...redundantBlocks.map(block => block.payload), primary.payload]);
}
