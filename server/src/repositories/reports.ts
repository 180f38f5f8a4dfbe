import { and, eq, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Database, getOnlyRow } from '../db/client.js';
import { isCreatedBefore, orderNewestFirst } from '../db/creationOrder.js';
import { type ReportRow, reports } from '../db/tables/reports.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { CreationKey } from '../schemas/creationKey.js';
import { profileColumns } from './users.js';

const reporters = alias(users, 'reporters');

function selectReports(db: Database) {
  return db
    .select({
      report: reports,
      room: { name: rooms.name },
      reporter: {
        id: reporters.id,
        displayName: reporters.displayName,
        avatarUrl: reporters.avatarUrl,
      },
      target: profileColumns,
      targetMembership: memberships,
    })
    .from(reports)
    .leftJoin(rooms, eq(rooms.id, reports.roomId))
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(users, eq(users.id, reports.targetId))
    .leftJoin(
      memberships,
      and(eq(memberships.roomId, reports.roomId), eq(memberships.userId, reports.targetId)),
    );
}

export type ReportDetails = Awaited<ReturnType<typeof selectReports>>[number];

/** A host can neither read nor resolve a report about themselves or about the room. */
export function isOpenFor(roomId: string, viewerId: string) {
  return and(
    eq(reports.roomId, roomId),
    isNull(reports.resolvedAt),
    isNull(reports.roomName),
    sql`${reports.targetId} is distinct from ${viewerId}`,
  );
}

export function insertReport(
  db: Database,
  report: typeof reports.$inferInsert,
): Promise<ReportRow> {
  return db.insert(reports).values(report).returning().then(getOnlyRow);
}

export async function findReport(
  db: Database,
  reportId: string,
): Promise<ReportDetails | undefined> {
  const [details] = await selectReports(db).where(eq(reports.id, reportId));
  return details;
}

/** Returns the reports of every room, newest first. */
export function listAllReports(
  db: Database,
  { includesResolved, limit }: { includesResolved: boolean; limit: number },
): Promise<ReportDetails[]> {
  return selectReports(db)
    .where(includesResolved ? undefined : isNull(reports.resolvedAt))
    .orderBy(...orderNewestFirst(reports))
    .limit(limit);
}

interface ReportFilter {
  roomId: string;
  viewerId: string;
  before: CreationKey | undefined;
  limit: number;
}

export function listOpenReports(
  db: Database,
  { roomId, viewerId, before, limit }: ReportFilter,
): Promise<ReportDetails[]> {
  return selectReports(db)
    .where(and(isOpenFor(roomId, viewerId), isCreatedBefore(reports, before)))
    .orderBy(...orderNewestFirst(reports))
    .limit(limit);
}

/** Returns whether the report was open for `viewerId`. */
export async function resolveReport(
  db: Database,
  roomId: string,
  viewerId: string,
  reportId: string,
  resolvedAt: Date,
): Promise<boolean> {
  const { rowCount } = await db
    .update(reports)
    .set({ resolvedAt })
    .where(and(eq(reports.id, reportId), isOpenFor(roomId, viewerId)));
  return rowCount === 1;
}

export async function markResolved(
  db: Database,
  reportId: string,
  resolvedAt: Date,
): Promise<void> {
  await db.update(reports).set({ resolvedAt }).where(eq(reports.id, reportId));
}

export async function clearCopy(db: Database, reportId: string): Promise<void> {
  await db
    .update(reports)
    .set({ messageCopy: null, questionText: null, copyExpiresAt: null })
    .where(eq(reports.id, reportId));
}

export async function deleteResolvedRoomReports(db: Database, roomId: string): Promise<void> {
  await db.delete(reports).where(and(eq(reports.roomId, roomId), isNotNull(reports.resolvedAt)));
}

export function listExpiredCopies(db: Database, now: Date) {
  return db
    .select({ id: reports.id, roomId: reports.roomId })
    .from(reports)
    .where(lte(reports.copyExpiresAt, now));
}
