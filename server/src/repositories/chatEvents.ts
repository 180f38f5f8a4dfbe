import { eq, lt, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { chatEvents } from '../db/tables/messages.js';
import { rooms } from '../db/tables/rooms.js';

const incrementEventId = definePreparedQuery('allocate_event_id', db =>
  db
    .update(rooms)
    .set({ lastEventId: sql`${rooms.lastEventId} + 1` })
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .returning({ eventId: rooms.lastEventId }),
);

const insertEvent = definePreparedQuery('insert_chat_event', db =>
  db
    .insert(chatEvents)
    .values(createPlaceholders(['roomId', 'eventId', 'messageIds', 'createdAt'])),
);

export async function allocateEventId(transaction: Database, roomId: string): Promise<number> {
  return getOnlyRow(await incrementEventId(transaction, { roomId })).eventId;
}

/** Records that `messageIds` changed, and returns the `eventId`. */
export async function appendEvent(
  transaction: Database,
  roomId: string,
  messageIds: string[],
  createdAt: Date,
): Promise<number> {
  const eventId = await allocateEventId(transaction, roomId);
  await insertEvent(transaction, { roomId, eventId, messageIds, createdAt });
  return eventId;
}

export async function deleteEvents(db: Database, createdBefore: Date): Promise<void> {
  await db.delete(chatEvents).where(lt(chatEvents.createdAt, createdBefore));
}
