import type { LiveContext } from '../../../context.js';
import type { MembershipRow } from '../../../db/tables/rooms.js';
import { ApiError } from '../../../errors.js';
import type { CompletedTurn, ReplaySource } from '../../../relay/MediaRelay.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { requirePermission } from '../../access/permissions.js';
import { getReplayFilePath } from '../../files/replayFiles.js';
import { storeReplayTurn } from '../../replay/storeReplayTurn.js';
import { listPlayableTurns } from '../../replay/timeline.js';

/** Runs in the background, behind the write of the turn's own row. */
export function queueReplayTurn(context: LiveContext, turn: CompletedTurn): void {
  const { liveRooms, logger, relay } = context;
  const { roomId, turnId } = turn;
  liveRooms.writeQueue
    .run(roomId, async () => {
      if (!(await storeReplayTurn(context, turn))) {
        relay.discardReplayTurns({ roomId, turnIds: [turnId] });
      }
    })
    .catch((error: unknown) =>
      logger.error({ err: error, turnId }, 'A turn was not stored for Replay'),
    );
}

/** Returns those of `turnIds` that the member can replay, oldest first. */
export async function listReplaySources(
  context: LiveContext,
  membership: MembershipRow,
  turnIds: string[],
): Promise<ReplaySource[]> {
  if (turnIds.length === 0) {
    return [];
  }
  await context.liveRooms.writeQueue.waitForWrites(membership.roomId);
  const rows = await listPlayableTurns(context, membership, { turnIds, limit: turnIds.length });
  return rows.reverse().map(({ turn: { id, durationMs, fileKey } }) => ({
    turnId: id,
    file: fileKey
      ? { filePath: getReplayFilePath(context.storage, fileKey), durationMs }
      : undefined,
  }));
}

/** During another member's turn, the replay starts when that has been played. */
export async function startReplay(
  context: LiveContext,
  userId: string,
  { roomId, turnIds }: ClientEventOf<'replay.start'>,
): Promise<void> {
  const { membership } = await requirePermission(context.db, userId, roomId, 'replay');
  const sources = await listReplaySources(context, membership, turnIds);
  if (sources.length === 0) {
    throw new ApiError('not_found', 'None of turnIds can be replayed');
  }
  if (context.liveRooms.findWalkie(roomId)?.floor?.speaker.id === userId) {
    throw new ApiError('channel_busy', `User has an open turn in room ${roomId}`);
  }
  context.relay.replayTurns({ roomId, userId, sources });
}
