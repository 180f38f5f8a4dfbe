import { and, asc, desc, eq, gt, gte, inArray, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Database, getOnlyRow } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { messages } from '../db/tables/messages.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { Message } from '../schemas/messages.js';
import { isVisibleIn } from './messages.js';
import { searchMessageIds } from './messageSearch.js';
import { isUnreadMention, RECENT_MESSAGE_COUNT, selectNewestMessages } from './newestMessages.js';
import { countReactions } from './reactions.js';
import { profileColumns } from './users.js';

/** Every snapshot carries all pins. */
export const MAX_PINNED_MESSAGE_COUNT = 50;
const SNAPSHOT_MENTION_COUNT = 20;

const quotedMessages = alias(messages, 'quoted_messages');
const quotedAuthors = alias(users, 'quoted_authors');

const mentionNames = sql<string[]>`array(
  select mentioned.display_name from ${users} mentioned where mentioned.id = any(${messages.mentions})
)`;

function selectDetails(db: Database) {
  return db
    .select({
      message: messages,
      author: profileColumns,
      // Mapping columns is most of the time that a page takes, so a quote selects only its own.
      quotedMessage: {
        id: quotedMessages.id,
        sequence: quotedMessages.sequence,
        authorId: quotedMessages.authorId,
        isFromAssistant: quotedMessages.isFromAssistant,
        askerId: quotedMessages.askerId,
        body: quotedMessages.body,
        attachments: quotedMessages.attachments,
        expiresAt: quotedMessages.expiresAt,
        removedAt: quotedMessages.removedAt,
      },
      quotedAuthor: {
        id: quotedAuthors.id,
        displayName: quotedAuthors.displayName,
        avatarUrl: quotedAuthors.avatarUrl,
      },
      mentionNames,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .leftJoin(
      quotedMessages,
      // The room condition keeps a forged `replyToId` from quoting another room.
      and(eq(quotedMessages.id, messages.replyToId), eq(quotedMessages.roomId, messages.roomId)),
    )
    .leftJoin(quotedAuthors, eq(quotedAuthors.id, quotedMessages.authorId));
}

type DetailsRow = Awaited<ReturnType<typeof selectDetails>>[number];

export type QuoteRow = NonNullable<DetailsRow['quotedMessage']>;

/** A message with its author, quote and reactions. */
export interface MessageDetails extends DetailsRow {
  reactionCounts: Message['reactions'];
  ownReaction: string | null;
}

/** Not a subquery: with a few popular messages, PostgreSQL would scan `reactions` once per row. */
async function addReactions(
  db: Database,
  viewerId: string | null,
  rows: DetailsRow[],
): Promise<MessageDetails[]> {
  const messageIds = rows.map(row => row.message.id);
  const groups = rows.length > 0 ? await countReactions(db, viewerId, messageIds) : [];
  return rows.map(row => {
    const messageGroups = groups.filter(group => group.messageId === row.message.id);
    return {
      ...row,
      reactionCounts: messageGroups.map(({ emoji, count }) => ({ emoji, count })),
      ownReaction: messageGroups.find(group => group.includesViewer)?.emoji ?? null,
    };
  });
}

const queryDetails = definePreparedQuery('find_message_details', db =>
  selectDetails(db).where(eq(messages.id, sql.placeholder('messageId'))),
);

/** Call in the transaction that inserted the message, so that it cannot have reactions yet. */
export async function getNewMessageDetails(
  transaction: Database,
  messageId: string,
): Promise<MessageDetails> {
  const row = getOnlyRow(await queryDetails(transaction, { messageId }));
  return { ...row, reactionCounts: [], ownReaction: null };
}

const queryDetailsByIds = definePreparedQuery('list_message_details', db =>
  selectDetails(db)
    .where(sql`${messages.id} = any(${sql.placeholder('messageIds')})`)
    .orderBy(messages.sequence),
);

/** Also returns expired messages and tombstones. */
export async function listDetailsByIds(
  db: Database,
  viewerId: string | null,
  messageIds: string[],
): Promise<MessageDetails[]> {
  const rows = messageIds.length > 0 ? await queryDetailsByIds(db, { messageIds }) : [];
  return addReactions(db, viewerId, rows);
}

const querySnapshotDetails = definePreparedQuery('list_snapshot_details', db =>
  selectDetails(db)
    .where(
      sql`${messages.id} = any(array(
        select snapshot.id from ${memberships}, lateral (
          (${selectNewestMessages(RECENT_MESSAGE_COUNT)})
          union (${selectNewestMessages(MAX_PINNED_MESSAGE_COUNT, sql`pinned`)})
          union (${selectNewestMessages(SNAPSHOT_MENTION_COUNT, isUnreadMention)})
        ) snapshot
        where ${memberships.roomId} = ${sql.placeholder('roomId')}
          and ${memberships.userId} = ${sql.placeholder('userId')}
      ))`,
    )
    .orderBy(messages.sequence),
);

/** Returns the room's recent messages, its pins and the member's newest unread mentions. */
export async function listSnapshotDetails(
  db: Database,
  userId: string,
  roomId: string,
  now: Date,
): Promise<MessageDetails[]> {
  return addReactions(db, userId, await querySnapshotDetails(db, { userId, roomId, now }));
}

interface HistoryFilter {
  roomId: string;
  now: Date;
  limit: number;
  direction: 'older' | 'newer';
  /** Exclusive. */
  fromSequence?: number;
  /** Each must begin a term of the message. None may contain a quote or a backslash. */
  searchTerms?: string[];
  pinned?: true;
  createdSince?: Date;
}

export async function listHistory(
  db: Database,
  viewerId: string | null,
  { roomId, now, limit, direction, fromSequence, searchTerms, pinned, createdSince }: HistoryFilter,
): Promise<MessageDetails[]> {
  const [isBeyond, sortBy] = direction === 'older' ? [lt, desc] : [gt, asc];
  const condition = and(
    isVisibleIn(roomId, now),
    fromSequence === undefined ? undefined : isBeyond(messages.sequence, fromSequence),
    pinned && eq(messages.pinned, true),
    createdSince && gte(messages.createdAt, createdSince),
  );
  const matchingIds =
    searchTerms && (await searchMessageIds(db, { condition, searchTerms, sortBy, limit }));
  const rows = await selectDetails(db)
    .where(and(condition, matchingIds && inArray(messages.id, matchingIds)))
    .orderBy(sortBy(messages.sequence))
    .limit(limit);
  return addReactions(db, viewerId, rows);
}
