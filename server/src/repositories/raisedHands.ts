import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { raisedHands } from '../db/tables/raisedHands.js';

/** Without `userId`, matches every hand in the room. */
function matchHands(roomId: string, userId?: string) {
  return and(eq(raisedHands.roomId, roomId), userId ? eq(raisedHands.userId, userId) : undefined);
}

/** A hand that is already raised keeps its position. */
export async function insertHand(db: Database, roomId: string, userId: string): Promise<void> {
  await db.insert(raisedHands).values({ roomId, userId }).onConflictDoNothing();
}

/** Returns the ids of the users whose hands were raised. */
export async function deleteHands(
  db: Database,
  roomId: string,
  userId?: string,
): Promise<string[]> {
  const rows = await db.delete(raisedHands).where(matchHands(roomId, userId)).returning();
  return rows.map(row => row.userId);
}

export function countHands(db: Database, roomId: string, userId?: string): Promise<number> {
  return db.$count(raisedHands, matchHands(roomId, userId));
}

/** In the order of raising. */
export async function listHandUserIds(db: Database, roomId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: raisedHands.userId })
    .from(raisedHands)
    .where(matchHands(roomId))
    .orderBy(raisedHands.sequence);
  return rows.map(row => row.userId);
}
