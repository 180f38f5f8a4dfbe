import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { type UserRow, users } from './users.js';

/** The account of a command is the entry's `userId`. */
export type OperatorCommand =
  | { name: 'suspend' | 'restore' | 'revoke-sessions' | 'revoke-plan' }
  | { name: 'restore-email'; emailHash: string }
  | { name: 'grant-plan'; tier: UserRow['tier']; expiresAt: string }
  | { name: 'hide-room' | 'unlock-room' | 'delete-room'; roomId: string; roomName: string }
  | { name: 'resolve-report'; reportId: string };

/** Each change that an operator asked for. An entry is pending until a server has applied it. */
export const operatorLog = pgTable(
  'operator_log',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    command: jsonb().$type<OperatorCommand>().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The operating system's name of the user who ran the command. */
    operatorName: text().notNull(),
    note: text(),
    createdAt: timestamptz().notNull(),
    finishedAt: timestamptz(),
    /** Set if the server refused the command. */
    errorMessage: text(),
  },
  table => [index('operator_log_user_index').on(table.userId)],
);

export type OperatorLogRow = typeof operatorLog.$inferSelect;
