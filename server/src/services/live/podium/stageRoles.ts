import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import { findMembership, updateMembership } from '../../../repositories/memberships.js';
import { insertLogEntries } from '../../../repositories/moderationLog.js';
import { restoreAudienceRoles } from '../../../repositories/podiums.js';
import { countHands } from '../../../repositories/raisedHands.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { isOnStage, requirePermission } from '../../access/permissions.js';
import { publishMembershipChange } from '../../rooms/members.js';
import { requireRoleCapacity } from '../../rooms/occupancy.js';
import { runRoomTransaction } from '../../rooms/roomTransactions.js';
import { isInAudio } from './hands.js';

export async function inviteGuest(
  context: LiveContext,
  actorId: string,
  { roomId, targetId }: ClientEventOf<'hand.invite'>,
): Promise<void> {
  const guest = await runRoomTransaction(context, roomId, async transaction => {
    const access = await requirePermission(transaction, actorId, roomId, 'controlBroadcast');
    if (access.room.state !== 'live') {
      throw new ApiError('not_live', `Room ${roomId} has state "${access.room.state}"`);
    }
    const target = await findMembership(transaction, roomId, targetId);
    // The request is repeated, or another host made it first.
    if (target && isOnStage({ ...access, membership: target })) {
      return target;
    }
    const isRaised = (await countHands(transaction, roomId, targetId)) > 0;
    if (target?.status !== 'active' || !isRaised || !isInAudio(context, roomId, targetId)) {
      throw new ApiError('hand_unavailable', 'targetId must be in the audio with a raised hand');
    }
    await requireRoleCapacity(transaction, access, target.role);
    await insertLogEntries(transaction, [
      { roomId, actorId, action: 'role', targetId, role: 'guest', at: context.clock.now() },
    ]);
    return updateMembership(transaction, roomId, targetId, {
      role: 'guest',
      audienceRole: target.role,
    });
  });
  publishMembershipChange(context, guest);
}

export async function leaveStage(
  context: LiveContext,
  actorId: string,
  { roomId, targetId = actorId }: ClientEventOf<'stage.leave'>,
): Promise<void> {
  const isSelf = targetId === actorId;
  const membership = await runRoomTransaction(context, roomId, async transaction => {
    await requirePermission(transaction, actorId, roomId, isSelf ? 'view' : 'controlBroadcast');
    const target = await findMembership(transaction, roomId, targetId);
    if (target?.role !== 'presenter' && target?.role !== 'guest') {
      throw new ApiError('forbidden', 'Only a presenter or a guest can leave the stage');
    }
    const role = target.role === 'guest' ? target.audienceRole : 'listener';
    if (!isSelf) {
      await insertLogEntries(transaction, [
        { roomId, actorId, action: 'role', targetId, role, at: context.clock.now() },
      ]);
    }
    return updateMembership(transaction, roomId, targetId, { role });
  });
  publishMembershipChange(context, membership);
}

export async function returnGuestsToAudience(context: LiveContext, roomId: string): Promise<void> {
  const memberships = await runRoomTransaction(context, roomId, transaction =>
    restoreAudienceRoles(transaction, roomId),
  );
  memberships.forEach(membership => publishMembershipChange(context, membership));
}
