import { and, count, eq, inArray, not, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { isCreatedBefore, orderNewestFirst } from '../db/creationOrder.js';
import { type PollRow, polls, votes } from '../db/tables/polls.js';
import type { CreationKey } from '../schemas/creationKey.js';
import type { PollParams } from '../schemas/polls.js';

export function insertPoll(db: Database, poll: typeof polls.$inferInsert): Promise<PollRow> {
  return db.insert(polls).values(poll).returning().then(getOnlyRow);
}

export function findPolls(db: Database, roomId: string, pollIds: string[]): Promise<PollRow[]> {
  return db
    .select()
    .from(polls)
    .where(and(eq(polls.roomId, roomId), inArray(polls.id, pollIds)));
}

/** Sorted by creation time, newest first. */
export function listPolls(
  db: Database,
  roomId: string,
  before: CreationKey | undefined,
  limit: number,
): Promise<PollRow[]> {
  return db
    .select()
    .from(polls)
    .where(and(eq(polls.roomId, roomId), isCreatedBefore(polls, before)))
    .orderBy(...orderNewestFirst(polls))
    .limit(limit);
}

/** Returns `undefined` if the poll is already closed or does not exist. */
export async function markPollClosed(db: Database, pollId: string): Promise<PollRow | undefined> {
  const [poll] = await db
    .update(polls)
    .set({ isClosed: true, isScored: polls.isQuiz })
    .where(and(eq(polls.id, pollId), not(polls.isClosed)))
    .returning();
  return poll;
}

export async function setFinalTallies(
  db: Database,
  pollId: string,
  finalTallies: number[],
): Promise<void> {
  await db.update(polls).set({ finalTallies }).where(eq(polls.id, pollId));
}

export async function deletePoll(db: Database, pollId: string): Promise<PollRow | undefined> {
  const [poll] = await db.delete(polls).where(eq(polls.id, pollId)).returning();
  return poll;
}

export interface NewVote extends PollParams {
  userId: string;
  optionIndex: number;
  receivedAt: Date;
}

/**
 * Saves the vote if the poll is open and has the option, unless it would change a quiz answer or
 * comes from the quiz's creator. Returns whether it did. `for share` makes a concurrent
 * `markPollClosed` wait, so the votes of a closed poll are final.
 */
export async function saveVote(db: Database, vote: NewVote): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    with poll as (
      select id, is_quiz, created_at from ${polls}
      where id = ${vote.pollId} and room_id = ${vote.roomId}
        and not is_closed and (closes_at is null or closes_at > ${vote.receivedAt})
        and ${vote.optionIndex} between 0 and cardinality(options) - 1
        and not (is_quiz and creator_id is not distinct from ${vote.userId})
      for share
    )
    insert into ${votes} (poll_id, user_id, option_index, answered_ms)
    select id, ${vote.userId}, ${vote.optionIndex},
      greatest(0, extract(epoch from ${vote.receivedAt} - created_at) * 1000)
    from poll
    on conflict (poll_id, user_id) do update set option_index = excluded.option_index
    where votes.option_index = excluded.option_index or not (select is_quiz from poll)`);
  return rowCount === 1;
}

export function countVotesByOption(db: Database, pollIds: string[]) {
  return db
    .select({ pollId: votes.pollId, optionIndex: votes.optionIndex, voteCount: count() })
    .from(votes)
    .where(inArray(votes.pollId, pollIds))
    .groupBy(votes.pollId, votes.optionIndex);
}

/** Returns the user's `optionIndex` by poll id. */
export async function findVotesOfUser(
  db: Database,
  userId: string,
  pollIds: string[],
): Promise<Map<string, number>> {
  const rows = await db
    .select()
    .from(votes)
    .where(and(eq(votes.userId, userId), inArray(votes.pollId, pollIds)));
  return new Map(rows.map(row => [row.pollId, row.optionIndex]));
}
