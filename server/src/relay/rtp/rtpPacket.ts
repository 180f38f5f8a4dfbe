import { randomInt } from 'node:crypto';

// RFC 3550, section 5.1. werift's codec costs several times as much CPU per packet.
const HEADER_BYTES = 12;
const VERSION_2 = 0x80;
const VERSION_MASK = 0xc0;
const PADDING_BIT = 0x20;
const EXTENSION_BIT = 0x10;
const CSRC_COUNT_MASK = 0x0f;
const MARKER_BIT = 0x80;
const PAYLOAD_TYPE_MASK = 0x7f;
const ONE_BYTE_EXTENSION_PROFILE = 0xbede;

/** `sequenceNumber` and `timestamp` may exceed their field widths; serialization wraps them. */
export interface RtpPacket {
  ssrc: number;
  sequenceNumber: number;
  timestamp: number;
  marker: boolean;
  payload: Buffer;
}

export interface ParsedRtpPacket extends RtpPacket {
  payloadType: number;
  /** The header extension elements, without their four-byte prefix. */
  extensions: Buffer;
}

export function createSsrc(): number {
  return randomInt(2 ** 16, 2 ** 32);
}

/** Signed distance between two 16-bit sequence numbers. */
export function subtractSequenceNumbers(left: number, right: number): number {
  return ((left - right) << 16) >> 16;
}

/** Signed distance between two 32-bit timestamps. */
export function subtractTimestamps(left: number, right: number): number {
  return (left - right) | 0;
}

/** RFC 5761, section 4. */
export function isRtcp(data: Buffer): boolean {
  const packetType = data[1] ?? 0;
  return packetType >= 192 && packetType <= 223;
}

/** Returns `undefined` for RTCP or a malformed packet. A padding packet has an empty payload. */
export function parseRtpPacket(data: Buffer): ParsedRtpPacket | undefined {
  const flags = data[0] ?? 0;
  if (data.length <= HEADER_BYTES || (flags & VERSION_MASK) !== VERSION_2 || isRtcp(data)) {
    return undefined;
  }
  let extensionsStart = HEADER_BYTES + 4 * (flags & CSRC_COUNT_MASK);
  let payloadStart = extensionsStart;
  if (flags & EXTENSION_BIT) {
    extensionsStart += 4;
    if (extensionsStart > data.length) {
      return undefined;
    }
    payloadStart = extensionsStart + 4 * data.readUInt16BE(extensionsStart - 2);
  }
  const payloadEnd = data.length - (flags & PADDING_BIT ? data.readUInt8(data.length - 1) : 0);
  if (payloadStart > payloadEnd) {
    return undefined;
  }
  return {
    ssrc: data.readUInt32BE(8),
    sequenceNumber: data.readUInt16BE(2),
    timestamp: data.readUInt32BE(4),
    marker: (data.readUInt8(1) & MARKER_BIT) !== 0,
    payload: data.subarray(payloadStart, payloadEnd),
    payloadType: data.readUInt8(1) & PAYLOAD_TYPE_MASK,
    extensions: data.subarray(extensionsStart, payloadStart),
  };
}

/** Returns the value of a one-byte header extension element (RFC 8285). */
export function findExtension(
  { extensions }: ParsedRtpPacket,
  id: number | undefined,
): Buffer | undefined {
  let offset = 0;
  while (offset + 1 < extensions.length) {
    const header = extensions.readUInt8(offset++);
    const length = header === 0 ? 0 : 1 + (header & 0x0f);
    if (header >> 4 === id) {
      return extensions.subarray(offset, offset + length);
    }
    offset += length;
  }
  return undefined;
}

/**
 * `extensions` holds one-byte elements (RFC 8285), padded to a multiple of four bytes. The payload
 * type is left for `writePayloadType`, because each connection negotiates its own.
 */
export function serializeRtpPacket(packet: RtpPacket, extensions?: Buffer): Buffer {
  const payloadStart = HEADER_BYTES + (extensions ? 4 + extensions.length : 0);
  const data = Buffer.allocUnsafe(payloadStart + packet.payload.length);
  data.writeUInt8(extensions ? VERSION_2 | EXTENSION_BIT : VERSION_2, 0);
  data.writeUInt8(packet.marker ? MARKER_BIT : 0, 1);
  data.writeUInt16BE(packet.sequenceNumber & 0xffff, 2);
  data.writeUInt32BE(packet.timestamp >>> 0, 4);
  data.writeUInt32BE(packet.ssrc, 8);
  if (extensions) {
    data.writeUInt16BE(ONE_BYTE_EXTENSION_PROFILE, HEADER_BYTES);
    data.writeUInt16BE(extensions.length / 4, HEADER_BYTES + 2);
    data.set(extensions, HEADER_BYTES + 4);
  }
  data.set(packet.payload, payloadStart);
  return data;
}

/** Returns the `extensions` that hold a transport-wide sequence number, if the client offered `id`. */
export function serializeTransportSequence(
  id: number | undefined,
  sequenceNumber: number,
): Buffer | undefined {
  return id === undefined
    ? undefined
    : Buffer.from([(id << 4) | 1, sequenceNumber >> 8, sequenceNumber & 0xff, 0]);
}

/** Declares that the payload ends in padding, whose last byte is the padding's length. */
export function writePaddingFlag(data: Buffer): void {
  data.writeUInt8(data.readUInt8(0) | PADDING_BIT, 0);
}

export function writePayloadType(data: Buffer, payloadType: number): void {
  data.writeUInt8((data.readUInt8(1) & MARKER_BIT) | payloadType, 1);
}
