import { broadcastHandlers } from './broadcast.js';
import { callHandlers } from './call.js';
import { chatHandlers } from './chat.js';
import { connectionHandlers } from './connection.js';
import { engagementHandlers } from './engagement.js';
import { liveHandlers } from './live.js';
import { locationHandlers } from './location.js';
import type { EventHandlers } from './types.js';

export const eventHandlers: EventHandlers = {
  ...broadcastHandlers,
  ...callHandlers,
  ...chatHandlers,
  ...connectionHandlers,
  ...engagementHandlers,
  ...liveHandlers,
  ...locationHandlers,
};
