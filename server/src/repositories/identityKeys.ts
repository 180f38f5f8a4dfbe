import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { RoomKeys } from '../schemas/encryption.js';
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

export function listMemberKeys(db: Database, roomId: string): Promise<RoomKeys['members']> {
  return db
    .select({ user: profileColumns, identityKey: sql<string>`${users.identityKey}` })
    .from(memberships)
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
