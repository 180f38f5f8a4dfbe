import { mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { runAudioTask } from '../../audio/runAudioTask.js';
import type { ServerContext } from '../../context.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import type { Transcriber } from '../../integrations/ai/ai.js';
import { countSegments, insertSegment, insertSpeaker } from '../../repositories/transcripts.js';
import { findUser } from '../../repositories/users.js';
import { createLineSchema } from '../../schemas/text.js';
import { requireAiAccess } from '../access/aiAccess.js';
import { getPacketDirectory } from '../files/recordingFiles.js';
import { getRecordingKey } from './recordingViews.js';

export const segmentTextSchema = createLineSchema(0, 4000);

/** Stores each segment as it is transcribed, and continues after the last stored one. */
export async function transcribeRecording(
  { db, relayWorkerExecArgv: execArgv, storage }: ServerContext,
  transcriber: Transcriber,
  recording: RecordingRow,
  signal?: AbortSignal,
): Promise<void> {
  const packetDirectory = getPacketDirectory(storage, getRecordingKey(recording));
  const outputDirectory = await mkdtemp(path.join(packetDirectory, 'segments-'));
  try {
    const input = { packetDirectory, outputDirectory, durationSec: recording.durationSec };
    const segments = await runAudioTask('splitRecording', input, { execArgv, signal });
    const speakerIds = [...new Set(segments.map(segment => segment.speakerId))];
    const remainingEntries = [...segments.entries()].slice(await countSegments(db, recording.id));

    for (const [segmentIndex, { speakerId, startSec, wavPath }] of remainingEntries) {
      await requireAiAccess(db, recording.roomId);
      const text = await transcriber.transcribeAudio(await readFile(wavPath), signal);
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
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
