import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { PollRow } from '../../db/tables/polls.js';
import { createItemVersion } from '../../repositories/itemVersions.js';
import { countVotesByOption, findPolls, setFinalTallies } from '../../repositories/polls.js';
import type { SharedPoll } from '../../schemas/polls.js';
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

function getTallies(
  poll: PollRow,
  counts: Awaited<ReturnType<typeof countVotesByOption>>,
): number[] {
  const pollCounts = counts.filter(({ pollId }) => pollId === poll.id);
  return poll.options.map(
    (_, index) => pollCounts.find(({ optionIndex }) => optionIndex === index)?.voteCount ?? 0,
  );
}

/** Call after `markPollClosed`, which waits for the votes in progress. */
export async function storeFinalTallies(transaction: Database, poll: PollRow): Promise<void> {
  const counts = await countVotesByOption(transaction, [poll.id]);
  await setFinalTallies(transaction, poll.id, getTallies(poll, counts));
}

export async function loadSharedPolls(db: Database, polls: PollRow[]): Promise<SharedPoll[]> {
  const openPollIds = polls.filter(poll => !poll.isClosed).map(poll => poll.id);
  const counts = await countVotesByOption(db, openPollIds);
  return polls.map(poll => toSharedPoll(poll, poll.finalTallies ?? getTallies(poll, counts)));
}

export function publishPollChange(
  { coalescer, db, hub }: ServerContext,
  roomId: string,
  pollId: string,
): void {
  coalescer.scheduleBatch(`polls:${roomId}`, UPDATE_INTERVAL_MS, pollId, async pollIds => {
    const version = await createItemVersion(db);
    const polls = await loadSharedPolls(db, await findPolls(db, roomId, pollIds));
    const deletedIds = listMissingIds(pollIds, polls);
    hub.sendToRoom(roomId, { type: 'poll.updated', roomId, polls, deletedIds, version });
  });
}
