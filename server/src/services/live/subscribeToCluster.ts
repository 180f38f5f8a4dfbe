import type { LiveContext } from '../../context.js';
import { listOccupiedRoomIds } from '../../repositories/presence.js';
import { queueRoomTask } from './base/openRooms.js';
import { closeLiveRoom } from './roomLifecycle.js';

export function closeAllLiveRooms(context: LiveContext): void {
  for (const roomId of context.liveRooms.rooms.keys()) {
    queueRoomTask(context, roomId, () => closeLiveRoom(context, roomId));
  }
}

/** The stored counts include the listeners of an instance that has died. */
export function recountListeners({ coalescer, db, roomRouter }: LiveContext): void {
  coalescer.schedule('listenerRecount', 0, async () => {
    for (const roomId of await listOccupiedRoomIds(db)) {
      await roomRouter.runCommand('publishRoomState', roomId);
    }
  });
}

/** Keeps this instance's live rooms consistent with what happens on the others. */
export function subscribeToCluster(context: LiveContext): void {
  const { cluster, liveRooms, logger, roomRouter } = context;

  cluster.on('audibleRoomChanged', (userId, roomId) => {
    const previousRoomId = liveRooms.roomIdByUser.get(userId);
    if (previousRoomId && previousRoomId !== roomId) {
      liveRooms.roomIdByUser.delete(userId);
      roomRouter
        .runCommand('leaveAudio', previousRoomId, userId)
        .catch((error: unknown) =>
          logger.error({ err: error }, 'Leaving the previous room failed'),
        );
    }
  });

  // A lost message can be a ban or a disconnection. Joining again checks every permission anew.
  cluster.on('messagesLost', () => {
    closeAllLiveRooms(context);
    if (cluster.isConnected) {
      recountListeners(context);
    }
  });
}
