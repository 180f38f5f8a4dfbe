import { and, eq, gt, gte, inArray, lt, ne, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import type { MessageRow } from '../db/tables/messages.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { Profile } from '../schemas/users.js';
import { profileColumns } from './users.js';

function isActiveIn(roomId: string) {
  return and(eq(memberships.roomId, roomId), eq(memberships.status, 'active'));
}

export async function filterActiveMemberIds(
  db: Database,
  roomId: string,
  userIds: string[] = [],
): Promise<string[]> {
  if (userIds.length === 0) {
    return [];
  }
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveIn(roomId), inArray(memberships.userId, userIds)));
  return [...new Set(userIds)].filter(userId => rows.some(row => row.userId === userId));
}

const updateReadPosition = definePreparedQuery('advance_read_position', db => {
  const { id, roomId, sequence, userId } = createPlaceholders([
    'id',
    'roomId',
    'sequence',
    'userId',
  ]);
  return db
    .update(memberships)
    .set({ lastReadMessageId: sql`${id}`, lastReadSequence: sql`${sequence}` })
    .where(
      and(
        eq(memberships.roomId, roomId),
        eq(memberships.userId, userId),
        lt(memberships.lastReadSequence, sequence),
      ),
    );
});

/** Returns whether the position moved. It never moves backwards. */
export async function advanceReadPosition(
  db: Database,
  userId: string,
  message: Pick<MessageRow, 'id' | 'roomId' | 'sequence'>,
): Promise<boolean> {
  const { rowCount } = await updateReadPosition(db, { userId, ...message });
  return rowCount === 1;
}

/** Excludes the author. */
export function listReaders(
  db: Database,
  message: MessageRow,
  afterUserId: string | undefined,
  limit: number,
): Promise<Profile[]> {
  return db
    .select(profileColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        isActiveIn(message.roomId),
        gte(memberships.lastReadSequence, message.sequence),
        message.authorId ? ne(memberships.userId, message.authorId) : undefined,
        afterUserId ? gt(memberships.userId, afterUserId) : undefined,
      ),
    )
    .orderBy(memberships.userId)
    .limit(limit);
}
