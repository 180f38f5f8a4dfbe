import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { listInviteeIds } from '../../repositories/addressedInvites.js';
import { deleteEmergencyOfSender } from '../../repositories/emergencies.js';
import { addInviteUses } from '../../repositories/invites.js';
import * as membershipRepository from '../../repositories/memberships.js';
import {
  type Member,
  type MemberQuery,
  type Membership,
  memberSortKeySchema,
} from '../../schemas/members.js';
import { buildPage, decodeCursor, type Page } from '../../schemas/pagination.js';
import { hasPermission, requirePermission, requireRoomAccess } from '../access/permissions.js';
import { queueRoomTransaction } from './roomTransactions.js';

const MEMBER_LIST_EVENT_INTERVAL_MS = 1000;

export function toMembership(membership: MembershipRow): Membership {
  return {
    roomId: membership.roomId,
    userId: membership.userId,
    role: membership.role,
    status: membership.status,
    mutedByHost: membership.mutedByHost,
    locationMode: membership.locationMode,
    locationExpiresAt: membership.locationExpiresAt?.toISOString() ?? null,
    lastReadMessageId: membership.lastReadMessageId,
    joinedAt: membership.joinedAt.toISOString(),
  };
}

export function publishMemberListChange(
  { db, hub, coalescer }: ServerContext,
  roomId: string,
): void {
  coalescer.schedule(`members:${roomId}`, MEMBER_LIST_EVENT_INTERVAL_MS, async () => {
    const { totalCount } = await membershipRepository.getOccupancy(db, roomId);
    hub.sendToRoom(roomId, { type: 'members.changed', roomId, memberCount: totalCount });
  });
}

/** Call after every commit that changes the role, status or mute of a membership. */
export function publishMembershipChange(context: ServerContext, membership: MembershipRow): void {
  const { roomId, userId, role, status, mutedByHost } = membership;
  context.hub.setSubscription(userId, roomId, status === 'active');
  context.hub.sendToUser(userId, {
    type: 'membership.updated',
    roomId,
    membership: toMembership(membership),
  });
  context.domainEvents.emit('membershipChanged', roomId, userId, { role, status, mutedByHost });
  publishMemberListChange(context, roomId);
}

/** Keeps the row, so that a ban, a mute or a demotion still applies when the user comes back. */
export async function endMembership(
  transaction: Database,
  membership: MembershipRow,
  status: 'removed' | 'banned',
): Promise<MembershipRow> {
  // A waiting person reserves one use of the invite, which is returned if they never enter.
  if (membership.status === 'waiting' && membership.inviteId) {
    await addInviteUses(transaction, membership.inviteId, -1);
  }
  await deleteEmergencyOfSender(transaction, membership.roomId, membership.userId);
  return membershipRepository.updateMembership(transaction, membership.roomId, membership.userId, {
    status,
    role: membership.role === 'listener' ? 'listener' : 'member',
    locationMode: 'off',
  });
}

/** Also withdraws a request to join. */
export async function leaveRoom(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<void> {
  const membership = await queueRoomTransaction(context, roomId, async transaction => {
    const access = await requireRoomAccess(transaction, userId, roomId);
    if (hasPermission(access, 'transferOwnership')) {
      throw new ApiError('forbidden', 'The owner must transfer or delete the room instead');
    }
    return endMembership(transaction, access.membership, 'removed');
  });
  publishMembershipChange(context, membership);
  const inviteeIds = await listInviteeIds(context.db, { roomId, creatorId: userId });
  context.hub.sendToUsers(inviteeIds, { type: 'invites.changed' });
}

export async function listMembers(
  { db }: ServerContext,
  viewerId: string,
  roomId: string,
  { status, query, cursor, limit }: MemberQuery,
): Promise<Page<Member>> {
  await requirePermission(db, viewerId, roomId, status === 'active' ? 'view' : 'moderate');
  const rows = await membershipRepository.listMembers(db, {
    roomId,
    status,
    query,
    after: decodeCursor(memberSortKeySchema, cursor),
    limit: limit + 1,
  });
  const members = rows.map(({ membership, user }) => ({ ...toMembership(membership), user }));
  return buildPage(members, limit, ({ role, joinedAt, userId }) => ({ role, joinedAt, userId }));
}
