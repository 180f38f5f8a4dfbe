import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { rooms } from './rooms.js';

/** One row for each lease of a server instance. `id` is the fencing token, and is never reused. */
export const instances = pgTable('instances', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** `NATS_URL` is set. */
  usesNats: boolean().notNull(),
  /** The connection to NATS is open. */
  hasNats: boolean().notNull(),
});

/** The server instance that holds a room's live state. */
export const roomPlacements = pgTable(
  'room_placements',
  {
    roomId: uuid()
      .primaryKey()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    instanceId: integer()
      .notNull()
      .references(() => instances.id, { onDelete: 'cascade' }),
  },
  table => [index('room_placements_instance_index').on(table.instanceId)],
);

/** rate-limiter-flexible fixes the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
