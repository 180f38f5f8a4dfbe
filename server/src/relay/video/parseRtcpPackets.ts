import {
  RtcpHeader,
  type RtcpPacket,
  RtcpPacketConverter,
  RtcpTransportLayerFeedback,
  TransportWideCC,
} from 'werift-rtp';

/** For a whole compound packet. werift-rtp allocates an object for each status that is claimed. */
const MAX_STATUS_COUNT = 2048;
const STATUS_COUNT_OFFSET = 14;

/**
 * Returns no packets if the compound packet is malformed or claims too many statuses. Each packet
 * is parsed alone, because werift-rtp reads past a packet's declared length.
 */
export function parseRtcpPackets(data: Buffer): RtcpPacket[] {
  const packets: RtcpPacket[] = [];
  let statusCount = 0;
  let remainder = data;
  try {
    while (remainder.length > 0) {
      const { type, count: format, length } = RtcpHeader.deSerialize(remainder);
      const packetData = remainder.subarray(0, 4 * (length + 1));
      if (type === RtcpTransportLayerFeedback.type && format === TransportWideCC.count) {
        statusCount += packetData.readUInt16BE(STATUS_COUNT_OFFSET);
      }
      if (statusCount > MAX_STATUS_COUNT) {
        return [];
      }
      packets.push(...RtcpPacketConverter.deSerialize(packetData));
      remainder = remainder.subarray(packetData.length);
    }
    return packets;
  } catch {
    return [];
  }
}
