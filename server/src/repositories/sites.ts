import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { files } from '../db/tables/files.js';
import { sitePlans, sitePoints } from '../db/tables/map.js';

export async function findSitePlan(db: Database, roomId: string) {
  const [plan] = await db
    .select({ id: sitePlans.id, content: sitePlans.content, file: files })
    .from(sitePlans)
    .innerJoin(files, eq(files.id, sitePlans.fileId))
    .where(eq(sitePlans.roomId, roomId));
  return plan;
}

export async function upsertSitePlan(
  db: Database,
  plan: typeof sitePlans.$inferInsert,
): Promise<void> {
  await db
    .insert(sitePlans)
    .values(plan)
    .onConflictDoUpdate({ target: sitePlans.roomId, set: plan });
}

export function listSitePoints(db: Database, roomId: string) {
  return db
    .select({ id: sitePoints.id, content: sitePoints.content })
    .from(sitePoints)
    .where(eq(sitePoints.roomId, roomId))
    .orderBy(sitePoints.createdAt, sitePoints.id);
}

export function countSitePoints(db: Database, roomId: string): Promise<number> {
  return db.$count(sitePoints, eq(sitePoints.roomId, roomId));
}

export async function insertSitePoint(
  db: Database,
  point: typeof sitePoints.$inferInsert,
): Promise<void> {
  await db.insert(sitePoints).values(point);
}

/** Returns whether the room had the point. */
export async function deleteSitePoint(
  db: Database,
  roomId: string,
  pointId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(sitePoints)
    .where(and(eq(sitePoints.roomId, roomId), eq(sitePoints.id, pointId)));
  return rowCount === 1;
}
