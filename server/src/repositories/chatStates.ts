import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { blocks } from '../db/tables/blocks.js';
import { chatEvents, messages } from '../db/tables/messages.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import type { ChatSync } from '../schemas/messages.js';
import {
  type MessageDetails,
  type MessageJson,
  parseMessageJson,
  selectMessageJson,
} from './messageJson.js';
import { isUnreadMention, RECENT_MESSAGE_COUNT, selectNewestMessages } from './newestMessages.js';
import { isRoomNotDeleted } from './rooms.js';

const MAX_RESUME_CHANGE_COUNT = 500;

const isActiveViewer = and(
  eq(memberships.userId, sql.placeholder('userId')),
  eq(memberships.status, 'active'),
);

/** The two furthest, or all in an encrypted room, where those two may be unable to open a message. */
const readPositions = sql<ChatSync['readPositions']>`to_json(array(
  select json_build_object('userId', reader.user_id, 'sequence', reader.last_read_sequence)
  from ${memberships} reader
  where reader.room_id = ${rooms.id} and reader.status = 'active' and reader.last_read_sequence > 0
  order by reader.last_read_sequence desc
  limit case when not ${rooms.encrypted} then 2 end
))`;

export async function listReadPositions(db: Database, roomId: string) {
  const [room] = await db.select({ readPositions }).from(rooms).where(eq(rooms.id, roomId));
  return room?.readPositions ?? [];
}

const missedEventCount = sql`${rooms.lastEventId} - cursors.event_id`;

const maxChangeCount = sql.raw(String(MAX_RESUME_CHANGE_COUNT));

/** Has no row if the log cannot cover the missed events. */
const changes = sql`lateral (
  select coalesce(array_agg(distinct message_id) filter (where message_id is not null), '{}') as ids
  from ${chatEvents} event left join unnest(event.message_ids) message_id on true
  where ${missedEventCount} <= ${maxChangeCount}
    and event.room_id = ${rooms.id} and event.event_id > cursors.event_id
  having count(distinct event.event_id) = ${missedEventCount}
) changes`;

function defineStateQuery(name: string, cursors: SQL, changedMessages: SQL<MessageJson[] | null>) {
  return definePreparedQuery(name, db =>
    db
      .select({
        roomId: rooms.id,
        eventId: rooms.lastEventId,
        lastReadSequence: memberships.lastReadSequence,
        readPositions,
        changedIds: sql<string[] | null>`to_json(changes.ids)`,
        changedMessages,
      })
      .from(memberships)
      .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), isRoomNotDeleted))
      .innerJoin(
        sql`${cursors} cursors (room_id, event_id, position)`,
        sql`cursors.room_id = ${rooms.id}`,
      )
      .leftJoin(changes, sql`cardinality(changes.ids) <= ${maxChangeCount}`)
      .where(isActiveViewer)
      .orderBy(sql`cursors.position`),
  );
}

const queryChatStates = defineStateQuery(
  'list_chat_states',
  sql`unnest(${sql.placeholder('roomIds')}::uuid[], ${sql.placeholder('eventIds')}::int[])
    with ordinality`,
  sql`null`,
);

const queryChatChanges = defineStateQuery(
  'find_chat_changes',
  sql`(values (${sql.placeholder('roomId')}::uuid, ${sql.placeholder('lastEventId')}::int, 1))`,
  sql`to_json(array(
    select ${selectMessageJson(sql.placeholder('userId'))} from ${messages}
    where ${messages.id} = any(changes.ids) order by ${messages.sequence}
  ))`,
);

export interface ChatState extends Pick<
  ChatSync,
  'eventId' | 'lastReadSequence' | 'readPositions'
> {
  roomId: string;
  /**
   * The messages that changed after the cursor. null if the log cannot cover that range, or a
   * snapshot would be smaller.
   */
  changedIds: string[] | null;
}

/** Keeps the order of `cursors`, and omits a room in which the user is not active. */
export function listChatStates(
  db: Database,
  userId: string,
  cursors: { roomId: string; lastEventId: number | null }[],
): Promise<ChatState[]> {
  const roomIds = cursors.map(cursor => cursor.roomId);
  const eventIds = cursors.map(cursor => cursor.lastEventId);
  return queryChatStates(db, { userId, roomIds, eventIds });
}

/** Like `listChatStates` for one room, with the messages of `changedIds` from the same statement. */
export async function findChatChanges(
  db: Database,
  userId: string,
  roomId: string,
  lastEventId: number | null,
): Promise<{ state: ChatState; rows: MessageDetails[] } | undefined> {
  const [state] = await queryChatChanges(db, { userId, roomId, lastEventId });
  return state && { state, rows: (state.changedMessages ?? []).map(parseMessageJson) };
}

const isNotBlocked = sql`not exists (
  select from ${blocks} block
  where block.blocker_id = ${memberships.userId} and block.blocked_id in (author_id, asker_id)
)`;

const queryChatPreviews = definePreparedQuery('list_chat_previews', db =>
  db
    .select({
      roomId: memberships.roomId,
      latestId: sql<string | null>`preview.latest_id`,
      mentionId: sql<
        string | null
      >`(${selectNewestMessages(1, and(isUnreadMention, isNotBlocked))})`,
      olderUnreadCount: sql<number>`preview.older_unread_count::int`,
    })
    .from(memberships)
    .innerJoin(
      sql`lateral (
        select
          min(id::text) filter (where position = 1) as latest_id,
          count(*) filter (
            where position > 1
              and sequence > ${memberships.lastReadSequence}
              and created_at >= ${memberships.joinedAt}
              and author_id is distinct from ${memberships.userId}
          ) as older_unread_count
        from (
          select *, row_number() over (order by sequence desc) as position
          from (${selectNewestMessages(RECENT_MESSAGE_COUNT, sql`true`, sql`*`)}) recent
          where ${isNotBlocked}
        ) shown
      ) preview`,
      sql`true`,
    )
    .where(and(isActiveViewer, sql`${memberships.roomId} = any(${sql.placeholder('roomIds')})`)),
);

/** Finds each room's newest message and unread mention, and counts the unread ones before the former. */
export function listChatPreviews(db: Database, userId: string, roomIds: string[], now: Date) {
  return queryChatPreviews(db, { userId, roomIds, now });
}
