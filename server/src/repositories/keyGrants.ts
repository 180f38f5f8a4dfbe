import { and, eq, lt, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { stageDocuments } from '../db/tables/documents.js';
import { emergencies } from '../db/tables/emergencies.js';
import { keyGrants } from '../db/tables/encryption.js';
import { meetPins, sitePlans, sitePoints } from '../db/tables/map.js';
import type { GrantableItem } from '../schemas/encryption.js';

export const ITEM_SOURCES = {
  document: { table: stageDocuments, envelope: sql<string | null>`${stageDocuments.envelope}` },
  emergency: {
    table: emergencies,
    envelope: sql<string | null>`${emergencies.position} ->> 'envelope'`,
  },
  pin: { table: meetPins, envelope: sql<string | null>`${meetPins.content} ->> 'envelope'` },
  sitePlan: { table: sitePlans, envelope: sql<string | null>`${sitePlans.content} ->> 'envelope'` },
  sitePoint: {
    table: sitePoints,
    envelope: sql<string | null>`${sitePoints.content} ->> 'envelope'`,
  },
};

export async function listEncryptedItems(
  db: Database,
  roomId: string,
  kind: keyof typeof ITEM_SOURCES,
): Promise<GrantableItem[]> {
  const { table, envelope } = ITEM_SOURCES[kind];
  const rows = await db
    .select({ id: table.id, envelope, grant: keyGrants.envelope })
    .from(table)
    .leftJoin(keyGrants, and(eq(keyGrants.roomId, roomId), eq(keyGrants.itemId, table.id)))
    .where(eq(table.roomId, roomId));
  return rows.flatMap(row => (row.envelope ? { ...row, envelope: row.envelope } : []));
}

/** The first grant of an epoch stays. Returns whether `grant` was stored. */
export async function upsertKeyGrant(
  db: Database,
  grant: typeof keyGrants.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(keyGrants)
    .values(grant)
    .onConflictDoUpdate({
      target: [keyGrants.roomId, keyGrants.itemId],
      set: grant,
      setWhere: lt(keyGrants.keyEpoch, grant.keyEpoch),
    });
  return rowCount === 1;
}

export async function deleteOrphanedKeyGrants(db: Database, roomId: string): Promise<void> {
  const conditions = Object.values(ITEM_SOURCES).map(({ table }) =>
    notInArray(
      keyGrants.itemId,
      db.select({ id: table.id }).from(table).where(eq(table.roomId, roomId)),
    ),
  );
  await db.delete(keyGrants).where(and(eq(keyGrants.roomId, roomId), ...conditions));
}
