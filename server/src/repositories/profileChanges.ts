import { and, eq, exists, gt, isNotNull, isNull, or, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { messages } from '../db/tables/messages.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { Profile } from '../schemas/users.js';
import { profileColumns } from './users.js';

const queryChangedProfiles = definePreparedQuery('list_changed_profiles', db => {
  // Not `exists`, for which PostgreSQL may hash the whole table.
  const ownMessage = db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.authorId, memberships.userId),
        eq(messages.roomId, memberships.roomId),
        isNull(messages.removedAt),
      ),
    )
    .limit(1);
  const visibleMemberships = db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, users.id),
        sql`${memberships.roomId} = any(${sql.placeholder('roomIds')})`,
        or(eq(memberships.status, 'active'), isNotNull(ownMessage)),
      ),
    );
  return db
    .select(profileColumns)
    .from(users)
    .where(
      and(gt(users.profileChangedAt, sql.placeholder('changedSince')), exists(visibleMemberships)),
    );
});

/** Covers the members of `roomIds`, and the former members whose messages remain there. */
export function listChangedProfiles(
  db: Database,
  roomIds: string[],
  changedSince: Date,
): Promise<Profile[]> {
  return queryChangedProfiles(db, { roomIds, changedSince });
}
