import type { ServerContext } from '../context.js';
import {
  countScoredQuizzes,
  findEntry,
  listTopEntries,
  markQuizzesUnscored,
  rebuildScores,
} from '../repositories/quizScores.js';
import { lockRoom } from '../repositories/rooms.js';
import type { Leaderboard } from '../schemas/polls.js';
import { requirePermission } from './permissions.js';

const TOP_ENTRY_COUNT = 10;

export function publishLeaderboardChange({ hub }: ServerContext, roomId: string): void {
  hub.sendToRoom(roomId, { type: 'leaderboard.changed', roomId });
}

export async function getLeaderboard(
  { db }: ServerContext,
  userId: string,
  roomId: string,
): Promise<Leaderboard> {
  await requirePermission(db, userId, roomId, 'view');
  const topEntries = await listTopEntries(db, roomId, TOP_ENTRY_COUNT);
  const includesViewer = topEntries.some(entry => entry.user.id === userId);
  const viewerEntry = includesViewer ? undefined : await findEntry(db, roomId, userId);
  return {
    quizCount: await countScoredQuizzes(db, roomId),
    entries: viewerEntry ? [...topEntries, viewerEntry] : topEntries,
  };
}

export async function resetLeaderboard(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<void> {
  await requirePermission(context.db, userId, roomId, 'moderate');
  await context.db.transaction(async transaction => {
    await lockRoom(transaction, roomId);
    await markQuizzesUnscored(transaction, roomId);
    await rebuildScores(transaction, roomId);
  });
  publishLeaderboardChange(context, roomId);
}
