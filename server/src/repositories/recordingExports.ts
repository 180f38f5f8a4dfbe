import { desc, eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { recordingExports } from '../db/tables/recordings.js';

type ExportRow = typeof recordingExports.$inferSelect;

/** Keeps the time at which a hash was first issued. */
export async function insertExport(db: Database, row: ExportRow): Promise<void> {
  await db.insert(recordingExports).values(row).onConflictDoNothing();
}

/** Newest first. */
export function listExports(db: Database, recordingId: string): Promise<ExportRow[]> {
  return db
    .select()
    .from(recordingExports)
    .where(eq(recordingExports.recordingId, recordingId))
    .orderBy(desc(recordingExports.issuedAt));
}
