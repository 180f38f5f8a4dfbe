import { castVote } from '../../services/polls.js';
import { setUpvote } from '../../services/questions.js';
import type { EventHandlers } from './types.js';

export const engagementHandlers: EventHandlers<'poll' | 'qa'> = {
  'poll.vote': castVote,
  'qa.upvote': (context, userId, event) => setUpvote(context, userId, event, event.upvoted),
};
