import { connectionHandlers } from './connection.js';
import type { EventHandlers } from './types.js';

export const eventHandlers: EventHandlers = {
  ...connectionHandlers,
};
