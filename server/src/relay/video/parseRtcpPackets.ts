import { type RtcpPacket, RtcpPacketConverter } from 'werift';

/** Returns no packets if the compound packet is malformed. */
export function parseRtcpPackets(data: Buffer): RtcpPacket[] {
  try {
    return RtcpPacketConverter.deSerialize(data);
  } catch {
    return [];
  }
}
