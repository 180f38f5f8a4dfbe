import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { PollRow } from '../../db/tables/polls.js';
import { ApiError } from '../../errors.js';
import { enqueueJob, type JobType } from '../../repositories/jobQueue.js';
import * as pollRepository from '../../repositories/polls.js';
import { creationKeySchema } from '../../schemas/creationKey.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import { type NewPoll, type Poll, type PollParams, pollParamsSchema } from '../../schemas/polls.js';
import { requirePermission } from '../access/permissions.js';
import { requirePollQuota } from '../access/quotas.js';
import { resolveDeadline } from '../requests/deadlines.js';
import { CREATION_RATE_LIMIT, requireCreatorOrModerator } from './engagement.js';
import { enqueueLeaderboardRebuild } from './leaderboard.js';
import {
  loadSharedPolls,
  publishPollChange,
  storeFinalTallies,
  toSharedPoll,
} from './pollResults.js';

export const finalizePollJob: JobType<PollParams> = {
  name: 'finalizePoll',
  payloadSchema: pollParamsSchema,
  maxAttempts: 25,
};

async function requirePoll(db: Database, { roomId, pollId }: PollParams): Promise<PollRow> {
  const [poll] = await pollRepository.findPolls(db, roomId, [pollId]);
  if (!poll) {
    throw new ApiError('not_found', `Room ${roomId} has no poll ${pollId}`);
  }
  return poll;
}

function requireOptionIndex(fieldName: string, index: number, options: string[]): void {
  if (index < 0 || index >= options.length) {
    throw new ApiError(
      'invalid_option',
      `${fieldName}: Expected 0 to ${options.length - 1}, received ${index}`,
    );
  }
}

export async function listPolls(
  { db }: ServerContext,
  userId: string,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Poll>> {
  await requirePermission(db, userId, roomId, 'view');
  const before = decodeCursor(creationKeySchema, cursor);
  const rows = await pollRepository.listPolls(db, roomId, before, limit + 1);
  const pollIds = rows.map(row => row.id);
  const ownVotes = await pollRepository.findVotesOfUser(db, userId, pollIds);
  const polls = await loadSharedPolls(db, rows);
  return buildPage(
    polls.map(poll => ({ ...poll, ownOptionIndex: ownVotes.get(poll.id) ?? null })),
    limit,
    ({ createdAt, id }) => ({ createdAt, id }),
  );
}

export async function createPoll(
  context: ServerContext,
  userId: string,
  roomId: string,
  newPoll: NewPoll,
): Promise<Poll> {
  await requirePermission(context.db, userId, roomId, 'createEngagement');
  if (typeof newPoll.correctIndex === 'number') {
    requireOptionIndex('correctIndex', newPoll.correctIndex, newPoll.options);
  }
  const createdAt = context.clock.now();
  const closesAt = resolveDeadline(newPoll, 'closesAt', createdAt);
  await context.rateLimiter.consume(CREATION_RATE_LIMIT, userId);

  const poll = await context.db.transaction(async transaction => {
    const values = { ...newPoll, roomId, creatorId: userId, closesAt, createdAt };
    const row = await pollRepository.insertPoll(transaction, values);
    await requirePollQuota(transaction, roomId);
    if (closesAt) {
      await enqueueJob(
        transaction,
        finalizePollJob,
        { roomId, pollId: row.id },
        { runAt: closesAt },
      );
    }
    return row;
  });
  publishPollChange(context, roomId, poll.id);
  const tallies = poll.options.map(() => 0);
  return { ...toSharedPoll(poll, tallies), ownOptionIndex: null };
}

/** Reads the poll only after a denial, which keeps that query out of every accepted vote. */
async function throwVoteError(db: Database, vote: pollRepository.NewVote): Promise<never> {
  const poll = await requirePoll(db, vote);
  requireOptionIndex('optionIndex', vote.optionIndex, poll.options);
  if (poll.isClosed || (poll.closesAt && poll.closesAt <= vote.receivedAt)) {
    throw new ApiError('poll_closed', `Poll ${poll.id} is closed`);
  }
  if (poll.creatorId === vote.userId) {
    throw new ApiError('forbidden', `User is the creator of quiz ${poll.id}`);
  }
  throw new ApiError('already_answered', `User has already answered quiz ${poll.id}`);
}

export async function castVote(
  context: ServerContext,
  userId: string,
  { roomId, pollId, optionIndex }: PollParams & { optionIndex: number },
): Promise<void> {
  const vote = { roomId, pollId, userId, optionIndex, receivedAt: context.clock.now() };
  await requirePermission(context.db, userId, roomId, 'view');
  if (!(await pollRepository.saveVote(context.db, vote))) {
    await throwVoteError(context.db, vote);
  }
  publishPollChange(context, roomId, pollId);
}

/** Closes the poll if it is open, and adds a quiz to the leaderboard. */
export async function finalizePoll(
  context: ServerContext,
  { roomId, pollId }: PollParams,
): Promise<void> {
  const closedPoll = await context.db.transaction(async transaction => {
    const poll = await pollRepository.markPollClosed(transaction, pollId);
    if (poll) {
      await storeFinalTallies(transaction, poll);
    }
    if (poll?.isScored) {
      await enqueueLeaderboardRebuild(transaction, roomId);
    }
    return poll;
  });
  if (closedPoll) {
    publishPollChange(context, roomId, pollId);
  }
}

export async function closePoll(
  context: ServerContext,
  userId: string,
  params: PollParams,
): Promise<void> {
  const access = await requirePermission(context.db, userId, params.roomId, 'view');
  const poll = await requirePoll(context.db, params);
  requireCreatorOrModerator(access, poll.creatorId);
  await finalizePoll(context, params);
}

/** Call `publishPollChange` after the commit. */
export async function erasePoll(
  transaction: Database,
  { roomId, pollId }: PollParams,
): Promise<void> {
  const deletedPoll = await pollRepository.deletePoll(transaction, pollId);
  if (deletedPoll?.isScored) {
    await enqueueLeaderboardRebuild(transaction, roomId);
  }
}

export async function deletePoll(
  context: ServerContext,
  userId: string,
  params: PollParams,
): Promise<void> {
  const { roomId, pollId } = params;
  const access = await requirePermission(context.db, userId, roomId, 'view');
  requireCreatorOrModerator(access, (await requirePoll(context.db, params)).creatorId);
  await context.db.transaction(transaction => erasePoll(transaction, params));
  publishPollChange(context, roomId, pollId);
}
