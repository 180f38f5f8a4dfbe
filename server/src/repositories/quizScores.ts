import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { polls, quizScores, votes } from '../db/tables/polls.js';
import { users } from '../db/tables/users.js';
import type { LeaderboardEntry } from '../schemas/polls.js';
import { excludeInactiveMembers } from './memberships.js';
import { profileColumns } from './users.js';

const rankOrder = sql`-${quizScores.score}, ${quizScores.totalAnsweredMs}, ${quizScores.userId}`;

function isRankedIn(db: Database, roomId: string) {
  return and(eq(quizScores.roomId, roomId), excludeInactiveMembers(db, roomId, quizScores.userId));
}

function isScoredQuizOf(roomId: string) {
  return and(eq(polls.roomId, roomId), eq(polls.isScored, true));
}

function selectScores(db: Database) {
  return db
    .select({
      user: profileColumns,
      score: quizScores.score,
      totalAnsweredMs: quizScores.totalAnsweredMs,
    })
    .from(quizScores)
    .innerJoin(users, eq(users.id, quizScores.userId));
}

/** Sums the votes of the room's scored quizzes. The caller holds the room's row lock. */
export async function rebuildScores(db: Database, roomId: string): Promise<void> {
  await db.delete(quizScores).where(eq(quizScores.roomId, roomId));
  await db.insert(quizScores).select(
    db
      .select({
        roomId: polls.roomId,
        userId: votes.userId,
        score: sql`count(*) filter (where ${votes.optionIndex} = ${polls.correctIndex})`.as(
          'score',
        ),
        totalAnsweredMs: sql`sum(${votes.answeredMs})`.as('total_answered_ms'),
      })
      .from(polls)
      .innerJoin(votes, eq(votes.pollId, polls.id))
      .where(isScoredQuizOf(roomId))
      .groupBy(polls.roomId, votes.userId),
  );
}

export async function markQuizzesUnscored(db: Database, roomId: string): Promise<void> {
  await db.update(polls).set({ isScored: false }).where(isScoredQuizOf(roomId));
}

export function countScoredQuizzes(db: Database, roomId: string): Promise<number> {
  return db.$count(polls, isScoredQuizOf(roomId));
}

export async function listTopEntries(
  db: Database,
  roomId: string,
  limit: number,
): Promise<LeaderboardEntry[]> {
  const rows = await selectScores(db).where(isRankedIn(db, roomId)).orderBy(rankOrder).limit(limit);
  return rows.map((row, index) => ({ ...row, rank: index + 1 }));
}

export async function findEntry(
  db: Database,
  roomId: string,
  userId: string,
): Promise<LeaderboardEntry | undefined> {
  const isInRoom = eq(quizScores.roomId, roomId);
  const [row] = await selectScores(db).where(and(isInRoom, eq(quizScores.userId, userId)));
  if (!row) {
    return undefined;
  }
  const ranksHigher = sql`(${rankOrder}) < (${-row.score}, ${row.totalAnsweredMs}, ${userId})`;
  const higherCount = await db.$count(quizScores, and(isRankedIn(db, roomId), ranksHigher));
  return { ...row, rank: higherCount + 1 };
}
