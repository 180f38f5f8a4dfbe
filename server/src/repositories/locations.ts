import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  lte,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { type LocationRow, locations } from '../db/tables/map.js';
import { memberships } from '../db/tables/rooms.js';
import type { Role } from '../schemas/members.js';
import { hasBlocked } from './blocks.js';

export type SharedLocationRow = LocationRow & { expiresAt: Date | null };

/** Orders a position update against a concurrent change of the member's mode, role or status. */
export async function lockLocationMode(db: Database, roomId: string, userId: string) {
  const [sharing] = await db
    .select({
      locationMode: memberships.locationMode,
      locationExpiresAt: memberships.locationExpiresAt,
    })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), eq(memberships.userId, userId)))
    .for('no key update');
  return sharing;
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

function hasNoBlockWith(userId: string) {
  return and(
    not(hasBlocked(userId, memberships.userId)),
    not(hasBlocked(memberships.userId, userId)),
  );
}

/** Returns the positions that `viewerId` may see, of the active members with one of `roles`. */
export function listLocations(
  db: Database,
  { roomId, roles, viewerId, now }: { roomId: string; roles: Role[]; viewerId: string; now: Date },
): Promise<SharedLocationRow[]> {
  return db
    .select({ ...getTableColumns(locations), expiresAt: memberships.locationExpiresAt })
    .from(locations)
    .innerJoin(memberships, isLocationOfMembership)
    .where(
      and(
        isActiveWithRole(roomId, roles),
        or(isNull(memberships.locationExpiresAt), gt(memberships.locationExpiresAt, now)),
        hasNoBlockWith(viewerId),
      ),
    );
}

const isSharing = sql`${memberships.locationMode} <> 'off'`;

function listSharingMemberships(db: Database, condition: SQL | undefined) {
  return db.select().from(memberships).where(and(isSharing, condition));
}

export function listRoomShares(db: Database, roomId: string) {
  return listSharingMemberships(db, eq(memberships.roomId, roomId));
}

export function listExpiredShares(db: Database, now: Date) {
  return listSharingMemberships(db, lte(memberships.locationExpiresAt, now));
}

export async function expireUserShares(db: Database, userId: string, now: Date): Promise<void> {
  await db
    .update(memberships)
    .set({ locationExpiresAt: now })
    .where(and(isSharing, eq(memberships.userId, userId)));
}

/** Returns the sharing memberships of `userId` in the rooms that `viewerId` also belongs to. */
export function listSharesInCommonRooms(db: Database, userId: string, viewerId: string) {
  const viewerRoomIds = db
    .select({ roomId: memberships.roomId })
    .from(memberships)
    .where(eq(memberships.userId, viewerId));
  return listSharingMemberships(
    db,
    and(eq(memberships.userId, userId), inArray(memberships.roomId, viewerRoomIds)),
  );
}

/** With `sharerId`, omits the users who have a block with that user, in either direction. */
export async function listActiveUserIds(
  db: Database,
  roomId: string,
  roles: Role[],
  sharerId?: string,
): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveWithRole(roomId, roles), sharerId ? hasNoBlockWith(sharerId) : undefined));
  return rows.map(row => row.userId);
}
