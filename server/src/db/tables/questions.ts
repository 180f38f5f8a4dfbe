import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    upvoteCount: integer().notNull().default(0),
    answered: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('questions_newest_index').on(table.roomId, table.createdAt, table.id),
    index('questions_votes_index').on(
      table.roomId,
      table.answered,
      sql`(-${table.upvoteCount})`,
      table.createdAt,
      table.id,
    ),
    index('questions_author_index').on(table.authorId),
  ],
);

export const questionUpvotes = pgTable(
  'question_upvotes',
  {
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ name: 'question_upvotes_pkey', columns: [table.questionId, table.userId] }),
    index('question_upvotes_user_index').on(table.userId),
  ],
);

export type QuestionRow = typeof questions.$inferSelect;
