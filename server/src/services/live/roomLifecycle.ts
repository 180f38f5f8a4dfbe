import type { LiveContext } from '../../context.js';
import { deleteRoomListeners } from '../../repositories/channelListeners.js';
import { findRoom } from '../../repositories/rooms.js';
import { hasReplay } from '../access/permissions.js';
import type { LiveRoom } from './base/LiveRooms.js';
import { openLiveRoom } from './base/openRooms.js';
import { publishRoomState } from './base/presence.js';
import { syncRelayRecording } from './base/syncRelayRecording.js';
import { endTurn } from './walkie/endTurn.js';

/** Ends the turn and every media connection. Clients that are still members join again. */
export function closeLiveRoom(context: LiveContext, roomId: string): Promise<void> {
  return context.liveRooms.floorQueue.run(roomId, async () => {
    const liveRoom = context.liveRooms.rooms.get(roomId);
    if (!liveRoom) {
      return;
    }
    await endTurn(context, roomId, 'disconnected');
    liveRoom.cancelIdleTimer?.();
    context.liveRooms.rooms.delete(roomId);
    context.relay.closeRoom(roomId);
    for (const [userId, { offerId }] of liveRoom.peers) {
      context.hub.sendToUser(userId, { type: 'media.closed', roomId, offerId });
    }
    if (liveRoom.mode === 'walkie') {
      context.hub.sendToUsers(liveRoom.suspendedListenerIds, { type: 'media.closed', roomId });
    }
    publishRoomState(context, roomId);
  });
}

export async function closeIdleRoom(context: LiveContext, liveRoom: LiveRoom): Promise<void> {
  const isInUse =
    liveRoom.mode === 'walkie' &&
    (liveRoom.floor !== undefined || liveRoom.suspendedListenerIds.size > 0);
  if (liveRoom.peers.size === 0 && !isInUse) {
    await closeLiveRoom(context, liveRoom.roomId);
  }
}

/** Starts the idle timer of an empty room, which a restart or a lack of joins leaves without one. */
export function ensureIdleTimer(context: LiveContext, roomId: string): Promise<void> {
  return context.liveRooms.queue.run(roomId, async () => {
    const room = await findRoom(context.db, roomId);
    if (room && !context.liveRooms.rooms.get(roomId)?.peers.size) {
      openLiveRoom(context, room);
    }
  });
}

export async function applyRoomSettings(context: LiveContext, roomId: string): Promise<void> {
  const room = await findRoom(context.db, roomId);
  if (room && room.mode === context.liveRooms.rooms.get(roomId)?.mode) {
    for (const access of context.liveRooms.findWalkie(roomId)?.accessByUser.values() ?? []) {
      access.room = room;
    }
    context.relay.configureRoom({ roomId, mode: room.mode, replayEnabled: hasReplay(room) });
    await syncRelayRecording(context, roomId);
    return;
  }
  if (room?.mode !== 'walkie') {
    await deleteRoomListeners(context.db, roomId);
  }
  await closeLiveRoom(context, roomId);
}
