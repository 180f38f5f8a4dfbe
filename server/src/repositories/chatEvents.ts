import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { chatEvents } from '../db/tables/messages.js';
import { rooms } from '../db/tables/rooms.js';

/** Every chat transaction takes this lock first, so events commit in `eventId` order. */
export async function lockEventLog(transaction: Database, roomId: string): Promise<void> {
  await transaction
    .select({ id: rooms.id })
    .from(rooms)
    .where(eq(rooms.id, roomId))
    .for('no key update');
}

export async function allocateEventId(transaction: Database, roomId: string): Promise<number> {
  const { eventId } = await transaction
    .update(rooms)
    .set({ lastEventId: sql`${rooms.lastEventId} + 1` })
    .where(eq(rooms.id, roomId))
    .returning({ eventId: rooms.lastEventId })
    .then(getOnlyRow);
  return eventId;
}

/** Records that `messageIds` changed, and returns the `eventId`. */
export async function appendEvent(
  transaction: Database,
  roomId: string,
  messageIds: string[],
  createdAt: Date,
): Promise<number> {
  const eventId = await allocateEventId(transaction, roomId);
  await transaction.insert(chatEvents).values({ roomId, eventId, messageIds, createdAt });
  return eventId;
}

export function listEvents(db: Database, roomId: string, afterEventId: number, toEventId: number) {
  return db
    .select({ messageIds: chatEvents.messageIds })
    .from(chatEvents)
    .where(
      and(
        eq(chatEvents.roomId, roomId),
        gt(chatEvents.eventId, afterEventId),
        lte(chatEvents.eventId, toEventId),
      ),
    );
}

export async function deleteEvents(db: Database, createdBefore: Date): Promise<void> {
  await db.delete(chatEvents).where(lt(chatEvents.createdAt, createdBefore));
}
