import type { RelayClient } from '../dev/RelayClient.js';
import { FEEDBACK_INTERVAL_MS, TransportFeedback } from '../src/relay/video/TransportFeedback.js';

/** The `transportSequenceExtensionId` of a client that is passed to `acknowledgeVideo`. */
export const TRANSPORT_SEQUENCE_EXTENSION_ID = 2;

/** Gives the relay the same feedback to process as a phone does, until the process exits. */
export function acknowledgeVideo(media: RelayClient): void {
  const transportFeedback = new TransportFeedback(TRANSPORT_SEQUENCE_EXTENSION_ID);
  media.on('video', packet => transportFeedback.addPacket(packet, packet.receivedAtMs));
  setInterval(() => {
    const feedback = transportFeedback.takeFeedback(1);
    if (feedback) {
      media.sendPacket(feedback.serialize());
    }
  }, FEEDBACK_INTERVAL_MS);
}
