import type { EventHandlers } from './types.js';

export const connectionHandlers: EventHandlers<'connection'> = {
  'connection.ping': ({ clock, hub }, userId) =>
    hub.sendToUser(userId, { type: 'connection.pong', serverTime: clock.now().toISOString() }),
};
