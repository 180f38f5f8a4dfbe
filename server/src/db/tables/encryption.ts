import { foreignKey, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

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
