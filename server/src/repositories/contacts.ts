import { and, eq, exists, gt, inArray, ne, not, notExists, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../db/client.js';
import { matchName } from '../db/nameSearch.js';
import { invites } from '../db/tables/invites.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { Contact } from '../schemas/invites.js';
import { hasBlocked } from './blocks.js';
import { isRoomNotDeleted } from './rooms.js';
import { profileColumns } from './users.js';

const viewerMemberships = alias(memberships, 'viewer_memberships');
const cursorUsers = alias(users, 'cursor_users');
const isBroadcastListener = sql`(${rooms.mode} = 'podium' and ${memberships.role} = 'listener')`;

/**
 * A contact shares a room with the viewer, who has not blocked them. One who has blocked the viewer
 * stays a contact, because their absence would reveal the block.
 */
function isContactOf(db: Database, viewerId: string, isSourceRoom?: SQL) {
  const memberIds = db
    .select({ userId: memberships.userId })
    .from(viewerMemberships)
    .innerJoin(rooms, and(eq(rooms.id, viewerMemberships.roomId), isRoomNotDeleted))
    .innerJoin(memberships, and(eq(memberships.roomId, rooms.id), eq(memberships.status, 'active')))
    .where(
      and(
        eq(viewerMemberships.userId, viewerId),
        eq(viewerMemberships.status, 'active'),
        isSourceRoom,
      ),
    );
  return and(
    inArray(users.id, memberIds),
    ne(users.id, viewerId),
    not(hasBlocked(viewerId, users.id)),
  );
}

/** Returns those of `userIds` who are the viewer's contacts. */
export async function filterContactIds(
  db: Database,
  viewerId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), isContactOf(db, viewerId)));
  return rows.map(row => row.id);
}

interface ContactFilter {
  viewerId: string;
  roomId: string;
  sourceRoomId?: string;
  query?: string;
  afterUserId: string | undefined;
  limit: number;
}

/**
 * Returns the contacts who are not active, waiting or banned in the room, sorted by name. The
 * listeners of a broadcast would outnumber the others, so they need `query` or `sourceRoomId`.
 */
export function listInvitableContacts(
  db: Database,
  { viewerId, roomId, sourceRoomId, query, afterUserId, limit }: ContactFilter,
  now: Date,
): Promise<Contact[]> {
  // The room's own members, who can be thousands, are never invitable.
  const isSourceRoom = and(
    ne(rooms.id, roomId),
    sourceRoomId ? eq(rooms.id, sourceRoomId) : undefined,
    sourceRoomId || query ? undefined : not(isBroadcastListener),
  );
  const roomMemberships = db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.roomId, roomId),
        eq(memberships.userId, users.id),
        ne(memberships.status, 'removed'),
      ),
    );
  const openInvites = db
    .select({ id: invites.id })
    .from(invites)
    .where(
      and(
        eq(invites.roomId, roomId),
        eq(invites.inviteeId, users.id),
        eq(invites.creatorId, viewerId),
        not(invites.revoked),
        gt(invites.expiresAt, now),
      ),
    );
  const selectSortKey = (userId: string) =>
    db
      .select({ foldedName: cursorUsers.foldedName, id: cursorUsers.id })
      .from(cursorUsers)
      .where(eq(cursorUsers.id, userId));
  return db
    .select({ ...profileColumns, isInvited: exists(openInvites).mapWith(Boolean) })
    .from(users)
    .where(
      and(
        isContactOf(db, viewerId, isSourceRoom),
        notExists(roomMemberships),
        matchName(users.foldedName, query),
        afterUserId
          ? sql`(${users.foldedName}, ${users.id}) > ${selectSortKey(afterUserId)}`
          : undefined,
      ),
    )
    .orderBy(users.foldedName, users.id)
    .limit(limit);
}
