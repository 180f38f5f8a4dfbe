import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import * as membershipRepository from '../../repositories/memberships.js';
import type { Occupancy } from '../../repositories/memberships.js';
import { insertLogEntries } from '../../repositories/moderationLog.js';
import type { OwnedRoom, RoomAccess } from '../../repositories/rooms.js';
import type { AdmissionResult } from '../../schemas/moderation.js';
import { requirePermission } from '../access/permissions.js';
import { requireCapacity } from '../access/tiers.js';
import { publishMembershipChange } from '../rooms/members.js';
import { addJoiningMembers } from '../rooms/occupancy.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';

function hasCapacity(ownedRoom: OwnedRoom, occupancy: Occupancy): boolean {
  try {
    requireCapacity(ownedRoom, occupancy);
    return true;
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

/** Admits the waiting people until the room is full. The caller holds the room's lock. */
export async function admitInArrivalOrder(
  transaction: Database,
  access: RoomAccess,
  at: Date,
): Promise<{ admitted: MembershipRow[]; waitingCount: number }> {
  const { id: roomId, mode } = access.room;
  const actorId = access.membership.userId;
  const occupancy = await membershipRepository.getOccupancy(transaction, roomId);
  const waitingIds = await membershipRepository.listWaitingUserIds(transaction, roomId);
  const admittedIds = waitingIds.filter((_userId, index) =>
    hasCapacity(access, addJoiningMembers(occupancy, mode, index + 1)),
  );
  if (admittedIds.length === 0) {
    return { admitted: [], waitingCount: waitingIds.length };
  }
  await insertLogEntries(
    transaction,
    admittedIds.map(targetId => ({ roomId, actorId, action: 'admit', targetId, at })),
  );
  return {
    admitted: await membershipRepository.updateMemberships(transaction, roomId, admittedIds, {
      status: 'active',
      // The room can have become a podium since they asked. Otherwise each keeps their role.
      role: mode === 'podium' ? 'listener' : undefined,
      joinedAt: at,
    }),
    waitingCount: waitingIds.length - admittedIds.length,
  };
}

export async function admitWaitingMembers(
  context: ServerContext,
  actorId: string,
  roomId: string,
): Promise<AdmissionResult> {
  const { admitted, waitingCount } = await runRoomTransaction(
    context,
    roomId,
    async transaction => {
      const access = await requirePermission(transaction, actorId, roomId, 'moderate');
      return admitInArrivalOrder(transaction, access, context.clock.now());
    },
  );
  admitted.forEach(membership => publishMembershipChange(context, membership));
  return { admittedCount: admitted.length, waitingCount };
}
