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
 * The walkie rooms that a user listens to. A row outlives the socket and the server process, so
 * that a suspended iPhone is still woken for each turn.
 */
export const channelListeners = pgTable(
  'channel_listeners',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    /** The user is in a call or broadcast. They get receipts, and no pushes. */
    isPaused: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ name: 'channel_listeners_pkey', columns: [table.userId, table.roomId] }),
    index('channel_listeners_room_index').on(table.roomId),
  ],
);

/** `dismissed`: unheard, and cleared from the listener's missed turns. */
export const receiptStatus = pgEnum('receipt_status', ['unheard', 'heard', 'dismissed']);

/** One row for each user who was listening to the room when the turn was granted. */
export const turnReceipts = pgTable(
  'turn_receipts',
  {
    turnId: uuid()
      .notNull()
      .references(() => turns.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: receiptStatus().notNull(),
    /** The turn's `startedAt`. */
    createdAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ name: 'turn_receipts_pkey', columns: [table.turnId, table.userId] }),
    index('turn_receipts_user_index').on(table.userId, table.createdAt),
  ],
);

export const transcriptState = pgEnum('transcript_state', [
  'pending',
  'ready',
  'failed',
  'delayed',
  'consent_required',
]);

/** A turn that can be replayed. The row and its transcript are deleted with the audio. */
export const replayTurns = pgTable(
  'replay_turns',
  {
    id: uuid()
      .primaryKey()
      .references(() => turns.id, { onDelete: 'cascade' }),
    /** The turn's `roomId` and `startedAt`, for the index of the timeline. */
    roomId: uuid().notNull(),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    durationMs: integer().notNull(),
    /** Null if the audio is only in the relay's memory. */
    fileKey: text(),
    /** Null if the room does not transcribe this turn. */
    transcriptState: transcriptState(),
    transcript: text(),
  },
  table => [
    index('replay_turns_timeline_index').on(table.roomId, table.createdAt, table.id),
    index('replay_turns_expiry_index').on(table.expiresAt),
  ],
);

export type ReplayTurnRow = typeof replayTurns.$inferSelect;
