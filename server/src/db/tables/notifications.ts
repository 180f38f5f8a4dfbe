import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, primaryKey, unique, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const notificationKind = pgEnum('notification_kind', [
  'message',
  'meet_pin',
  'event_reminder',
  'event_rescheduled',
  'event_cancelled',
  'member_waiting',
  'report',
  'broadcast_live',
  'invite',
  'alert',
  'emergency',
  'call_started',
]);
export const notificationLevel = pgEnum('notification_level', ['all', 'mentions', 'off']);

/** The outbox: one row per subject, whatever the number of recipients. It holds no text. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    kind: notificationKind().notNull(),
    /** The id of the message, pin, event, waiting user, report or room, according to `kind`. */
    subjectId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** Set on a further row for a message, which notifies only the members whom an edit mentioned. */
    addedMentions: uuid().array().notNull().default([]),
    createdAt: timestamptz().notNull(),
    /** `null` once delivered or abandoned. During an attempt, the end of its lease. */
    nextAttemptAt: timestamptz(),
    attemptCount: integer().notNull().default(0),
    /** The recipients whose push failed. `null` until the first attempt has finished. */
    retryUserIds: uuid().array(),
  },
  table => [
    unique('notifications_subject_unique').on(
      table.roomId,
      table.kind,
      table.subjectId,
      table.addedMentions,
    ),
    index('notifications_room_index').on(table.roomId, table.createdAt),
    index('notifications_author_index').on(table.authorId),
    index('notifications_due_index')
      .on(table.nextAttemptAt)
      .where(sql`${table.nextAttemptAt} is not null`),
  ],
);

/** A member without a row has the default level of their role. */
export const notificationLevels = pgTable(
  'notification_levels',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    level: notificationLevel().notNull(),
  },
  table => [
    primaryKey({ name: 'notification_levels_pkey', columns: [table.roomId, table.userId] }),
    index('notification_levels_user_index').on(table.userId),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
