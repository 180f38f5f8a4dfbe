import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { hasVisibleCharacter } from '../../lib/textMatching.js';
import * as fileRepository from '../../repositories/files.js';
import { lockUsage } from '../../repositories/usage.js';
import type { MediaFile } from '../../schemas/files.js';
import { requireStorageQuota } from '../access/quotas.js';
import { detectMime } from './detectMime.js';
import { requireDiskSpace } from './diskSpace.js';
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
  const truncatedName = printableName.slice(-MAX_FILE_NAME_LENGTH).toWellFormed();
  return hasVisibleCharacter(truncatedName) ? truncatedName : 'file';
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

/** Refuses an upload before its content arrives. `storeUpload` checks the stored size again. */
export async function requireUploadSpace(
  context: ServerContext,
  uploaderId: string,
  sizeBytes: number,
): Promise<void> {
  await requireStorageQuota(context.db, uploaderId, sizeBytes, context.clock.now());
  await requireDiskSpace(context, 'upload', sizeBytes);
}

export async function storeUpload(
  context: ServerContext,
  uploaderId: string,
  upload: Upload,
): Promise<MediaFile> {
  const fileId = randomUUID();
  try {
    const content = await storeContent(context, upload, fileId);
    const createdAt = context.clock.now();
    const file = await context.db.transaction(async transaction => {
      await lockUsage(transaction, uploaderId);
      await requireStorageQuota(transaction, uploaderId, content.sizeBytes, createdAt);
      return fileRepository.insertFile(transaction, {
        ...content,
        id: fileId,
        uploaderId,
        name: sanitizeFileName(upload.name),
        createdAt,
      });
    });
    return toMediaFile(file);
  } catch (error) {
    await deleteStoredFiles(context, [fileId]);
    throw error;
  } finally {
    await rm(upload.temporaryPath, { force: true });
  }
}
