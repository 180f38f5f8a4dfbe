import { subHours } from 'date-fns/subHours';
import { z } from 'zod';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { FileRow } from '../../db/tables/files.js';
import { ApiError } from '../../errors.js';
import * as fileRepository from '../../repositories/files.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { isFileInOpenReport, listReportedFileIds } from '../../repositories/reportFiles.js';
import { findRoomAccess } from '../../repositories/rooms.js';
import { getFileId, getFileUrl, type MediaFile } from '../../schemas/files.js';
import { hasPermission } from '../access/permissions.js';

export const UNUSED_FILE_LIFETIME_HOURS = 24;
const CLEANUP_BATCH_SIZE = 10_000;

export const deleteStoredFilesJob = {
  name: 'deleteStoredFiles',
  payloadSchema: z.object({ fileIds: z.array(z.uuid()) }),
  maxAttempts: 12,
};

export function getThumbnailKey(fileId: string): string {
  return `${fileId}.thumbnail`;
}

export function toMediaFile(file: FileRow): MediaFile {
  const url = getFileUrl(file.id);
  return {
    url,
    mime: file.mime,
    sizeBytes: file.sizeBytes,
    name: file.name,
    thumbnailUrl: file.width === null ? null : `${url}/thumbnail`,
    width: file.width,
    height: file.height,
  };
}

/** Marks an upload as in use, which also decides who can read it. An upload is attached once. */
export async function attachFile(
  db: Database,
  uploaderId: string,
  fileUrl: string,
  usage: fileRepository.FileUsage,
): Promise<MediaFile> {
  const file = await fileRepository.setFileUsage(db, getFileId(fileUrl), uploaderId, usage);
  if (!file) {
    throw new ApiError('file_unavailable', `${fileUrl} is not an unused upload of this user`);
  }
  return toMediaFile(file);
}

/** Downloads fail as soon as the transaction commits; a job then deletes the stored bytes. */
export async function deleteFiles(transaction: Database, fileIds: string[]): Promise<void> {
  if (fileIds.length > 0) {
    await fileRepository.deleteFiles(transaction, fileIds);
    await enqueueJob(transaction, deleteStoredFilesJob, { fileIds });
  }
}

/** A file that a report holds expires instead, which leaves it readable only through the report. */
export async function deleteAttachments(
  transaction: Database,
  fileIds: string[],
  now: Date,
): Promise<void> {
  if (fileIds.length > 0) {
    const reportedIds = await listReportedFileIds(transaction, fileIds);
    const otherIds = fileIds.filter(fileId => !reportedIds.includes(fileId));
    await fileRepository.expireFiles(transaction, reportedIds, now);
    await deleteFiles(transaction, otherIds);
  }
}

export async function deleteStoredFiles(
  { storage }: ServerContext,
  fileIds: string[],
): Promise<void> {
  for (const fileId of fileIds) {
    await storage.deleteFile(fileId);
    await storage.deleteFile(getThumbnailKey(fileId));
  }
}

export async function deleteUnusedFiles({ db, clock, storage }: ServerContext): Promise<void> {
  const cutoff = subHours(clock.now(), UNUSED_FILE_LIFETIME_HOURS);
  await storage.deleteStaleUploads(cutoff);
  await db.transaction(async transaction => {
    const fileIds = await fileRepository.lockUnusedFileIds(transaction, cutoff, CLEANUP_BATCH_SIZE);
    await deleteFiles(transaction, fileIds);
  });
}

async function canReviewFile(
  db: Database,
  viewerId: string,
  { id: fileId, roomId }: FileRow,
): Promise<boolean> {
  if (!roomId || !(await isFileInOpenReport(db, { roomId, viewerId, fileId }))) {
    return false;
  }
  const access = await findRoomAccess(db, viewerId, roomId);
  return access !== undefined && hasPermission(access, 'moderate');
}

async function canReadFile(
  db: Database,
  userId: string,
  file: FileRow,
  now: Date,
): Promise<boolean> {
  if (file.expiresAt && file.expiresAt <= now) {
    return canReviewFile(db, userId, file);
  }
  if (file.isAvatar || file.uploaderId === userId) {
    return true;
  }
  if (!file.roomId) {
    return false;
  }
  const access = await findRoomAccess(db, userId, file.roomId);
  return access !== undefined && hasPermission(access, 'view');
}

export async function getReadableFile(
  { db, clock }: ServerContext,
  userId: string,
  fileId: string,
): Promise<FileRow> {
  const file = await fileRepository.findFile(db, fileId);
  if (!file || !(await canReadFile(db, userId, file, clock.now()))) {
    throw new ApiError('not_found', `User can read no file with id ${fileId}`);
  }
  return file;
}
