import { onTestFinished } from 'vitest';
import {
  RTCPeerConnection,
  useNACK,
  useOPUS,
  usePLI,
  useTransportWideCC,
  useTWCC,
  useVP8,
} from 'werift';

/**
 * A receive-only main connection with one m-line per entry of `kinds`. Unlike `RelayClient`, it
 * sends NACKs, transport-wide feedback and a DTLS close alert, as a phone does.
 */
export async function connectWeriftClient(
  kinds: ('audio' | 'video')[],
  exchangeSdp: (offerSdp: string) => Promise<string>,
): Promise<RTCPeerConnection> {
  const connection = new RTCPeerConnection({
    iceServers: [],
    iceUseIpv6: false,
    iceInterfaceAddresses: { udp4: '127.0.0.1' },
    bundlePolicy: 'max-bundle',
    codecs: {
      audio: [useOPUS()],
      video: [useVP8({ rtcpFeedback: [useNACK(), usePLI(), useTWCC()] })],
    },
    headerExtensions: { video: [useTransportWideCC()] },
  });
  onTestFinished(() => connection.close());
  kinds.forEach(kind => connection.addTransceiver(kind, { direction: 'recvonly' }));
  // With no `iceServers`, werift falls back to a public STUN server.
  connection.iceTransports.forEach(transport => (transport.connection.stunServer = undefined));
  const offer = await connection.createOffer();
  await connection.setLocalDescription(offer);
  await connection.setRemoteDescription({ type: 'answer', sdp: await exchangeSdp(offer.sdp) });
  return connection;
}
