import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { meetPins } from '../db/tables/map.js';
import { messages } from '../db/tables/messages.js';
import { reports } from '../db/tables/reports.js';
import { memberships } from '../db/tables/rooms.js';
import { rsvps, scheduledEvents } from '../db/tables/scheduledEvents.js';
import { isVisibleIn } from './messages.js';

export function findVisibleMessages(db: Database, roomId: string, ids: string[], now: Date) {
  return db
    .select()
    .from(messages)
    .where(and(sql`${messages.id} = any(${sql.param(ids)})`, isVisibleIn(roomId, now)));
}

export function findMeetPins(db: Database, ids: string[]) {
  return db
    .select({ id: meetPins.id, content: meetPins.content })
    .from(meetPins)
    .where(inArray(meetPins.id, ids));
}

/** `attendeeIds` are the users who answered yes or maybe. An event with none is omitted. */
export function findAttendedEvents(db: Database, ids: string[]) {
  return db
    .select({ event: scheduledEvents, attendeeIds: sql<string[]>`array_agg(${rsvps.userId})` })
    .from(scheduledEvents)
    .innerJoin(rsvps, and(eq(rsvps.eventId, scheduledEvents.id), ne(rsvps.answer, 'no')))
    .where(inArray(scheduledEvents.id, ids))
    .groupBy(scheduledEvents.id);
}

export function findWaitingMembers(db: Database, roomId: string, userIds: string[]) {
  return db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.roomId, roomId),
        inArray(memberships.userId, userIds),
        eq(memberships.status, 'waiting'),
      ),
    );
}

export function findOpenReports(db: Database, ids: string[]) {
  return db
    .select({ id: reports.id, targetId: reports.targetId })
    .from(reports)
    .where(and(inArray(reports.id, ids), isNull(reports.resolvedAt)));
}
