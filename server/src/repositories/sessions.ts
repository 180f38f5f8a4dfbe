import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { sessions } from '../db/tables/auth.js';

const querySession = definePreparedQuery('find_session', db =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findSession(db: Database, tokenHash: string) {
  const [session] = await querySession(db, { tokenHash });
  return session;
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
