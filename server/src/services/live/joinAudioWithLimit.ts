import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { ClientEventOf } from '../../schemas/events.js';
import { joinAudio } from './participants.js';

/** About one second of work. The app abandons an offer after 12 s. */
export const MAX_PENDING_JOIN_COUNT = 100;

/**
 * Refuses listeners while the room has a backlog of joins, and the app retries. An unlimited queue
 * would answer only offers that have been abandoned. An offer with a microphone is never refused.
 */
export async function joinAudioWithLimit(
  context: ServerContext,
  userId: string,
  event: ClientEventOf<'media.join'>,
): Promise<void> {
  const { pendingJoinsByRoom } = context.liveRooms;
  const { roomId, offerSdp } = event;
  const pendingJoins = pendingJoinsByRoom.get(roomId) ?? new Set();
  if (pendingJoins.size >= MAX_PENDING_JOIN_COUNT && !offerSdp.includes('a=sendrecv')) {
    throw new ApiError('rate_limited', `Room ${roomId} has ${pendingJoins.size} pending joins`);
  }
  pendingJoinsByRoom.set(roomId, pendingJoins.add(event));
  try {
    await joinAudio(context, userId, event);
  } finally {
    pendingJoins.delete(event);
    if (pendingJoins.size === 0) {
      pendingJoinsByRoom.delete(roomId);
    }
  }
}
