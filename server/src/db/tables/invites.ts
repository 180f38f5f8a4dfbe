import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Set in an addressed invite, which only this user can accept. */
    inviteeId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    code: text().notNull().unique(),
    expiresAt: timestamptz(),
    maxUses: integer(),
    uses: integer().notNull().default(0),
    revoked: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('invites_room_index').on(table.roomId, table.createdAt, table.id),
    index('invites_creator_index').on(table.creatorId, table.roomId),
    index('invites_invitee_index').on(table.inviteeId),
    uniqueIndex('invites_addressed_unique')
      .on(table.roomId, table.inviteeId, table.creatorId)
      .where(sql`not ${table.revoked}`),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
