import { bigint, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { files } from './files.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const inkColor = pgEnum('ink_color', ['orange', 'blue', 'green', 'black']);

/** The PDF on a podium's stage. */
export const stageDocuments = pgTable('stage_documents', {
  id: uuid()
    .primaryKey()
    .references(() => files.id, { onDelete: 'cascade' }),
  roomId: uuid()
    .notNull()
    .unique()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  /** Holds the name and the key of the file in an encrypted room. */
  envelope: text(),
  pageCount: integer().notNull(),
  pageIndex: integer().notNull().default(0),
});

export const inkStrokes = pgTable(
  'ink_strokes',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    documentId: uuid()
      .notNull()
      .references(() => stageDocuments.id, { onDelete: 'cascade' }),
    pageIndex: integer().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    color: inkColor().notNull(),
    points: jsonb().$type<{ x: number; y: number }[]>().notNull(),
  },
  table => [
    index('ink_strokes_page_index').on(table.documentId, table.pageIndex, table.sequence),
    index('ink_strokes_author_index').on(table.authorId),
  ],
);
