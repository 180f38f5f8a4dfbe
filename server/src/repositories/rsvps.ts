import { and, count, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { memberships, membershipStatus } from '../db/tables/rooms.js';
import { rsvps } from '../db/tables/scheduledEvents.js';
import { users } from '../db/tables/users.js';
import type { Rsvp, RsvpSortKey } from '../schemas/scheduledEvents.js';
import { profileColumns } from './users.js';

const INACTIVE_STATUSES = membershipStatus.enumValues.filter(status => status !== 'active');

/** A subquery without the answers of former members, who are far fewer than the active ones. */
function selectActiveRsvps(db: Database, roomId: string, eventIds: string[]) {
  const inactiveUserIds = db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.roomId, roomId), inArray(memberships.status, INACTIVE_STATUSES)));
  return db
    .select()
    .from(rsvps)
    .where(and(inArray(rsvps.eventId, eventIds), notInArray(rsvps.userId, inactiveUserIds)))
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
