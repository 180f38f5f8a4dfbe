import { pruneChatLog } from '../services/chat/eventLog.js';
import { publishPendingReactions } from '../services/chat/reactions.js';
import { deleteExpiredMessages } from '../services/chat/removal.js';
import type { Job } from './job.js';

export const chatJobs: Job[] = [
  { name: 'deleteExpiredMessages', schedule: '* * * * *', run: deleteExpiredMessages },
  { name: 'publishPendingReactions', schedule: '* * * * *', run: publishPendingReactions },
  { name: 'pruneChatLog', schedule: '30 * * * *', run: pruneChatLog },
];
