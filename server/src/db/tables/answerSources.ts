import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { messages } from './messages.js';
import { users } from './users.js';

/** Whose messages an answer of the assistant can quote. An answer of release 1.0 has no rows. */
export const answerSources = pgTable(
  'answer_sources',
  {
    answerId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    /** Null for a deleted account. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  table => [
    index('answer_sources_answer_index').on(table.answerId),
    index('answer_sources_author_index').on(table.authorId),
  ],
);
