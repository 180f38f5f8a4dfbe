import type { LiveContext } from '../../context.js';
import { countListeners } from '../../repositories/channelListeners.js';
import { findRoom } from '../../repositories/rooms.js';
import { finishRecording } from '../recordings/capture.js';
import { expireSendGrants } from './call/sendGrants.js';

/** Ends the call and the recording of a room that everyone has left. Call it in the room's queue. */
export async function endIdleSession(context: LiveContext, roomId: string): Promise<void> {
  const liveRoom = context.liveRooms.rooms.get(roomId);
  if (!liveRoom || liveRoom.peers.size > 0) {
    return;
  }
  if (liveRoom.mode !== 'walkie') {
    expireSendGrants(context, liveRoom);
  }

  const room = await findRoom(context.db, roomId);
  // A podium that is on air has its own timeout, which also ends its recording.
  const isPodiumOnAir = room?.mode === 'podium' && room.state === 'live';
  if (!room?.recordingStartedAt || isPodiumOnAir) {
    return;
  }
  // A walkie listener who is suspended or has no signal has not left.
  if ((await countListeners(context.db, roomId)) === 0) {
    await finishRecording(context, roomId);
  }
}
