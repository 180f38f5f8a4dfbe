import { mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { runAudioTask } from '../../audio/runAudioTask.js';
import type { ServerContext } from '../../context.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import {
  insertSegment,
  insertSpeaker,
  listSegmentIndexes,
} from '../../repositories/transcripts.js';
import { findUser } from '../../repositories/users.js';
import { createLineSchema } from '../../schemas/text.js';
import type { AiGateway } from '../ai/AiGateway.js';
import { haveConsented } from '../ai/consent.js';
import { runMediaWrite } from '../files/diskSpace.js';
import { getPacketDirectory } from '../files/recordingFiles.js';
import { getRecordingKey } from './recordingViews.js';

export const segmentTextSchema = createLineSchema(0, 4000);

/** Stores each segment as it is transcribed, and skips those that an earlier run stored. */
export async function transcribeRecording(
  context: ServerContext,
  gateway: AiGateway,
  recording: RecordingRow,
): Promise<{ hasOmittedSpeech: boolean }> {
  const { db, buildDirectory, storage } = context;
  await gateway.requireAccess('transcriber');
  const { signal } = gateway;
  const packetDirectory = getPacketDirectory(storage, getRecordingKey(recording));
  const outputDirectory = await mkdtemp(path.join(packetDirectory, 'segments-'));
  try {
    const input = { packetDirectory, outputDirectory, durationSec: recording.durationSec };
    const segments = await runMediaWrite(context, 'recording', () =>
      runAudioTask('splitRecording', input, { buildDirectory, signal }),
    );
    const speakerIds = [...new Set(segments.map(segment => segment.speakerId))];
    const storedIndexes = new Set(await listSegmentIndexes(db, recording.id));
    const remainingEntries = [...segments.entries()].filter(([index]) => !storedIndexes.has(index));
    let hasOmittedSpeech = false;

    for (const [segmentIndex, { speakerId, startSec, wavPath }] of remainingEntries) {
      if (!(await haveConsented(db, [speakerId]))) {
        hasOmittedSpeech = true;
        continue;
      }
      const text = await gateway.transcribeAudio(speakerId, await readFile(wavPath));
      const speaker = await findUser(db, speakerId);
      if (speaker) {
        const { id: userId, displayName } = speaker;
        await insertSpeaker(db, { recordingId: recording.id, userId, displayName });
      }
      await insertSegment(db, {
        recordingId: recording.id,
        segmentIndex,
        startSec,
        speakerId: speaker?.id ?? null,
        speakerNumber: speakerIds.indexOf(speakerId) + 1,
        text: segmentTextSchema.parse(text),
      });
    }
    return { hasOmittedSpeech };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
