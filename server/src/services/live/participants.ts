import type { LiveContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import * as listenerRepository from '../../repositories/channelListeners.js';
import type { ClientEventOf } from '../../schemas/events.js';
import { createIceServers } from '../access/iceServers.js';
import { hasPermission, requirePermission } from '../access/permissions.js';
import { openLiveRoom, restartIdleTimer } from './base/openRooms.js';
import { publishRoomState } from './base/presence.js';
import { publishCallJoin } from './call/callEvents.js';
import { applyCallAccess, removeParticipant } from './call/callParticipants.js';
import {
  clearSendGrantTimeout,
  decideResumption,
  NO_SEND_GRANT,
  revokeSendGrant,
  startSendGrantTimeout,
} from './call/sendGrants.js';
import { admitToConference } from './conference/admission.js';
import { endIdleSession } from './idleSessions.js';
import { refreshHandQueue } from './podium/hands.js';
import { stopStills } from './podium/screenStills.js';
import { claimMediaRoom } from './userRooms.js';
import { endTurnOfPeer, endTurnOfUser } from './walkie/endTurn.js';
import { addFloorMember, reloadAccess } from './walkie/floorMembers.js';

/** Closes the user's media connection and ends their turn. Call it in the room's queue. */
export async function disconnectPeer(
  context: LiveContext,
  roomId: string,
  userId: string,
): Promise<void> {
  const liveRoom = context.liveRooms.rooms.get(roomId);
  if (liveRoom?.peers.delete(userId)) {
    context.relay.disconnectPeer({ roomId, userId });
    if (liveRoom.mode === 'podium') {
      refreshHandQueue(context, roomId);
      stopStills(context, liveRoom, userId);
    }
    if (liveRoom.mode !== 'walkie') {
      removeParticipant(context, liveRoom, userId);
      startSendGrantTimeout(context, liveRoom, userId);
    }
    restartIdleTimer(context, liveRoom);
    publishRoomState(context, roomId);
  }
  await endTurnOfPeer(context, roomId, userId);
}

function stopQueueingTurns(
  { liveRooms, relay }: LiveContext,
  roomId: string,
  userId: string,
): void {
  liveRooms.findWalkie(roomId)?.suspendedListenerIds.delete(userId);
  relay.clearPlaybackQueue({ roomId, userId });
}

/** Like `disconnectPeer`, and the user's phone is no longer woken for turns. */
async function removeListener(context: LiveContext, roomId: string, userId: string): Promise<void> {
  const call = context.liveRooms.findCall(roomId);
  const conference = call?.mode === 'conference' ? call : undefined;
  const wasInConference = conference?.peers.has(userId);
  await disconnectPeer(context, roomId, userId);
  stopQueueingTurns(context, roomId, userId);
  conference?.admissionLimits.delete(userId);
  call?.sendGrants.delete(userId);
  await listenerRepository.deleteListener(context.db, roomId, userId);
  publishRoomState(context, roomId);
  if (wasInConference) {
    await endIdleSession(context, roomId);
  }
}

export function leaveMedia(context: LiveContext, userId: string, roomId: string): Promise<void> {
  return context.liveRooms.queue.run(roomId, async () => {
    await endTurnOfUser(context, roomId, userId, 'released');
    await removeListener(context, roomId, userId);
  });
}

/** The user hears nothing and is not woken, but the room's turns still count as missed. */
export function pauseMedia(context: LiveContext, userId: string, roomId: string): Promise<void> {
  return context.liveRooms.queue.run(roomId, async () => {
    await endTurnOfUser(context, roomId, userId, 'released');
    await disconnectPeer(context, roomId, userId);
    stopQueueingTurns(context, roomId, userId);
    await listenerRepository.pauseListener(context.db, roomId, userId);
    publishRoomState(context, roomId);
  });
}

export async function joinMedia(
  context: LiveContext,
  userId: string,
  event: ClientEventOf<'media.join'>,
): Promise<void> {
  const { roomId, mode, offerId, offerSdp, previousPacketSpan } = event;
  const { db, hub, liveRooms, relay } = context;
  await claimMediaRoom(context, userId, event);

  await liveRooms.queue.run(roomId, async () => {
    const access = await requirePermission(db, userId, roomId, 'view');
    const { room } = access;
    if (mode && mode !== room.mode) {
      throw new ApiError('mode_changed', `Room ${roomId} has mode "${room.mode}", not "${mode}"`);
    }
    // A phone that reconnects resumes sending before it has loaded its rooms again.
    if (room.recordingStartedAt) {
      const recordingStartedAt = room.recordingStartedAt.toISOString();
      hub.sendToUser(userId, { type: 'recording.toggled', roomId, recordingStartedAt });
    }
    await disconnectPeer(context, roomId, userId);
    const liveRoom = openLiveRoom(context, room);
    if (liveRoom.mode === 'conference') {
      admitToConference(context, liveRoom, access, event);
    }
    const resumeDecision =
      liveRoom.mode === 'walkie'
        ? NO_SEND_GRANT
        : decideResumption(context, liveRoom, access, event);
    const answerSdp = await relay.connectPeer({ roomId, userId, offerSdp, previousPacketSpan });
    liveRoom.peers.set(userId, { offerId, isConnected: false });
    if (liveRoom.mode === 'walkie' && (event.isGated || event.keptRoomIds?.length)) {
      await relay.setPlaybackGate({ roomId, userId, gate: { isOpen: false } });
    }
    await applyCallAccess(context, access);
    hub.sendToUser(userId, {
      type: 'media.answer',
      roomId,
      offerId,
      answerSdp,
      iceServers: createIceServers(context, userId),
      ...resumeDecision,
    });
    if (liveRoom.mode === 'walkie') {
      await Promise.all([
        listenerRepository.upsertListener(db, roomId, userId),
        addFloorMember(context, liveRoom, access),
      ]);
    }
  });
}

export function markPeerConnected(context: LiveContext, roomId: string, userId: string): void {
  const liveRoom = context.liveRooms.rooms.get(roomId);
  const peer = liveRoom?.peers.get(userId);
  if (!liveRoom || !peer) {
    return;
  }
  peer.isConnected = true;
  publishRoomState(context, roomId);
  if (liveRoom.mode === 'walkie') {
    liveRoom.suspendedListenerIds.delete(userId);
  } else {
    clearSendGrantTimeout(liveRoom, userId);
    publishCallJoin(context, liveRoom, userId);
  }
  if (liveRoom.mode === 'podium') {
    refreshHandQueue(context, roomId);
  }
}

/** Makes a mute, role change, removal or ban act on the user's audio and video. */
export async function applyMembership(
  context: LiveContext,
  roomId: string,
  userId: string,
): Promise<void> {
  const access = await reloadAccess(context, roomId, userId);
  if (!access || !hasPermission(access, 'speak')) {
    revokeSendGrant(context, roomId, userId);
    await endTurnOfUser(context, roomId, userId, 'moderator');
  }
  if (!access || !hasPermission(access, 'view')) {
    await removeListener(context, roomId, userId);
  } else {
    await applyCallAccess(context, access);
  }
}
