import { eq, sql } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { chatEvents, type MessageRow, messages } from '../db/tables/messages.js';
import { notifications } from '../db/tables/notifications.js';
import { rooms } from '../db/tables/rooms.js';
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
] satisfies (keyof MessageRow)[];

const insertMessageRows = definePreparedQuery('post_message', db => {
  const values = createPlaceholders(NEW_MESSAGE_COLUMNS);
  const { id, roomId, authorId, createdAt } = values;
  const counter = db.$with('counter').as(
    db
      .update(rooms)
      .set({ lastEventId: sql`${rooms.lastEventId} + 1` })
      .where(eq(rooms.id, roomId))
      .returning({ eventId: rooms.lastEventId }),
  );
  const eventId = sql`(select * from ${counter})`;
  const event = db
    .$with('event')
    .as(
      db
        .insert(chatEvents)
        .values({ roomId, eventId, messageIds: sql`array[${id}::uuid]`, createdAt }),
    );
  const notification = db.$with('notification').as(
    db.insert(notifications).values({
      kind: 'message',
      roomId,
      subjectId: id,
      authorId,
      createdAt,
      nextAttemptAt: createdAt,
    }),
  );
  // Wrapped in SQL, because Drizzle's timestamp encoder throws when a placeholder is null.
  const expiresAt = sql`${sql.placeholder('expiresAt')}`;
  return db
    .with(counter, event, notification)
    .insert(messages)
    .values({ ...values, sequence: eventId, expiresAt })
    .returning({ json: selectMessageJson(null) });
});

/** Stores a message, its event and its notification in one statement. Call under the room's lock. */
export async function postMessage(
  transaction: Database,
  message: Pick<MessageRow, (typeof NEW_MESSAGE_COLUMNS)[number] | 'expiresAt'>,
): Promise<MessageDetails> {
  return parseMessageJson(getOnlyRow(await insertMessageRows(transaction, message)).json);
}
