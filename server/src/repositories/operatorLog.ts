import { desc, eq, isNull, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { operatorLog, type OperatorLogRow } from '../db/tables/operatorLog.js';
import { users } from '../db/tables/users.js';

export type NewOperatorLogEntry = typeof operatorLog.$inferInsert;

export interface OperatorLogDetails {
  entry: OperatorLogRow;
  email: string | null;
}

function selectEntries(db: Database) {
  return db
    .select({ entry: operatorLog, email: users.email })
    .from(operatorLog)
    .leftJoin(users, eq(users.id, operatorLog.userId));
}

export function insertOperatorLogEntry(
  db: Database,
  entry: NewOperatorLogEntry,
): Promise<OperatorLogRow> {
  return db.insert(operatorLog).values(entry).returning().then(getOnlyRow);
}

export function getOperatorLogEntry(db: Database, entryId: number): Promise<OperatorLogDetails> {
  return selectEntries(db).where(eq(operatorLog.id, entryId)).then(getOnlyRow);
}

/** Newest first. */
export function listOperatorLog(db: Database, limit: number): Promise<OperatorLogDetails[]> {
  return selectEntries(db).orderBy(desc(operatorLog.id)).limit(limit);
}

/**
 * Takes an advisory lock until the transaction ends, so that entries are applied one at a time. A
 * row lock would deadlock with the deletion of the entry's account.
 */
export async function lockOldestPendingEntry(db: Database): Promise<OperatorLogRow | undefined> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended('operator_log', 0))`);
  const [entry] = await db
    .select()
    .from(operatorLog)
    .where(isNull(operatorLog.finishedAt))
    .orderBy(operatorLog.id)
    .limit(1);
  return entry;
}

export async function finishEntry(
  db: Database,
  entryId: number,
  result: Pick<OperatorLogRow, 'finishedAt' | 'errorMessage'>,
): Promise<void> {
  await db.update(operatorLog).set(result).where(eq(operatorLog.id, entryId));
}
