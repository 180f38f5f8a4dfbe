import { appendFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { ServerContext } from '../src/context.js';
import { createPacketFileName, encodeRecord } from '../src/relay/recording/packetFile.js';
import { getOpusSampleCount, OPUS_SAMPLES_PER_MS } from '../src/relay/rtp/opus.js';
import { enqueueJob } from '../src/repositories/jobQueue.js';
import { insertRecording } from '../src/repositories/recordings.js';
import type { RecordingKey } from '../src/schemas/recordings.js';
import { getPacketDirectory } from '../src/services/files/recordingFiles.js';
import { processRecordingJob } from '../src/services/recordings/processing.js';
import { getRecordingKey } from '../src/services/recordings/recordingViews.js';

interface Utterance {
  speakerId: string;
  startSec: number;
  /** Opus frames of equal duration. */
  frames: Buffer[];
}

/** Writes `utterances`, which must be in time order, in the format of the relay's recorder. */
export async function writePacketFiles(directory: string, utterances: Utterance[]): Promise<void> {
  const fileNames = new Map<string, string>();
  await mkdir(directory, { recursive: true });
  for (const { speakerId, startSec, frames } of utterances) {
    const fileName = fileNames.get(speakerId) ?? createPacketFileName(speakerId);
    fileNames.set(speakerId, fileName);
    const startSample = Math.round(startSec * 1000 * OPUS_SAMPLES_PER_MS);
    const records = frames.map((frame, index) =>
      encodeRecord(startSample + index * getOpusSampleCount(frame), frame),
    );
    await appendFile(path.join(directory, fileName), Buffer.concat(records));
  }
}

interface StoppedRecording {
  roomId: string;
  durationSec: number;
  utterances: Utterance[];
  createdAt?: Date;
}

/** Stores a recording as if it had just been stopped, and queues its processing. */
export async function storeRecording(
  { db, storage }: Pick<ServerContext, 'db' | 'storage'>,
  { utterances, createdAt = new Date(), ...fields }: StoppedRecording,
): Promise<RecordingKey> {
  const recording = await insertRecording(db, { ...fields, createdAt, state: 'processing' });
  const key = getRecordingKey(recording);
  await writePacketFiles(getPacketDirectory(storage, key), utterances);
  await enqueueJob(db, processRecordingJob, key);
  return key;
}
