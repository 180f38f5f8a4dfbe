import { eq, lt } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { failedAttempts } from '../db/tables/auth.js';

type AttemptCounterRow = typeof failedAttempts.$inferSelect;

/** Returns the counter of `keyHash`, created if absent, and locks the row. */
export function lockCounter(db: Database, keyHash: string, now: Date): Promise<AttemptCounterRow> {
  return db
    .insert(failedAttempts)
    .values({ keyHash, updatedAt: now })
    .onConflictDoUpdate({ target: failedAttempts.keyHash, set: { updatedAt: now } })
    .returning()
    .then(getOnlyRow);
}

export async function updateCounter(
  db: Database,
  keyHash: string,
  changes: Partial<AttemptCounterRow>,
): Promise<void> {
  await db.update(failedAttempts).set(changes).where(eq(failedAttempts.keyHash, keyHash));
}

export async function deleteCounter(db: Database, keyHash: string): Promise<void> {
  await db.delete(failedAttempts).where(eq(failedAttempts.keyHash, keyHash));
}

export async function deleteCountersUpdatedBefore(db: Database, cutoff: Date): Promise<void> {
  await db.delete(failedAttempts).where(lt(failedAttempts.updatedAt, cutoff));
}
