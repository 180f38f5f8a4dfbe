import {
  and,
  type Column,
  count,
  eq,
  gte,
  inArray,
  ne,
  notInArray,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { matchName } from '../db/nameSearch.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type MembershipRow, memberships, membershipStatus, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import { INPUT_LIMITS } from '../schemas/limits.js';
import type { MembershipStatus, MemberSortKey, Role } from '../schemas/members.js';
import { isRoomNotDeleted, isRoomOwnedBy } from './rooms.js';
import { profileColumns } from './users.js';

const isActive = eq(memberships.status, 'active');

function isMembershipOf(roomId: string | Placeholder, userId: string | Placeholder) {
  return and(eq(memberships.roomId, roomId), eq(memberships.userId, userId));
}

/** Omits the rows of former members. They are few, so this costs less than a join of the active. */
export function excludeInactiveMembers(db: Database, roomId: string, userId: Column): SQL {
  const statuses = membershipStatus.enumValues.filter(status => status !== 'active');
  const inactiveUserIds = db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), inArray(memberships.status, statuses)));
  return notInArray(userId, inactiveUserIds);
}

const queryMembership = definePreparedQuery('find_membership', db =>
  db
    .select()
    .from(memberships)
    .where(isMembershipOf(sql.placeholder('roomId'), sql.placeholder('userId'))),
);

export async function findMembership(
  db: Database,
  roomId: string,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [membership] = await queryMembership(db, { roomId, userId });
  return membership;
}

export function upsertMembership(
  db: Database,
  membership: typeof memberships.$inferInsert,
): Promise<MembershipRow> {
  return db
    .insert(memberships)
    .values(membership)
    .onConflictDoUpdate({ target: [memberships.roomId, memberships.userId], set: membership })
    .returning()
    .then(getOnlyRow);
}

export function updateMembership(
  db: Database,
  roomId: string,
  userId: string,
  changes: Partial<MembershipRow>,
): Promise<MembershipRow> {
  return db
    .update(memberships)
    .set(changes)
    .where(isMembershipOf(roomId, userId))
    .returning()
    .then(getOnlyRow);
}

export function updateMemberships(
  db: Database,
  roomId: string,
  userIds: string[],
  changes: Partial<MembershipRow>,
): Promise<MembershipRow[]> {
  return db
    .update(memberships)
    .set(changes)
    .where(and(eq(memberships.roomId, roomId), inArray(memberships.userId, userIds)))
    .returning();
}

/**
 * Gives `newRole` to all who have one of `oldRoles`, and returns the active ones. It includes former
 * and waiting members, who would otherwise enter with their old role.
 */
export async function replaceRoles(
  db: Database,
  roomId: string,
  oldRoles: Role[],
  newRole: Role,
): Promise<MembershipRow[]> {
  const rows = await db
    .update(memberships)
    .set({ role: newRole })
    .where(and(eq(memberships.roomId, roomId), inArray(memberships.role, oldRoles)))
    .returning();
  return rows.filter(row => row.status === 'active');
}

/** In order of arrival. */
export async function listWaitingUserIds(db: Database, roomId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), eq(memberships.status, 'waiting')))
    .orderBy(memberships.joinedAt, memberships.userId);
  return rows.map(row => row.userId);
}

/** Returns those of `userIds` who are active or waiting. */
export async function filterJoinedUserIds(
  db: Database,
  roomId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.roomId, roomId),
        inArray(memberships.userId, userIds),
        inArray(memberships.status, ['active', 'waiting']),
      ),
    );
  return rows.map(row => row.userId);
}

export async function listModeratorIds(db: Database, roomId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(eq(memberships.roomId, roomId), isActive, inArray(memberships.role, ['host', 'cohost'])),
    );
  return rows.map(row => row.userId);
}

/**
 * Returns the longest-standing co-host, else member or presenter, else listener or guest. Those who
 * own `ownedRoomMaxCount` rooms come last, because the alternative is to delete the room.
 */
export async function lockSuccessorId(
  db: Database,
  roomId: string,
  ownerId: string,
): Promise<string | undefined> {
  const [successor] = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), isActive, ne(memberships.userId, ownerId)))
    .orderBy(
      gte(db.$count(rooms, isRoomOwnedBy(memberships.userId)), INPUT_LIMITS.ownedRoomMaxCount),
      sql`case ${memberships.role} when 'cohost' then 0 when 'guest' then 2 when 'listener' then 2 else 1 end`,
      memberships.joinedAt,
      memberships.userId,
    )
    .limit(1)
    .for('no key update');
  return successor?.userId;
}

const queryActiveRoomIds = definePreparedQuery('list_active_room_ids', db =>
  db
    .select({ roomId: memberships.roomId })
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), isRoomNotDeleted))
    .where(and(eq(memberships.userId, sql.placeholder('userId')), isActive)),
);

export async function listActiveRoomIds(db: Database, userId: string): Promise<string[]> {
  const rows = await queryActiveRoomIds(db, { userId });
  return rows.map(row => row.roomId);
}

const queryMemberCounts = definePreparedQuery('count_active_members', db =>
  db
    .select({ roomId: memberships.roomId, memberCount: count() })
    .from(memberships)
    .where(and(sql`${memberships.roomId} = any(${sql.placeholder('roomIds')})`, isActive))
    .groupBy(memberships.roomId),
);

/** Returns the number of active memberships by room id. */
export async function countActiveMembers(
  db: Database,
  roomIds: string[],
): Promise<Map<string, number>> {
  const rows = roomIds.length > 0 ? await queryMemberCounts(db, { roomIds }) : [];
  return new Map(rows.map(row => [row.roomId, row.memberCount]));
}

export interface Occupancy {
  /** Active memberships of every role. */
  totalCount: number;
  /** Active memberships with the listener role. */
  listenerCount: number;
}

export function getOccupancy(db: Database, roomId: string): Promise<Occupancy> {
  return db
    .select({
      totalCount: count(),
      listenerCount: sql`count(*) filter (where ${memberships.role} = 'listener')`.mapWith(Number),
    })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), isActive))
    .then(getOnlyRow);
}

interface MemberFilter {
  roomId: string;
  status: MembershipStatus;
  query?: string;
  after: MemberSortKey | undefined;
  limit: number;
}

/** Sorted by role, hosts first, then by join time. */
export function listMembers(db: Database, { roomId, status, query, after, limit }: MemberFilter) {
  const sortKey = sql`(${memberships.role}, ${memberships.joinedAt}, ${memberships.userId})`;
  return db
    .select({ membership: memberships, user: profileColumns })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.roomId, roomId),
        eq(memberships.status, status),
        matchName(users.foldedName, query),
        after && sql`${sortKey} > (${after.role}, ${after.joinedAt}, ${after.userId})`,
      ),
    )
    .orderBy(memberships.role, memberships.joinedAt, memberships.userId)
    .limit(limit);
}
