import { sql } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { role, rooms } from './rooms.js';
import { users } from './users.js';

export const moderationAction = pgEnum('moderation_action', [
  'mute',
  'unmute',
  'remove',
  'ban',
  'unban',
  'admit',
  'deny',
  'role',
  'raise_emergency',
  'clear_emergency',
]);

export const moderationLog = pgTable(
  'moderation_log',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders entries that share a timestamp. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: moderationAction().notNull(),
    targetId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The new role of a `role` action. */
    role: role(),
    at: timestamptz().notNull(),
  },
  table => [
    index('moderation_log_room_index').on(table.roomId, table.sequence),
    index('moderation_log_removal_index')
      .on(table.roomId, table.sequence)
      .where(sql`${table.action} = 'remove'`),
    index('moderation_log_actor_index').on(table.actorId),
    index('moderation_log_target_index').on(table.targetId),
  ],
);
