import { LRUCache } from 'lru-cache';

import type { LiveContext } from '../../../context.js';
import type { RoomRow } from '../../../db/tables/rooms.js';
import { hasReplay } from '../../access/permissions.js';
import type { LiveRoom } from './LiveRooms.js';
import { StillQueue } from './StillQueue.js';
import { syncRelayRecording } from './syncRelayRecording.js';

/** The longest outage after which devices resume, and for which an empty call lasts. */
export const RESUME_TIMEOUT_MS = 30_000;
/** An empty room stays open for as long as the relay keeps its turns for replay. */
const IDLE_TIMEOUT_MS = 15 * 60_000;
const RECENT_TURN_COUNT = 100;

/** Queues a task that no client waits for, such as the reaction to a timer or a relay event. */
export function queueRoomTask(
  context: LiveContext,
  roomId: string,
  task: () => Promise<void> | void,
): void {
  context.liveRooms.queue
    .run(roomId, task)
    .catch((error: unknown) =>
      context.logger.error({ err: error, roomId }, 'Live room task failed'),
    );
}

export function restartIdleTimer({ clock, liveRooms }: LiveContext, liveRoom: LiveRoom): void {
  const { events } = liveRooms;
  liveRoom.cancelIdleTimer?.();
  const cancelFunctions = [
    clock.setTimer(() => events.emit('resumeTimeoutElapsed', liveRoom), RESUME_TIMEOUT_MS),
    clock.setTimer(() => events.emit('idleTimeoutElapsed', liveRoom), IDLE_TIMEOUT_MS),
  ];
  liveRoom.cancelIdleTimer = () => cancelFunctions.forEach(cancelTimer => cancelTimer());
}

function createLiveRoom({ id: roomId, mode }: RoomRow): LiveRoom {
  const room = { roomId, peers: new Map() };
  if (mode === 'walkie') {
    return {
      ...room,
      mode,
      accessByUser: new Map(),
      suspendedListenerIds: new Set(),
      capturedSpeechEndsAtMs: new Map(),
      cooldownEndsAtMs: new Map(),
      speakersByTurn: new LRUCache({ max: RECENT_TURN_COUNT }),
    };
  }
  const call = { ...room, participants: new Map(), sendGrants: new Map(), speakerIds: [] };
  return mode === 'conference'
    ? { ...call, mode, admissionLimits: new Map() }
    : { ...call, mode, stillQueue: new StillQueue() };
}

/**
 * Returns the live room, and opens it in the relay if it is not open. After a change of
 * `room.mode`, it has the previous mode until `applyRoomSettings` closes it.
 */
export function openLiveRoom(context: LiveContext, room: RoomRow): LiveRoom {
  const { id: roomId, mode } = room;
  let liveRoom = context.liveRooms.rooms.get(roomId);
  if (!liveRoom) {
    liveRoom = createLiveRoom(room);
    context.liveRooms.rooms.set(roomId, liveRoom);
    context.relay.configureRoom({ roomId, mode, replayEnabled: hasReplay(room) });
    queueRoomTask(context, roomId, () => syncRelayRecording(context, roomId));
  }
  restartIdleTimer(context, liveRoom);
  return liveRoom;
}
