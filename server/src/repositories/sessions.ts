import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { sessions } from '../db/tables/auth.js';

export async function findSession(db: Database, tokenHash: string) {
  const [session] = await db.select().from(sessions).where(eq(sessions.tokenHash, tokenHash));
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
