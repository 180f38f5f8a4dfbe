import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import { listTurns } from '../../../repositories/turns.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import type { StoredTurn } from '../../../schemas/replay.js';
import { requirePermission } from '../../access/permissions.js';

/** Returns the turns in the relay's memory that were spoken while the user was a member. */
export async function listReplayableTurns(
  { db, liveRooms, relay }: LiveContext,
  userId: string,
  roomId: string,
): Promise<StoredTurn[]> {
  const { membership } = await requirePermission(db, userId, roomId, 'replay');
  await liveRooms.writeQueue.waitForWrites(roomId);
  const turns = await listTurns(db, await relay.listReplayableTurnIds(roomId));
  return turns
    .filter(turn => turn.startedAt >= membership.joinedAt)
    .map(turn => ({ ...turn, startedAt: turn.startedAt.toISOString() }));
}

export async function startReplay(
  context: LiveContext,
  userId: string,
  event: ClientEventOf<'replay.start'>,
): Promise<void> {
  const { roomId } = event;
  const replayableTurns = await listReplayableTurns(context, userId, roomId);
  const turnIds = replayableTurns
    .map(turn => turn.turnId)
    .filter(turnId => event.turnIds.includes(turnId));
  if (turnIds.length === 0) {
    throw new ApiError('not_found', 'None of turnIds can be replayed');
  }
  if (context.liveRooms.findWalkie(roomId)?.floor) {
    throw new ApiError('channel_busy', `Room ${roomId} has an open turn`);
  }
  context.relay.replayTurns({ roomId, userId, turnIds });
}
