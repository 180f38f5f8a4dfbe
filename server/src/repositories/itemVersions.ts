import { sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';

/**
 * Returns PostgreSQL's time in microseconds, which orders the events of all instances. Call it
 * before reading the items or while holding their lock, so that the highest version of an item
 * includes its last change.
 */
export async function createItemVersion(db: Database): Promise<number> {
  const { rows } = await db.execute<{ version: string }>(
    sql`select (extract(epoch from clock_timestamp()) * 1000000)::bigint as version`,
  );
  return Number(getOnlyRow(rows).version);
}
