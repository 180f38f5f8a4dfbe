import { z } from 'zod';

import { language, recordingState } from '../db/tables/recordings.js';
import { aiStateSchema } from './ai.js';
import { idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { createPageSchema } from './pagination.js';
import { profileSchema } from './users.js';

const languageSchema = z.enum(language.enumValues).meta({ id: 'Language' });
const verificationHashSchema = z
  .hash('sha256')
  .describe('The SHA-256 hash of the signed manifest.');

export const recordingKeySchema = roomParamsSchema.extend({ recordingId: idSchema });
export const translationKeySchema = recordingKeySchema.extend({ language: languageSchema });
export const exportKeySchema = recordingKeySchema.extend({
  verificationHash: verificationHashSchema,
});

export const recordingListItemSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    state: z.enum(recordingState.enumValues).meta({ id: 'RecordingState' }),
    mediaUrl: z
      .string()
      .nullable()
      .describe('Set once the audio is mixed, before `state` is ready.'),
    durationSec: z.number(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'RecordingListItem' });

export const recordingPageSchema = createPageSchema('RecordingPage', recordingListItemSchema);

const chapterSchema = z.object({ title: z.string(), startSec: z.number() }).meta({ id: 'Chapter' });

const transcriptSegmentSchema = z
  .object({
    startSec: z.number(),
    speakerId: idSchema.nullable().describe('null for a deleted user.'),
    speakerName: z.string().describe('No two speakers of a recording have the same one.'),
    text: z.string(),
  })
  .meta({ id: 'TranscriptSegment' });

const translationSchema = z
  .object({
    state: aiStateSchema,
    summary: z.string().nullable(),
    chapterTitles: z.array(z.string()).describe('One per entry of `chapters`.'),
    transcriptTexts: z.array(z.string()).describe('One per entry of `transcript`.'),
    omittedSegmentCount: z.int().describe('Segments left untranslated for lack of consent.'),
  })
  .meta({ id: 'Translation' });

export const shareLinkSchema = z
  .object({ url: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'ShareLink' });

export const recordingSchema = z
  .object({
    ...recordingListItemSchema.shape,
    aiState: aiStateSchema,
    hasOmittedSpeech: z.boolean().describe('The texts leave out speakers who had not consented.'),
    waveform: z.array(z.int()).describe('The levels of equal intervals, from 0 to 100.'),
    chapters: z.array(chapterSchema),
    transcript: z.array(transcriptSegmentSchema),
    speakers: z.array(profileSchema),
    summary: z.string().nullable(),
    translations: z.record(z.string(), translationSchema).describe('Keyed by `Language`.'),
    shareToken: z.string().nullable().describe('Only hosts and co-hosts see an active link.'),
    shareLink: shareLinkSchema.nullable(),
  })
  .meta({ id: 'Recording' });

export const recordingExportSchema = z
  .object({
    url: z.string(),
    name: z.string(),
    sizeBytes: z.int().describe('The total size of the files in the archive.'),
    verificationHash: verificationHashSchema,
    earlierExports: z
      .array(z.object({ verificationHash: verificationHashSchema, issuedAt: timestampSchema }))
      .describe('Exports that were downloaded before the texts changed, newest first.'),
  })
  .meta({ id: 'RecordingExport' });

const abortReasonSchema = z.enum(['disk_full', 'write_failed']);

export const recordingServerEvents = [
  z
    .object({
      type: z.literal('recording.toggled'),
      roomId: idSchema,
      recordingStartedAt: timestampSchema.nullable(),
    })
    .describe('Sent before capture starts, so that the indicator needs no request.'),
  z.object({ type: z.literal('recording.changed'), roomId: idSchema, recordingId: idSchema }),
  z
    .object({ type: z.literal('recording.aborted'), roomId: idSchema, reason: abortReasonSchema })
    .describe('Tells the hosts why the server stopped a recording.'),
] as const;

export type AbortReason = z.infer<typeof abortReasonSchema>;
export type Language = z.infer<typeof languageSchema>;
export type RecordingKey = z.infer<typeof recordingKeySchema>;
export type TranslationKey = z.infer<typeof translationKeySchema>;
export type ExportKey = z.infer<typeof exportKeySchema>;
export type RecordingListItem = z.infer<typeof recordingListItemSchema>;
export type Recording = z.infer<typeof recordingSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type RecordingExport = z.infer<typeof recordingExportSchema>;
