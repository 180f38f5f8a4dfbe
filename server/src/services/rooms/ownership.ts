import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { listOwnedRoomIds } from '../../repositories/accounts.js';
import * as membershipRepository from '../../repositories/memberships.js';
import { insertLogEntries } from '../../repositories/moderationLog.js';
import * as roomRepository from '../../repositories/rooms.js';
import type { Room } from '../../schemas/rooms.js';
import { requirePermission } from '../access/permissions.js';
import { requireOwnedRoomQuota } from '../access/quotas.js';
import { publishMembershipChange } from './members.js';
import { requireRoleCapacity } from './occupancy.js';
import {
  eraseRoom,
  loadRoomDeletion,
  publishRoomDeletion,
  type RoomDeletion,
} from './roomDeletion.js';
import { getRoom, publishRoomChange } from './rooms.js';
import { runRoomTransaction } from './roomTransactions.js';

interface ReleasedRooms {
  /** The membership of each new owner. */
  successors: MembershipRow[];
  deletions: RoomDeletion[];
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
  const memberships = await runRoomTransaction(context, roomId, async transaction => {
    const access = await requirePermission(transaction, ownerId, roomId, 'transferOwnership');
    const target = await membershipRepository.findMembership(transaction, roomId, targetId);
    if (target?.status !== 'active' || targetId === ownerId) {
      throw new ApiError('member_not_found', 'targetId must be another active member');
    }
    await requireRoleCapacity(transaction, access, target.role);
    await insertLogEntries(transaction, [
      { roomId, actorId: ownerId, action: 'role', targetId, role: 'host', at: context.clock.now() },
    ]);
    const changedMemberships = [
      await membershipRepository.updateMembership(transaction, roomId, ownerId, { role: 'cohost' }),
      await assignOwner(transaction, roomId, targetId),
    ];
    await requireOwnedRoomQuota(transaction, targetId, 'new_owner_at_limit');
    return changedMemberships;
  });
  memberships.forEach(membership => publishMembershipChange(context, membership));
  publishRoomChange(context, roomId);
  return getRoom(context, ownerId, roomId);
}

/**
 * Passes each room of `ownerId` to its longest-standing co-host, else member, and deletes a room
 * that has neither or is a direct room. The caller holds the rooms' locks, and passes the result
 * to `publishReleasedRooms` after the commit.
 */
export async function releaseOwnedRooms(
  transaction: Database,
  ownerId: string,
  now: Date,
): Promise<ReleasedRooms> {
  const successors: MembershipRow[] = [];
  const deletions: RoomDeletion[] = [];
  for (const roomId of await listOwnedRoomIds(transaction, ownerId)) {
    // A deleted room that waits for its job is not found, and must not pass on.
    const room = await roomRepository.findRoom(transaction, roomId);
    const successorId =
      room &&
      !room.peerId &&
      (await membershipRepository.lockSuccessorId(transaction, roomId, ownerId));
    if (successorId) {
      successors.push(await assignOwner(transaction, roomId, successorId));
    } else {
      deletions.push(await loadRoomDeletion(transaction, roomId));
      await eraseRoom(transaction, roomId, now);
    }
  }
  return { successors, deletions };
}

export function publishReleasedRooms(
  context: ServerContext,
  { successors, deletions }: ReleasedRooms,
): void {
  for (const successor of successors) {
    publishMembershipChange(context, successor);
    publishRoomChange(context, successor.roomId);
  }
  deletions.forEach(deletion => publishRoomDeletion(context, deletion));
}
