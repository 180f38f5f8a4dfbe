import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  bigint,
  check,
} from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const polls = pgTable(
  'polls',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    question: text().notNull(),
    options: text().array().notNull(),
    isQuiz: boolean().notNull(),
    correctIndex: integer(),
    closesAt: timestamptz(),
    isClosed: boolean().notNull().default(false),
    /** Votes per option, counted once when the poll closes. */
    finalTallies: integer().array(),
    /** True for a quiz that closed after the last reset of the leaderboard. */
    isScored: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('polls_room_index').on(table.roomId, table.createdAt, table.id),
    index('polls_creator_index').on(table.creatorId),
    check('polls_quiz_check', sql`${table.isQuiz} = (${table.correctIndex} is not null)`),
  ],
);

export const votes = pgTable(
  'votes',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    optionIndex: integer().notNull(),
    /** From the poll's creation to the first vote. An `integer` would overflow after 24 days. */
    answeredMs: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ name: 'votes_pkey', columns: [table.pollId, table.userId] }),
    index('votes_user_index').on(table.userId),
  ],
);

/** Summed when a quiz closes, because a whole audience reads the leaderboard at that moment. */
export const quizScores = pgTable(
  'quiz_scores',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    score: integer().notNull(),
    totalAnsweredMs: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ name: 'quiz_scores_pkey', columns: [table.userId, table.roomId] }),
    index('quiz_scores_rank_index').on(
      table.roomId,
      sql`(-${table.score})`,
      table.totalAnsweredMs,
      table.userId,
    ),
  ],
);

export type PollRow = typeof polls.$inferSelect;
