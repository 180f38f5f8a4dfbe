import { rm } from 'node:fs/promises';

import { runAudioTask } from '../../audio/runAudioTask.js';
import type { ServerContext } from '../../context.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { findRecording, updateRecording } from '../../repositories/recordings.js';
import { listTranscript } from '../../repositories/transcripts.js';
import { type RecordingKey, recordingKeySchema } from '../../schemas/recordings.js';
import { addAccessCheck, findAiDenial } from '../access/aiAccess.js';
import { getAudioPath, getPacketDirectory } from '../files/recordingFiles.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { getRecordingKey, publishRecordingChange, requireRecording } from './recordingViews.js';
import { summarizeTranscript } from './summarization.js';
import { transcribeRecording } from './transcription.js';

const RETRY_RATE_LIMIT = { name: 'recording retries', maxCount: 30, windowSec: 3600 };

/** The queue retries only an interrupted run. After an error, a host chooses whether to retry. */
export const processRecordingJob = {
  name: 'processRecording',
  payloadSchema: recordingKeySchema,
  maxAttempts: 25,
};

async function mixAudio(
  context: ServerContext,
  recording: RecordingRow,
  signal?: AbortSignal,
): Promise<void> {
  const { db, relayWorkerExecArgv: execArgv, storage } = context;
  const key = getRecordingKey(recording);
  const input = {
    packetDirectory: getPacketDirectory(storage, key),
    durationSec: recording.durationSec,
    audioPath: getAudioPath(storage, key),
  };
  const mix = await runAudioTask('mixRecording', input, { execArgv, signal });
  await updateRecording(db, recording.id, mix);
  publishRecordingChange(context, key);
}

async function generateTexts(
  context: ServerContext,
  recording: RecordingRow,
  signal?: AbortSignal,
): Promise<Partial<RecordingRow>> {
  const { db, languageModel, transcriber } = context;
  const denial = await findAiDenial(db, recording.roomId);
  if (denial || !transcriber) {
    return { aiState: denial ?? 'not_configured' };
  }
  await transcribeRecording(context, transcriber, recording, signal);
  const transcript = await listTranscript(db, recording.id);
  if (transcript.length === 0) {
    return { aiState: 'ready' };
  }
  if (!languageModel) {
    return { aiState: 'not_configured' };
  }
  const checkedModel = addAccessCheck(languageModel, db, recording.roomId);
  return { aiState: 'ready', ...(await summarizeTranscript(checkedModel, transcript, signal)) };
}

/** Mixes, transcribes and summarizes, skipping whatever an earlier run has stored. */
export async function processRecording(
  context: ServerContext,
  key: RecordingKey,
  signal?: AbortSignal,
): Promise<void> {
  const { db, logger, storage } = context;
  const recording = await findRecording(db, key);
  if (recording?.aiState !== 'pending') {
    return;
  }
  let hasAudio = recording.audioSha256 !== null;
  let changes: Partial<RecordingRow>;
  try {
    if (!hasAudio) {
      await mixAudio(context, recording, signal);
      hasAudio = true;
    }
    changes = await generateTexts(context, recording, signal);
  } catch (error) {
    signal?.throwIfAborted();
    logger.warn({ err: error, ...key }, 'Processing a recording failed');
    changes = { aiState: (await findAiDenial(db, key.roomId)) ?? 'failed' };
  }
  await updateRecording(db, recording.id, { ...changes, state: hasAudio ? 'ready' : 'failed' });
  publishRecordingChange(context, key);
  if (changes.aiState === 'ready') {
    await rm(getPacketDirectory(storage, key), { recursive: true, force: true });
  }
}

/** Does nothing while the recording is being processed, or once it is complete. */
export async function retryRecording(
  context: ServerContext,
  userId: string,
  key: RecordingKey,
): Promise<void> {
  await context.rateLimiter.consume(RETRY_RATE_LIMIT, userId);
  await runRoomTransaction(context, key.roomId, async transaction => {
    const { recording } = await requireRecording(transaction, userId, key, 'record');
    if (recording.aiState !== 'pending' && recording.aiState !== 'ready') {
      await updateRecording(transaction, recording.id, { state: 'processing', aiState: 'pending' });
      await enqueueJob(transaction, processRecordingJob, key);
    }
  });
  publishRecordingChange(context, key);
}
