import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const reportReason = pgEnum('report_reason', [
  'spam',
  'harassment',
  'inappropriate',
  'other',
]);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null for a message of the assistant or of a deleted account. */
    targetId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** A reference and not a copy, so that a report keeps no expired or deleted text. */
    messageId: uuid(),
    questionId: uuid(),
    reason: reportReason().notNull(),
    details: text().notNull(),
    createdAt: timestamptz().notNull(),
    resolvedAt: timestamptz(),
  },
  table => [
    index('reports_room_index').on(table.roomId, table.createdAt, table.id),
    index('reports_reporter_index').on(table.reporterId),
    index('reports_target_index').on(table.targetId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
