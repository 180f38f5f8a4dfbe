import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type RoomRow, rooms } from '../db/tables/rooms.js';
import { hasNoOtherInstance } from './instances.js';

const storeListenerCount = definePreparedQuery('update_listener_count', db => {
  const roomId = sql.placeholder('roomId');
  return db
    .update(rooms)
    .set({
      listenerCount: sql`${sql.placeholder('listenerCount')}`,
      state: sql`case when ${rooms.mode} = 'podium' then ${rooms.state} else ${sql.placeholder('state')} end`,
    })
    .where(and(eq(rooms.id, roomId), hasNoOtherInstance(db, roomId, sql.placeholder('instanceId'))))
    .returning({ state: rooms.state });
});

/**
 * Stores the count and returns the room's state, unless the room has moved away from `instanceId`.
 * Only its host changes the state of a podium.
 */
export async function updateListenerCount(
  db: Database,
  roomId: string,
  listenerCount: number,
  instanceId: number,
): Promise<RoomRow['state'] | undefined> {
  const state = listenerCount > 0 ? 'live' : 'idle';
  const [room] = await storeListenerCount(db, { roomId, listenerCount, state, instanceId });
  return room?.state;
}

export async function listOccupiedRoomIds(db: Database): Promise<string[]> {
  const rows = await db.select({ id: rooms.id }).from(rooms).where(gt(rooms.listenerCount, 0));
  return rows.map(row => row.id);
}
