import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { runAudioTask } from '../../audio/runAudioTask.js';
import type { ServerContext } from '../../context.js';
import type { ReplayTurnRow } from '../../db/tables/turns.js';
import type { Transcriber } from '../../integrations/ai/ai.js';
import {
  findReplayTurn,
  type TranscriptFields,
  updateTranscript,
} from '../../repositories/replayTurns.js';
import { idSchema } from '../../schemas/common.js';
import { findAiDenial, requireAiAccess } from '../access/aiAccess.js';
import { getReplayFilePath } from '../files/replayFiles.js';
import { segmentTextSchema } from '../recordings/transcription.js';

/** The attempts span about an hour. */
export const transcribeTurnJob = {
  name: 'transcribeTurn',
  payloadSchema: z.object({ turnId: idSchema }),
  maxAttempts: 9,
};

async function readAudio(
  { roomRouter, storage }: ServerContext,
  { id, roomId, fileKey }: ReplayTurnRow,
): Promise<Buffer> {
  if (fileKey) {
    return readFile(getReplayFilePath(storage, fileKey));
  }
  const base64Audio = await roomRouter.runCommand('readMemoryTurn', roomId, id);
  if (!base64Audio) {
    throw new Error(`The relay no longer has turn ${id}`);
  }
  return Buffer.from(base64Audio, 'base64');
}

/** Writes nothing to disk. */
async function createTranscript(
  context: ServerContext,
  transcriber: Transcriber,
  turn: ReplayTurnRow,
  signal?: AbortSignal,
): Promise<string> {
  const { db, relayWorkerExecArgv: execArgv } = context;
  const audio = await readAudio(context, turn);
  const texts = [];
  for (const wav of await runAudioTask('splitTurn', { audio }, { execArgv, signal })) {
    await requireAiAccess(db, turn.roomId);
    texts.push(segmentTextSchema.parse(await transcriber.transcribeAudio(wav, signal)));
  }
  return texts.join(' ').trim();
}

async function storeTranscript(
  { db, hub }: ServerContext,
  { id: turnId, roomId }: ReplayTurnRow,
  fields: TranscriptFields,
): Promise<void> {
  await updateTranscript(db, turnId, fields);
  hub.sendToRoom(roomId, { type: 'replay.updated', roomId, turnId });
}

export async function transcribeTurn(
  context: ServerContext,
  { turnId }: { turnId: string },
  signal?: AbortSignal,
): Promise<void> {
  const { db, transcriber } = context;
  const turn = await findReplayTurn(db, turnId);
  if (!turn || turn.transcriptState === 'ready') {
    return;
  }
  if (!transcriber || (await findAiDenial(db, turn.roomId))) {
    await storeTranscript(context, turn, { transcriptState: null });
    return;
  }
  try {
    const transcript = await createTranscript(context, transcriber, turn, signal);
    await storeTranscript(context, turn, { transcriptState: 'ready', transcript });
  } catch (error) {
    signal?.throwIfAborted();
    await storeTranscript(context, turn, { transcriptState: 'failed' });
    throw error;
  }
}
