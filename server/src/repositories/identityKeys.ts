import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { replacedKeys } from '../db/tables/encryption.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { ReplacedKey } from '../schemas/encryption.js';
import { profileColumns } from './users.js';

/** Returns whether the stored key changed. */
export async function updateIdentityKey(
  db: Database,
  userId: string,
  identityKey: string,
): Promise<boolean> {
  const { rowCount } = await db
    .update(users)
    .set({ identityKey })
    .where(and(eq(users.id, userId), sql`${users.identityKey} is distinct from ${identityKey}`));
  return rowCount === 1;
}

export function listMemberKeys(db: Database, roomId: string) {
  return db
    .select({
      user: profileColumns,
      identityKey: sql<string>`${users.identityKey}`,
      role: memberships.role,
      roomMode: rooms.mode,
    })
    .from(memberships)
    .innerJoin(rooms, eq(rooms.id, memberships.roomId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.roomId, roomId),
        eq(memberships.status, 'active'),
        isNotNull(users.identityKey),
      ),
    )
    .orderBy(users.displayName, users.id);
}

/** Records the user's read position in each encrypted room, if `nextKey` replaces another key. */
export async function upsertReplacedKeys(
  transaction: Database,
  userId: string,
  nextKey: string,
): Promise<void> {
  const readPositions = transaction
    .select({
      roomId: memberships.roomId,
      userId: memberships.userId,
      identityKey: sql<string>`${users.identityKey}`.as('identity_key'),
      lastReadSequence: memberships.lastReadSequence,
    })
    .from(memberships)
    .innerJoin(rooms, eq(rooms.id, memberships.roomId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(users.id, userId), ne(users.identityKey, nextKey), eq(rooms.encrypted, true)));
  await transaction
    .insert(replacedKeys)
    .select(readPositions)
    .onConflictDoUpdate({
      target: [replacedKeys.roomId, replacedKeys.userId, replacedKeys.identityKey],
      set: { lastReadSequence: sql`excluded.last_read_sequence` },
    });
}

/** Omits a key that is in use again, because its owner returned to the earlier phone. */
export function listReplacedKeys(db: Database, roomId: string): Promise<ReplacedKey[]> {
  const { userId, identityKey, lastReadSequence } = replacedKeys;
  return db
    .select({ userId, identityKey, lastReadSequence })
    .from(replacedKeys)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(replacedKeys.roomId, roomId), ne(users.identityKey, identityKey)));
}
