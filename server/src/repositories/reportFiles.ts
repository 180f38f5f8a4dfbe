import { and, eq, lte, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { files } from '../db/tables/files.js';
import { reportFiles, reports } from '../db/tables/reports.js';
import { isOpenFor } from './reports.js';

/** A condition on `files`. A file that a report holds has no `roomId` after its room is erased. */
export const isFileNotReported = sql`not exists (
  select from ${reportFiles} where ${eq(reportFiles.fileId, files.id)})`;

export async function insertReportFiles(
  db: Database,
  reportId: string,
  fileIds: string[],
): Promise<void> {
  if (fileIds.length > 0) {
    await db.insert(reportFiles).values(fileIds.map(fileId => ({ reportId, fileId })));
  }
}

/** Returns those of `fileIds` that a report holds. */
export async function listReportedFileIds(db: Database, fileIds: string[]): Promise<string[]> {
  // One array parameter, because a room can have more files than a statement can have parameters.
  const rows = await db
    .selectDistinct({ fileId: reportFiles.fileId })
    .from(reportFiles)
    .where(sql`${reportFiles.fileId} = any(${sql.param(fileIds)})`);
  return rows.map(row => row.fileId);
}

export async function isFileInOpenReport(
  db: Database,
  { roomId, viewerId, fileId }: { roomId: string; viewerId: string; fileId: string },
): Promise<boolean> {
  const rows = await db
    .select({ id: reports.id })
    .from(reportFiles)
    .innerJoin(reports, eq(reports.id, reportFiles.reportId))
    .where(and(eq(reportFiles.fileId, fileId), isOpenFor(roomId, viewerId)))
    .limit(1);
  return rows.length > 0;
}

/** Ends the report's hold on its files, and returns the ids of those that have expired. */
export async function releaseReportFiles(
  db: Database,
  reportId: string,
  now: Date,
): Promise<string[]> {
  const expiredFiles = await db
    .select({ id: files.id })
    .from(reportFiles)
    .innerJoin(files, eq(files.id, reportFiles.fileId))
    .where(and(eq(reportFiles.reportId, reportId), lte(files.expiresAt, now)));
  await db.delete(reportFiles).where(eq(reportFiles.reportId, reportId));
  return expiredFiles.map(file => file.id);
}
