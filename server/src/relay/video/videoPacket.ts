import { Vp8RtpPayload } from 'werift';

import type { RtpPacket } from '../rtp/rtpPacket.js';

/** IP, UDP, RTP and VP8 headers and the SRTP tag. Bitrates include them, as a link's limit does. */
export const PACKET_OVERHEAD_BYTES = 68;

/** A part of a VP8 frame, without the numbering that each downlink adds. */
export interface VideoPacket {
  layer: number;
  timestamp: number;
  startsFrame: boolean;
  startsKeyFrame: boolean;
  endsFrame: boolean;
  payload: Buffer;
}

/** Returns `undefined` for padding or a malformed payload. */
export function parseVideoPacket(packet: RtpPacket, layer: number): VideoPacket | undefined {
  if (packet.payload.length === 0) {
    return undefined;
  }
  try {
    const vp8 = Vp8RtpPayload.deSerialize(packet.payload);
    return {
      layer,
      timestamp: packet.timestamp,
      startsFrame: vp8.payloadHeaderExist,
      startsKeyFrame: vp8.isKeyframe,
      endsFrame: packet.marker,
      payload: vp8.payload,
    };
  } catch {
    return undefined;
  }
}
