import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { type FileRow, files } from '../db/tables/files.js';
import { isFileNotReported } from './reportFiles.js';

const isUnused = and(isNull(files.roomId), eq(files.isAvatar, false), isFileNotReported);

export type FileUsage = { roomId: string; expiresAt?: Date | null } | { isAvatar: true };

export function insertFile(db: Database, file: typeof files.$inferInsert): Promise<FileRow> {
  return db.insert(files).values(file).returning().then(getOnlyRow);
}

export async function findFile(db: Database, fileId: string): Promise<FileRow | undefined> {
  const [file] = await db.select().from(files).where(eq(files.id, fileId));
  return file;
}

/** Returns `undefined` unless the file is an unused upload of `uploaderId`. */
export async function setFileUsage(
  db: Database,
  fileId: string,
  uploaderId: string,
  usage: FileUsage,
): Promise<FileRow | undefined> {
  const [file] = await db
    .update(files)
    .set(usage)
    .where(and(eq(files.id, fileId), eq(files.uploaderId, uploaderId), isUnused))
    .returning();
  return file;
}

export async function expireFiles(db: Database, fileIds: string[], now: Date): Promise<void> {
  await db.update(files).set({ expiresAt: now }).where(inArray(files.id, fileIds));
}

export async function listRoomFileIds(db: Database, roomId: string): Promise<string[]> {
  const rows = await db.select({ id: files.id }).from(files).where(eq(files.roomId, roomId));
  return rows.map(row => row.id);
}

export async function lockUnusedFileIds(
  db: Database,
  createdBefore: Date,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({ id: files.id })
    .from(files)
    .where(and(isUnused, lt(files.createdAt, createdBefore)))
    .limit(limit)
    .for('update');
  return rows.map(row => row.id);
}

export async function deleteFiles(db: Database, fileIds: string[]): Promise<void> {
  // One array parameter, because a room can have more files than a statement can have parameters.
  await db.delete(files).where(sql`${files.id} = any(${sql.param(fileIds)})`);
}
