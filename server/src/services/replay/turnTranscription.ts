import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { runAudioTask } from '../../audio/runAudioTask.js';
import type { ServerContext } from '../../context.js';
import type { ReplayTurnRow } from '../../db/tables/turns.js';
import {
  findReplayTurn,
  type TranscriptFields,
  updateTranscript,
} from '../../repositories/replayTurns.js';
import { listTurns } from '../../repositories/turns.js';
import { idSchema } from '../../schemas/common.js';
import { AiGateway } from '../ai/AiGateway.js';
import { type AiPayload, aiPayloadShape, handleAiFailure } from '../ai/aiJobs.js';
import { haveConsented } from '../ai/consent.js';
import { getReplayFilePath } from '../files/replayFiles.js';
import { segmentTextSchema } from '../recordings/transcription.js';

export const transcribeTurnJob = {
  name: 'transcribeTurn',
  payloadSchema: z.object({ turnId: idSchema, ...aiPayloadShape }),
  maxAttempts: 9,
  maxDelayMinutes: 12 * 60,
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
  turn: ReplayTurnRow,
  signal?: AbortSignal,
): Promise<TranscriptFields> {
  const { db, buildDirectory } = context;
  const gateway = new AiGateway(context, turn.roomId, signal);
  await gateway.requireAccess('transcriber');
  const speakerId = (await listTurns(db, [turn.id]))[0]?.speaker.id;
  if (!speakerId || !(await haveConsented(db, [speakerId]))) {
    return { transcriptState: 'consent_required' };
  }
  const audio = await readAudio(context, turn);
  if (!audio) {
    return { transcriptState: null };
  }
  const texts = [];
  for (const wav of await runAudioTask('splitTurn', { audio }, { buildDirectory, signal })) {
    texts.push(segmentTextSchema.parse(await gateway.transcribeAudio(speakerId, wav)));
  }
  return { transcriptState: 'ready', transcript: texts.join(' ').trim() };
}

async function storeTranscript(
  { db, hub }: ServerContext,
  { id: turnId, roomId, transcriptState }: ReplayTurnRow,
  fields: TranscriptFields,
): Promise<void> {
  if (fields.transcriptState === transcriptState) {
    return;
  }
  await updateTranscript(db, turnId, fields);
  hub.sendToRoom(roomId, { type: 'replay.updated', roomId, turnId });
}

export async function transcribeTurn(
  context: ServerContext,
  payload: { turnId: string } & AiPayload,
  signal?: AbortSignal,
): Promise<void> {
  const turn = await findReplayTurn(context.db, payload.turnId);
  if (!turn || turn.transcriptState === 'ready') {
    return;
  }
  try {
    await storeTranscript(context, turn, await createTranscript(context, turn, signal));
  } catch (error) {
    signal?.throwIfAborted();
    await handleAiFailure(context, { jobType: transcribeTurnJob, payload, error }, state => {
      const transcriptState = state === 'delayed' || state === 'failed' ? state : null;
      return storeTranscript(context, turn, { transcriptState });
    });
  }
}
