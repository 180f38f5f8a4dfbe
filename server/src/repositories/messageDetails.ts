import { and, asc, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../db/client.js';
import { messages, reactions } from '../db/tables/messages.js';
import { users } from '../db/tables/users.js';
import type { Message } from '../schemas/messages.js';
import { isVisibleIn } from './messages.js';
import { profileColumns } from './users.js';

const quotedMessages = alias(messages, 'quoted_messages');
const quotedAuthors = alias(users, 'quoted_authors');

const mentionNames = sql<string[]>`array(
  select mentioned.display_name from ${users} mentioned where mentioned.id = any(${messages.mentions})
)`;

const reactionCounts = sql<Message['reactions']>`to_json(array(
  select json_build_object('emoji', ${reactions.emoji}, 'count', count(*))
  from ${reactions}
  where ${reactions.messageId} = ${messages.id}
  group by ${reactions.emoji}
  order by min(${reactions.createdAt})
))`;

function selectDetails(db: Database, viewerId: string | null) {
  return db
    .select({
      message: messages,
      author: profileColumns,
      quotedMessage: quotedMessages,
      quotedAuthor: {
        id: quotedAuthors.id,
        displayName: quotedAuthors.displayName,
        avatarUrl: quotedAuthors.avatarUrl,
      },
      mentionNames,
      reactionCounts,
      ownReaction: sql<string | null>`(
        select ${reactions.emoji} from ${reactions}
        where ${reactions.messageId} = ${messages.id} and ${reactions.userId} = ${viewerId}
      )`,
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

/** A message with its author, quote and reactions. */
export type MessageDetails = Awaited<ReturnType<typeof selectDetails>>[number];

/** Also returns expired messages and tombstones. */
export function listDetailsByIds(
  db: Database,
  viewerId: string | null,
  messageIds: string[],
): Promise<MessageDetails[]> {
  return selectDetails(db, viewerId)
    .where(inArray(messages.id, messageIds))
    .orderBy(messages.sequence);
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
}

export function listHistory(
  db: Database,
  viewerId: string | null,
  { roomId, now, limit, direction, fromSequence, searchTerms, pinned }: HistoryFilter,
): Promise<MessageDetails[]> {
  const [isBeyond, sortBy] = direction === 'older' ? [lt, desc] : [gt, asc];
  const searchQuery = searchTerms?.map(term => `'${term}':*`).join(' & ');
  return selectDetails(db, viewerId)
    .where(
      and(
        isVisibleIn(roomId, now),
        fromSequence === undefined ? undefined : isBeyond(messages.sequence, fromSequence),
        searchTerms && sql`array_to_tsvector(${messages.searchTerms}) @@ ${searchQuery}::tsquery`,
        pinned && eq(messages.pinned, true),
      ),
    )
    .orderBy(sortBy(messages.sequence))
    .limit(limit);
}
