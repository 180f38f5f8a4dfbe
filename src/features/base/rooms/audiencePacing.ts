import { type ListenerApi, listenToEvent } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
import { selectRoom } from './roomsSlice';

const MAX_SMALL_ROOM_MEMBER_COUNT = 100;
/** A whole audience then sends 250 requests per second. */
const SPREAD_MS_PER_MEMBER = 4;

/** Returns the room's member count if the user is one listener of a large audience, otherwise 0. */
export function selectLargeAudienceSize(state: RootState, roomId: string): number {
  const room = selectRoom(state, roomId);
  const isListener = room?.membership.role === 'listener';
  return isListener && room.memberCount > MAX_SMALL_ROOM_MEMBER_COUNT ? room.memberCount : 0;
}

/** Returns the period over which the user's audience spreads a request. It is 0 in a small room. */
export function selectRequestSpreadMs(state: RootState, roomId: string): number {
  return selectLargeAudienceSize(state, roomId) * SPREAD_MS_PER_MEMBER;
}

/** Waits a random time in a large audience, whose phones all react to the same event. */
export async function waitForRequestSlot(listenerApi: ListenerApi, roomId: string): Promise<void> {
  const spreadMs = selectRequestSpreadMs(listenerApi.getState(), roomId);
  if (spreadMs > 0) {
    await listenerApi.delay(Math.random() * spreadMs);
  }
}

/** Runs `refetch` after `waitForRequestSlot`. Events that arrive during the wait share that run. */
export function refetchOnEvent(
  startListening: StartListening,
  type: 'room.updated' | 'leaderboard.changed' | 'schedule.changed' | 'recording.changed',
  refetch: (roomId: string, listenerApi: ListenerApi) => unknown,
): void {
  const waitingRoomIds = new Set<string>();
  listenToEvent(startListening, type, async ({ roomId }, listenerApi) => {
    if (!waitingRoomIds.has(roomId)) {
      waitingRoomIds.add(roomId);
      await waitForRequestSlot(listenerApi, roomId);
      waitingRoomIds.delete(roomId);
      await refetch(roomId, listenerApi);
    }
  });
}
