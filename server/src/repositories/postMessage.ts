import { type SQL, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { chatEvents, type MessageRow, messages } from '../db/tables/messages.js';
import { notifications } from '../db/tables/notifications.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import type { AccessVersions } from './chatAccess.js';
import { type MessageDetails, parseMessageJson, selectMessageJson } from './messageJson.js';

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

/** The statement stores nothing if `targetRoomId` is null. */
function definePostQuery(name: string, targetRoomId: SQL) {
  const steps = {
    counter: sql`
      update ${rooms} set last_event_id = last_event_id + 1 where id = ${targetRoomId}
      returning id as room_id, last_event_id as event_id`,
    posted: sql`
      insert into ${messages} (
        id, room_id, sequence, author_id, is_from_assistant, asker_id, client_message_id, body,
        search_terms, reply_to_id, attachments, mentions, created_at, expires_at
      )
      select ${row.id}, room_id, event_id, ${row.authorId}, ${row.isFromAssistant}, ${row.askerId},
        ${row.clientMessageId}, ${row.body}, ${row.searchTerms}, ${row.replyToId},
        ${sql.param(row.attachments, messages.attachments)}, ${row.mentions}, ${row.createdAt},
        ${row.expiresAt}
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
      .select({ json: selectMessageJson(null) })
      .from(sql`posted ${messages}`),
  );
}

const queryPost = definePostQuery('post_message', sql`${row.roomId}`);

// A locking read sees a change that commits while it waits. Every writer locks the room first.
const queryConditionalPost = definePostQuery(
  'post_message_if_unchanged',
  sql`(
    select room_id from ${memberships}
    where user_id = ${row.authorId} and xmin = ${sql.placeholder('membershipVersion')}
      and room_id = (
        select id from ${rooms}
        where id = ${row.roomId} and xmin = ${sql.placeholder('roomVersion')}
        for no key update
      )
    for share
  )`,
);

/** Stores a message, its event and its notification in one statement. Call under the room's lock. */
export async function postMessage(
  transaction: Database,
  message: NewMessageRow,
): Promise<MessageDetails> {
  return parseMessageJson(getOnlyRow(await queryPost(transaction, message)).json);
}

/**
 * Like `postMessage`, and takes the lock itself. Stores nothing and returns `undefined` if the room
 * or the author's membership has changed since `versions` were read.
 */
export async function postMessageIfUnchanged(
  db: Database,
  message: NewMessageRow,
  versions: AccessVersions,
): Promise<MessageDetails | undefined> {
  const [posted] = await queryConditionalPost(db, { ...message, ...versions });
  return posted && parseMessageJson(posted.json);
}
