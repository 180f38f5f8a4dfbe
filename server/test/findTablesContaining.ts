import { sql } from 'drizzle-orm';

import type { Database } from '../src/db/client.js';

/** Searches every column of every table, the job queue included, for `text` in any letter case. */
export async function findTablesContaining(db: Database, text: string): Promise<string[]> {
  const { rows: tables } = await db.execute<{ schemaname: string; tablename: string }>(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await db.execute(sql`
      select 1 from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as candidate
      where strpos(lower(to_jsonb(candidate)::text), lower(${text})) > 0
      limit 1`);
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}
