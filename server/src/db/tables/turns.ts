import { sql } from 'drizzle-orm';
import { index, integer, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const turns = pgTable(
  'turns',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    speakerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    startedAt: timestamptz().notNull(),
    endedAt: timestamptz(),
    durationSec: integer().notNull().default(0),
  },
  table => [
    uniqueIndex('turns_one_open_per_room')
      .on(table.roomId)
      .where(sql`${table.endedAt} is null`),
    index('turns_room_index').on(table.roomId),
    index('turns_speaker_index').on(table.speakerId),
  ],
);

/**
 * The walkie room that a user listens to. A row outlives the socket and the server process, so
 * that a suspended iPhone is still woken for each turn.
 */
export const channelListeners = pgTable(
  'channel_listeners',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
  },
  table => [index('channel_listeners_room_index').on(table.roomId)],
);
