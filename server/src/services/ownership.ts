import type { ServerContext } from '../context.js';
import type { Database } from '../db/client.js';
import type { MembershipRow } from '../db/tables/rooms.js';
import { ApiError } from '../errors.js';
import * as membershipRepository from '../repositories/memberships.js';
import { insertLogEntries } from '../repositories/moderationLog.js';
import * as roomRepository from '../repositories/rooms.js';
import type { Room } from '../schemas/rooms.js';
import { publishMembershipChange } from './members.js';
import { requireRoleCapacity } from './occupancy.js';
import { requirePermission } from './permissions.js';
import { deleteRoomWithFiles, getRoom, publishRoomChange, publishRoomDeletion } from './rooms.js';

export interface RoomSuccession {
  roomId: string;
  /** The new owner's membership, or `null` if the room was deleted. */
  successor: MembershipRow | null;
}

/** Also unmutes the new owner, whom nobody could unmute afterwards. */
async function assignOwner(
  transaction: Database,
  roomId: string,
  userId: string,
): Promise<MembershipRow> {
  await roomRepository.updateRoom(transaction, roomId, { ownerId: userId });
  return membershipRepository.updateMembership(transaction, roomId, userId, {
    role: 'host',
    mutedByHost: false,
  });
}

/** The former owner stays in the room as a co-host. */
export async function transferOwnership(
  context: ServerContext,
  ownerId: string,
  roomId: string,
  targetId: string,
): Promise<Room> {
  const memberships = await context.db.transaction(async transaction => {
    await roomRepository.lockRoom(transaction, roomId);
    const access = await requirePermission(transaction, ownerId, roomId, 'transferOwnership');
    const target = await membershipRepository.findMembership(transaction, roomId, targetId);
    if (target?.status !== 'active' || targetId === ownerId) {
      throw new ApiError('member_not_found', 'targetId must be another active member');
    }
    await requireRoleCapacity(transaction, access, target.role);
    await insertLogEntries(transaction, [
      { roomId, actorId: ownerId, action: 'role', targetId, role: 'host', at: context.clock.now() },
    ]);
    return [
      await membershipRepository.updateMembership(transaction, roomId, ownerId, { role: 'cohost' }),
      await assignOwner(transaction, roomId, targetId),
    ];
  });
  memberships.forEach(membership => publishMembershipChange(context, membership));
  publishRoomChange(context, roomId);
  return getRoom(context, ownerId, roomId);
}

/**
 * Passes each room of `ownerId` to its longest-standing co-host, else member, and deletes a room
 * that has neither. Pass the result to `publishRoomSuccessions` after the commit.
 */
export async function releaseOwnedRooms(
  transaction: Database,
  ownerId: string,
): Promise<RoomSuccession[]> {
  const successions: RoomSuccession[] = [];
  for (const roomId of await roomRepository.lockOwnedRoomIds(transaction, ownerId)) {
    const successorId = await membershipRepository.lockSuccessorId(transaction, roomId, ownerId);
    if (successorId) {
      successions.push({ roomId, successor: await assignOwner(transaction, roomId, successorId) });
    } else {
      await deleteRoomWithFiles(transaction, roomId);
      successions.push({ roomId, successor: null });
    }
  }
  return successions;
}

export function publishRoomSuccessions(
  context: ServerContext,
  successions: RoomSuccession[],
): void {
  for (const { roomId, successor } of successions) {
    if (successor) {
      publishMembershipChange(context, successor);
      publishRoomChange(context, roomId);
    } else {
      publishRoomDeletion(context, roomId);
    }
  }
}
