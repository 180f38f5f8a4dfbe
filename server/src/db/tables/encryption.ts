import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { rooms } from './rooms.js';
import { users } from './users.js';

/** The signed header of each room key. It names no user, so it outlives a deleted account. */
export const keyEpochs = pgTable(
  'key_epochs',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    epoch: integer().notNull(),
    /** The format of the header. Release 1.0 wrote version 1. */
    version: integer().notNull().default(1),
    distributorKey: text().notNull(),
    rosterHash: text().notNull(),
    commitment: text().notNull(),
    signature: text().notNull(),
    /** Tells that a recipient is missing after the deletion of an account and its shares. */
    recipientCount: integer().notNull(),
  },
  table => [primaryKey({ name: 'key_epochs_pkey', columns: [table.roomId, table.epoch] })],
);

/** A room key, wrapped to one member's identity key. */
export const keyShares = pgTable(
  'key_shares',
  {
    roomId: uuid().notNull(),
    epoch: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    identityKey: text().notNull(),
    /** In version 1, every recipient's key opens the map. */
    hasMapKey: boolean().notNull().default(true),
    wrappedKey: text().notNull(),
  },
  table => [
    primaryKey({ name: 'key_shares_pkey', columns: [table.roomId, table.epoch, table.userId] }),
    foreignKey({
      name: 'key_shares_epoch_fkey',
      columns: [table.roomId, table.epoch],
      foreignColumns: [keyEpochs.roomId, keyEpochs.epoch],
    }).onDelete('cascade'),
    index('key_shares_user_index').on(table.userId, table.roomId, table.epoch),
  ],
);

/** The roster entry of a deleted account, without which no phone could verify the epoch. */
export const deletedRecipients = pgTable(
  'deleted_recipients',
  {
    roomId: uuid().notNull(),
    epoch: integer().notNull(),
    userHash: text().notNull(),
    identityKey: text().notNull(),
    hasMapKey: boolean().notNull(),
  },
  table => [
    primaryKey({
      name: 'deleted_recipients_pkey',
      columns: [table.roomId, table.epoch, table.userHash],
    }),
    foreignKey({
      name: 'deleted_recipients_epoch_fkey',
      columns: [table.roomId, table.epoch],
      foreignColumns: [keyEpochs.roomId, keyEpochs.epoch],
    }).onDelete('cascade'),
  ],
);

/** A member's read position at the time when `identityKey` was replaced. */
export const replacedKeys = pgTable(
  'replaced_keys',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    identityKey: text().notNull(),
    lastReadSequence: integer().notNull(),
  },
  table => [
    primaryKey({
      name: 'replaced_keys_pkey',
      columns: [table.roomId, table.userId, table.identityKey],
    }),
    index('replaced_keys_user_index').on(table.userId),
  ],
);

/** The content key of a meet pin or document, encrypted for the members of a later epoch. */
export const keyGrants = pgTable(
  'key_grants',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    itemId: uuid().notNull(),
    keyEpoch: integer().notNull(),
    envelope: text().notNull(),
  },
  table => [primaryKey({ name: 'key_grants_pkey', columns: [table.roomId, table.itemId] })],
);
