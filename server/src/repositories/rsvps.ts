import { and, count, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { rsvps } from '../db/tables/scheduledEvents.js';
import { users } from '../db/tables/users.js';
import type { Rsvp, RsvpSortKey } from '../schemas/scheduledEvents.js';
import { excludeInactiveMembers } from './memberships.js';
import { profileColumns } from './users.js';

/** A subquery without the answers of users who are no longer in the room. */
function selectActiveRsvps(db: Database, roomId: string, eventIds: string[]) {
  return db
    .select()
    .from(rsvps)
    .where(and(inArray(rsvps.eventId, eventIds), excludeInactiveMembers(db, roomId, rsvps.userId)))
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
  roomId: string,
  eventIds: string[],
  previewCount: number,
) {
  const activeRsvps = selectActiveRsvps(db, roomId, eventIds);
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
  roomId: string,
  eventId: string,
  after: RsvpSortKey | undefined,
  limit: number,
): Promise<Rsvp[]> {
  const activeRsvps = selectActiveRsvps(db, roomId, [eventId]);
  const { answer, userId } = activeRsvps;
  return db
    .select({ eventId: activeRsvps.eventId, userId, answer, user: profileColumns })
    .from(activeRsvps)
    .innerJoin(users, eq(users.id, userId))
    .where(after && sql`(${answer}, ${userId}) > (${after.answer}, ${after.userId})`)
    .orderBy(answer, userId)
    .limit(limit);
}
