import { isRtcp } from '../../src/relay/rtp/rtpPacket.js';
import { mutateBytes } from './mediaMutations.js';
import { sampleValues } from './mutations.js';

/** The client's SRTP needs a whole RTP header. */
const MIN_PACKET_LENGTH = 12;
const CLIENT_SSRC = '11223344';
const AUDIO_SSRC = '000003e8';
const VIDEO_SSRC = '000007d0';

function listRtcpPackets(relaySsrc: string): string[] {
  const reportBlock = `${relaySsrc} 10000005 00000010 00000002 00010000 00000100`;
  return Object.values({
    senderReport: `81c8000c ${CLIENT_SSRC} e0000000 00000000 00000001 00000002 00000003 ${reportBlock}`,
    receiverReport: `81c90007 ${CLIENT_SSRC} ${reportBlock}`,
    sourceDescription: `81ca0002 ${CLIENT_SSRC} 01017800`,
    nack: `81cd0003 ${CLIENT_SSRC} ${relaySsrc} 0001ffff`,
    transportFeedback: `8fcd0006 ${CLIENT_SSRC} ${relaySsrc} 00000006 00000100 20060404 04040404`,
    pictureLoss: `81ce0002 ${CLIENT_SSRC} ${relaySsrc}`,
    bitrateEstimate: `8fce0005 ${CLIENT_SSRC} 00000000 52454d42 010fffff ${relaySsrc}`,
  }).flatMap(packet => [packet, `81c90007 ${CLIENT_SSRC} ${reportBlock} ${packet}`]);
}

/** Valid packets in hexadecimal, with the payload types and extension ids of the Node clients. */
const VALID_PACKETS = {
  audio: [`906f0000 00000000 ${CLIENT_SSRC} bede0001 10140000 fc010203 04050607`],
  video: [`90e00000 00000000 ${CLIENT_SSRC} bede0002 11723021 00010000 90808001 0000009d 012a4001`],
  audioFeedback: listRtcpPackets(AUDIO_SSRC),
  videoFeedback: listRtcpPackets(VIDEO_SSRC),
};

export function listMutatedPackets(kind: keyof typeof VALID_PACKETS, count: number): Buffer[] {
  const validPackets = VALID_PACKETS[kind].map(hex => Buffer.from(hex.replaceAll(' ', ''), 'hex'));
  const packets = sampleValues(mutateBytes(validPackets, MIN_PACKET_LENGTH), count);
  // SRTP drops a repeated sequence number.
  packets
    .filter(packet => !isRtcp(packet))
    .forEach((packet, index) => packet.writeUInt16BE(index, 2));
  return packets;
}
