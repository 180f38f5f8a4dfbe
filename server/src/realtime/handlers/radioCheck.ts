import type { EventHandlers } from './types.js';

export const RADIO_CHECK_RATE_LIMIT = { name: 'radio checks', maxCount: 15, windowSec: 300 };

export const radioCheckHandlers: EventHandlers<'radioCheck'> = {
  async 'radioCheck.join'({ radioChecks, rateLimiter }, userId, event) {
    await rateLimiter.consume(RADIO_CHECK_RATE_LIMIT, userId);
    await radioChecks.openCheck(userId, event);
  },
  'radioCheck.play': ({ radioChecks }, userId, { sentPacketCount }) =>
    radioChecks.startPlayback(userId, sentPacketCount),
  'radioCheck.leave': ({ radioChecks }, userId) => radioChecks.closeCheck(userId),
};
