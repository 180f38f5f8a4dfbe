import { and, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Database, getOnlyRow } from '../db/client.js';
import { isCreatedBefore, orderNewestFirst } from '../db/creationOrder.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type InviteRow, invites } from '../db/tables/invites.js';
import { users } from '../db/tables/users.js';
import type { CreationKey } from '../schemas/creationKey.js';
import { profileColumns } from './users.js';

const invitees = alias(users, 'invitees');

export function insertInvite(
  db: Database,
  invite: typeof invites.$inferInsert,
): Promise<InviteRow> {
  return db.insert(invites).values(invite).returning().then(getOnlyRow);
}

const queryInvite = definePreparedQuery('find_invite', db =>
  db
    .select()
    .from(invites)
    .where(eq(invites.code, sql.placeholder('code'))),
);

export async function findInvite(db: Database, code: string): Promise<InviteRow | undefined> {
  const [invite] = await queryInvite(db, { code });
  return invite;
}

export async function findUnlimitedInvite(
  db: Database,
  roomId: string,
  creatorId: string,
  createdAfter: Date | undefined,
): Promise<InviteRow | undefined> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.roomId, roomId),
        eq(invites.creatorId, creatorId),
        eq(invites.revoked, false),
        isNull(invites.expiresAt),
        isNull(invites.maxUses),
        createdAfter && gt(invites.createdAt, createdAfter),
      ),
    )
    .orderBy(invites.createdAt)
    .limit(1);
  return invite;
}

interface InviteFilter {
  roomId: string;
  now: Date;
  before: CreationKey | undefined;
  limit: number;
}

/** Includes exhausted invites, which become usable again when a waiting person is denied. */
export function listCurrentInvites(db: Database, { roomId, now, before, limit }: InviteFilter) {
  return db
    .select({
      invite: invites,
      creator: profileColumns,
      invitee: {
        id: invitees.id,
        displayName: invitees.displayName,
        avatarUrl: invitees.avatarUrl,
      },
    })
    .from(invites)
    .leftJoin(users, eq(users.id, invites.creatorId))
    .leftJoin(invitees, eq(invitees.id, invites.inviteeId))
    .where(
      and(
        eq(invites.roomId, roomId),
        eq(invites.revoked, false),
        or(isNull(invites.expiresAt), gt(invites.expiresAt, now)),
        isCreatedBefore(invites, before),
      ),
    )
    .orderBy(...orderNewestFirst(invites))
    .limit(limit);
}

/** Returns `undefined` unless the room has the invite. */
export async function revokeInvite(
  db: Database,
  roomId: string,
  inviteId: string,
): Promise<InviteRow | undefined> {
  const [invite] = await db
    .update(invites)
    .set({ revoked: true })
    .where(and(eq(invites.roomId, roomId), eq(invites.id, inviteId)))
    .returning();
  return invite;
}

export async function addInviteUses(db: Database, inviteId: string, delta: 1 | -1): Promise<void> {
  await db
    .update(invites)
    .set({ uses: sql`${invites.uses} + ${delta}` })
    .where(eq(invites.id, inviteId));
}

export async function revokeInvitesOfCreator(
  db: Database,
  roomId: string,
  creatorId: string,
): Promise<void> {
  await db
    .update(invites)
    .set({ revoked: true })
    .where(and(eq(invites.roomId, roomId), eq(invites.creatorId, creatorId)));
}
