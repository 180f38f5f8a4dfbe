import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { type MembershipRow, memberships, rooms } from '../db/tables/rooms.js';

const isPodiumOnAir = and(eq(rooms.mode, 'podium'), eq(rooms.state, 'live'));

export async function markStagesOccupied(
  db: Database,
  roomIds: string[],
  now: Date,
): Promise<void> {
  await db
    .update(rooms)
    .set({ stageOccupiedAt: now })
    .where(and(isPodiumOnAir, inArray(rooms.id, roomIds)));
}

/** Returns the ids of the rooms that it changed. */
export async function markIdlePodiumsEnded(db: Database, occupiedBefore: Date): Promise<string[]> {
  const rows = await db
    .update(rooms)
    .set({ state: 'ended' })
    .where(and(isPodiumOnAir, lt(rooms.stageOccupiedAt, occupiedBefore)))
    .returning({ id: rooms.id });
  return rows.map(row => row.id);
}

/** Returns the memberships that it changed. */
export function restoreAudienceRoles(db: Database, roomId: string): Promise<MembershipRow[]> {
  return db
    .update(memberships)
    .set({ role: sql`${memberships.audienceRole}` })
    .where(
      and(
        eq(memberships.roomId, roomId),
        eq(memberships.status, 'active'),
        eq(memberships.role, 'guest'),
      ),
    )
    .returning();
}
