import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import * as fileRepository from '../../repositories/files.js';
import type { MediaFile } from '../../schemas/files.js';
import { detectMime } from './detectMime.js';
import { deleteStoredFiles, getThumbnailKey, toMediaFile } from './files.js';
import { IMAGE_MIME_TYPES, normalizeImage } from './images.js';

const MAX_FILE_NAME_LENGTH = 255;

export interface Upload {
  temporaryPath: string;
  name: string;
  declaredMime: string;
  sizeBytes: number;
}

/** Keeps the end of an overlong name, so that its extension survives. */
function sanitizeFileName(name: string): string {
  const printableName = name.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '').trim();
  return printableName.slice(-MAX_FILE_NAME_LENGTH).toWellFormed() || 'file';
}

async function storeContent({ storage }: ServerContext, upload: Upload, fileId: string) {
  if (upload.sizeBytes === 0) {
    throw new ApiError('empty_file', 'file has 0 bytes');
  }
  const mime = await detectMime(upload.temporaryPath, upload.declaredMime);
  if (!IMAGE_MIME_TYPES.has(mime)) {
    await storage.moveFile(upload.temporaryPath, fileId);
    return { mime, sizeBytes: upload.sizeBytes };
  }
  const image = await normalizeImage({
    sourcePath: upload.temporaryPath,
    outputPath: storage.getPath(fileId),
    thumbnailPath: storage.getPath(getThumbnailKey(fileId)),
  });
  return { mime, ...image };
}

export async function storeUpload(
  context: ServerContext,
  uploaderId: string,
  upload: Upload,
): Promise<MediaFile> {
  const fileId = randomUUID();
  try {
    const file = await fileRepository.insertFile(context.db, {
      ...(await storeContent(context, upload, fileId)),
      id: fileId,
      uploaderId,
      name: sanitizeFileName(upload.name),
      createdAt: context.clock.now(),
    });
    return toMediaFile(file);
  } catch (error) {
    await deleteStoredFiles(context, [fileId]);
    throw error;
  } finally {
    await rm(upload.temporaryPath, { force: true });
  }
}
