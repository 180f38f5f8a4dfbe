import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { memberships } from '../db/tables/rooms.js';
import { channelListeners, turns } from '../db/tables/turns.js';
import { users } from '../db/tables/users.js';

export interface WakeableListener {
  userId: string;
  pttToken: string;
}

const insertOrResumeListener = definePreparedQuery('upsert_listener', db =>
  db
    .insert(channelListeners)
    .values(createPlaceholders(['roomId', 'userId']))
    .onConflictDoUpdate({
      target: [channelListeners.userId, channelListeners.roomId],
      set: { isPaused: false },
    }),
);

export async function upsertListener(db: Database, roomId: string, userId: string): Promise<void> {
  await insertOrResumeListener(db, { roomId, userId });
}

export async function pauseListener(db: Database, roomId: string, userId: string): Promise<void> {
  await db
    .update(channelListeners)
    .set({ isPaused: true })
    .where(and(eq(channelListeners.roomId, roomId), eq(channelListeners.userId, userId)));
}

export async function deleteListener(db: Database, roomId: string, userId: string): Promise<void> {
  await db
    .delete(channelListeners)
    .where(and(eq(channelListeners.roomId, roomId), eq(channelListeners.userId, userId)));
}

export async function deleteRoomListeners(db: Database, roomId: string): Promise<void> {
  await db.delete(channelListeners).where(eq(channelListeners.roomId, roomId));
}

export async function countListeners(db: Database, roomId: string): Promise<number> {
  return db.$count(channelListeners, eq(channelListeners.roomId, roomId));
}

const queryUserListeners = definePreparedQuery('list_user_listeners', db =>
  db
    .select()
    .from(channelListeners)
    .where(eq(channelListeners.userId, sql.placeholder('userId'))),
);

export function listUserListeners(db: Database, userId: string) {
  return queryUserListeners(db, { userId });
}

export async function listListenedRoomIds(db: Database, userIds: string[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ roomId: channelListeners.roomId })
    .from(channelListeners)
    .where(sql`${channelListeners.userId} = any(${sql.param(userIds)}::uuid[])`);
  return rows.map(row => row.roomId);
}

/** Returns nobody while the floor is free. */
export async function listOpenTurnListenerIds(db: Database, roomId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: channelListeners.userId })
    .from(channelListeners)
    .innerJoin(turns, and(eq(turns.roomId, roomId), isNull(turns.endedAt)))
    .where(and(eq(channelListeners.roomId, roomId), eq(channelListeners.isPaused, false)));
  return rows.map(row => row.userId);
}

const queryWakeableListeners = definePreparedQuery('list_wakeable_listeners', db =>
  db
    .select({ userId: users.id, pttToken: sql<string>`${users.pttToken}` })
    .from(channelListeners)
    .innerJoin(users, eq(users.id, channelListeners.userId))
    .innerJoin(
      memberships,
      and(eq(memberships.roomId, channelListeners.roomId), eq(memberships.userId, users.id)),
    )
    .where(
      and(
        eq(channelListeners.roomId, sql.placeholder('roomId')),
        eq(memberships.status, 'active'),
        eq(channelListeners.isPaused, false),
        isNotNull(users.pttToken),
      ),
    ),
);

/** Returns the listeners whose phone a push can wake. */
export function listWakeableListeners(db: Database, roomId: string): Promise<WakeableListener[]> {
  return queryWakeableListeners(db, { roomId });
}
