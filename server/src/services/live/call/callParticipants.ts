import type { LiveContext } from '../../../context.js';
import { findRoomAccess, type RoomAccess } from '../../../repositories/rooms.js';
import { findProfiles } from '../../../repositories/users.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import type { LiveParticipant, LiveCall } from '../base/LiveRooms.js';
import { publishCallState } from './callEvents.js';
import { applySendPermissions, isCallParticipant } from './sendPermissions.js';

export function removeParticipant(context: LiveContext, liveRoom: LiveCall, userId: string): void {
  if (liveRoom.participants.delete(userId)) {
    publishCallState(context, liveRoom, 'participants');
  }
}

/** Makes the relay and the participant list follow a membership. Call it in the room's queue. */
export async function applyCallAccess(context: LiveContext, access: RoomAccess): Promise<void> {
  const { roomId, userId, role, mutedByHost } = access.membership;
  const liveRoom = context.liveRooms.findCall(roomId);
  if (!liveRoom?.peers.has(userId)) {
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
  context: LiveContext,
  { roomId, userId }: { roomId: string; userId: string },
  update: (participant: LiveParticipant) => void,
): void {
  const liveRoom = context.liveRooms.findCall(roomId);
  const participant = liveRoom?.participants.get(userId);
  if (liveRoom && participant) {
    update(participant);
    publishCallState(context, liveRoom, 'participants');
  }
}

export async function setMicrophoneState(
  context: LiveContext,
  userId: string,
  { roomId, isOn }: ClientEventOf<'call.microphone'>,
): Promise<void> {
  const { db, liveRooms } = context;
  const previousState = liveRooms.findCall(roomId)?.participants.get(userId)?.microphoneState;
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
