import type { ServerContext } from '../../context.js';
import type { MembershipRow } from '../../db/tables/rooms.js';
import { listTurnsForMember, type TurnSelection } from '../../repositories/replayTurns.js';
import { creationKeySchema } from '../../schemas/creationKey.js';
import { buildPage, decodeCursor, type Page } from '../../schemas/pagination.js';
import type { ReplayQuery, ReplayTurn } from '../../schemas/replay.js';
import { requirePermission } from '../access/permissions.js';

/** Returns the turns that still have audio and that the member may hear, newest first. */
export async function listPlayableTurns(
  { clock, db, roomRouter }: ServerContext,
  membership: MembershipRow,
  selection: TurnSelection,
) {
  const memoryTurnIds = await roomRouter.runCommand('listMemoryTurnIds', membership.roomId);
  return listTurnsForMember(db, membership, { ...selection, memoryTurnIds, now: clock.now() });
}

export async function listReplayTurns(
  context: ServerContext,
  userId: string,
  roomId: string,
  { cursor, limit, turnId }: ReplayQuery,
): Promise<Page<ReplayTurn>> {
  const { membership } = await requirePermission(context.db, userId, roomId, 'replay');
  const rows = await listPlayableTurns(context, membership, {
    turnIds: turnId ? [turnId] : undefined,
    before: decodeCursor(creationKeySchema, cursor),
    limit: limit + 1,
  });
  const turns = rows.map(({ turn, speaker }) => ({
    id: turn.id,
    speaker,
    startedAt: turn.createdAt.toISOString(),
    expiresAt: turn.expiresAt.toISOString(),
    durationMs: turn.durationMs,
    transcriptState: turn.transcriptState,
    transcript: turn.transcript,
  }));
  return buildPage(turns, limit, ({ id, startedAt }) => ({ id, createdAt: startedAt }));
}
