import { bigint, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { rooms } from './rooms.js';

/** The server instance that holds a room's live state. A row of a stopped instance is void. */
export const roomPlacements = pgTable('room_placements', {
  roomId: uuid()
    .primaryKey()
    .references(() => rooms.id, { onDelete: 'cascade' }),
  instanceId: integer().notNull(),
});

/** rate-limiter-flexible fixes the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
