import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { MediaFile } from '../../schemas/files.js';
import { timestamptz } from '../columns.js';
import { files } from './files.js';
import { users } from './users.js';

export const reportReason = pgEnum('report_reason', [
  'spam',
  'harassment',
  'inappropriate',
  'other',
]);

/** A message as it was when reported. In an encrypted room, `body` is its envelope. */
export interface MessageCopy {
  sequence: number;
  isFromAssistant: boolean;
  clientMessageId: string;
  replyToId: string | null;
  body: string;
  attachments: MediaFile[];
  createdAt: string;
  editedAt: string | null;
}

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** No foreign key, because an open report outlives its room. */
    roomId: uuid().notNull(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null for a message of the assistant or of a deleted account. */
    targetId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Set in a report of the room itself, which only the operator sees: its name at that time. */
    roomName: text(),
    messageId: uuid(),
    questionId: uuid(),
    messageCopy: jsonb().$type<MessageCopy>(),
    isCopyEncrypted: boolean().notNull().default(false),
    questionText: text(),
    /** When a job erases `messageCopy` and `questionText`, unless resolving has done so. */
    copyExpiresAt: timestamptz(),
    reason: reportReason().notNull(),
    details: text().notNull(),
    createdAt: timestamptz().notNull(),
    resolvedAt: timestamptz(),
  },
  table => [
    index('reports_room_index').on(table.roomId, table.createdAt, table.id),
    index('reports_reporter_index').on(table.reporterId),
    index('reports_target_index').on(table.targetId),
    index('reports_copy_expiry_index')
      .on(table.copyExpiresAt)
      .where(isNotNull(table.copyExpiresAt)),
  ],
);

/** The attachments of a `messageCopy`. They stay stored when their message is removed. */
export const reportFiles = pgTable(
  'report_files',
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ name: 'report_files_pkey', columns: [table.reportId, table.fileId] }),
    index('report_files_file_index').on(table.fileId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
