import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestamptz } from '../columns.js';
import { users } from './users.js';

export const roomMode = pgEnum('room_mode', ['walkie', 'podium', 'conference']);
export const roomState = pgEnum('room_state', ['idle', 'live', 'ended']);
/** In the order of their hues. */
export const roomColor = pgEnum('room_color', [
  'teal',
  'blue',
  'indigo',
  'violet',
  'plum',
  'pink',
  'olive',
  'slate',
]);
export const roomIcon = pgEnum('room_icon', [
  'megaphone',
  'music',
  'shield',
  'medical',
  'wrench',
  'truck',
  'food',
  'tent',
  'bike',
  'mountain',
  'house',
]);
export const role = pgEnum('member_role', [
  'host',
  'cohost',
  'presenter',
  'guest',
  'member',
  'listener',
]);
export const membershipStatus = pgEnum('membership_status', [
  'waiting',
  'active',
  'banned',
  'removed',
]);
export const locationMode = pgEnum('location_mode', ['off', 'approx', 'exact']);

/** A longer Replay stores its audio on disk. */
export const MEMORY_REPLAY_MINUTES = 15;
export const DISK_REPLAY_MINUTES = 720;
export const REPLAY_MINUTE_OPTIONS = [0, MEMORY_REPLAY_MINUTES, DISK_REPLAY_MINUTES] as const;
type ReplayMinutes = (typeof REPLAY_MINUTE_OPTIONS)[number];

export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** For search. The repository derives it from `name`. */
    foldedName: text().notNull().default(''),
    mode: roomMode().notNull(),
    color: roomColor().notNull().default('indigo'),
    /** Null selects the icon of `mode`. */
    icon: roomIcon(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Set in a direct room: the person whom the owner addressed. Neither of the two is a host. */
    peerId: uuid().references(() => users.id),
    hidden: boolean().notNull().default(true),
    /** The hosts cannot turn `hidden` off. */
    isHiddenByOperator: boolean().notNull().default(false),
    passwordHash: text(),
    encrypted: boolean().notNull().default(false),
    waitingRoom: boolean().notNull().default(false),
    messageTtlSec: integer(),
    turnLimitSec: integer().notNull(),
    /** How long a turn can be replayed. 0 turns Replay off. */
    replayMinutes: integer().$type<ReplayMinutes>().notNull().default(MEMORY_REPLAY_MINUTES),
    emergencyEnabled: boolean().notNull().default(true),
    aiEnabled: boolean().notNull().default(true),
    /** The `createdAt` of the room's active recording. */
    recordingStartedAt: timestamptz(),
    state: roomState().notNull().default('idle'),
    splashStartUrl: text(),
    splashEndUrl: text(),
    splashMusicUrl: text(),
    splashMusicName: text(),
    /** When someone was last seen on the stage of a live podium. */
    stageOccupiedAt: timestamptz(),
    /** The number of people in the room's audio. */
    listenerCount: integer().notNull().default(0),
    /** The newest entry of the room's event log. */
    lastEventId: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
    /** Set from the deletion until a job has erased the room. Queries use `isRoomNotDeleted`. */
    deletedAt: timestamptz(),
  },
  table => [
    index('rooms_owner_index').on(table.ownerId),
    index('rooms_peer_index').on(table.peerId),
    uniqueIndex('rooms_pair_unique')
      .on(
        sql`least(${table.ownerId}, ${table.peerId})`,
        sql`greatest(${table.ownerId}, ${table.peerId})`,
      )
      .where(sql`${table.peerId} is not null`),
    index('rooms_search_index').on(table.hidden, table.createdAt, table.id),
    index('rooms_name_index')
      .using('gin', table.foldedName.op('gin_trgm_ops'))
      .where(sql`not ${table.hidden}`),
    index('rooms_broadcast_index')
      .on(table.id)
      .where(sql`${table.mode} = 'podium' and ${table.state} = 'live'`),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: role().notNull(),
    /** The role that a guest returns to. Meaningless with any other `role`. */
    audienceRole: role().notNull().default('listener'),
    status: membershipStatus().notNull(),
    mutedByHost: boolean().notNull().default(false),
    locationMode: locationMode().notNull().default('off'),
    /** When `locationMode` returns to `off`. Null if only the member ends the sharing. */
    locationExpiresAt: timestamptz(),
    lastReadMessageId: uuid(),
    /** Keeps the position after that message has been removed. */
    lastReadSequence: integer().notNull().default(0),
    /** The invite that the user last joined with. */
    inviteId: uuid(),
    joinedAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ name: 'memberships_pkey', columns: [table.roomId, table.userId] }),
    index('memberships_user_index').on(table.userId, table.roomId),
    index('memberships_read_index')
      .on(table.roomId, table.lastReadSequence)
      .where(sql`${table.lastReadSequence} > 0`),
    index('memberships_sharing_index')
      .on(table.roomId, table.locationExpiresAt)
      .where(sql`${table.locationMode} <> 'off'`),
    index('memberships_list_index').on(
      table.roomId,
      table.status,
      table.role,
      table.joinedAt,
      table.userId,
    ),
  ],
);

export type RoomRow = typeof rooms.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
