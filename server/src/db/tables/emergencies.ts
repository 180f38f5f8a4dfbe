import { index, jsonb, pgTable, unique, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import type { LocationContent } from './map.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

/** The open emergencies. Clearing one deletes its row, and so its position. */
export const emergencies = pgTable(
  'emergencies',
  {
    id: uuid().primaryKey(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    position: jsonb().$type<LocationContent>(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    unique('emergencies_room_sender_key').on(table.roomId, table.senderId),
    index('emergencies_sender_index').on(table.senderId),
  ],
);

export type EmergencyRow = typeof emergencies.$inferSelect;
