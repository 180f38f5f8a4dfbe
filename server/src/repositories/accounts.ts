import { eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { rooms } from '../db/tables/rooms.js';

export async function listOwnedRoomIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: rooms.id })
    .from(rooms)
    .where(eq(rooms.ownerId, userId))
    .orderBy(rooms.id);
  return rows.map(row => row.id);
}
