import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { users } from './users.js';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamptz().notNull(),
    /** Written at most once in `SESSION_RENEWAL_INTERVAL_HOURS`. */
    lastUsedAt: timestamptz().notNull().defaultNow(),
    /** A replaced session is kept, so that its phone can be told why it was signed out. */
    replacedAt: timestamptz(),
  },
  table => [
    index('sessions_user_index').on(table.userId),
    uniqueIndex('sessions_one_active_per_user')
      .on(table.userId)
      .where(sql`${table.replacedAt} is null`),
  ],
);

/** The emails of accounts that were deleted while suspended. They cannot start a new account. */
export const suspendedEmails = pgTable('suspended_emails', {
  emailHash: text().primaryKey(),
  createdAt: timestamptz().notNull(),
});

export const failedAttempts = pgTable('failed_attempts', {
  keyHash: text().primaryKey(),
  failureCount: integer().notNull().default(0),
  lockedUntil: timestamptz(),
  updatedAt: timestamptz().notNull(),
});
