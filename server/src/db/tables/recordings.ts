import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const recordingState = pgEnum('recording_state', [
  'recording',
  'processing',
  'ready',
  'failed',
]);

/** The progress of work that needs an AI endpoint, or the reason why it did not run. */
export const aiState = pgEnum('ai_state', [
  'pending',
  'ready',
  'failed',
  'rate_limited',
  'plan_required',
  'turned_off',
  'not_configured',
  'delayed',
  'consent_required',
]);

export const language = pgEnum('translation_language', [
  'en',
  'es',
  'fr',
  'de',
  'pt',
  'ja',
  'zh',
  'ar',
]);

export const recordings = pgTable(
  'recordings',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    /** The room's name when the recording started, for exports. The repository sets it. */
    roomName: text().notNull().default(''),
    state: recordingState().notNull().default('recording'),
    aiState: aiState().notNull().default('pending'),
    durationSec: doublePrecision().notNull().default(0),
    /** Null until the audio has been mixed. */
    audioSha256: text(),
    waveform: integer().array().notNull().default([]),
    /** Titles and the summary refer to people by speaker label, never by name. */
    chapters: jsonb().$type<{ title: string; startSec: number }[]>().notNull().default([]),
    summary: text(),
    /** Whether the texts leave out a speaker who had not consented to AI processing. */
    hasOmittedSpeech: boolean().notNull().default(false),
    shareToken: text(),
    shareExpiresAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('recordings_list_index').on(table.roomId, table.createdAt, table.id),
    uniqueIndex('recordings_share_index').on(table.shareToken),
    uniqueIndex('recordings_active_index')
      .on(table.roomId)
      .where(sql`${table.state} = 'recording'`),
  ],
);

export const transcriptSegments = pgTable(
  'transcript_segments',
  {
    recordingId: uuid()
      .notNull()
      .references(() => recordings.id, { onDelete: 'cascade' }),
    segmentIndex: integer().notNull(),
    startSec: doublePrecision().notNull(),
    /** Null for a deleted account. */
    speakerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The number in the speaker's label. It counts from 1 in each recording. */
    speakerNumber: integer().notNull(),
    /** Empty if the transcriber found no words. */
    text: text().notNull(),
  },
  table => [
    primaryKey({
      name: 'transcript_segments_pkey',
      columns: [table.recordingId, table.segmentIndex],
    }),
    index('transcript_segments_speaker_index').on(table.speakerId),
  ],
);

/** Each speaker's name when first transcribed, for exports. It is deleted with the account. */
export const recordingSpeakers = pgTable(
  'recording_speakers',
  {
    recordingId: uuid()
      .notNull()
      .references(() => recordings.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
  },
  table => [
    primaryKey({ name: 'recording_speakers_pkey', columns: [table.recordingId, table.userId] }),
    index('recording_speakers_user_index').on(table.userId),
  ],
);

/** The hash of every export that was downloaded. */
export const recordingExports = pgTable(
  'recording_exports',
  {
    recordingId: uuid()
      .notNull()
      .references(() => recordings.id, { onDelete: 'cascade' }),
    verificationHash: text().notNull(),
    issuedAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({
      name: 'recording_exports_pkey',
      columns: [table.recordingId, table.verificationHash],
    }),
  ],
);

export const translations = pgTable(
  'translations',
  {
    recordingId: uuid()
      .notNull()
      .references(() => recordings.id, { onDelete: 'cascade' }),
    language: language().notNull(),
    state: aiState().notNull(),
    summary: text(),
    chapterTitles: text().array().notNull().default([]),
    transcriptTexts: text().array().notNull().default([]),
    /** The segments that keep their original text, because their speaker had not consented. */
    omittedSegmentCount: integer().notNull().default(0),
  },
  table => [
    primaryKey({ name: 'translations_pkey', columns: [table.recordingId, table.language] }),
  ],
);

export type RecordingRow = typeof recordings.$inferSelect;
export type TranscriptSegmentRow = typeof transcriptSegments.$inferSelect;
export type TranslationRow = typeof translations.$inferSelect;
