import { z } from 'zod';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import * as membershipRepository from '../../repositories/memberships.js';
import * as logRepository from '../../repositories/moderationLog.js';
import { type OwnedRoom } from '../../repositories/rooms.js';
import type { Membership, MembershipStatus } from '../../schemas/members.js';
import type {
  ModerationAction,
  ModerationLogEntry,
  ModerationRequest,
} from '../../schemas/moderation.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import { requirePermission } from '../access/permissions.js';
import { endMembership, publishMembershipChange, toMembership } from '../rooms/members.js';
import { getJoinRole, requireJoinCapacity, requireRoleCapacity } from '../rooms/occupancy.js';
import { removeReplayTurns } from '../rooms/replayRetention.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { publishRevocation, revokeInvitesAndMeetPins } from './memberRemoval.js';

const TARGET_STATUSES: Record<ModerationAction, MembershipStatus[]> = {
  mute: ['active'],
  unmute: ['active'],
  role: ['active'],
  remove: ['active', 'waiting'],
  // Leaving first does not escape a ban.
  ban: ['active', 'waiting', 'removed'],
  unban: ['banned'],
  admit: ['waiting'],
  deny: ['waiting'],
};

/** True for a repeated request, or one that another host made first. */
function isAlreadyApplied(target: MembershipRow, { action, role }: ModerationRequest): boolean {
  const isActive = target.status === 'active';
  return {
    mute: isActive && target.mutedByHost,
    unmute: isActive && !target.mutedByHost,
    role: isActive && target.role === role,
    remove: target.status === 'removed',
    ban: target.status === 'banned',
    unban: target.status === 'removed',
    admit: isActive,
    deny: target.status === 'removed',
  }[action];
}

async function applyAction(
  transaction: Database,
  ownedRoom: OwnedRoom,
  target: MembershipRow,
  { action, role }: ModerationRequest,
  now: Date,
): Promise<MembershipRow> {
  const updateTarget = (changes: Partial<MembershipRow>) =>
    membershipRepository.updateMembership(transaction, target.roomId, target.userId, changes);

  switch (action) {
    case 'mute':
    case 'unmute':
      return updateTarget({ mutedByHost: action === 'mute' });
    case 'role':
      await requireRoleCapacity(transaction, ownedRoom, target.role);
      return updateTarget({ role });
    case 'admit':
      await requireJoinCapacity(transaction, ownedRoom);
      return updateTarget({
        status: 'active',
        role: getJoinRole(ownedRoom.room.mode, target.role),
        joinedAt: now,
      });
    case 'ban':
      return endMembership(transaction, target, 'banned');
    case 'remove':
    case 'deny':
    case 'unban':
      return endMembership(transaction, target, 'removed');
  }
}

/** Checks, logs and applies one action. Returns the target's membership. */
async function commitAction(
  transaction: Database,
  actorId: string,
  roomId: string,
  request: ModerationRequest,
  at: Date,
): Promise<MembershipRow> {
  const { action, targetId } = request;
  const access = await requirePermission(transaction, actorId, roomId, 'moderate');
  if (targetId === access.room.ownerId || targetId === actorId) {
    throw new ApiError('forbidden', 'targetId cannot be the owner or the caller');
  }
  const target = await membershipRepository.findMembership(transaction, roomId, targetId);
  if (target && isAlreadyApplied(target, request)) {
    return target;
  }
  if (!target || !TARGET_STATUSES[action].includes(target.status)) {
    throw new ApiError(
      'member_not_found',
      `Action "${action}" requires a target with status ${TARGET_STATUSES[action].join(' or ')}`,
    );
  }
  const role = action === 'role' ? request.role : null;
  await logRepository.insertLogEntries(transaction, [
    { roomId, actorId, action, targetId, role, at },
  ]);
  return applyAction(transaction, access, target, request, at);
}

export async function moderateMember(
  context: ServerContext,
  actorId: string,
  roomId: string,
  request: ModerationRequest,
): Promise<Membership> {
  const isRemoval = request.action === 'remove' || request.action === 'ban';
  const { membership, revocation } = await runRoomTransaction(
    context,
    roomId,
    async transaction => {
      const target = await commitAction(transaction, actorId, roomId, request, context.clock.now());
      if (isRemoval) {
        await removeReplayTurns(transaction, { roomId, speakerId: target.userId });
      }
      return {
        membership: target,
        // This also covers a target who left just before the removal.
        revocation: isRemoval ? await revokeInvitesAndMeetPins(transaction, target) : null,
      };
    },
  );
  publishMembershipChange(context, membership);
  if (revocation) {
    publishRevocation(context, revocation);
  }
  return toMembership(membership);
}

export async function listModerationLog(
  { db }: ServerContext,
  viewerId: string,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ModerationLogEntry>> {
  await requirePermission(db, viewerId, roomId, 'moderate');
  const beforeSequence = decodeCursor(z.int(), cursor);
  const rows = await logRepository.listLogEntries(db, roomId, beforeSequence, limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, row => row.entry.sequence);
  return {
    items: items.map(({ entry, actor, target }) => ({
      id: entry.id,
      roomId,
      actorId: entry.actorId,
      action: entry.action,
      targetId: entry.targetId,
      role: entry.role,
      at: entry.at.toISOString(),
      actor,
      target,
    })),
    nextCursor,
  };
}
