import { castVote } from '../../services/engagement/polls.js';
import { setUpvote } from '../../services/engagement/questions.js';
import type { EventHandlers } from './types.js';

export const engagementHandlers: EventHandlers<'poll' | 'qa'> = {
  'poll.vote': castVote,
  'qa.upvote': (context, userId, event) => setUpvote(context, userId, event, event.upvoted),
};
