import { and, eq, gt, isNull, lt, lte, ne, not, notExists, or, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { sessions, suspendedEmails } from '../db/tables/auth.js';
import { invites } from '../db/tables/invites.js';
import { moderationLog } from '../db/tables/moderation.js';
import { operatorLog } from '../db/tables/operatorLog.js';
import { reports } from '../db/tables/reports.js';
import { turns } from '../db/tables/turns.js';

export async function deleteTurns(db: Database, cutoff: Date): Promise<void> {
  await db.delete(turns).where(lt(turns.startedAt, cutoff));
}

/** A revocation stores no time, so its retention counts from the next run of this function. */
export async function expireRevokedInvites(db: Database, now: Date): Promise<void> {
  await db
    .update(invites)
    .set({ expiresAt: now })
    .where(
      and(eq(invites.revoked, true), or(isNull(invites.expiresAt), gt(invites.expiresAt, now))),
    );
}

/** An exhausted invite stays until it expires or is revoked, because Host tools lists it. */
export async function deleteExpiredInvites(db: Database, cutoff: Date): Promise<void> {
  await db.delete(invites).where(lt(invites.expiresAt, cutoff));
}

export async function deleteReplacedSessions(db: Database, cutoff: Date): Promise<void> {
  await db.delete(sessions).where(lt(sessions.replacedAt, cutoff));
}

export async function deleteSuspendedEmails(db: Database, cutoff: Date): Promise<void> {
  await db.delete(suspendedEmails).where(lt(suspendedEmails.createdAt, cutoff));
}

export async function deleteResolvedReports(db: Database, cutoff: Date): Promise<void> {
  await db.delete(reports).where(lt(reports.resolvedAt, cutoff));
}

/** Keeps a removal while an earlier invite exists, because it bars the person from that invite. */
export async function deleteModerationLog(db: Database, cutoff: Date): Promise<void> {
  const earlierInvites = db
    .select({ id: invites.id })
    .from(invites)
    .where(
      and(
        eq(invites.roomId, moderationLog.roomId),
        lte(invites.createdAt, moderationLog.at),
        not(invites.revoked),
      ),
    );
  await db
    .delete(moderationLog)
    .where(
      and(
        lt(moderationLog.at, cutoff),
        or(ne(moderationLog.action, 'remove'), notExists(earlierInvites)),
      ),
    );
}

export async function deleteOperatorLog(db: Database, cutoff: Date): Promise<void> {
  await db.delete(operatorLog).where(lt(operatorLog.finishedAt, cutoff));
}

/** graphile-worker itself never deletes a job that has used all its attempts. */
export async function deleteFailedJobs(db: Database, cutoff: Date): Promise<void> {
  await db.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and locked_at is null and run_at < ${cutoff}))`);
}
