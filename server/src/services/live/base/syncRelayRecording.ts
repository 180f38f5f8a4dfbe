import type { LiveContext } from '../../../context.js';
import { findActiveRecording } from '../../../repositories/recordings.js';
import { getPacketDirectory } from '../../files/recordingFiles.js';
import { getRecordingKey } from '../../recordings/recordingViews.js';

/** Makes the relay capture a live room while it has an active recording. Call it in its queue. */
export async function syncRelayRecording(context: LiveContext, roomId: string): Promise<void> {
  const { clock, db, liveRooms, relay, storage } = context;
  const liveRoom = liveRooms.rooms.get(roomId);
  if (!liveRoom) {
    return;
  }
  const recording = await findActiveRecording(db, roomId);
  if (recording?.id === liveRoom.recordingId) {
    return;
  }
  if (recording) {
    await relay.startRecording({
      roomId,
      directory: getPacketDirectory(storage, getRecordingKey(recording)),
      offsetMs: Math.max(0, clock.now().getTime() - recording.createdAt.getTime()),
    });
  } else {
    await relay.stopRecording(roomId);
  }
  liveRoom.recordingId = recording?.id;
}
