import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { users } from './users.js';

export const idempotentRequests = pgTable(
  'idempotent_requests',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Covers the path and the `Idempotency-Key`. */
    keyHash: text().notNull(),
    startedAt: timestamptz().notNull(),
    /** null while the request runs. */
    encryptedResponse: text(),
  },
  table => [
    primaryKey({ name: 'idempotent_requests_pkey', columns: [table.userId, table.keyHash] }),
    index('idempotent_requests_started_index').on(table.startedAt),
  ],
);
