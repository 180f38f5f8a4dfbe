import type { LiveContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { listUserListeners } from '../../repositories/channelListeners.js';
import type { ClientEventOf } from '../../schemas/events.js';
import { requirePermission } from '../access/permissions.js';
import { openLiveRoom, restartIdleTimer } from './base/openRooms.js';
import { publishRoomState } from './base/presence.js';
import { disconnectPeer } from './participants.js';
import { addSocketRoom } from './userRooms.js';

/** Requires an earlier join, which limits the number of rooms that one user can keep open. */
async function addSuspendedListener(
  context: LiveContext,
  roomId: string,
  userId: string,
): Promise<void> {
  const [{ room }, listeners] = await Promise.all([
    requirePermission(context.db, userId, roomId, 'view'),
    listUserListeners(context.db, userId),
  ]);
  const isListener = listeners.some(listener => listener.roomId === roomId && !listener.isPaused);
  const liveRoom = isListener ? openLiveRoom(context, room) : undefined;
  if (liveRoom?.mode !== 'walkie') {
    throw new ApiError('not_found', `The user does not listen to walkie room ${roomId}`);
  }
  liveRoom.suspendedListenerIds.add(userId);
  publishRoomState(context, roomId);
}

/** Call it in the room's queue, when the user's socket has closed. */
export function removeSuspendedListener(
  context: LiveContext,
  roomId: string,
  userId: string,
): void {
  const liveRoom = context.liveRooms.findWalkie(roomId);
  if (liveRoom?.suspendedListenerIds.delete(userId)) {
    restartIdleTimer(context, liveRoom);
    publishRoomState(context, roomId);
  }
}

export function suspendMedia(
  context: LiveContext,
  userId: string,
  { roomId, keepsSocket }: ClientEventOf<'media.suspend'>,
): Promise<void> {
  if (keepsSocket) {
    addSocketRoom(context, userId, roomId);
  }
  return context.liveRooms.queue.run(roomId, async () => {
    if (keepsSocket) {
      await addSuspendedListener(context, roomId, userId);
    }
    await disconnectPeer(context, roomId, userId);
  });
}
