import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import {
  recordingSpeakers,
  type TranscriptSegmentRow,
  transcriptSegments,
  type TranslationRow,
  translations,
} from '../db/tables/recordings.js';

export async function insertSegment(db: Database, segment: TranscriptSegmentRow): Promise<void> {
  await db.insert(transcriptSegments).values(segment).onConflictDoNothing();
}

/** Keeps the name that was stored first. */
export async function insertSpeaker(
  db: Database,
  speaker: typeof recordingSpeakers.$inferInsert,
): Promise<void> {
  await db.insert(recordingSpeakers).values(speaker).onConflictDoNothing();
}

export function listRecordedSpeakers(db: Database, recordingId: string) {
  return db
    .select({ id: recordingSpeakers.userId, displayName: recordingSpeakers.displayName })
    .from(recordingSpeakers)
    .where(eq(recordingSpeakers.recordingId, recordingId));
}

export async function listSegmentIndexes(db: Database, recordingId: string): Promise<number[]> {
  const rows = await db
    .select({ segmentIndex: transcriptSegments.segmentIndex })
    .from(transcriptSegments)
    .where(eq(transcriptSegments.recordingId, recordingId));
  return rows.map(row => row.segmentIndex);
}

/** Returns the segments that have text, in time order. */
export function listTranscript(db: Database, recordingId: string): Promise<TranscriptSegmentRow[]> {
  return db
    .select()
    .from(transcriptSegments)
    .where(and(eq(transcriptSegments.recordingId, recordingId), ne(transcriptSegments.text, '')))
    .orderBy(transcriptSegments.segmentIndex);
}

export function listTranslations(db: Database, recordingId: string): Promise<TranslationRow[]> {
  return db.select().from(translations).where(eq(translations.recordingId, recordingId));
}

export async function upsertTranslation(
  db: Database,
  translation: typeof translations.$inferInsert,
): Promise<void> {
  await db
    .insert(translations)
    .values(translation)
    .onConflictDoUpdate({
      target: [translations.recordingId, translations.language],
      set: translation,
    });
}
