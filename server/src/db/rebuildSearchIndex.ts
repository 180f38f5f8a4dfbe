import { and, eq, gt, isNull, sql } from 'drizzle-orm';

import { extractIndexTerms, foldText, getSearchableText } from '../lib/textMatching.js';
import type { Database } from './client.js';
import { messages } from './tables/messages.js';
import { rooms } from './tables/rooms.js';
import { searchIndexVersions } from './tables/searchIndex.js';
import { users } from './tables/users.js';

/** Increment it when `foldText` or `extractIndexTerms` changes its results. */
const SEARCH_INDEX_VERSION = 2;
const BATCH_SIZE = 2000;

async function processInBatches<Row extends { id: string }>(
  listRows: (afterId?: string) => Promise<Row[]>,
  updateRows: (rows: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let rows = await listRows(); rows.length > 0; rows = await listRows(rows.at(-1)?.id)) {
    await updateRows(rows);
  }
}

function foldStoredNames(
  db: Database,
  table: typeof users | typeof rooms,
  nameColumn: typeof users.displayName | typeof rooms.name,
): Promise<void> {
  return processInBatches(
    afterId =>
      db
        .select({ id: table.id, name: nameColumn })
        .from(table)
        .where(afterId ? gt(table.id, afterId) : undefined)
        .orderBy(table.id)
        .limit(BATCH_SIZE),
    rows => {
      const batch = rows.map(row => ({ ...row, folded: foldText(row.name) }));
      return db.execute(sql`
        update ${table} set folded_name = batch.folded
        from json_to_recordset(${JSON.stringify(batch)}) batch(id uuid, name text, folded text)
        where ${table.id} = batch.id and ${nameColumn} = batch.name
          and ${table.foldedName} <> batch.folded`);
    },
  );
}

function indexStoredMessages(db: Database): Promise<void> {
  return processInBatches(
    afterId =>
      db
        .select({ id: messages.id, body: messages.body, attachments: messages.attachments })
        .from(messages)
        .innerJoin(rooms, and(eq(rooms.id, messages.roomId), eq(rooms.encrypted, false)))
        .where(afterId ? gt(messages.id, afterId) : undefined)
        .orderBy(messages.id)
        .limit(BATCH_SIZE),
    rows => {
      const batch = rows.map(row => ({ ...row, terms: extractIndexTerms(getSearchableText(row)) }));
      return db.execute(sql`
        update ${messages} set search_terms = batch.terms
        from json_to_recordset(${JSON.stringify(batch)}) batch(id uuid, body text, terms text[])
        where ${messages.id} = batch.id and ${messages.body} = batch.body
          and ${isNull(messages.removedAt)} and ${messages.searchTerms} <> batch.terms`);
    },
  );
}

/**
 * A migration that SQL cannot express. It skips a row that a running server changes meanwhile, and
 * starts again after an interruption.
 */
export async function rebuildSearchIndex(db: Database): Promise<void> {
  const isCurrentVersion = eq(searchIndexVersions.version, SEARCH_INDEX_VERSION);
  if ((await db.$count(searchIndexVersions, isCurrentVersion)) === 0) {
    await foldStoredNames(db, users, users.displayName);
    await foldStoredNames(db, rooms, rooms.name);
    await indexStoredMessages(db);
    await db
      .insert(searchIndexVersions)
      .values({ version: SEARCH_INDEX_VERSION })
      .onConflictDoNothing();
  }
}
