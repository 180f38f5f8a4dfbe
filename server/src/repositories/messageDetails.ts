import { and, asc, desc, gt, gte, inArray, lt, type Placeholder, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { createCategoryConditions, messages } from '../db/tables/messages.js';
import { memberships } from '../db/tables/rooms.js';
import {
  type MessageDetails,
  type MessageJson,
  parseMessageJson,
  selectMessageJson,
} from './messageJson.js';
import { isVisibleIn } from './messages.js';
import { searchMessageIds } from './messageSearch.js';
import { isUnreadMention, RECENT_MESSAGE_COUNT, selectNewestMessages } from './newestMessages.js';

/** Every snapshot carries all pins. */
export const MAX_PINNED_MESSAGE_COUNT = 50;
const SNAPSHOT_MENTION_COUNT = 20;

function selectDetails(db: Database, viewerId: Placeholder | string | null) {
  return db.select({ json: selectMessageJson(viewerId) }).from(messages);
}

function parseRows(rows: { json: MessageJson }[]): MessageDetails[] {
  return rows.map(row => parseMessageJson(row.json));
}

const queryDetailsByIds = definePreparedQuery('list_message_details', db =>
  selectDetails(db, sql.placeholder('viewerId'))
    .where(sql`${messages.id} = any(${sql.placeholder('messageIds')})`)
    .orderBy(messages.sequence),
);

/** Also returns expired messages and tombstones. */
export async function listDetailsByIds(
  db: Database,
  viewerId: string | null,
  messageIds: string[],
): Promise<MessageDetails[]> {
  return messageIds.length > 0
    ? parseRows(await queryDetailsByIds(db, { viewerId, messageIds }))
    : [];
}

const querySnapshotDetails = definePreparedQuery('list_snapshot_details', db =>
  selectDetails(db, sql.placeholder('userId'))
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
  return parseRows(await querySnapshotDetails(db, { userId, roomId, now }));
}

const categoryConditions = createCategoryConditions(messages);

interface HistoryFilter {
  roomId: string;
  now: Date;
  limit: number;
  direction: 'older' | 'newer';
  /** Exclusive. */
  fromSequence?: number;
  /** Each must begin a term of the message. None may contain a quote or a backslash. */
  searchTerms?: string[];
  createdSince?: Date;
  category?: keyof typeof categoryConditions;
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
    createdSince,
    category,
  }: HistoryFilter,
): Promise<MessageDetails[]> {
  const [isBeyond, sortBy] = direction === 'older' ? [lt, desc] : [gt, asc];
  const condition = and(
    isVisibleIn(roomId, now),
    fromSequence === undefined ? undefined : isBeyond(messages.sequence, fromSequence),
    category && categoryConditions[category],
    createdSince && gte(messages.createdAt, createdSince),
  );
  const matchingIds =
    searchTerms && (await searchMessageIds(db, { condition, searchTerms, sortBy, limit }));
  const rows = await selectDetails(db, viewerId)
    .where(and(condition, matchingIds && inArray(messages.id, matchingIds)))
    .orderBy(sortBy(messages.sequence))
    .limit(limit);
  return parseRows(rows);
}
