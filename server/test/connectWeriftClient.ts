import { onTestFinished } from 'vitest';
import { RTCPeerConnection, useOPUS } from 'werift';

import { createWeriftConfig } from '../src/relay/video/weriftConfig.js';

/**
 * A receive-only main connection with one m-line per entry of `kinds`. Unlike `RelayClient`, it
 * sends NACKs, transport-wide feedback and a DTLS close alert, as a phone does.
 */
export async function connectWeriftClient(
  kinds: ('audio' | 'video')[],
  exchangeSdp: (offerSdp: string) => Promise<string>,
): Promise<RTCPeerConnection> {
  const config = createWeriftConfig('127.0.0.1');
  const connection = new RTCPeerConnection({
    ...config,
    codecs: { ...config.codecs, audio: [useOPUS()] },
  });
  onTestFinished(() => connection.close());
  kinds.forEach(kind => connection.addTransceiver(kind, { direction: 'recvonly' }));
  const offer = await connection.createOffer();
  await connection.setLocalDescription(offer);
  await connection.setRemoteDescription({ type: 'answer', sdp: await exchangeSdp(offer.sdp) });
  return connection;
}
