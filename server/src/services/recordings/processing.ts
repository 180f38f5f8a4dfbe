import { rm } from 'node:fs/promises';

import { runAudioTask } from '../../audio/runAudioTask.js';
import type { ServerContext } from '../../context.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { findRecording, updateRecording } from '../../repositories/recordings.js';
import { listTranscript } from '../../repositories/transcripts.js';
import { type RecordingKey, recordingKeySchema } from '../../schemas/recordings.js';
import { AiGateway } from '../ai/AiGateway.js';
import { type AiPayload, aiPayloadShape, handleAiFailure, isAiInProgress } from '../ai/aiJobs.js';
import { filterByConsent } from '../ai/consent.js';
import { runMediaWrite } from '../files/diskSpace.js';
import { getAudioPath, getPacketDirectory } from '../files/recordingFiles.js';
import { runRoomTransaction } from '../rooms/roomTransactions.js';
import { getRecordingKey, publishRecordingChange, requireRecording } from './recordingViews.js';
import { summarizeTranscript } from './summarization.js';
import { transcribeRecording } from './transcription.js';

const RETRY_RATE_LIMIT = { name: 'recording retries', maxCount: 30, windowSec: 3600 };

export const processRecordingJob = {
  name: 'processRecording',
  payloadSchema: recordingKeySchema.extend(aiPayloadShape),
  maxAttempts: 25,
  maxDelayMinutes: 24 * 60,
};

async function mixAudio(
  context: ServerContext,
  recording: RecordingRow,
  signal?: AbortSignal,
): Promise<void> {
  const { db, buildDirectory, storage } = context;
  const key = getRecordingKey(recording);
  const input = {
    packetDirectory: getPacketDirectory(storage, key),
    durationSec: recording.durationSec,
    audioPath: getAudioPath(storage, key),
  };
  const mix = await runMediaWrite(context, 'recording', () =>
    runAudioTask('mixRecording', input, { buildDirectory, signal }),
  );
  await updateRecording(db, recording.id, mix);
  publishRecordingChange(context, key);
}

async function generateTexts(
  context: ServerContext,
  recording: RecordingRow,
  signal?: AbortSignal,
): Promise<Partial<RecordingRow>> {
  const gateway = new AiGateway(context, recording.roomId, signal);
  const { hasOmittedSpeech } = await transcribeRecording(context, gateway, recording);
  const transcript = await listTranscript(context.db, recording.id);
  const segments = await filterByConsent(context.db, transcript, segment => [segment.speakerId]);
  const isPartial = hasOmittedSpeech || segments.length < transcript.length;
  await updateRecording(context.db, recording.id, { hasOmittedSpeech: isPartial });
  if (segments.length === 0) {
    return { aiState: isPartial ? 'consent_required' : 'ready' };
  }
  const model = gateway.createLanguageModel(segments.map(segment => segment.speakerId));
  return { aiState: 'ready', ...(await summarizeTranscript(model, segments)) };
}

/** Mixes, transcribes and summarizes, skipping whatever an earlier run has stored. */
export async function processRecording(
  context: ServerContext,
  payload: RecordingKey & AiPayload,
  signal?: AbortSignal,
): Promise<void> {
  const { db, storage } = context;
  const recording = await findRecording(db, payload);
  if (!recording || !isAiInProgress(recording.aiState)) {
    return;
  }
  const key = getRecordingKey(recording);
  let hasAudio = recording.audioSha256 !== null;

  async function storeOutcome(changes: Partial<RecordingRow>): Promise<void> {
    await updateRecording(db, key.recordingId, {
      ...changes,
      state: hasAudio ? 'ready' : 'failed',
    });
    publishRecordingChange(context, key);
  }

  let changes: Partial<RecordingRow>;
  try {
    if (!hasAudio) {
      await mixAudio(context, recording, signal);
      hasAudio = true;
    }
    changes = await generateTexts(context, recording, signal);
  } catch (error) {
    signal?.throwIfAborted();
    const failure = { jobType: processRecordingJob, payload, error };
    await handleAiFailure(context, failure, aiState => storeOutcome({ aiState }));
    return;
  }
  await storeOutcome(changes);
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
    if (!isAiInProgress(recording.aiState) && recording.aiState !== 'ready') {
      await updateRecording(transaction, recording.id, { state: 'processing', aiState: 'pending' });
      await enqueueJob(transaction, processRecordingJob, key);
    }
  });
  publishRecordingChange(context, key);
}
