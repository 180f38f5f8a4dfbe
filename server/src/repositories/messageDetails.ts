import { and, arrayContains, asc, desc, eq, gt, gte, inArray, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type Database, getOnlyRow } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { messages } from '../db/tables/messages.js';
import { users } from '../db/tables/users.js';
import type { Message } from '../schemas/messages.js';
import { isVisibleIn } from './messages.js';
import { searchMessageIds } from './messageSearch.js';
import { countReactions } from './reactions.js';
import { profileColumns } from './users.js';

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

/** Also returns expired messages and tombstones. */
export async function listDetailsByIds(
  db: Database,
  viewerId: string | null,
  messageIds: string[],
): Promise<MessageDetails[]> {
  const rows = await selectDetails(db)
    .where(inArray(messages.id, messageIds))
    .orderBy(messages.sequence);
  return addReactions(db, viewerId, rows);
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
  /** Selects the messages that mention this member and follow their read position. */
  unreadMentionsOf?: ReadingMember;
}

interface ReadingMember {
  userId: string;
  lastReadSequence: number;
}

function isUnreadMentionOf({ userId, lastReadSequence }: ReadingMember) {
  return and(
    gt(messages.sequence, lastReadSequence),
    arrayContains(messages.mentions, [userId]),
    // The condition of the partial index.
    sql`${messages.mentions} <> '{}'`,
  );
}

export async function listHistory(
  db: Database,
  viewerId: string | null,
  {
    roomId,
    now,
    limit,
    direction,
    fromSequence,
    searchTerms,
    pinned,
    createdSince,
    unreadMentionsOf,
  }: HistoryFilter,
): Promise<MessageDetails[]> {
  const [isBeyond, sortBy] = direction === 'older' ? [lt, desc] : [gt, asc];
  const condition = and(
    isVisibleIn(roomId, now),
    fromSequence === undefined ? undefined : isBeyond(messages.sequence, fromSequence),
    pinned && eq(messages.pinned, true),
    createdSince && gte(messages.createdAt, createdSince),
    unreadMentionsOf && isUnreadMentionOf(unreadMentionsOf),
  );
  const matchingIds =
    searchTerms && (await searchMessageIds(db, { condition, searchTerms, sortBy, limit }));
  const rows = await selectDetails(db)
    .where(and(condition, matchingIds && inArray(messages.id, matchingIds)))
    .orderBy(sortBy(messages.sequence))
    .limit(limit);
  return addReactions(db, viewerId, rows);
}
