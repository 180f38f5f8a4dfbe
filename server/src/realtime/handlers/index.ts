import { chatHandlers } from './chat.js';
import { connectionHandlers } from './connection.js';
import { liveHandlers } from './live.js';
import { locationHandlers } from './location.js';
import type { EventHandlers } from './types.js';

export const eventHandlers: EventHandlers = {
  ...chatHandlers,
  ...connectionHandlers,
  ...liveHandlers,
  ...locationHandlers,
};
