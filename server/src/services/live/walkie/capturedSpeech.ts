import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import { PCM_BYTES_PER_MS } from '../../../relay/walkie/pcmFormat.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { endTurn } from './endTurn.js';

/** The app holds speech for at most 15 s before its grant. */
const MAX_BACKLOG_MS = 20_000;

/** Adds a chunk to the user's captured turn. A chunk of any other turn is ignored. */
export function appendCapturedSpeech(
  context: LiveContext,
  userId: string,
  { roomId, turnId, pcmBase64 }: ClientEventOf<'turn.audio'>,
): Promise<void> {
  const { clock, liveRooms, relay } = context;
  return liveRooms.floorQueue.run(roomId, async () => {
    const liveRoom = liveRooms.findWalkie(roomId);
    const floor = liveRoom?.floor?.turnId === turnId ? liveRoom.floor : undefined;
    if (!liveRoom || floor?.speaker.id !== userId || floor.capturedMs === undefined) {
      return;
    }
    const remainingBytes = (floor.limitMs - floor.capturedMs) * PCM_BYTES_PER_MS;
    const pcm = Buffer.from(pcmBase64, 'base64').subarray(0, remainingBytes);
    const durationMs = pcm.length / PCM_BYTES_PER_MS;

    // Counted across turns, so that no series of them puts the listeners further behind.
    const nowMs = clock.now().getTime();
    const endsAtMs = Math.max(nowMs, liveRoom.capturedSpeechEndsAtMs.get(userId) ?? 0) + durationMs;
    if (endsAtMs - nowMs > MAX_BACKLOG_MS) {
      throw new ApiError('rate_limited', `Speech is over ${MAX_BACKLOG_MS} ms ahead of real time`);
    }
    liveRoom.capturedSpeechEndsAtMs.set(userId, endsAtMs);

    floor.capturedMs += durationMs;
    relay.appendTurnPcm({ roomId, turnId, pcm });
    if (floor.capturedMs >= floor.limitMs) {
      await endTurn(context, roomId, floor.limitReason);
    }
  });
}
