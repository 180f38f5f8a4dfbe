import { and, eq, isNull, lt, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { sessions } from '../db/tables/auth.js';
import { users } from '../db/tables/users.js';

const querySession = definePreparedQuery('find_session', db =>
  db
    .select({
      userId: sessions.userId,
      lastUsedAt: sessions.lastUsedAt,
      replacedAt: sessions.replacedAt,
      suspendedAt: users.suspendedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findSession(db: Database, tokenHash: string) {
  const [session] = await querySession(db, { tokenHash });
  return session;
}

/** Returns those of `tokenHashes` whose session has ended, or was last used before `usedBefore`. */
export async function filterStaleTokenHashes(
  db: Database,
  tokenHashes: string[],
  usedBefore: Date,
): Promise<string[]> {
  const { rows } = await db.execute<{ hash: string }>(sql`
    select hash from unnest(${sql.param(tokenHashes)}::text[]) hash
    where not exists (
      select from ${sessions} join ${users} on ${users.id} = ${sessions.userId}
      where ${sessions.tokenHash} = hash and ${sessions.lastUsedAt} >= ${usedBefore}
        and ${sessions.replacedAt} is null and ${users.suspendedAt} is null)`);
  return rows.map(row => row.hash);
}

export async function renewSession(db: Database, tokenHash: string, now: Date): Promise<void> {
  await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
}

function isActiveSessionOf(userId: string) {
  return and(eq(sessions.userId, userId), isNull(sessions.replacedAt));
}

export async function replaceSession(
  db: Database,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await db
    .update(sessions)
    .set({ replacedAt: session.createdAt })
    .where(isActiveSessionOf(session.userId));
  await db.insert(sessions).values(session);
}

export async function deleteActiveSession(db: Database, userId: string): Promise<void> {
  await db.delete(sessions).where(isActiveSessionOf(userId));
}

export function listUnusedSessions(db: Database, usedBefore: Date) {
  return db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(and(isNull(sessions.replacedAt), lt(sessions.lastUsedAt, usedBefore)));
}

/** Returns whether the user's active session was last used before `usedBefore`. */
export async function deleteUnusedSession(
  db: Database,
  userId: string,
  usedBefore: Date,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(sessions)
    .where(and(isActiveSessionOf(userId), lt(sessions.lastUsedAt, usedBefore)));
  return rowCount === 1;
}
