import { and, asc, eq, gt, inArray, isNull, ne, or, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { isCreatedBefore, orderNewestFirst } from '../db/creationOrder.js';
import { selectTableRow } from '../db/jsonRow.js';
import { addFoldedName, matchName } from '../db/nameSearch.js';
import { definePreparedQuery, NIL_UUID } from '../db/preparedQuery.js';
import { type MembershipRow, memberships, type RoomRow, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { CreationKey } from '../schemas/creationKey.js';
import type { Tier } from '../schemas/users.js';

export interface OwnedRoom {
  room: RoomRow;
  ownerTier: Tier;
}

/** Everything that a permission decision depends on. */
export interface RoomAccess extends OwnedRoom {
  membership: MembershipRow;
}

export const isRoomNotDeleted = isNull(rooms.deletedAt);

export const accessColumns = {
  room: selectTableRow(rooms),
  ownerTier: users.tier,
  membership: selectTableRow(memberships),
};

/** The rooms that count against a user's quota. A direct room has an owner only formally. */
export function isRoomOwnedBy(userId: typeof memberships.userId) {
  return and(eq(rooms.ownerId, userId), isNull(rooms.peerId), isRoomNotDeleted);
}

const queryRoomAccess = definePreparedQuery('find_room_access', db =>
  db
    .select(accessColumns)
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), isRoomNotDeleted))
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .where(
      and(
        eq(memberships.roomId, sql.placeholder('roomId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    ),
);

export async function findRoomAccess(
  db: Database,
  userId: string,
  roomId: string,
): Promise<RoomAccess | undefined> {
  const [access] = await queryRoomAccess(db, { roomId, userId });
  return access;
}

const memberCount = sql<number>`(
  select count(*)::int from ${memberships} member
  where member.room_id = ${rooms.id} and member.status = 'active'
)`;

const queryRoomAccessList = definePreparedQuery('list_room_access', db =>
  db
    .select({ ...accessColumns, memberCount })
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), isRoomNotDeleted))
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        inArray(memberships.status, ['active', 'waiting']),
        gt(memberships.roomId, sql.placeholder('afterRoomId')),
      ),
    )
    .orderBy(asc(memberships.roomId))
    .limit(sql.placeholder('limit')),
);

/** Returns all of the user's rooms by default. */
export function listRoomAccess(
  db: Database,
  userId: string,
  afterRoomId = NIL_UUID,
  limit: number | null = null,
): Promise<(RoomAccess & { memberCount: number })[]> {
  return queryRoomAccessList(db, { userId, afterRoomId, limit });
}

const lockRoomRow = definePreparedQuery('lock_room', db =>
  db
    .select({ id: rooms.id })
    .from(rooms)
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .for('no key update'),
);

/** Locks the room until the transaction ends, which serializes capacity checks and chat events. */
export async function lockRoom(db: Database, roomId: string): Promise<void> {
  await lockRoomRow(db, { roomId });
}

/** Locks every room that the user is or was in. The fixed order prevents a deadlock. */
export async function lockRoomsOfUser(db: Database, userId: string): Promise<void> {
  const roomIds = db
    .select({ roomId: memberships.roomId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  await db
    .select({ id: rooms.id })
    .from(rooms)
    .where(inArray(rooms.id, roomIds))
    .orderBy(rooms.id)
    .for('no key update');
}

const queryOwnedRoom = definePreparedQuery('find_owned_room', db =>
  db
    .select({ room: rooms, ownerTier: users.tier })
    .from(rooms)
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .where(and(eq(rooms.id, sql.placeholder('roomId')), isRoomNotDeleted)),
);

export async function findOwnedRoom(db: Database, roomId: string): Promise<OwnedRoom | undefined> {
  const [ownedRoom] = await queryOwnedRoom(db, { roomId });
  return ownedRoom;
}

interface RoomSearchFilter {
  viewerId: string;
  query: string | undefined;
  before: CreationKey | undefined;
  limit: number;
}

/**
 * Newest first, without the podiums of lapsed plans, which nobody can join. `status` is that of the
 * viewer's membership.
 */
export function searchPublicRooms(
  db: Database,
  { viewerId, query, before, limit }: RoomSearchFilter,
) {
  return db
    .select({ room: rooms, ownerTier: users.tier, status: memberships.status })
    .from(rooms)
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .leftJoin(memberships, and(eq(memberships.roomId, rooms.id), eq(memberships.userId, viewerId)))
    .where(
      and(
        eq(rooms.hidden, false),
        isRoomNotDeleted,
        matchName(rooms.foldedName, query),
        or(ne(rooms.mode, 'podium'), ne(users.tier, 'free')),
        isCreatedBefore(rooms, before),
      ),
    )
    .orderBy(...orderNewestFirst(rooms))
    .limit(limit);
}

export async function findRoom(db: Database, roomId: string): Promise<RoomRow | undefined> {
  const [room] = await db
    .select()
    .from(rooms)
    .where(and(eq(rooms.id, roomId), isRoomNotDeleted));
  return room;
}

/** Newest first, without direct rooms. */
export function listRoomsOfOwner(db: Database, ownerId: string): Promise<RoomRow[]> {
  return db
    .select()
    .from(rooms)
    .where(and(eq(rooms.ownerId, ownerId), isNull(rooms.peerId), isRoomNotDeleted))
    .orderBy(...orderNewestFirst(rooms));
}

export function insertRoom(db: Database, room: typeof rooms.$inferInsert): Promise<RoomRow> {
  return db.insert(rooms).values(addFoldedName(room, room.name)).returning().then(getOnlyRow);
}

export async function findDirectRoomId(
  db: Database,
  userId: string,
  peerId: string,
): Promise<string | undefined> {
  const pair = [userId, peerId];
  const [room] = await db
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(inArray(rooms.ownerId, pair), inArray(rooms.peerId, pair)));
  return room?.id;
}

/** Does nothing if the two people have a direct room. */
export async function insertDirectRoom(
  db: Database,
  room: typeof rooms.$inferInsert,
): Promise<void> {
  await db.insert(rooms).values(room).onConflictDoNothing();
}

export async function updateRoom(
  db: Database,
  roomId: string,
  changes: Partial<RoomRow>,
): Promise<void> {
  await db.update(rooms).set(addFoldedName(changes, changes.name)).where(eq(rooms.id, roomId));
}

export async function deleteRoom(db: Database, roomId: string): Promise<void> {
  await db.delete(rooms).where(eq(rooms.id, roomId));
}

/** Returns one entry for each room in which the user is active. */
export async function listRoomColors(db: Database, userId: string): Promise<RoomRow['color'][]> {
  const rows = await db
    .select({ color: rooms.color })
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), isRoomNotDeleted))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')));
  return rows.map(row => row.color);
}
