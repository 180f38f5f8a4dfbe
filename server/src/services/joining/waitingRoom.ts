import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import * as membershipRepository from '../../repositories/memberships.js';
import type { Occupancy } from '../../repositories/memberships.js';
import { insertLogEntries } from '../../repositories/moderationLog.js';
import { type OwnedRoom } from '../../repositories/rooms.js';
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

/** Admits the waiting people in order of arrival until the room is full. */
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
      const { mode } = access.room;
      const occupancy = await membershipRepository.getOccupancy(transaction, roomId);
      const waitingIds = await membershipRepository.listWaitingUserIds(transaction, roomId);
      const admittedIds = waitingIds.filter((_userId, index) =>
        hasCapacity(access, addJoiningMembers(occupancy, mode, index + 1)),
      );
      if (admittedIds.length === 0) {
        return { admitted: [], waitingCount: waitingIds.length };
      }
      const at = context.clock.now();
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
    },
  );
  admitted.forEach(membership => publishMembershipChange(context, membership));
  return { admittedCount: admitted.length, waitingCount };
}
