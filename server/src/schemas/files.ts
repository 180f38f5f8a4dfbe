import { z } from 'zod';

import { idSchema } from './common.js';

const FILE_URL_PREFIX = '/media/';

export function getFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId;
}

export function getFileId(fileUrl: string): string {
  return fileUrl.slice(FILE_URL_PREFIX.length);
}

export const fileUrlSchema = z
  .string()
  .toLowerCase()
  .refine(
    url => url.startsWith(FILE_URL_PREFIX) && idSchema.safeParse(getFileId(url)).success,
    'Expected a url returned by POST /media',
  );

const MAX_VOICE_DURATION_MS = 5 * 60_000;
const MAX_WAVEFORM_LEVEL_COUNT = 64;

export const attachmentRoleSchema = z
  .discriminatedUnion('type', [
    z
      .object({
        type: z.literal('voice'),
        durationMs: z.int().min(1).max(MAX_VOICE_DURATION_MS),
        waveform: z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LEVEL_COUNT),
      })
      .describe('A voice message.'),
    z
      .object({ type: z.literal('poster'), durationMs: z.int().min(0).describe('0 if unknown.') })
      .describe('The thumbnail of the preceding attachment, which is a video.'),
  ])
  .meta({ id: 'AttachmentRole' });

export const mediaFileSchema = z
  .object({
    url: z.string().describe('Relative to the server address.'),
    mime: z.string(),
    sizeBytes: z.int(),
    name: z.string(),
    thumbnailUrl: z.string().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    role: attachmentRoleSchema.optional(),
  })
  .meta({ id: 'MediaFile' });

export type MediaFile = z.infer<typeof mediaFileSchema>;

export function omitPosters<File extends Pick<MediaFile, 'role'>>(files: File[]): File[] {
  return files.filter(({ role }) => role?.type !== 'poster');
}
