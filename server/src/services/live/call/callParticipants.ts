import type { ServerContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import { findRoomAccess, type RoomAccess } from '../../../repositories/rooms.js';
import { findProfiles } from '../../../repositories/users.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { requireModeInTier, TIER_LIMITS } from '../../access/tiers.js';
import type { LiveParticipant, LiveRoom } from '../base/LiveRooms.js';
import { publishCallState } from './callEvents.js';
import { applySendPermissions, isCallParticipant } from './sendPermissions.js';

/** Throws unless the user, who has no peer in `liveRoom`, fits into the conference. */
export function admitToConference(liveRoom: LiveRoom, { membership, ownerTier }: RoomAccess): void {
  const previousLimit = liveRoom.admissionLimits.get(membership.userId);
  if (previousLimit === undefined) {
    requireModeInTier(ownerTier, 'conference');
  }
  const limit = Math.max(TIER_LIMITS[ownerTier].maxConferenceParticipants, previousLimit ?? 0);
  if (liveRoom.peers.size >= limit) {
    throw new ApiError('call_full', `The conference allows ${limit} participants`);
  }
  liveRoom.admissionLimits.set(membership.userId, limit);
}

export function removeParticipant(
  context: ServerContext,
  liveRoom: LiveRoom,
  userId: string,
): void {
  if (liveRoom.participants.delete(userId)) {
    publishCallState(context, liveRoom, 'participants');
  }
}

/** Makes the relay and the participant list follow a membership. Call it in the room's queue. */
export async function applyCallAccess(context: ServerContext, access: RoomAccess): Promise<void> {
  const { roomId, userId, role, mutedByHost } = access.membership;
  const liveRoom = context.liveRooms.rooms.get(roomId);
  if (!liveRoom?.peers.has(userId) || liveRoom.mode === 'walkie') {
    return;
  }
  applySendPermissions(context, access);

  const [profile] = isCallParticipant(access) ? await findProfiles(context.db, [userId]) : [];
  if (!profile) {
    removeParticipant(context, liveRoom, userId);
    return;
  }
  liveRoom.participants.set(userId, {
    microphoneState: 'off',
    hasWeakDownlink: false,
    uplinks: new Map(),
    ...liveRoom.participants.get(userId),
    profile,
    role,
    isMutedByHost: mutedByHost,
  });
  publishCallState(context, liveRoom, 'participants');
}

/** Applies `update` and publishes the result. Does nothing if the user is not a participant. */
export function updateParticipant(
  context: ServerContext,
  { roomId, userId }: { roomId: string; userId: string },
  update: (participant: LiveParticipant) => void,
): void {
  const liveRoom = context.liveRooms.rooms.get(roomId);
  const participant = liveRoom?.participants.get(userId);
  if (liveRoom && participant) {
    update(participant);
    publishCallState(context, liveRoom, 'participants');
  }
}

export async function setMicrophoneState(
  context: ServerContext,
  userId: string,
  { roomId, isOn }: ClientEventOf<'call.microphone'>,
): Promise<void> {
  const { db, liveRooms } = context;
  const previousState = liveRooms.rooms.get(roomId)?.participants.get(userId)?.microphoneState;
  updateParticipant(context, { roomId, userId }, participant => {
    participant.microphoneState = isOn ? 'on' : 'off';
  });
  if (previousState === 'revoked') {
    await liveRooms.queue.run(roomId, async () => {
      const access = await findRoomAccess(db, userId, roomId);
      if (access) {
        applySendPermissions(context, access);
      }
    });
  }
}
