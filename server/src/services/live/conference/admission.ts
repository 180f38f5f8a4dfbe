import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import type { RoomAccess } from '../../../repositories/rooms.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { requireModeInTier, TIER_LIMITS } from '../../access/tiers.js';
import type { LiveConference } from '../base/LiveRooms.js';
import { expireSendGrants } from '../call/sendGrants.js';

/** Counts the other users who are in the call, or who dropped out of it and can still resume. */
function countOtherParticipants(
  { clock }: LiveContext,
  { peers, sendGrants }: LiveConference,
  userId: string,
): number {
  const reconnectingIds = [...sendGrants]
    .filter(([id, { expiresAtMs = 0 }]) => id !== userId && expiresAtMs > clock.now().getTime())
    .map(([id]) => id);
  return new Set([...peers.keys(), ...reconnectingIds]).size;
}

/** Throws unless the user, who has no peer in `liveRoom`, fits into the conference. */
export function admitToConference(
  context: LiveContext,
  liveRoom: LiveConference,
  { membership, ownerTier }: RoomAccess,
  { sendGrantId, requiresActiveCall }: ClientEventOf<'media.join'>,
): void {
  const isNewCall = !sendGrantId && liveRoom.peers.size === 0;
  if (isNewCall && requiresActiveCall) {
    throw new ApiError('call_ended', `The call in room ${liveRoom.roomId} has ended`);
  }
  const previousLimit = liveRoom.admissionLimits.get(membership.userId);
  if (previousLimit === undefined) {
    requireModeInTier(ownerTier, 'conference');
  }
  const limit = Math.max(TIER_LIMITS[ownerTier].maxConferenceParticipants, previousLimit ?? 0);
  if (countOtherParticipants(context, liveRoom, membership.userId) >= limit) {
    throw new ApiError('call_full', `The conference allows ${limit} participants`);
  }
  liveRoom.admissionLimits.set(membership.userId, limit);
  if (isNewCall) {
    liveRoom.callerId = membership.userId;
    // The devices of the previous call must not resume in this one.
    expireSendGrants(context, liveRoom);
  }
}
