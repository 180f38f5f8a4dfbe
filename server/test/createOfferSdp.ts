import type { RelayClient } from '../dev/RelayClient.js';

/** Takes the offer of `client` and closes it. The offer has no candidate that could be contacted. */
export function createOfferSdp(client: Pick<RelayClient, 'createOffer' | 'close'>): string {
  const offerSdp = client.createOffer();
  client.close();
  return offerSdp.replace(/^a=candidate.*\r\n/gm, '');
}
