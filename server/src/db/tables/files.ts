import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

/** A file is in use while it has a `roomId`, `isAvatar` or a report. A job deletes the others. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    roomId: uuid().references(() => rooms.id, { onDelete: 'set null' }),
    isAvatar: boolean().notNull().default(false),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    /** Set for images, which also have a thumbnail. */
    width: integer(),
    height: integer(),
    /** Set for the attachment of a message that expires, or that only a report still holds. */
    expiresAt: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('files_room_index').on(table.roomId),
    index('files_uploader_index').on(table.uploaderId),
    index('files_unused_index')
      .on(table.createdAt)
      .where(sql`${table.roomId} is null and not ${table.isAvatar}`),
  ],
);

export type FileRow = typeof files.$inferSelect;
