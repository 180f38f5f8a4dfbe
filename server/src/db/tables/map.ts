import { foreignKey, index, jsonb, pgTable, primaryKey, unique, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { files } from './files.js';
import { locationMode, memberships, rooms } from './rooms.js';
import { users } from './users.js';

// An encrypted room stores an envelope instead of the fields.
export type LocationContent =
  { lat: number; lng: number; accuracyM: number } | { envelope: string };
type PointContent = { lat: number; lng: number; label: string } | { envelope: string };
type SitePlanContent =
  | { placement: { lat: number; lng: number; sizeM: number; rotationDeg: number } }
  | { envelope: string };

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
    content: jsonb().$type<PointContent>().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    unique('meet_pins_room_creator_key').on(table.roomId, table.creatorId),
    index('meet_pins_creator_index').on(table.creatorId),
  ],
);

/** A site belongs to its room, and outlasts the membership of the host who made it. */
export const sitePlans = pgTable(
  'site_plans',
  {
    id: uuid().primaryKey(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: 'cascade' }),
    content: jsonb().$type<SitePlanContent>().notNull(),
  },
  table => [
    unique('site_plans_room_key').on(table.roomId),
    index('site_plans_file_index').on(table.fileId),
  ],
);

export const sitePoints = pgTable(
  'site_points',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    content: jsonb().$type<PointContent>().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [index('site_points_room_index').on(table.roomId)],
);

export type LocationRow = typeof locations.$inferSelect;
export type MeetPinRow = typeof meetPins.$inferSelect;
