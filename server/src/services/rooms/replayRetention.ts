import { z } from 'zod';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { deleteReplayTurns, detachFiles, type TurnFilter } from '../../repositories/replayTurns.js';
import { idSchema } from '../../schemas/common.js';
import { deletePastHourDirectories, deleteReplayFiles } from '../files/replayFiles.js';

export const eraseReplayAudioJob = {
  name: 'eraseReplayAudio',
  payloadSchema: z.object({
    roomId: idSchema,
    turnIds: z.array(idSchema),
    fileKeys: z.array(z.string().min(1)),
  }),
  maxAttempts: 12,
};

function listFileKeys(turns: { fileKey: string | null }[]): string[] {
  return turns.flatMap(turn => turn.fileKey ?? []);
}

/** Ends all access to the turns and deletes their transcripts. A job erases their audio. */
export async function removeReplayTurns(transaction: Database, filter: TurnFilter): Promise<void> {
  const removedTurns = await deleteReplayTurns(transaction, filter);
  for (const roomId of new Set(removedTurns.map(turn => turn.roomId))) {
    const turns = removedTurns.filter(turn => turn.roomId === roomId);
    await enqueueJob(transaction, eraseReplayAudioJob, {
      roomId,
      turnIds: turns.map(turn => turn.id),
      fileKeys: listFileKeys(turns),
    });
  }
}

/** Applies a lower setting, which is never one that uses the disk, to the turns already stored. */
export async function shortenReplay(
  transaction: Database,
  roomId: string,
  replayMinutes: number,
  now: Date,
): Promise<void> {
  if (replayMinutes === 0) {
    await removeReplayTurns(transaction, { roomId });
    return;
  }
  const fileKeys = await detachFiles(transaction, roomId, replayMinutes);
  await enqueueJob(transaction, eraseReplayAudioJob, { roomId, turnIds: [], fileKeys });
  await removeReplayTurns(transaction, { roomId, expiredBy: now });
}

export async function eraseReplayAudio(
  { hub, roomRouter, storage }: ServerContext,
  { roomId, turnIds, fileKeys }: z.infer<typeof eraseReplayAudioJob.payloadSchema>,
): Promise<void> {
  await deleteReplayFiles(storage, fileKeys);
  await roomRouter.runCommand('discardReplayTurns', roomId, turnIds);
  hub.sendToRoom(roomId, { type: 'replay.removed', roomId });
}

/** Queries hide an expired turn before this runs, and the relay's memory expires by itself. */
export async function deleteExpiredReplayTurns({
  clock,
  db,
  storage,
}: ServerContext): Promise<void> {
  const now = clock.now();
  await deleteReplayFiles(storage, listFileKeys(await deleteReplayTurns(db, { expiredBy: now })));
  await deletePastHourDirectories(storage, now);
}
