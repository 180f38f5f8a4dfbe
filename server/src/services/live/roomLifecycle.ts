import type { ServerContext } from '../../context.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { deleteRoomListeners } from '../../repositories/channelListeners.js';
import { findRoom } from '../../repositories/rooms.js';
import type { LiveRoom } from './base/LiveRooms.js';
import { publishRoomState } from './base/presence.js';
import { syncRelayRecording } from './base/syncRelayRecording.js';
import { RESUME_TIMEOUT_MS } from './call/sendGrants.js';
import { endIdleSession } from './idleSessions.js';
import { endTurn } from './walkie/endTurn.js';

/** An empty room stays open for as long as the relay keeps its turns for replay. */
const IDLE_TIMEOUT_MS = 15 * 60_000;

/** Queues a task that no client waits for, such as the reaction to a timer or a relay event. */
export function queueRoomTask(
  context: ServerContext,
  roomId: string,
  task: () => Promise<void> | void,
): void {
  context.liveRooms.queue
    .run(roomId, task)
    .catch((error: unknown) =>
      context.logger.error({ err: error, roomId }, 'Live room task failed'),
    );
}

/** Ends the turn and every media connection. Clients that are still members join again. */
export async function closeLiveRoom(context: ServerContext, roomId: string): Promise<void> {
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
  publishRoomState(context, roomId);
}

export function restartIdleTimer(context: ServerContext, liveRoom: LiveRoom): void {
  const { roomId } = liveRoom;
  const scheduleTask = (delayMs: number, task: () => Promise<void>) =>
    context.clock.setTimer(() => queueRoomTask(context, roomId, task), delayMs);

  liveRoom.cancelIdleTimer?.();
  const cancelFunctions = [
    scheduleTask(RESUME_TIMEOUT_MS, () => endIdleSession(context, roomId)),
    scheduleTask(IDLE_TIMEOUT_MS, async () => {
      if (liveRoom.peers.size === 0 && !liveRoom.floor) {
        await closeLiveRoom(context, roomId);
      }
    }),
  ];
  liveRoom.cancelIdleTimer = () => cancelFunctions.forEach(cancelTimer => cancelTimer());
}

/** Returns the live room, and opens it in the relay if it is not open. */
export function openLiveRoom(
  context: ServerContext,
  { id: roomId, mode, replayEnabled }: RoomRow,
): LiveRoom {
  let liveRoom = context.liveRooms.rooms.get(roomId);
  if (!liveRoom) {
    liveRoom = {
      roomId,
      mode,
      peers: new Map(),
      participants: new Map(),
      sendGrants: new Map(),
      speakerIds: [],
      screenViewerIds: new Set(),
      admissionLimits: new Map(),
    };
    context.liveRooms.rooms.set(roomId, liveRoom);
    context.relay.configureRoom({ roomId, mode, replayEnabled });
    queueRoomTask(context, roomId, () => syncRelayRecording(context, roomId));
  }
  restartIdleTimer(context, liveRoom);
  return liveRoom;
}

/** Starts the idle timer of an empty room, which a restart or a lack of joins leaves without one. */
export function ensureIdleTimer(context: ServerContext, roomId: string): Promise<void> {
  return context.liveRooms.queue.run(roomId, async () => {
    const room = await findRoom(context.db, roomId);
    if (room && !context.liveRooms.rooms.get(roomId)?.peers.size) {
      openLiveRoom(context, room);
    }
  });
}

export async function applyRoomSettings(context: ServerContext, roomId: string): Promise<void> {
  const room = await findRoom(context.db, roomId);
  if (room && room.mode === context.liveRooms.rooms.get(roomId)?.mode) {
    context.relay.configureRoom({ roomId, mode: room.mode, replayEnabled: room.replayEnabled });
    await syncRelayRecording(context, roomId);
    return;
  }
  if (room?.mode !== 'walkie') {
    await deleteRoomListeners(context.db, roomId);
  }
  await closeLiveRoom(context, roomId);
}
