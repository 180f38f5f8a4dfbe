import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import { ApiError } from '../../errors.js';
import { findRecording } from '../../repositories/recordings.js';
import {
  listRecordedSpeakers,
  listTranscript,
  listTranslations,
} from '../../repositories/transcripts.js';
import { findProfiles } from '../../repositories/users.js';
import type { Permission } from '../../schemas/permissions.js';
import type { Recording, RecordingKey, RecordingListItem } from '../../schemas/recordings.js';
import { requirePermission } from '../access/permissions.js';
import { assignSpeakerNames, getSpeakerName, replaceSpeakerLabels } from './speakerLabels.js';

export type RecordingTexts = Pick<
  Recording,
  'chapters' | 'hasOmittedSpeech' | 'transcript' | 'speakers' | 'summary' | 'translations'
>;

export function getRecordingKey({ roomId, id }: RecordingRow): RecordingKey {
  return { roomId, recordingId: id };
}

export function getRecordingUrl({ roomId, id }: RecordingRow): string {
  return `/rooms/${roomId}/recordings/${id}`;
}

export function toRecordingListItem(recording: RecordingRow): RecordingListItem {
  return {
    id: recording.id,
    roomId: recording.roomId,
    state: recording.state,
    mediaUrl: recording.audioSha256 ? `${getRecordingUrl(recording)}/audio.m4a` : null,
    durationSec: recording.durationSec,
    createdAt: recording.createdAt.toISOString(),
  };
}

/** Loads the texts of `recording`, with the speakers' names in place of their labels. */
export async function loadRecordingTexts(
  db: Database,
  recording: RecordingRow,
  nameSource: 'current' | 'recorded' = 'current',
): Promise<RecordingTexts> {
  const segments = await listTranscript(db, recording.id);
  const translations = await listTranslations(db, recording.id);
  const speakerIds = new Set(segments.flatMap(segment => segment.speakerId ?? []));
  const speakers = await findProfiles(db, [...speakerIds]);
  const namesByNumber = assignSpeakerNames(
    segments,
    nameSource === 'current' ? speakers : await listRecordedSpeakers(db, recording.id),
  );
  const insertSpeakerNames = (text: string) => replaceSpeakerLabels(text, namesByNumber);

  return {
    speakers,
    hasOmittedSpeech: recording.hasOmittedSpeech,
    transcript: segments.map(({ startSec, speakerId, speakerNumber, text }) => ({
      startSec,
      speakerId,
      speakerName: getSpeakerName(namesByNumber, speakerNumber),
      text,
    })),
    chapters: recording.chapters.map(({ title, startSec }) => ({
      title: insertSpeakerNames(title),
      startSec,
    })),
    summary: recording.summary && insertSpeakerNames(recording.summary),
    translations: Object.fromEntries(
      translations.map(
        ({ language, state, summary, chapterTitles, transcriptTexts, omittedSegmentCount }) => [
          language,
          {
            state,
            summary: summary && insertSpeakerNames(summary),
            chapterTitles: chapterTitles.map(insertSpeakerNames),
            transcriptTexts,
            omittedSegmentCount,
          },
        ],
      ),
    ),
  };
}

export async function requireRecording(
  db: Database,
  userId: string,
  key: RecordingKey,
  permission: Permission,
) {
  const access = await requirePermission(db, userId, key.roomId, permission);
  const recording = await findRecording(db, key);
  if (!recording) {
    throw new ApiError('not_found', `Room ${key.roomId} has no recording ${key.recordingId}`);
  }
  return { access, recording };
}

/** Returns the SHA-256 hash of the mixed audio. */
export function requireAudio({ id, audioSha256 }: RecordingRow): string {
  if (!audioSha256) {
    throw new ApiError('recording_not_ready', `Recording ${id} has no mixed audio`);
  }
  return audioSha256;
}

export function publishRecordingChange(
  { hub }: ServerContext,
  { roomId, recordingId }: RecordingKey,
): void {
  hub.sendToRoom(roomId, { type: 'recording.changed', roomId, recordingId });
}
