/** A media connection's state is sent only when it changes, and NATS can lose that event. */
import type { LiveContext } from '../../../context.js';
import type { ServerEvent } from '../../../schemas/events.js';
import type { LiveRoom } from './LiveRooms.js';

type RoomEvent = Extract<ServerEvent, { roomId: string }>;

/** Replaces the event that `resendPeerState` sends for `key`. Repeating it must be harmless. */
export function storePeerState(
  { liveRooms }: LiveContext,
  userId: string,
  key: string,
  event: RoomEvent,
): void {
  const peer = liveRooms.rooms.get(event.roomId)?.peers.get(userId);
  if (peer) {
    (peer.stateEvents ??= new Map()).set(key, event);
  }
}

export function sendPeerState(
  context: LiveContext,
  userId: string,
  key: string,
  event: RoomEvent,
): void {
  storePeerState(context, userId, key, event);
  context.hub.sendToUser(userId, event);
}

export function resendPeerState({ hub }: LiveContext, { peers }: LiveRoom, userId: string): void {
  peers.get(userId)?.stateEvents?.forEach(event => hub.sendToUser(userId, event));
}
