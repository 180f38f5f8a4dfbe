import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const rsvpAnswer = pgEnum('rsvp_answer', ['yes', 'maybe', 'no']);

export const scheduledEvents = pgTable(
  'scheduled_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    startsAt: timestamptz().notNull(),
    endsAt: timestamptz().notNull(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    isReminderSent: boolean().notNull().default(false),
    /** A cancelled event is hidden, and stays only while its notification needs its RSVPs. */
    isCancelled: boolean().notNull().default(false),
  },
  table => [
    index('scheduled_events_room_index').on(table.roomId, table.startsAt, table.id),
    index('scheduled_events_end_index').on(table.roomId, table.endsAt),
    index('scheduled_events_creator_index').on(table.creatorId),
    check('scheduled_events_time_check', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: uuid()
      .notNull()
      .references(() => scheduledEvents.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    answer: rsvpAnswer().notNull(),
  },
  table => [
    primaryKey({ name: 'rsvps_pkey', columns: [table.userId, table.eventId] }),
    index('rsvps_event_index').on(table.eventId, table.answer, table.userId),
  ],
);

export type ScheduledEventRow = typeof scheduledEvents.$inferSelect;
