import { callHandlers } from './call.js';
import { chatHandlers } from './chat.js';
import { connectionHandlers } from './connection.js';
import { engagementHandlers } from './engagement.js';
import { locationHandlers } from './location.js';
import { podiumHandlers } from './podium.js';
import type { EventHandlers } from './types.js';
import { liveHandlers } from './walkie.js';

export const eventHandlers: EventHandlers = {
  ...podiumHandlers,
  ...callHandlers,
  ...chatHandlers,
  ...connectionHandlers,
  ...engagementHandlers,
  ...liveHandlers,
  ...locationHandlers,
};
