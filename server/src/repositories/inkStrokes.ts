import { and, desc, eq, gte, inArray, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { inkStrokes } from '../db/tables/documents.js';
import type { InkSegment, InkStroke, PageAddress } from '../schemas/documents.js';

type PageKey = Omit<PageAddress, 'roomId'>;

const pointCount = sql`jsonb_array_length(${inkStrokes.points})`;

function isOnPage({ documentId, pageIndex }: PageKey) {
  return and(eq(inkStrokes.documentId, documentId), eq(inkStrokes.pageIndex, pageIndex));
}

export function listStrokes(db: Database, page: PageKey): Promise<InkStroke[]> {
  const { id, authorId, color, points } = inkStrokes;
  return db
    .select({ id, authorId, color, points })
    .from(inkStrokes)
    .where(isOnPage(page))
    .orderBy(inkStrokes.sequence);
}

export async function countPoints(db: Database, page: PageKey): Promise<number> {
  const { total } = await db
    .select({ total: sql`coalesce(sum(${pointCount}), 0)`.mapWith(Number) })
    .from(inkStrokes)
    .where(isOnPage(page))
    .then(getOnlyRow);
  return total;
}

export async function hasSegment(
  db: Database,
  authorId: string,
  { strokeId, offset, points }: InkSegment,
): Promise<boolean> {
  const strokeCount = await db.$count(
    inkStrokes,
    and(
      eq(inkStrokes.id, strokeId),
      eq(inkStrokes.authorId, authorId),
      gte(sql`${pointCount} - ${points.length}`, offset),
    ),
  );
  return strokeCount > 0;
}

/** Returns false if the segment neither starts a new stroke nor continues one of `authorId`. */
export async function storeSegment(
  db: Database,
  { documentId, pageIndex }: PageKey,
  authorId: string,
  { strokeId, color, offset, points }: InkSegment,
): Promise<boolean> {
  const statement =
    offset === 0
      ? db
          .insert(inkStrokes)
          .values({ id: strokeId, documentId, pageIndex, authorId, color, points })
          .onConflictDoNothing()
      : db
          .update(inkStrokes)
          .set({ points: sql`${inkStrokes.points} || ${JSON.stringify(points)}::jsonb` })
          .where(
            and(
              eq(inkStrokes.id, strokeId),
              isOnPage({ documentId, pageIndex }),
              eq(inkStrokes.authorId, authorId),
              eq(pointCount, offset),
            ),
          );
  return (await statement).rowCount === 1;
}

export function deleteNewestStroke(db: Database, page: PageKey, authorId: string) {
  const newestId = db
    .select({ id: inkStrokes.id })
    .from(inkStrokes)
    .where(and(isOnPage(page), eq(inkStrokes.authorId, authorId)))
    .orderBy(desc(inkStrokes.sequence))
    .limit(1);
  return db
    .delete(inkStrokes)
    .where(inArray(inkStrokes.id, newestId))
    .returning({ id: inkStrokes.id });
}

export function deleteStrokes(db: Database, page: PageKey) {
  return db.delete(inkStrokes).where(isOnPage(page)).returning({ id: inkStrokes.id });
}
