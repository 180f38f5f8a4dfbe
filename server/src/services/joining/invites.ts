import { randomInt } from 'node:crypto';

import type { ServerContext } from '../../context.js';
import type { InviteRow } from '../../db/tables/invites.js';
import { ApiError } from '../../errors.js';
import * as inviteRepository from '../../repositories/invites.js';
import { findLastActionTime } from '../../repositories/moderationLog.js';
import { findRoom } from '../../repositories/rooms.js';
import { creationKeySchema, getCreationKey } from '../../schemas/creationKey.js';
import type { Invite, ListedInvite, NewInvite } from '../../schemas/invites.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import { requirePermission } from '../access/permissions.js';
import { requireInviteQuota } from '../access/quotas.js';
import { resolveDeadline } from '../requests/deadlines.js';
import { queueRoomTransaction } from '../rooms/roomTransactions.js';

/** Omits 0, O, 1, I, L, U and V, which are confused when read or typed. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTWXYZ';
const CODE_LENGTH = 10;

export function generateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function toInvite(invite: InviteRow, publicUrl: string): Invite {
  return {
    id: invite.id,
    roomId: invite.roomId,
    code: invite.code,
    url: `${publicUrl}/join/${invite.code}`,
    expiresAt: invite.expiresAt?.toISOString() ?? null,
    maxUses: invite.maxUses,
    uses: invite.uses,
    revoked: invite.revoked,
    createdAt: invite.createdAt.toISOString(),
  };
}

export function isInviteUsable(invite: InviteRow, now: Date): boolean {
  const isExpired = invite.expiresAt !== null && invite.expiresAt <= now;
  const isExhausted = invite.maxUses !== null && invite.uses >= invite.maxUses;
  return !invite.revoked && !isExpired && !isExhausted;
}

export async function createInvite(
  context: ServerContext,
  userId: string,
  roomId: string,
  limits: NewInvite,
): Promise<Invite> {
  // Under the room's lock, a simultaneous removal either refuses this invite or revokes it.
  const invite = await queueRoomTransaction(context, roomId, async transaction => {
    await requirePermission(transaction, userId, roomId, 'invite');
    const createdAt = context.clock.now();
    const row = await inviteRepository.insertInvite(transaction, {
      roomId,
      creatorId: userId,
      code: generateCode(),
      expiresAt: resolveDeadline(limits, 'expiresAt', createdAt),
      maxUses: limits.maxUses,
      createdAt,
    });
    await requireInviteQuota(transaction, { roomId, creatorId: userId }, createdAt);
    return row;
  });
  return toInvite(invite, context.config.PUBLIC_URL);
}

/**
 * Returns the user's invite without limits, so that sharing a room twice shares one link. After a
 * removal it is a new one, because the removed person cannot use an earlier link.
 */
export async function ensurePersonalInvite(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<Invite> {
  await requirePermission(context.db, userId, roomId, 'invite');
  const removedAt = await findLastActionTime(context.db, roomId, 'remove');
  const invite = await inviteRepository.findUnlimitedInvite(context.db, roomId, userId, removedAt);
  return invite
    ? toInvite(invite, context.config.PUBLIC_URL)
    : createInvite(context, userId, roomId, {});
}

export async function listInvites(
  { db, clock, config }: ServerContext,
  userId: string,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListedInvite>> {
  await requirePermission(db, userId, roomId, 'manageInvites');
  const rows = await inviteRepository.listCurrentInvites(db, {
    roomId,
    now: clock.now(),
    before: decodeCursor(creationKeySchema, cursor),
    limit: limit + 1,
  });
  const invites = rows.map(({ invite, creator, invitee }) => ({
    ...toInvite(invite, config.PUBLIC_URL),
    creator,
    invitee,
  }));
  return buildPage(invites, limit, getCreationKey);
}

export async function revokeInvite(
  { db, hub }: ServerContext,
  userId: string,
  roomId: string,
  inviteId: string,
): Promise<void> {
  await requirePermission(db, userId, roomId, 'manageInvites');
  const invite = await inviteRepository.revokeInvite(db, roomId, inviteId);
  if (!invite) {
    throw new ApiError('invite_not_found', `Room ${roomId} has no invite ${inviteId}`);
  }
  if (invite.inviteeId) {
    hub.sendToUser(invite.inviteeId, { type: 'invites.changed' });
  }
}

/** Returns `undefined` unless `code` belongs to an invite that anyone can use. */
export async function findInvitedRoomName(
  { db, clock }: ServerContext,
  code: string,
): Promise<string | undefined> {
  const invite = await inviteRepository.findInvite(db, code);
  if (!invite || invite.inviteeId || !isInviteUsable(invite, clock.now())) {
    return undefined;
  }
  return (await findRoom(db, invite.roomId))?.name;
}
