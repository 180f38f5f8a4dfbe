import { chatHandlers } from './chat.js';
import { connectionHandlers } from './connection.js';
import { engagementHandlers } from './engagement.js';
import { liveHandlers } from './live.js';
import { locationHandlers } from './location.js';
import type { EventHandlers } from './types.js';

export const eventHandlers: EventHandlers = {
  ...chatHandlers,
  ...connectionHandlers,
  ...engagementHandlers,
  ...liveHandlers,
  ...locationHandlers,
};
