import type { PushSender } from '../src/integrations/pushSender.js';

/** Prints each push instead of sending it to APNs. */
export const consolePushSender: PushSender = {
  isConfigured: true,
  sendAlert({ deviceToken, title, body }) {
    console.log(`Push to ${deviceToken}: ${JSON.stringify({ title, body })}`);
    return Promise.resolve('sent');
  },
  sendTurnPush({ deviceToken, roomName, speakerName }) {
    console.log(`Turn push to ${deviceToken}: ${JSON.stringify({ roomName, speakerName })}`);
    return Promise.resolve('sent');
  },
  close: () => Promise.resolve(),
};
