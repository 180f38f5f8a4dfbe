import type { LiveContext } from '../../../context.js';
import {
  listWakeableListeners,
  type WakeableListener,
} from '../../../repositories/channelListeners.js';
import { updateListenerCount } from '../../../repositories/presence.js';
import type { ServerEventOf } from '../../../schemas/events.js';
import type { OpenTurn } from '../../../schemas/turns.js';
import { announceCall } from './announceCall.js';
import type { Floor, LiveRoom } from './LiveRooms.js';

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
  liveRooms.findWalkie(roomId)?.suspendedListenerIds.forEach(userId => listenerIds.add(userId));
  for (const [userId, peer] of liveRooms.rooms.get(roomId)?.peers ?? []) {
    if (peer.isConnected) {
      listenerIds.add(userId);
    }
  }
  return [...listenerIds];
}

function createStateEvent(
  { clock, liveRooms }: LiveContext,
  roomId: string,
  state: ServerEventOf<'room.state'>['state'],
  listenerIds: string[],
): ServerEventOf<'room.state'> {
  const floor = liveRooms.findWalkie(roomId)?.floor;
  return {
    type: 'room.state',
    roomId,
    state,
    listenerCount: listenerIds.length,
    listenerIds: liveRooms.findPodium(roomId) ? [] : listenerIds,
    turn: floor ? toOpenTurn(floor, clock.now()) : null,
  };
}

function setPublishedListeners(
  { liveRooms }: LiveContext,
  roomId: string,
  listenerIds: string[] | undefined,
): void {
  const liveRoom = liveRooms.rooms.get(roomId);
  if (liveRoom) {
    liveRoom.publishedListenerIds = listenerIds;
  }
}

async function sendRoomState(context: LiveContext, roomId: string): Promise<void> {
  setPublishedListeners(context, roomId, undefined);
  const userIds = await listListenerIds(context, roomId);
  const stageParticipants = context.liveRooms.findPodium(roomId)?.participants;
  const listenerIds = userIds.filter(userId => !stageParticipants?.has(userId));
  const { instanceId } = context.lease;
  const state = await updateListenerCount(context.db, roomId, listenerIds.length, instanceId);
  if (state) {
    setPublishedListeners(context, roomId, listenerIds);
    // Created after the last await, so that it never contradicts an earlier turn event.
    context.hub.sendToRoom(roomId, createStateEvent(context, roomId, state, listenerIds));
  }
  if (state === 'live') {
    await announceCall(context, roomId);
  }
}

/** Stores the room's listener count and sends `room.state` to its members. Coalesced. */
export function publishRoomState(context: LiveContext, roomId: string): void {
  const isPodium = context.liveRooms.rooms.get(roomId)?.mode === 'podium';
  const intervalMs = isPodium ? PODIUM_STATE_EVENT_INTERVAL_MS : STATE_EVENT_INTERVAL_MS;
  context.coalescer.schedule(`roomState:${roomId}`, intervalMs, () =>
    sendRoomState(context, roomId),
  );
}

/** For a member who has connected. Only the database has the state of a podium. */
export function resendRoomState(context: LiveContext, liveRoom: LiveRoom, userId: string): void {
  const { roomId, mode, publishedListenerIds: listenerIds } = liveRoom;
  if (listenerIds && mode !== 'podium') {
    const state = listenerIds.length > 0 ? 'live' : 'idle';
    context.hub.sendToUser(userId, createStateEvent(context, roomId, state, listenerIds));
  } else {
    publishRoomState(context, roomId);
  }
}
