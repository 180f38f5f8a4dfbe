import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  not,
  notExists,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type InviteRow, invites } from '../db/tables/invites.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import { hasBlocked } from './blocks.js';
import { isRoomNotDeleted } from './rooms.js';
import { profileColumns } from './users.js';

const owners = alias(users, 'owners');
const invitees = alias(users, 'invitees');
const bans = alias(memberships, 'bans');

/**
 * An invite is pending until it is answered, revoked or expired, its creator leaves or is suspended,
 * or a ban or block applies.
 */
function selectPendingInvites(db: Database, condition: SQL, now: Date | Placeholder) {
  const inviteeBans = db
    .select({ userId: bans.userId })
    .from(bans)
    .where(and(eq(bans.roomId, rooms.id), eq(bans.userId, invitees.id), eq(bans.status, 'banned')));
  return db
    .select({
      invite: invites,
      inviter: profileColumns,
      invitee: { userId: invitees.id, pushToken: invitees.pushToken },
      room: rooms,
      ownerTier: owners.tier,
    })
    .from(invites)
    .innerJoin(rooms, and(eq(rooms.id, invites.roomId), isRoomNotDeleted))
    .innerJoin(owners, eq(owners.id, rooms.ownerId))
    .innerJoin(invitees, eq(invitees.id, invites.inviteeId))
    .innerJoin(users, eq(users.id, invites.creatorId))
    .innerJoin(memberships, and(eq(memberships.roomId, rooms.id), eq(memberships.userId, users.id)))
    .where(
      and(
        condition,
        not(invites.revoked),
        gt(invites.expiresAt, now),
        eq(memberships.status, 'active'),
        isNull(users.suspendedAt),
        notExists(inviteeBans),
        not(hasBlocked(invitees.id, users.id)),
        not(hasBlocked(users.id, invitees.id)),
      ),
    )
    .orderBy(desc(invites.createdAt), invites.id);
}

export function findPendingInvites(db: Database, inviteIds: string[], now: Date) {
  return selectPendingInvites(db, inArray(invites.id, inviteIds), now);
}

const queryPendingInvites = definePreparedQuery('list_pending_invites', db => {
  const isInvitee = eq(invites.inviteeId, sql.placeholder('inviteeId'));
  return selectPendingInvites(db, isInvitee, sql.placeholder('now')).limit(
    sql.placeholder('limit'),
  );
});

/** Newest first. */
export function listPendingInvites(db: Database, inviteeId: string, now: Date, limit: number) {
  return queryPendingInvites(db, { inviteeId, now, limit });
}

/** An unanswered invite from the same creator is renewed, and keeps its id and code. */
export function upsertAddressedInvites(
  db: Database,
  rows: (typeof invites.$inferInsert)[],
): Promise<InviteRow[]> {
  return db
    .insert(invites)
    .values(rows)
    .onConflictDoUpdate({
      target: [invites.roomId, invites.inviteeId, invites.creatorId],
      targetWhere: not(invites.revoked),
      set: { createdAt: sql`excluded.created_at`, expiresAt: sql`excluded.expires_at` },
    })
    .returning();
}

export async function revokeInvitesOfInvitee(
  db: Database,
  roomId: string,
  inviteeId: string,
): Promise<void> {
  await db
    .update(invites)
    .set({ revoked: true })
    .where(and(eq(invites.roomId, roomId), eq(invites.inviteeId, inviteeId), not(invites.revoked)));
}

/** Returns the people who have not answered an invite to `roomId` from `creatorId`. */
export async function listInviteeIds(
  db: Database,
  { roomId, creatorId }: { roomId?: string; creatorId?: string },
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ inviteeId: invites.inviteeId })
    .from(invites)
    .where(
      and(
        roomId ? eq(invites.roomId, roomId) : undefined,
        creatorId ? eq(invites.creatorId, creatorId) : undefined,
        not(invites.revoked),
      ),
    );
  return rows.flatMap(row => row.inviteeId ?? []);
}
