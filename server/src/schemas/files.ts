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

export const mediaFileSchema = z
  .object({
    url: z.string().describe('Relative to the server address.'),
    mime: z.string(),
    sizeBytes: z.int(),
    name: z.string(),
    thumbnailUrl: z.string().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
  })
  .meta({ id: 'MediaFile' });

export type MediaFile = z.infer<typeof mediaFileSchema>;
