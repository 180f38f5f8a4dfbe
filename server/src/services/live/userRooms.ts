import type { LiveContext } from '../../context.js';
import { listUserListeners } from '../../repositories/channelListeners.js';
import type { ClientEventOf } from '../../schemas/events.js';
import { endTurnOfUser } from './walkie/endTurn.js';

/**
 * Leaves the rooms of this instance that the user's join of `joinedRoomId` replaces: every call,
 * and every walkie room outside `keptRoomIds`.
 */
export async function leaveReplacedRooms(
  { liveRooms, roomRouter }: LiveContext,
  userId: string,
  joinedRoomId: string,
  keptRoomIds: string[],
): Promise<void> {
  const roomIds = liveRooms.roomIdsByUser.get(userId) ?? new Set();
  const replacedRoomIds = [...roomIds].filter(
    roomId =>
      roomId !== joinedRoomId && (!keptRoomIds.includes(roomId) || liveRooms.findCall(roomId)),
  );
  replacedRoomIds.forEach(roomId => roomIds.delete(roomId));
  await Promise.all(
    replacedRoomIds.map(roomId => roomRouter.runCommand('leaveAudio', roomId, userId)),
  );
}

/** Makes the closing of the user's socket remove them from the room. */
export function addSocketRoom({ liveRooms }: LiveContext, userId: string, roomId: string): void {
  const roomIds = liveRooms.roomIdsByUser.get(userId) ?? new Set();
  liveRooms.roomIdsByUser.set(userId, roomIds.add(roomId));
}

/** Makes the joined room and `keptRoomIds` the user's only rooms, on every instance. */
export async function claimMediaRoom(
  context: LiveContext,
  userId: string,
  { roomId, mode, keptRoomIds = [] }: ClientEventOf<'media.join'>,
): Promise<void> {
  const { cluster, db, roomRouter } = context;
  addSocketRoom(context, userId, roomId);
  cluster.publishToPeers('audibleRoomChanged', userId, roomId, keptRoomIds);
  await leaveReplacedRooms(context, userId, roomId, keptRoomIds);

  // The stored rooms include those of an earlier socket.
  const listeners = await listUserListeners(db, userId);
  for (const listener of listeners.filter(other => other.roomId !== roomId)) {
    if (!keptRoomIds.includes(listener.roomId)) {
      await roomRouter.runCommand('leaveAudio', listener.roomId, userId);
    } else if (mode !== 'walkie' && !listener.isPaused) {
      await roomRouter.runCommand('pauseAudio', listener.roomId, userId);
    }
  }
}

export async function leaveListenedRooms(
  { db, roomRouter }: LiveContext,
  userId: string,
): Promise<void> {
  const listeners = await listUserListeners(db, userId);
  await Promise.all(
    listeners.map(({ roomId }) => roomRouter.runCommand('leaveAudio', roomId, userId)),
  );
}

/** Ends the turn that the user can have open on this instance, unless it is in `keptRoomId`. */
export async function releaseFloorRoom(
  context: LiveContext,
  userId: string,
  keptRoomId: string,
): Promise<void> {
  const { floorRoomIdByUser } = context.liveRooms;
  const roomId = floorRoomIdByUser.get(userId);
  if (roomId && roomId !== keptRoomId) {
    floorRoomIdByUser.delete(userId);
    await endTurnOfUser(context, roomId, userId, 'released');
  }
}

/** Makes `roomId` the one room in which the user can hold the floor, on every instance. */
export async function claimFloorRoom(
  context: LiveContext,
  userId: string,
  roomId: string,
): Promise<void> {
  const { floorRoomIdByUser } = context.liveRooms;
  if (floorRoomIdByUser.get(userId) !== roomId) {
    const release = releaseFloorRoom(context, userId, roomId);
    floorRoomIdByUser.set(userId, roomId);
    context.cluster.publishToPeers('floorRoomChanged', userId, roomId);
    await release;
  }
}
