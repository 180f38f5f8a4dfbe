import type { EventHandlers } from './types.js';

export const connectionHandlers: EventHandlers<'connection'> = {
  'connection.ping': ({ hub }, userId) => hub.sendToUser(userId, { type: 'connection.pong' }),
};
