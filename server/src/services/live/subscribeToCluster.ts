import { ACCESS_CHECK_INTERVAL_MS, RECOVERY_INTERVAL_MS } from '../../cluster/timeouts.js';
import type { LiveContext } from '../../context.js';
import { listOccupiedRoomIds } from '../../repositories/presence.js';
import type { LiveRoom } from './base/LiveRooms.js';
import { queueRoomTask } from './base/openRooms.js';
import { applyMembership } from './participants.js';
import { closeLiveRoom } from './roomLifecycle.js';
import { leaveReplacedRooms, releaseFloorRoom } from './userRooms.js';

export async function closeAllLiveRooms(context: LiveContext): Promise<void> {
  const { rooms, queue } = context.liveRooms;
  // A task that is already queued can open another room.
  do {
    for (const roomId of rooms.keys()) {
      queueRoomTask(context, roomId, () => closeLiveRoom(context, roomId));
    }
    await queue.waitUntilIdle();
  } while (rooms.size > 0);
}

/** The stored counts include the listeners of an instance that has died. */
export function recountListeners({ coalescer, db, logger, roomRouter }: LiveContext): void {
  coalescer.schedule('listenerRecount', 0, async () => {
    for (const roomId of await listOccupiedRoomIds(db)) {
      await roomRouter
        .runCommand('publishRoomState', roomId)
        .catch((error: unknown) => logger.warn({ err: error, roomId }, 'A recount failed'));
    }
  });
}

/** Returns the users who can send or receive the room's media, senders first. */
function listMediaUserIds(liveRoom: LiveRoom): Set<string> {
  const senderIds =
    liveRoom.mode === 'walkie'
      ? [
          liveRoom.floor?.speaker.id,
          ...liveRoom.accessByUser.keys(),
          ...liveRoom.suspendedListenerIds,
        ]
      : liveRoom.sendGrants.keys();
  return new Set([...senderIds, ...liveRoom.peers.keys()].filter(id => id !== undefined));
}

/** Applies the stored settings and memberships, since a change can have gone unannounced. */
async function reloadLiveRooms(context: LiveContext): Promise<void> {
  const { domainEvents, lease, liveRooms } = context;
  if (!lease.hasDatabase) {
    return;
  }
  const reloads = [...liveRooms.rooms].map(async ([roomId, liveRoom]) => {
    domainEvents.emitLocally('roomChanged', [roomId]);
    // One task for each user, so that a join does not wait for the whole room.
    for (const userId of listMediaUserIds(liveRoom)) {
      await liveRooms.queue.run(roomId, () => applyMembership(context, roomId, userId));
    }
  });
  await Promise.all(reloads);
}

function scheduleRecovery(context: LiveContext): void {
  context.coalescer.schedule('liveRoomRecovery', RECOVERY_INTERVAL_MS, () =>
    reloadLiveRooms(context).catch((error: unknown) => {
      scheduleRecovery(context);
      throw error;
    }),
  );
}

/** Keeps this instance's live rooms consistent with what happens on the others. */
export function subscribeToCluster(context: LiveContext): void {
  const { cluster, coalescer, lease, logger, peers } = context;

  cluster.on('audibleRoomChanged', (userId, roomId, keptRoomIds) => {
    leaveReplacedRooms(context, userId, roomId, keptRoomIds).catch((error: unknown) =>
      logger.error({ err: error }, 'Leaving the replaced rooms failed'),
    );
  });
  cluster.on('floorRoomChanged', (userId, roomId) => {
    releaseFloorRoom(context, userId, roomId).catch((error: unknown) =>
      logger.error({ err: error }, 'Ending the turn in the previous room failed'),
    );
  });

  peers.on('messagesLost', () => {
    scheduleRecovery(context);
    if (lease.hasDatabase) {
      recountListeners(context);
    }
  });
  peers.on('peerUnreachable', () =>
    coalescer.schedule('liveRoomAccess', ACCESS_CHECK_INTERVAL_MS, () => reloadLiveRooms(context)),
  );
}
