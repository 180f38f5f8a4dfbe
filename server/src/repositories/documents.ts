import { eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { stageDocuments } from '../db/tables/documents.js';
import { files } from '../db/tables/files.js';

export async function findDocument(db: Database, roomId: string) {
  const [row] = await db
    .select({ document: stageDocuments, file: files })
    .from(stageDocuments)
    .innerJoin(files, eq(files.id, stageDocuments.id))
    .where(eq(stageDocuments.roomId, roomId));
  return row && { ...row.document, file: row.file };
}

export async function insertDocument(
  db: Database,
  document: typeof stageDocuments.$inferInsert,
): Promise<void> {
  await db.insert(stageDocuments).values(document);
}

export async function updatePageIndex(
  db: Database,
  documentId: string,
  pageIndex: number,
): Promise<void> {
  await db.update(stageDocuments).set({ pageIndex }).where(eq(stageDocuments.id, documentId));
}
