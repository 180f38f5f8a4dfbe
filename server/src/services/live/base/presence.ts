import type { LiveContext } from '../../../context.js';
import {
  listWakeableListeners,
  type WakeableListener,
} from '../../../repositories/channelListeners.js';
import { updateListenerCount } from '../../../repositories/presence.js';
import type { ServerEventOf } from '../../../schemas/events.js';
import type { OpenTurn } from '../../../schemas/turns.js';
import type { Floor } from './LiveRooms.js';

const STATE_EVENT_INTERVAL_MS = 200;
const PODIUM_STATE_EVENT_INTERVAL_MS = 2000;

export function toOpenTurn(
  { turnId, speaker, startedAt, limitMs, isEmergency }: Floor,
  now: Date,
): OpenTurn {
  const remainingMs = Math.max(0, startedAt.getTime() + limitMs - now.getTime());
  return {
    turnId,
    speakerId: speaker.id,
    speaker,
    startedAt: startedAt.toISOString(),
    limitMs,
    remainingMs,
    isEmergency,
  };
}

/** Also keeps the result in the live room, for the next grant. */
export async function loadWakeableListeners(
  { db, liveRooms }: Pick<LiveContext, 'db' | 'liveRooms'>,
  roomId: string,
): Promise<WakeableListener[]> {
  const listeners = await listWakeableListeners(db, roomId);
  const liveRoom = liveRooms.findWalkie(roomId);
  if (liveRoom) {
    liveRoom.wakeableListeners = listeners;
  }
  return listeners;
}

/** Returns the users who hear the room: those connected, and those whom a turn wakes. */
export async function listListenerIds(
  { db, liveRooms }: Pick<LiveContext, 'db' | 'liveRooms'>,
  roomId: string,
): Promise<string[]> {
  const wakeableListeners = await loadWakeableListeners({ db, liveRooms }, roomId);
  const listenerIds = new Set(wakeableListeners.map(listener => listener.userId));
  liveRooms.findWalkie(roomId)?.suspendedUserIds.forEach(userId => listenerIds.add(userId));
  for (const [userId, peer] of liveRooms.rooms.get(roomId)?.peers ?? []) {
    if (peer.isConnected) {
      listenerIds.add(userId);
    }
  }
  return [...listenerIds];
}

async function sendRoomState(context: LiveContext, roomId: string): Promise<void> {
  const listenerIds = await listListenerIds(context, roomId);
  const { instanceId } = context.lease;
  const state = await updateListenerCount(context.db, roomId, listenerIds.length, instanceId);
  if (!state) {
    return;
  }
  // Read after the last await, so that this event never contradicts an earlier turn event.
  const liveRoom = context.liveRooms.rooms.get(roomId);
  const floor = liveRoom?.mode === 'walkie' ? liveRoom.floor : undefined;
  const event: ServerEventOf<'room.state'> = {
    type: 'room.state',
    roomId,
    state,
    listenerCount: listenerIds.length,
    listenerIds: liveRoom?.mode === 'podium' ? [] : listenerIds,
    turn: floor ? toOpenTurn(floor, context.clock.now()) : null,
  };
  context.hub.sendToRoom(roomId, event);
}

/** Stores the room's listener count and sends `room.state` to its members. Coalesced. */
export function publishRoomState(context: LiveContext, roomId: string): void {
  const isPodium = context.liveRooms.rooms.get(roomId)?.mode === 'podium';
  const intervalMs = isPodium ? PODIUM_STATE_EVENT_INTERVAL_MS : STATE_EVENT_INTERVAL_MS;
  context.coalescer.schedule(`roomState:${roomId}`, intervalMs, () =>
    sendRoomState(context, roomId),
  );
}
