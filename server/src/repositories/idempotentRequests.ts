import { and, eq, isNull, lt, lte } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { idempotentRequests } from '../db/tables/idempotency.js';

export interface Attempt {
  userId: string;
  keyHash: string;
  startedAt: Date;
}

const isUnfinished = isNull(idempotentRequests.encryptedResponse);

function matchRequest({ userId, keyHash }: Attempt) {
  return and(eq(idempotentRequests.userId, userId), eq(idempotentRequests.keyHash, keyHash));
}

/** Returns false if the request has finished, or has an attempt that started after `staleAt`. */
export async function claimRequest(
  db: Database,
  attempt: Attempt,
  staleAt: Date,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(idempotentRequests)
    .values(attempt)
    .onConflictDoUpdate({
      target: [idempotentRequests.userId, idempotentRequests.keyHash],
      set: { startedAt: attempt.startedAt },
      setWhere: and(isUnfinished, lte(idempotentRequests.startedAt, staleAt)),
    });
  return rowCount === 1;
}

export async function findResponse(db: Database, attempt: Attempt): Promise<string | undefined> {
  const [row] = await db.select().from(idempotentRequests).where(matchRequest(attempt));
  return row?.encryptedResponse ?? undefined;
}

export async function saveResponse(
  db: Database,
  attempt: Attempt,
  encryptedResponse: string,
): Promise<void> {
  await db.update(idempotentRequests).set({ encryptedResponse }).where(matchRequest(attempt));
}

/** Does nothing if a later attempt has taken the request over. */
export async function releaseRequest(db: Database, attempt: Attempt): Promise<void> {
  const isSameAttempt = eq(idempotentRequests.startedAt, attempt.startedAt);
  await db
    .delete(idempotentRequests)
    .where(and(matchRequest(attempt), isSameAttempt, isUnfinished));
}

export async function deleteRequestsBefore(db: Database, cutoff: Date): Promise<void> {
  await db.delete(idempotentRequests).where(lt(idempotentRequests.startedAt, cutoff));
}
