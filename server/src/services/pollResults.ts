import type { ServerContext } from '../context.js';
import type { Database } from '../db/client.js';
import type { PollRow } from '../db/tables/polls.js';
import { countVotesByOption, findPolls } from '../repositories/polls.js';
import type { SharedPoll } from '../schemas/polls.js';
import { listMissingIds, UPDATE_INTERVAL_MS } from './engagement.js';

/** Every poll leaves the server through this function, which withholds an open quiz's results. */
export function toSharedPoll(poll: PollRow, tallies: number[]): SharedPoll {
  const areResultsVisible = !poll.isQuiz || poll.isClosed;
  return {
    id: poll.id,
    roomId: poll.roomId,
    creatorId: poll.creatorId,
    question: poll.question,
    options: poll.options,
    isQuiz: poll.isQuiz,
    closesAt: poll.closesAt?.toISOString() ?? null,
    isClosed: poll.isClosed,
    voteCount: tallies.reduce((sum, tally) => sum + tally, 0),
    createdAt: poll.createdAt.toISOString(),
    ...(areResultsVisible && { tallies, correctIndex: poll.correctIndex ?? undefined }),
  };
}

export async function loadSharedPolls(db: Database, polls: PollRow[]): Promise<SharedPoll[]> {
  const pollIds = polls.map(poll => poll.id);
  const rows = await countVotesByOption(db, pollIds);
  const voteCounts = new Map(rows.map(row => [`${row.pollId}:${row.optionIndex}`, row.voteCount]));
  return polls.map(poll => {
    const tallies = poll.options.map((_, index) => voteCounts.get(`${poll.id}:${index}`) ?? 0);
    return toSharedPoll(poll, tallies);
  });
}

export function publishPollChange(
  { coalescer, db, hub }: ServerContext,
  roomId: string,
  pollId: string,
): void {
  coalescer.scheduleBatch(`polls:${roomId}`, UPDATE_INTERVAL_MS, pollId, async pollIds => {
    const polls = await loadSharedPolls(db, await findPolls(db, roomId, pollIds));
    const deletedIds = listMissingIds(pollIds, polls);
    hub.sendToRoom(roomId, { type: 'poll.updated', roomId, polls, deletedIds });
  });
}
