import type { ServerContext } from '../context.js';
import type { MembershipRow } from '../db/tables/rooms.js';
import * as membershipRepository from '../repositories/memberships.js';
import { type Member, type Membership, memberSortKeySchema } from '../schemas/members.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../schemas/pagination.js';
import { requirePermission } from './permissions.js';

const MEMBER_LIST_EVENT_INTERVAL_MS = 1000;

export function toMembership(membership: MembershipRow): Membership {
  return {
    roomId: membership.roomId,
    userId: membership.userId,
    role: membership.role,
    status: membership.status,
    mutedByHost: membership.mutedByHost,
    locationMode: membership.locationMode,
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
  const { roomId, userId } = membership;
  context.hub.setSubscription(userId, roomId, membership.status === 'active');
  context.hub.sendToUser(userId, {
    type: 'membership.updated',
    roomId,
    membership: toMembership(membership),
  });
  context.domainEvents.emit('membershipChanged', roomId, userId);
  publishMemberListChange(context, roomId);
}

export async function listMembers(
  { db }: ServerContext,
  viewerId: string,
  roomId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Member>> {
  await requirePermission(db, viewerId, roomId, 'view');
  const rows = await membershipRepository.listMembers(db, {
    roomId,
    status: 'active',
    after: decodeCursor(memberSortKeySchema, cursor),
    limit: limit + 1,
  });
  const members = rows.map(({ membership, user }) => ({ ...toMembership(membership), user }));
  return buildPage(members, limit, ({ role, joinedAt, userId }) => ({ role, joinedAt, userId }));
}
