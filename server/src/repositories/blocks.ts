import { and, type Column, eq, gt, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery, NIL_UUID } from '../db/preparedQuery.js';
import { blocks } from '../db/tables/blocks.js';
import { users } from '../db/tables/users.js';
import type { Profile } from '../schemas/users.js';
import { profileColumns } from './users.js';

type UserIdOperand = Column | Placeholder | SQL | string;

/** The condition that one user has blocked another. */
export function hasBlocked(blockerId: UserIdOperand, blockedId: UserIdOperand): SQL {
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

const queryBlockedProfiles = definePreparedQuery('list_blocked_profiles', db =>
  db
    .select(profileColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, sql.placeholder('blockerId')),
        gt(blocks.blockedId, sql.placeholder('afterUserId')),
      ),
    )
    .orderBy(blocks.blockedId)
    .limit(sql.placeholder('limit')),
);

/** Returns all of them by default. */
export function listBlockedProfiles(
  db: Database,
  blockerId: string,
  afterUserId = NIL_UUID,
  limit: number | null = null,
): Promise<Profile[]> {
  return queryBlockedProfiles(db, { blockerId, afterUserId, limit });
}

export async function listBlockedIds(db: Database, blockerId: string): Promise<string[]> {
  const rows = await db.select().from(blocks).where(eq(blocks.blockerId, blockerId));
  return rows.map(row => row.blockedId);
}

export async function listBlockerIds(db: Database, blockedId: string): Promise<string[]> {
  const rows = await db.select().from(blocks).where(eq(blocks.blockedId, blockedId));
  return rows.map(row => row.blockerId);
}
