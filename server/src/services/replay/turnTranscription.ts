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

/** Returns `undefined` if the audio was only in memory, and a restart or the size limit dropped it. */
async function readAudio(
  { roomRouter, storage }: ServerContext,
  { id, roomId, fileKey }: ReplayTurnRow,
): Promise<Buffer | undefined> {
  if (fileKey) {
    return readFile(getReplayFilePath(storage, fileKey));
  }
  const base64Audio = await roomRouter.runCommand('readMemoryTurn', roomId, id);
  return base64Audio ? Buffer.from(base64Audio, 'base64') : undefined;
}

/** Writes nothing to disk. */
async function createTranscript(
  context: ServerContext,
  transcriber: Transcriber,
  turn: ReplayTurnRow,
  signal?: AbortSignal,
): Promise<TranscriptFields> {
  const { db, relayWorkerExecArgv: execArgv } = context;
  const audio = await readAudio(context, turn);
  if (!audio) {
    return { transcriptState: null };
  }
  const texts = [];
  for (const wav of await runAudioTask('splitTurn', { audio }, { execArgv, signal })) {
    await requireAiAccess(db, turn.roomId);
    texts.push(segmentTextSchema.parse(await transcriber.transcribeAudio(wav, signal)));
  }
  return { transcriptState: 'ready', transcript: texts.join(' ').trim() };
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
    const fields = await createTranscript(context, transcriber, turn, signal);
    await storeTranscript(context, turn, fields);
  } catch (error) {
    signal?.throwIfAborted();
    await storeTranscript(context, turn, { transcriptState: 'failed' });
    throw error;
  }
}
