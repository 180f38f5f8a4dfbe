import { verify } from '@node-rs/argon2';
import { addHours } from 'date-fns/addHours';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { InviteRow } from '../../db/tables/invites.js';
import type { MembershipRow, RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { findPendingInvites, revokeInvitesOfInvitee } from '../../repositories/addressedInvites.js';
import * as inviteRepository from '../../repositories/invites.js';
import * as membershipRepository from '../../repositories/memberships.js';
import { findLastActionTime } from '../../repositories/moderationLog.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import * as roomRepository from '../../repositories/rooms.js';
import type { OwnedRoom } from '../../repositories/rooms.js';
import type { Membership, Role } from '../../schemas/members.js';
import type { RoomPreview } from '../../schemas/rooms.js';
import { requireJoinedRoomQuota } from '../access/quotas.js';
import { verifyWithAttemptLimit } from '../requests/attemptLimit.js';
import { publishMembershipChange, toMembership } from '../rooms/members.js';
import { getJoinRole, requireJoinCapacity } from '../rooms/occupancy.js';
import { toRoomPreview } from '../rooms/roomSearch.js';
import { queueRoomTransaction } from '../rooms/roomTransactions.js';
import { isInviteUsable } from './invites.js';

const DENIAL_COOLDOWN_HOURS = 24;

/** An invite's code, or the id of a room that is not hidden. */
type JoinTarget = { code: string } | { roomId: string };

interface ResolvedTarget extends OwnedRoom {
  invite?: InviteRow;
}

async function resolveTarget(
  db: Database,
  userId: string,
  target: JoinTarget,
): Promise<ResolvedTarget> {
  if ('roomId' in target) {
    const ownedRoom = await roomRepository.findOwnedRoom(db, target.roomId);
    if (!ownedRoom || ownedRoom.room.hidden) {
      throw new ApiError('room_not_found', `No public room has id ${target.roomId}`);
    }
    return ownedRoom;
  }
  const invite = await inviteRepository.findInvite(db, target.code);
  const ownedRoom = invite && (await roomRepository.findOwnedRoom(db, invite.roomId));
  if (!ownedRoom || (invite.inviteeId && invite.inviteeId !== userId)) {
    throw new ApiError('invite_not_found', 'No invite has this code');
  }
  return { ...ownedRoom, invite };
}

async function canAcceptInvite(db: Database, invite: InviteRow, now: Date): Promise<boolean> {
  return invite.inviteeId
    ? (await findPendingInvites(db, [invite.id], now)).length > 0
    : isInviteUsable(invite, now);
}

/** A removed person needs an invite that was made after the removal. */
async function precedesRemoval(db: Database, invite: InviteRow, userId: string): Promise<boolean> {
  const removedAt = await findLastActionTime(db, invite.roomId, 'remove', userId);
  return removedAt !== undefined && invite.createdAt <= removedAt;
}

/** Whether a host recently denied the user's last request. An invite made since then overrides that. */
async function isInDenialCooldown(
  db: Database,
  { roomId, userId, joinedAt }: MembershipRow,
  invite: InviteRow | undefined,
  now: Date,
): Promise<boolean> {
  const deniedAt = await findLastActionTime(db, roomId, 'deny', userId);
  if (!deniedAt || deniedAt < joinedAt || (invite && invite.createdAt > deniedAt)) {
    return false;
  }
  return now < addHours(deniedAt, DENIAL_COOLDOWN_HOURS);
}

/** Throws every denial except a password's. `membership` is set for a user who has already joined. */
async function validateJoin(
  db: Database,
  userId: string,
  target: JoinTarget,
  now: Date,
): Promise<ResolvedTarget & { membership?: MembershipRow; formerRole?: Role }> {
  const resolved = await resolveTarget(db, userId, target);
  const membership = await membershipRepository.findMembership(db, resolved.room.id, userId);
  if (membership?.status === 'banned') {
    throw new ApiError('banned', `User is banned from room ${resolved.room.id}`);
  }
  if (membership && membership.status !== 'removed') {
    return { ...resolved, membership };
  }
  if (resolved.invite && !(await canAcceptInvite(db, resolved.invite, now))) {
    throw new ApiError('invite_expired', 'The invite is revoked, expired or out of uses');
  }
  if (resolved.invite && membership && (await precedesRemoval(db, resolved.invite, userId))) {
    throw new ApiError('invite_expired', 'The invite was created before the user was removed');
  }
  if (
    resolved.room.waitingRoom &&
    membership &&
    (await isInDenialCooldown(db, membership, resolved.invite, now))
  ) {
    throw new ApiError(
      'recently_denied',
      `A host denied the user less than ${DENIAL_COOLDOWN_HOURS} hours ago`,
    );
  }
  await requireJoinCapacity(db, resolved);
  return { ...resolved, formerRole: membership?.role };
}

async function requirePassword(
  context: ServerContext,
  userId: string,
  { id: roomId, passwordHash }: RoomRow,
  password: string | undefined,
): Promise<void> {
  if (passwordHash === null) {
    return;
  }
  if (!password) {
    throw new ApiError('password_required', `Room ${roomId} requires a password`);
  }
  const attemptKey = `room-password:${roomId}:${userId}`;
  if (!(await verifyWithAttemptLimit(context, attemptKey, () => verify(passwordHash, password)))) {
    throw new ApiError('wrong_password', `password does not match that of room ${roomId}`);
  }
}

/** Describes the room of `target`, or throws the denial that a join would get. */
export async function previewRoom(
  { db, clock }: ServerContext,
  userId: string,
  target: JoinTarget,
): Promise<RoomPreview> {
  const { room, ownerTier, membership } = await validateJoin(db, userId, target, clock.now());
  const { totalCount } = await membershipRepository.getOccupancy(db, room.id);
  return toRoomPreview({ room, ownerTier }, totalCount, membership?.status ?? null);
}

export async function joinRoom(
  context: ServerContext,
  userId: string,
  target: JoinTarget,
  password: string | undefined,
): Promise<Membership> {
  const { db, clock } = context;
  const precheck = await validateJoin(db, userId, target, clock.now());
  if (precheck.membership) {
    return toMembership(precheck.membership);
  }
  // Hashing is slow, so it runs before the room is locked. The other checks repeat under the lock.
  await requirePassword(context, userId, precheck.room, password);

  const roomId = precheck.room.id;
  const joined = await queueRoomTransaction(context, roomId, async transaction => {
    const now = clock.now();
    const { room, invite, membership, formerRole } = await validateJoin(
      transaction,
      userId,
      target,
      now,
    );
    if (membership) {
      return membership;
    }
    if (room.passwordHash !== null && room.passwordHash !== precheck.room.passwordHash) {
      throw new ApiError('password_required', `The password of room ${roomId} has changed`);
    }
    if (invite) {
      await inviteRepository.addInviteUses(transaction, invite.id, 1);
    }
    await revokeInvitesOfInvitee(transaction, roomId, userId);
    if (room.waitingRoom) {
      await enqueueNotification(transaction, {
        kind: 'member_waiting',
        roomId,
        subjectId: userId,
        authorId: userId,
        createdAt: now,
      });
    }
    const newMembership = await membershipRepository.upsertMembership(transaction, {
      roomId,
      userId,
      role: getJoinRole(room.mode, formerRole),
      status: room.waitingRoom ? 'waiting' : 'active',
      inviteId: invite?.id ?? null,
      joinedAt: now,
    });
    await requireJoinedRoomQuota(transaction, userId);
    return newMembership;
  });
  publishMembershipChange(context, joined);
  return toMembership(joined);
}
