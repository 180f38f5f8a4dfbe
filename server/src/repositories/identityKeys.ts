import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { identityKeys } from '../db/tables/encryption.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { RoomKeys } from '../schemas/encryption.js';
import { profileColumns } from './users.js';

/** Returns whether the stored key changed. */
export async function upsertIdentityKey(
  db: Database,
  userId: string,
  identityKey: string,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(identityKeys)
    .values({ userId, identityKey })
    .onConflictDoUpdate({
      target: identityKeys.userId,
      set: { identityKey },
      setWhere: ne(identityKeys.identityKey, identityKey),
    });
  return rowCount === 1;
}

export function listMemberKeys(db: Database, roomId: string): Promise<RoomKeys['members']> {
  return db
    .select({ user: profileColumns, identityKey: identityKeys.identityKey })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(identityKeys, eq(identityKeys.userId, memberships.userId))
    .where(and(eq(memberships.roomId, roomId), eq(memberships.status, 'active')))
    .orderBy(users.displayName, users.id);
}
