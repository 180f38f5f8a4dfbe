import { randomInt } from 'node:crypto';

import type { ServerContext } from '../context.js';
import type { InviteRow } from '../db/tables/invites.js';
import { ApiError } from '../errors.js';
import * as inviteRepository from '../repositories/invites.js';
import * as membershipRepository from '../repositories/memberships.js';
import * as roomRepository from '../repositories/rooms.js';
import type { Invite } from '../schemas/invites.js';
import type { Membership } from '../schemas/members.js';
import { publishMembershipChange, toMembership } from './members.js';
import { requirePermission } from './permissions.js';
import { requireCapacity } from './tiers.js';

/** Omits 0, O, 1, I, L, U and V, which are confused when read or typed. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTWXYZ';
const CODE_LENGTH = 10;

function generateCode(): string {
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
  };
}

function isUsable(invite: InviteRow, now: Date): boolean {
  const isExpired = invite.expiresAt !== null && invite.expiresAt <= now;
  const isExhausted = invite.maxUses !== null && invite.uses >= invite.maxUses;
  return !invite.revoked && !isExpired && !isExhausted;
}

export async function createInvite(
  { db, clock, config }: ServerContext,
  userId: string,
  roomId: string,
): Promise<Invite> {
  await requirePermission(db, userId, roomId, 'invite');
  const invite = await inviteRepository.insertInvite(db, {
    roomId,
    code: generateCode(),
    createdAt: clock.now(),
  });
  return toInvite(invite, config.PUBLIC_URL);
}

export async function acceptInvite(
  context: ServerContext,
  userId: string,
  code: string,
): Promise<Membership> {
  const now = context.clock.now();
  const membership = await context.db.transaction(async transaction => {
    const invite = await inviteRepository.lockInvite(transaction, code);
    const ownedRoom = invite && (await roomRepository.lockRoom(transaction, invite.roomId));
    if (!invite || !ownedRoom) {
      throw new ApiError('invite_not_found', 'No invite has this code');
    }
    const { roomId } = invite;
    const existing = await membershipRepository.findMembership(transaction, roomId, userId);
    if (existing?.status === 'banned') {
      throw new ApiError('banned', `User is banned from room ${roomId}`);
    }
    if (existing && existing.status !== 'removed') {
      return existing;
    }
    if (!isUsable(invite, now)) {
      throw new ApiError('invite_expired', 'The invite is revoked, expired or out of uses');
    }

    const role = ownedRoom.room.mode === 'podium' ? 'listener' : 'member';
    const { totalCount, listenerCount } = await membershipRepository.getOccupancy(
      transaction,
      roomId,
    );
    requireCapacity(ownedRoom, {
      totalCount: totalCount + 1,
      listenerCount: role === 'listener' ? listenerCount + 1 : listenerCount,
    });
    await inviteRepository.updateInvite(transaction, invite.id, { uses: invite.uses + 1 });
    return membershipRepository.upsertMembership(transaction, {
      roomId,
      userId,
      role,
      status: 'active',
      joinedAt: now,
    });
  });
  publishMembershipChange(context, membership);
  return toMembership(membership);
}
