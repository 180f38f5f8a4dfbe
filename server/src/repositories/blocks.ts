import { and, type Column, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { blocks } from '../db/tables/blocks.js';
import { users } from '../db/tables/users.js';
import type { Profile } from '../schemas/users.js';
import { profileColumns } from './users.js';

/** The condition that one user has blocked another. */
export function hasBlocked(blockerId: Column | string, blockedId: Column | string): SQL {
  const isPair = and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
  return sql`exists (select from ${blocks} where ${isPair})`;
}

export async function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export function listBlockedProfiles(
  db: Database,
  blockerId: string,
  afterUserId: string | undefined,
  limit: number,
): Promise<Profile[]> {
  return db
    .select(profileColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        afterUserId ? gt(blocks.blockedId, afterUserId) : undefined,
      ),
    )
    .orderBy(blocks.blockedId)
    .limit(limit);
}

export async function listBlockedIds(db: Database, blockerId: string): Promise<string[]> {
  const rows = await db.select().from(blocks).where(eq(blocks.blockerId, blockerId));
  return rows.map(row => row.blockedId);
}
