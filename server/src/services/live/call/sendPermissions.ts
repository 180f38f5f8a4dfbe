import type { LiveContext } from '../../../context.js';
import type { SendPermissions } from '../../../relay/MediaRelay.js';
import { findRoomAccess, type RoomAccess } from '../../../repositories/rooms.js';
import { hasPermission, isOnStage, listSendStates } from '../../access/permissions.js';

/** Everyone in a conference, and those on the stage of a podium. */
export function isCallParticipant(access: RoomAccess): boolean {
  return access.room.mode === 'conference' || isOnStage(access);
}

/** What a member may send in a conference or podium room. */
export function getSendPermissions(access: RoomAccess): SendPermissions {
  const canSend = listSendStates(access).includes(access.room.state);
  const isConference = access.room.mode === 'conference';
  return {
    audio: canSend,
    screen: canSend && (isConference || hasPermission(access, 'present')),
    camera: canSend && isConference,
  };
}

export function applySendPermissions({ liveRooms, relay }: LiveContext, access: RoomAccess): void {
  const { roomId, userId } = access.membership;
  const permissions = getSendPermissions(access);
  const participant = liveRooms.findCall(roomId)?.participants.get(userId);
  const audio = permissions.audio && participant?.microphoneState !== 'revoked';
  relay.setSendPermissions({ roomId, userId, ...permissions, audio });
}

/** Applies `getSendPermissions` again to every participant. Call it in the room's queue. */
export async function refreshSendPermissions(context: LiveContext, roomId: string): Promise<void> {
  for (const userId of context.liveRooms.findCall(roomId)?.participants.keys() ?? []) {
    const access = await findRoomAccess(context.db, userId, roomId);
    if (access) {
      applySendPermissions(context, access);
    }
  }
}
