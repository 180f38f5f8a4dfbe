import { bigint, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { rooms } from './rooms.js';
import { users } from './users.js';

export const raisedHands = pgTable(
  'raised_hands',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  table => [
    primaryKey({ name: 'raised_hands_pkey', columns: [table.roomId, table.userId] }),
    index('raised_hands_queue_index').on(table.roomId, table.sequence),
    index('raised_hands_user_index').on(table.userId),
  ],
);
