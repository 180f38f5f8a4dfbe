import { and, eq, getTableColumns, inArray, lte } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { type LocationRow, locations } from '../db/tables/map.js';
import { memberships } from '../db/tables/rooms.js';
import type { Role } from '../schemas/members.js';

/** Orders a position update against a concurrent change of the member's mode, role or status. */
export async function lockLocationMode(db: Database, roomId: string, userId: string) {
  await db
    .select({ locationMode: memberships.locationMode })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), eq(memberships.userId, userId)))
    .for('no key update');
}

/** Returns nothing if the stored position is newer or was received after `maxReceivedAt`. */
export async function upsertLocation(
  db: Database,
  location: LocationRow,
  maxReceivedAt: Date,
): Promise<LocationRow | undefined> {
  const [row] = await db
    .insert(locations)
    .values(location)
    .onConflictDoUpdate({
      target: [locations.roomId, locations.userId],
      set: location,
      setWhere: and(
        lte(locations.receivedAt, maxReceivedAt),
        lte(locations.updatedAt, location.updatedAt),
      ),
    })
    .returning();
  return row;
}

/** Returns whether the member had a position. */
export async function deleteLocation(
  db: Database,
  roomId: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(locations)
    .where(and(eq(locations.roomId, roomId), eq(locations.userId, userId)));
  return rowCount === 1;
}

const isLocationOfMembership = and(
  eq(memberships.roomId, locations.roomId),
  eq(memberships.userId, locations.userId),
);

function isActiveWithRole(roomId: string, roles: Role[]) {
  return and(
    eq(memberships.roomId, roomId),
    eq(memberships.status, 'active'),
    inArray(memberships.role, roles),
  );
}

/** Returns the positions of the active members who have one of `roles`. */
export function listLocations(db: Database, roomId: string, roles: Role[]): Promise<LocationRow[]> {
  return db
    .select(getTableColumns(locations))
    .from(locations)
    .innerJoin(memberships, isLocationOfMembership)
    .where(isActiveWithRole(roomId, roles));
}

export function listMembershipsWithLocation(db: Database, roomId: string) {
  return db
    .select(getTableColumns(memberships))
    .from(locations)
    .innerJoin(memberships, isLocationOfMembership)
    .where(eq(locations.roomId, roomId));
}

export async function listActiveUserIds(
  db: Database,
  roomId: string,
  roles: Role[],
): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(isActiveWithRole(roomId, roles));
  return rows.map(row => row.userId);
}
