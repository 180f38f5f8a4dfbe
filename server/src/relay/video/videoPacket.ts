import type { RtpPacket } from '../rtp/rtpPacket.js';

/** IP, UDP, RTP and VP8 headers and the SRTP tag. Bitrates include them, as a link's limit does. */
export const PACKET_OVERHEAD_BYTES = 68;

// The VP8 payload descriptor of RFC 7741, section 4.2. werift-rtp misreads its temporal layer byte.
const EXTENSION_BIT = 0x80;
const START_BIT = 0x10;
const PARTITION_MASK = 0x07;
const PICTURE_ID_BIT = 0x80;
const BASE_LAYER_INDEX_BIT = 0x40;
const LAYER_OR_KEY_INDEX_MASK = 0x30;
const LONG_PICTURE_ID_BIT = 0x80;

const FRAME_TAG_BYTES = 3;
const INTERFRAME_BIT = 0x01;

/** A part of a VP8 frame, without the numbering that each downlink adds. */
export interface VideoPacket {
  layer: number;
  timestamp: number;
  startsFrame: boolean;
  startsKeyFrame: boolean;
  endsFrame: boolean;
  payload: Buffer;
}

function getDescriptorLength([flags = 0, fields = 0, pictureIdStart = 0]: Buffer): number {
  if (!(flags & EXTENSION_BIT)) {
    return 1;
  }
  const pictureIdBytes = pictureIdStart & LONG_PICTURE_ID_BIT ? 2 : 1;
  return (
    2 +
    (fields & PICTURE_ID_BIT ? pictureIdBytes : 0) +
    (fields & BASE_LAYER_INDEX_BIT ? 1 : 0) +
    (fields & LAYER_OR_KEY_INDEX_MASK ? 1 : 0)
  );
}

export function serializeVp8Descriptor(startsFrame: boolean, pictureId: number): Buffer {
  return Buffer.from([
    EXTENSION_BIT | (startsFrame ? START_BIT : 0),
    PICTURE_ID_BIT,
    LONG_PICTURE_ID_BIT | ((pictureId >> 8) & 0x7f),
    pictureId & 0xff,
  ]);
}

/** Returns `undefined` for padding or a malformed payload. */
export function parseVideoPacket(packet: RtpPacket, layer: number): VideoPacket | undefined {
  const payload = packet.payload.subarray(getDescriptorLength(packet.payload));
  const startsFrame = ((packet.payload[0] ?? 0) & (START_BIT | PARTITION_MASK)) === START_BIT;
  if (payload.length < (startsFrame ? FRAME_TAG_BYTES : 1)) {
    return undefined;
  }
  return {
    layer,
    timestamp: packet.timestamp,
    startsFrame,
    startsKeyFrame: startsFrame && !(payload.readUInt8(0) & INTERFRAME_BIT),
    endsFrame: packet.marker,
    payload,
  };
}
