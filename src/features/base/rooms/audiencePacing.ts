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

/** Waits a random time in a large audience, whose phones all react to the same event. */
export async function waitForRequestSlot(listenerApi: ListenerApi, roomId: string): Promise<void> {
  const audienceSize = selectLargeAudienceSize(listenerApi.getState(), roomId);
  if (audienceSize > 0) {
    await listenerApi.delay(Math.random() * audienceSize * SPREAD_MS_PER_MEMBER);
  }
}

/** Runs `refetch` after `waitForRequestSlot`. Events that arrive during the wait share that run. */
export function refetchOnEvent(
  startListening: StartListening,
  type: 'room.updated' | 'leaderboard.changed' | 'schedule.changed',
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
