import { isNotNull, isNull, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { MediaFile } from '../../schemas/files.js';
import type { RoomNotice } from '../../schemas/roomNotices.js';
import { timestamptz } from '../columns.js';
import { aiState } from './recordings.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

const IS_PICTURE = '@.mime like_regex "^(image/(jpeg|png|webp|gif)|video/)"';

function hasAttachment(column: AnyPgColumn, jsonPathCondition: string) {
  return sql`${column} @? ${sql.raw(`'$[*] ? (!exists(@.role) && ${jsonPathCondition})'`)}`;
}

/** The conditions of the Room media indexes. A query must repeat one exactly to use its index. */
export function createCategoryConditions({
  attachments,
  body,
  searchTerms,
}: Record<'attachments' | 'body' | 'searchTerms', AnyPgColumn>) {
  return {
    photos: hasAttachment(attachments, IS_PICTURE),
    files: hasAttachment(attachments, `!(${IS_PICTURE})`),
    // Matches more than links, and the app decides. Ciphertext has no search terms.
    links: sql`${searchTerms} <> '{}' and ${body} ~ '://|[^[:space:].][.][^[:space:][:digit:][:punct:]]{2}'`,
  };
}

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    /** The `eventId` that created the message. It orders the room's history. */
    sequence: integer().notNull(),
    /** Null for the assistant and for a deleted account. */
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    isFromAssistant: boolean().notNull().default(false),
    /** Set on an answer of the assistant, which can outlive its question. */
    askerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Set on a question to the assistant. */
    assistantState: aiState(),
    /** Set on a room notice, which has no body. `authorId` is the user who caused it. */
    notice: jsonb().$type<RoomNotice>(),
    clientMessageId: text().notNull(),
    body: text().notNull(),
    /** Empty in an encrypted room. */
    searchTerms: text().array().notNull().default([]),
    /** No foreign key: a reply outlives the message that it quotes. */
    replyToId: uuid(),
    attachments: jsonb().$type<MediaFile[]>().notNull().default([]),
    mentions: uuid().array().notNull().default([]),
    pinned: boolean().notNull().default(false),
    hasUnpublishedReactions: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
    editedAt: timestamptz(),
    expiresAt: timestamptz(),
    /** Marks a tombstone, which has no content and keeps a late retry from posting again. */
    removedAt: timestamptz(),
  },
  table => [
    uniqueIndex('messages_client_id_index').on(table.authorId, table.clientMessageId),
    // Without `sequence`, a plan made for the average room sorts the whole history of a large one.
    index('messages_room_index').on(table.roomId, table.sequence),
    index('messages_asker_index').on(table.askerId),
    uniqueIndex('messages_history_index')
      .on(table.roomId, table.sequence)
      .where(isNull(table.removedAt)),
    index('messages_pinned_index')
      .on(table.roomId, table.sequence)
      .where(sql`${table.pinned}`),
    ...Object.entries(createCategoryConditions(table)).map(([category, condition]) =>
      index(`messages_${category}_index`).on(table.roomId, table.sequence).where(condition),
    ),
    index('messages_unpublished_index')
      .on(table.roomId)
      .where(sql`${table.hasUnpublishedReactions}`),
    index('messages_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null and ${table.removedAt} is null`),
    index('messages_tombstone_index').on(table.removedAt).where(isNotNull(table.removedAt)),
    index('messages_mentions_index')
      .using('gin', table.mentions)
      .where(sql`${table.mentions} <> '{}'`),
    index('messages_search_index').using('gin', sql`array_to_tsvector(${table.searchTerms})`),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    emoji: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ name: 'reactions_pkey', columns: [table.messageId, table.userId] }),
    index('reactions_user_index').on(table.userId),
  ],
);

/** The event log. It holds references only, so removed content cannot return through a resume. */
export const chatEvents = pgTable(
  'chat_events',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    eventId: integer().notNull(),
    messageIds: uuid().array().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    primaryKey({ name: 'chat_events_pkey', columns: [table.roomId, table.eventId] }),
    index('chat_events_age_index').on(table.createdAt),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
