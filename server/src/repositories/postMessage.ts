import { type SQL, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { chatEvents, type MessageRow, messages } from '../db/tables/messages.js';
import { notifications } from '../db/tables/notifications.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import {
  type MessageDetails,
  type MessageJson,
  parseMessageJson,
  plainMessageJson,
  selectMessageJson,
} from './messageJson.js';
import { isRoomNotDeleted } from './rooms.js';

const NEW_MESSAGE_COLUMNS = [
  'id',
  'roomId',
  'authorId',
  'isFromAssistant',
  'askerId',
  'clientMessageId',
  'body',
  'searchTerms',
  'replyToId',
  'attachments',
  'mentions',
  'createdAt',
  'expiresAt',
] satisfies (keyof MessageRow)[];

export type NewMessageRow = Pick<MessageRow, (typeof NEW_MESSAGE_COLUMNS)[number]>;

const row = createPlaceholders(NEW_MESSAGE_COLUMNS);

interface PostExpressions {
  /** The statement stores nothing if it is null. */
  roomId: SQL;
  /** It can use the room's columns. */
  expiresAt: SQL;
  json: SQL<MessageJson>;
}

function definePostQuery(name: string, { roomId, expiresAt, json }: PostExpressions) {
  const steps = {
    counter: sql`
      update ${rooms} set last_event_id = last_event_id + 1 where id = ${roomId}
      returning id as room_id, last_event_id as event_id, ${expiresAt} as expires_at`,
    posted: sql`
      insert into ${messages} (
        id, room_id, sequence, author_id, is_from_assistant, asker_id, client_message_id, body,
        search_terms, reply_to_id, attachments, mentions, created_at, expires_at
      )
      select ${row.id}, room_id, event_id, ${row.authorId}, ${row.isFromAssistant}, ${row.askerId},
        ${row.clientMessageId}, ${row.body}, ${row.searchTerms}, ${row.replyToId},
        ${sql.param(row.attachments, messages.attachments)}, ${row.mentions}, ${row.createdAt},
        expires_at
      from counter returning *`,
    event: sql`
      insert into ${chatEvents} (room_id, event_id, message_ids, created_at)
      select room_id, sequence, array[id], created_at from posted`,
    notification: sql`
      insert into ${notifications} (kind, room_id, subject_id, author_id, created_at, next_attempt_at)
      select 'message', room_id, id, author_id, created_at, created_at from posted`,
  };
  return definePreparedQuery(name, db =>
    db
      .with(...Object.entries(steps).map(([alias, step]) => db.$with(alias, {}).as(step)))
      .select({ json })
      .from(sql`posted ${messages}`),
  );
}

const queryPost = definePostQuery('post_message', {
  roomId: sql`${row.roomId}`,
  expiresAt: sql`${row.expiresAt}::timestamptz`,
  json: selectMessageJson(null),
});

// A locking read sees a change that commits while it waits. Every writer locks the room first.
const queryMemberPost = definePostQuery('post_member_message', {
  roomId: sql`(
    select room_id from ${memberships}
    where user_id = ${row.authorId} and status = 'active'
      and room_id = (
        select id from ${rooms}
        where id = ${row.roomId} and not encrypted and ${isRoomNotDeleted}
        for no key update
      )
      and not exists (
        select from ${messages}
        where author_id = ${row.authorId} and client_message_id = ${row.clientMessageId}
      )
    for share
  )`,
  expiresAt: sql`${row.createdAt}::timestamptz + make_interval(secs => message_ttl_sec)`,
  json: plainMessageJson,
});

/** Stores a message, its event and its notification in one statement. Call under the room's lock. */
export async function postMessage(
  transaction: Database,
  message: NewMessageRow,
): Promise<MessageDetails> {
  return parseMessageJson(getOnlyRow(await queryPost(transaction, message)).json);
}

/**
 * Like `postMessage` for plain text, and takes the lock and applies the room's expiry itself.
 * Stores nothing and returns `undefined` unless the author is an active member, the room is not
 * encrypted and `clientMessageId` is new.
 */
export async function tryPostMessage(
  db: Database,
  message: NewMessageRow,
): Promise<MessageDetails | undefined> {
  const [posted] = await queryMemberPost(db, message);
  return posted && parseMessageJson(posted.json);
}
