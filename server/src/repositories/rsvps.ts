import { and, count, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { memberships } from '../db/tables/rooms.js';
import { rsvps, scheduledEvents } from '../db/tables/scheduledEvents.js';
import { users } from '../db/tables/users.js';
import type { Rsvp, RsvpSortKey } from '../schemas/scheduledEvents.js';
import { profileColumns } from './users.js';

/** A subquery without the answers of users who are no longer in the event's room. */
function selectActiveRsvps(db: Database, eventIds: string[]) {
  return db
    .select(getTableColumns(rsvps))
    .from(rsvps)
    .innerJoin(scheduledEvents, eq(scheduledEvents.id, rsvps.eventId))
    .innerJoin(
      memberships,
      and(eq(memberships.roomId, scheduledEvents.roomId), eq(memberships.userId, rsvps.userId)),
    )
    .where(and(inArray(rsvps.eventId, eventIds), eq(memberships.status, 'active')))
    .as('active_rsvps');
}

export async function upsertRsvp(db: Database, rsvp: typeof rsvps.$inferInsert): Promise<void> {
  await db
    .insert(rsvps)
    .values(rsvp)
    .onConflictDoUpdate({ target: [rsvps.userId, rsvps.eventId], set: { answer: rsvp.answer } });
}

/** Returns one row for each event and answer, with the first `previewCount` user ids. */
export function summarizeRsvps(
  db: Database,
  viewerId: string,
  eventIds: string[],
  previewCount: number,
) {
  const activeRsvps = selectActiveRsvps(db, eventIds);
  const { eventId, answer, userId } = activeRsvps;
  return db
    .select({
      eventId,
      answer,
      userCount: count(),
      previewIds: sql<string[]>`(array_agg(${userId} order by ${userId}))[1:${previewCount}]`,
      includesViewer: sql<boolean>`bool_or(${userId} = ${viewerId})`,
    })
    .from(activeRsvps)
    .groupBy(eventId, answer);
}

/** Sorted by answer: yes, maybe, no. */
export function listRsvps(
  db: Database,
  eventId: string,
  after: RsvpSortKey | undefined,
  limit: number,
): Promise<Rsvp[]> {
  const activeRsvps = selectActiveRsvps(db, [eventId]);
  const { answer, userId } = activeRsvps;
  return db
    .select({ eventId: activeRsvps.eventId, userId, answer, user: profileColumns })
    .from(activeRsvps)
    .innerJoin(users, eq(users.id, userId))
    .where(after && sql`(${answer}, ${userId}) > (${after.answer}, ${after.userId})`)
    .orderBy(answer, userId)
    .limit(limit);
}
