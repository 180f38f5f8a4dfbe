import { addMinutes } from 'date-fns/addMinutes';

import type { ServerContext } from '../../context.js';
import { MEMORY_REPLAY_MINUTES } from '../../db/tables/rooms.js';
import type { CompletedTurn } from '../../relay/MediaRelay.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { insertReplayTurn } from '../../repositories/replayTurns.js';
import { findRoomAccess } from '../../repositories/rooms.js';
import { listTurns } from '../../repositories/turns.js';
import { hasPermission } from '../access/permissions.js';
import { TIER_LIMITS } from '../access/tiers.js';
import { getClientDenial } from '../ai/AiGateway.js';
import { requireDiskSpace, runMediaWrite } from '../files/diskSpace.js';
import { createReplayFileKey, writeReplayFile } from '../files/replayFiles.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { transcribeTurnJob } from './turnTranscription.js';

/** Returns the file's key, or null if the disk refuses it. The turn then lasts as long as its memory copy. */
async function storeFile(
  context: ServerContext,
  { turnId, audio }: CompletedTurn,
  expiresAt: Date,
): Promise<string | null> {
  const fileKey = createReplayFileKey(turnId, expiresAt);
  try {
    await requireDiskSpace(context, 'replay', audio.length);
    await runMediaWrite(context, 'replay', () => writeReplayFile(context.storage, fileKey, audio));
    return fileKey;
  } catch (error) {
    context.logger.error({ err: error, turnId }, 'The audio of a turn was not written');
    return null;
  }
}

/**
 * Adds a turn to the room's timeline. Returns false if the room's setting or the speaker's
 * membership no longer permits that; the room's lock orders this against such a change. Idempotent.
 */
export async function storeReplayTurn(
  context: ServerContext,
  completedTurn: CompletedTurn,
): Promise<boolean> {
  const { roomId, turnId, durationMs } = completedTurn;
  const isStored = await runRoomTransaction(context, roomId, async transaction => {
    const [turn] = await listTurns(transaction, [turnId]);
    const access = turn && (await findRoomAccess(transaction, turn.speaker.id, roomId));
    if (!turn || !access || !hasPermission(access, 'replay')) {
      return false;
    }
    const { maxReplayMinutes } = TIER_LIMITS[access.ownerTier];
    const replayMinutes = Math.min(access.room.replayMinutes, maxReplayMinutes);
    const expiresAt = addMinutes(turn.startedAt, replayMinutes);
    const isTranscribed = !getClientDenial(context, 'transcriber', access);
    await insertReplayTurn(transaction, {
      id: turnId,
      roomId,
      createdAt: turn.startedAt,
      expiresAt,
      durationMs: Math.round(durationMs),
      fileKey:
        replayMinutes > MEMORY_REPLAY_MINUTES
          ? await storeFile(context, completedTurn, expiresAt)
          : null,
      transcriptState: isTranscribed ? 'pending' : null,
    });
    if (isTranscribed) {
      await enqueueJob(transaction, transcribeTurnJob, { turnId });
    }
    return true;
  });
  if (isStored) {
    context.hub.sendToRoom(roomId, { type: 'replay.updated', roomId, turnId });
  }
  return isStored;
}
