import { randomUUID } from 'node:crypto';

import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import type { RoomAccess } from '../../../repositories/rooms.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import type { LiveCall } from '../base/LiveRooms.js';
import { RESUME_TIMEOUT_MS } from '../base/openRooms.js';
import { sendPeerState } from '../base/peerState.js';
import { getSendPermissions, isCallParticipant } from './sendPermissions.js';

interface ResumeDecision {
  sendGrantId: string | null;
  canResume: boolean;
}

export const NO_SEND_GRANT: ResumeDecision = { sendGrantId: null, canResume: false };

/**
 * Decides whether the devices that a joining user has switched on may be sent. Throws `call_ended`
 * if the join would restart a finished conference. The user must have no peer in `liveRoom`.
 */
export function decideResumption(
  { clock }: LiveContext,
  liveRoom: LiveCall,
  access: RoomAccess,
  { sendGrantId, outageMs = 0 }: ClientEventOf<'media.join'>,
): ResumeDecision {
  const { userId } = access.membership;
  if (!isCallParticipant(access)) {
    liveRoom.sendGrants.delete(userId);
    return NO_SEND_GRANT;
  }

  const storedGrant = sendGrantId ? liveRoom.sendGrants.get(userId) : undefined;
  // Either side can notice an outage late, so both measurements count.
  const isExpired =
    outageMs > RESUME_TIMEOUT_MS || clock.now().getTime() >= (storedGrant?.expiresAtMs ?? Infinity);
  if (isExpired && liveRoom.mode === 'conference' && liveRoom.peers.size === 0) {
    throw new ApiError('call_ended', `The call in room ${liveRoom.roomId} has ended`);
  }

  const grant = storedGrant && !isExpired ? storedGrant : { id: randomUUID() };
  liveRoom.sendGrants.set(userId, grant);
  const isContinuous = !isExpired && (!sendGrantId || sendGrantId === grant.id);
  return { sendGrantId: grant.id, canResume: isContinuous && getSendPermissions(access).audio };
}

/** Starts the grant's timeout. A reconnection that fails does not extend it. */
export function startSendGrantTimeout(
  { clock }: LiveContext,
  liveRoom: LiveCall,
  userId: string,
): void {
  const grant = liveRoom.sendGrants.get(userId);
  if (grant) {
    grant.expiresAtMs ??= clock.now().getTime() + RESUME_TIMEOUT_MS;
  }
}

export function clearSendGrantTimeout(liveRoom: LiveCall, userId: string): void {
  delete liveRoom.sendGrants.get(userId)?.expiresAtMs;
}

export function expireSendGrants({ clock }: LiveContext, liveRoom: LiveCall): void {
  for (const grant of liveRoom.sendGrants.values()) {
    grant.expiresAtMs = clock.now().getTime();
  }
}

/** Keeps the user's devices off until they switch them on again, whether or not they are connected. */
export function revokeSendGrant(context: LiveContext, roomId: string, userId: string): void {
  const liveRoom = context.liveRooms.findCall(roomId);
  const grant = liveRoom?.sendGrants.get(userId);
  if (grant) {
    grant.id = randomUUID();
    sendPeerState(context, userId, 'sendGrant', {
      type: 'call.revoked',
      roomId,
      sendGrantId: grant.id,
    });
  }
  const participant = liveRoom?.participants.get(userId);
  if (participant?.microphoneState === 'on') {
    participant.microphoneState = 'revoked';
  }
}

export function revokeSendGrants(context: LiveContext, roomId: string): void {
  for (const userId of context.liveRooms.findCall(roomId)?.sendGrants.keys() ?? []) {
    revokeSendGrant(context, roomId, userId);
  }
}
