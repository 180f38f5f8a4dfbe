import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import {
  countScoredQuizzes,
  findEntry,
  listTopEntries,
  markQuizzesUnscored,
  rebuildScores,
} from '../../repositories/quizScores.js';
import { roomParamsSchema } from '../../schemas/common.js';
import type { Leaderboard } from '../../schemas/polls.js';
import { requirePermission } from '../access/permissions.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';

const TOP_ENTRY_COUNT = 10;

export const rebuildLeaderboardJob = {
  name: 'rebuildLeaderboard',
  payloadSchema: roomParamsSchema,
  maxAttempts: 25,
};

/** Call in each transaction that changes which quizzes count. A rebuild writes a row per member. */
export function enqueueLeaderboardRebuild(transaction: Database, roomId: string): Promise<void> {
  return enqueueJob(transaction, rebuildLeaderboardJob, { roomId });
}

export async function rebuildLeaderboard(
  context: ServerContext,
  { roomId }: { roomId: string },
): Promise<void> {
  await runRoomTransaction(context, roomId, transaction => rebuildScores(transaction, roomId));
  context.hub.sendToRoom(roomId, { type: 'leaderboard.changed', roomId });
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
  { db }: ServerContext,
  userId: string,
  roomId: string,
): Promise<void> {
  await requirePermission(db, userId, roomId, 'moderate');
  await db.transaction(async transaction => {
    await markQuizzesUnscored(transaction, roomId);
    await enqueueLeaderboardRebuild(transaction, roomId);
  });
}
