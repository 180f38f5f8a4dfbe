import { onTestFinished } from 'vitest';
import {
  type RTCDtlsTransport,
  RTCPeerConnection,
  type RtcpPacket,
  useNACK,
  useOPUS,
  usePLI,
  useTransportWideCC,
  useVP8,
} from 'werift';

import { type ParsedRtpPacket, parseRtpPacket } from '../src/relay/rtp/rtpPacket.js';
import { FEEDBACK_INTERVAL_MS, TransportFeedback } from '../src/relay/video/TransportFeedback.js';

/** Replaces werift's own feedback, which lacks the padding that RTCP requires. */
function sendTransportFeedback(transport: RTCDtlsTransport, extensionId?: number): void {
  const feedback = new TransportFeedback(extensionId);
  transport.onRtp.subscribe(packet => {
    feedback.addPacket(parseRtpPacket(packet.serialize()) as ParsedRtpPacket, performance.now());
  });
  const timer = setInterval(() => {
    const report = feedback.takeFeedback(1);
    if (report) {
      void transport.sendRtcp([report as unknown as RtcpPacket]);
    }
  }, FEEDBACK_INTERVAL_MS);
  onTestFinished(() => clearInterval(timer));
}

/**
 * A receive-only main connection with one m-line per entry of `kinds`. Unlike `RelayClient`, it
 * sends NACKs and transport-wide feedback, as a phone does.
 */
export async function connectWeriftClient(
  kinds: ('audio' | 'video')[],
  exchangeSdp: (offerSdp: string) => Promise<string>,
): Promise<RTCPeerConnection> {
  const sequenceExtension = useTransportWideCC();
  const connection = new RTCPeerConnection({
    iceServers: [],
    iceUseIpv6: false,
    iceInterfaceAddresses: { udp4: '127.0.0.1' },
    bundlePolicy: 'max-bundle',
    codecs: {
      audio: [useOPUS()],
      video: [useVP8({ rtcpFeedback: [useNACK(), usePLI()] })],
    },
    headerExtensions: { video: [sequenceExtension] },
  });
  onTestFinished(() => connection.close());
  kinds.forEach(kind => connection.addTransceiver(kind, { direction: 'recvonly' }));
  // With no `iceServers`, werift falls back to a public STUN server.
  connection.iceTransports.forEach(transport => (transport.connection.stunServer = undefined));
  const offer = await connection.createOffer();
  await connection.setLocalDescription(offer);
  await connection.setRemoteDescription({ type: 'answer', sdp: await exchangeSdp(offer.sdp) });
  connection.dtlsTransports.forEach(transport =>
    sendTransportFeedback(transport, sequenceExtension.id),
  );
  return connection;
}
