import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { answerSources } from '../db/tables/answerSources.js';
import { users } from '../db/tables/users.js';

export async function listConsentingIds(db: Database, userIds: string[]): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), eq(users.aiConsent, true)));
  return rows.map(row => row.id);
}

/** Deletes the answers that were not given for `providerName`, so that the app asks again. */
export async function resetOutdatedConsents(
  db: Database,
  providerName: string,
  now: Date,
): Promise<void> {
  await db
    .update(users)
    .set({ aiConsent: null, aiConsentProviderName: null, aiConsentChangedAt: now })
    .where(
      and(
        isNotNull(users.aiConsent),
        sql`${users.aiConsentProviderName} is distinct from ${providerName}`,
      ),
    );
}

export async function insertAnswerSources(
  db: Database,
  answerId: string,
  authorIds: (string | null)[],
): Promise<void> {
  await db.insert(answerSources).values(authorIds.map(authorId => ({ answerId, authorId })));
}

export async function listAnswerAuthorIds(
  db: Database,
  answerId: string,
): Promise<(string | null)[]> {
  const rows = await db.select().from(answerSources).where(eq(answerSources.answerId, answerId));
  return rows.map(row => row.authorId);
}
