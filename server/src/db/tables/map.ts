import { foreignKey, index, jsonb, pgTable, primaryKey, unique, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { locationMode, memberships, rooms } from './rooms.js';
import { users } from './users.js';

// An encrypted room stores an envelope instead of the fields.
export type LocationContent =
  { lat: number; lng: number; accuracyM: number } | { envelope: string };
type MeetPinContent = { lat: number; lng: number; label: string } | { envelope: string };

/** The newest position of each member who shares one. There is no history. */
export const locations = pgTable(
  'locations',
  {
    roomId: uuid().notNull(),
    userId: uuid().notNull(),
    content: jsonb().$type<LocationContent>().notNull(),
    mode: locationMode().notNull(),
    /** When the phone measured the position. */
    updatedAt: timestamptz().notNull(),
    /** When the server stored it. The update interval counts from here. */
    receivedAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ name: 'locations_pkey', columns: [table.roomId, table.userId] }),
    foreignKey({
      name: 'locations_membership_fkey',
      columns: [table.roomId, table.userId],
      foreignColumns: [memberships.roomId, memberships.userId],
    }).onDelete('cascade'),
  ],
);

export const meetPins = pgTable(
  'meet_pins',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    creatorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    content: jsonb().$type<MeetPinContent>().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    unique('meet_pins_room_creator_key').on(table.roomId, table.creatorId),
    index('meet_pins_creator_index').on(table.creatorId),
  ],
);

export type LocationRow = typeof locations.$inferSelect;
export type MeetPinRow = typeof meetPins.$inferSelect;
