import { and, asc, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { type ScheduledEventRow, scheduledEvents } from '../db/tables/scheduledEvents.js';
import type {
  EventPeriod,
  ScheduledEventParams,
  ScheduledEventSortKey,
} from '../schemas/scheduledEvents.js';

/** An event is upcoming until it ends. Both periods start with the event nearest to now. */
const PERIOD_OPERATORS = {
  upcoming: { compareEndToNow: gt, compareToCursor: gt, direction: asc },
  past: { compareEndToNow: lte, compareToCursor: lt, direction: desc },
};

function isVisibleIn(roomId: string) {
  return and(eq(scheduledEvents.roomId, roomId), eq(scheduledEvents.isCancelled, false));
}

function selectEvent(db: Database, { roomId, eventId }: ScheduledEventParams) {
  return db
    .select()
    .from(scheduledEvents)
    .where(and(isVisibleIn(roomId), eq(scheduledEvents.id, eventId)));
}

export async function findEvent(
  db: Database,
  params: ScheduledEventParams,
): Promise<ScheduledEventRow | undefined> {
  const [event] = await selectEvent(db, params);
  return event;
}

export async function lockEvent(
  db: Database,
  params: ScheduledEventParams,
): Promise<ScheduledEventRow | undefined> {
  const [event] = await selectEvent(db, params).for('no key update');
  return event;
}

export function insertEvent(
  db: Database,
  event: typeof scheduledEvents.$inferInsert,
): Promise<ScheduledEventRow> {
  return db.insert(scheduledEvents).values(event).returning().then(getOnlyRow);
}

export function updateEvent(
  db: Database,
  eventId: string,
  changes: Partial<ScheduledEventRow>,
): Promise<ScheduledEventRow> {
  return db
    .update(scheduledEvents)
    .set(changes)
    .where(eq(scheduledEvents.id, eventId))
    .returning()
    .then(getOnlyRow);
}

export async function deleteEvent(db: Database, eventId: string): Promise<void> {
  await db.delete(scheduledEvents).where(eq(scheduledEvents.id, eventId));
}

interface EventFilter {
  roomId: string;
  period: EventPeriod;
  now: Date;
  after: ScheduledEventSortKey | undefined;
  limit: number;
}

export function listEvents(
  db: Database,
  { roomId, period, now, after, limit }: EventFilter,
): Promise<ScheduledEventRow[]> {
  const { compareEndToNow, compareToCursor, direction } = PERIOD_OPERATORS[period];
  const sortKey = sql`(${scheduledEvents.startsAt}, ${scheduledEvents.id})`;
  return db
    .select()
    .from(scheduledEvents)
    .where(
      and(
        isVisibleIn(roomId),
        compareEndToNow(scheduledEvents.endsAt, now),
        after && compareToCursor(sortKey, sql`(${after.startsAt}, ${after.id})`),
      ),
    )
    .orderBy(direction(scheduledEvents.startsAt), direction(scheduledEvents.id))
    .limit(limit);
}
