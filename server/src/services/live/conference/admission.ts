import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import type { RoomAccess } from '../../../repositories/rooms.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { requireModeInTier, TIER_LIMITS } from '../../access/tiers.js';
import type { LiveConference } from '../base/LiveRooms.js';
import { expireSendGrants } from '../call/sendGrants.js';

/** Throws unless the user, who has no peer in `liveRoom`, fits into the conference. */
export function admitToConference(
  context: LiveContext,
  liveRoom: LiveConference,
  { membership, ownerTier }: RoomAccess,
  { sendGrantId }: ClientEventOf<'media.join'>,
): void {
  const previousLimit = liveRoom.admissionLimits.get(membership.userId);
  if (previousLimit === undefined) {
    requireModeInTier(ownerTier, 'conference');
  }
  const limit = Math.max(TIER_LIMITS[ownerTier].maxConferenceParticipants, previousLimit ?? 0);
  if (liveRoom.peers.size >= limit) {
    throw new ApiError('call_full', `The conference allows ${limit} participants`);
  }
  liveRoom.admissionLimits.set(membership.userId, limit);
  // This join starts a new call, in which the devices of the previous one must not resume.
  if (!sendGrantId && liveRoom.peers.size === 0) {
    expireSendGrants(context, liveRoom);
  }
}
