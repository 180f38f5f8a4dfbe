import { and, desc, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { emergencies, type EmergencyRow } from '../db/tables/emergencies.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { Emergency } from '../schemas/emergencies.js';
import { hasBlocked } from './blocks.js';
import { isRoomNotDeleted } from './rooms.js';
import { profileColumns } from './users.js';

/** Newest first. */
function selectEmergencies(db: Database, condition: SQL, isPositionVisible = sql`true`) {
  return db
    .select({
      id: emergencies.id,
      roomId: emergencies.roomId,
      sender: profileColumns,
      position: sql<
        EmergencyRow['position']
      >`case when ${isPositionVisible} then ${emergencies.position} end`,
      createdAt: emergencies.createdAt,
    })
    .from(emergencies)
    .innerJoin(users, eq(users.id, emergencies.senderId))
    .where(condition)
    .orderBy(desc(emergencies.createdAt));
}

function toEmergency(row: Awaited<ReturnType<typeof selectEmergencies>>[number]): Emergency {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function listRoomEmergencies(db: Database, roomId: string): Promise<Emergency[]> {
  return (await selectEmergencies(db, eq(emergencies.roomId, roomId))).map(toEmergency);
}

const queryVisibleEmergencies = definePreparedQuery('list_visible_emergencies', db => {
  const viewerId = sql.placeholder('viewerId');
  const roomIds = db
    .select({ id: rooms.id })
    .from(memberships)
    .innerJoin(rooms, eq(rooms.id, memberships.roomId))
    .where(
      and(eq(memberships.userId, viewerId), eq(memberships.status, 'active'), isRoomNotDeleted),
    );
  const { senderId } = emergencies;
  const hasNoBlock = sql`not ${hasBlocked(viewerId, senderId)} and not ${hasBlocked(senderId, viewerId)}`;
  return selectEmergencies(db, inArray(emergencies.roomId, roomIds), hasNoBlock);
});

export async function listVisibleEmergencies(db: Database, viewerId: string): Promise<Emergency[]> {
  return (await queryVisibleEmergencies(db, { viewerId })).map(toEmergency);
}

export async function upsertEmergency(db: Database, row: EmergencyRow): Promise<void> {
  await db
    .insert(emergencies)
    .values(row)
    .onConflictDoUpdate({ target: [emergencies.roomId, emergencies.senderId], set: row });
}

/** Returns false if the emergency has a position, or has been cleared. */
export async function setFirstPosition(
  db: Database,
  emergencyId: string,
  position: EmergencyRow['position'],
): Promise<boolean> {
  const { rowCount } = await db
    .update(emergencies)
    .set({ position })
    .where(and(eq(emergencies.id, emergencyId), isNull(emergencies.position)));
  return rowCount === 1;
}

export async function deleteEmergencyOfSender(
  db: Database,
  roomId: string,
  senderId: string,
): Promise<void> {
  await db
    .delete(emergencies)
    .where(and(eq(emergencies.roomId, roomId), eq(emergencies.senderId, senderId)));
}
