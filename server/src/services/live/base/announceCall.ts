import type { LiveContext } from '../../../context.js';
import { enqueueNotification } from '../../../repositories/notifications.js';

/**
 * Notifies the room of a conference call that has just started. Call it once the state `live` is
 * stored, because the outbox discards the notification in any other state.
 */
export async function announceCall(
  { clock, db, liveRooms }: LiveContext,
  roomId: string,
): Promise<void> {
  const liveRoom = liveRooms.findCall(roomId);
  if (liveRoom?.mode !== 'conference' || !liveRoom.callerId) {
    return;
  }
  await enqueueNotification(db, {
    kind: 'call_started',
    roomId,
    subjectId: roomId,
    authorId: liveRoom.callerId,
    createdAt: clock.now(),
  });
  liveRoom.callerId = undefined;
}
