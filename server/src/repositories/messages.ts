import {
  and,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  lte,
  or,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { type MessageRow, messages, reactions } from '../db/tables/messages.js';

export type RemovableMessage = Pick<MessageRow, 'id' | 'attachments'>;

const isNotRemoved = isNull(messages.removedAt);

/** An expired message is hidden at once, before the expiry job removes it. */
export function isVisibleIn(roomId: Placeholder | string, now: Placeholder | Date) {
  return and(
    eq(messages.roomId, roomId),
    isNotRemoved,
    or(isNull(messages.expiresAt), gt(messages.expiresAt, now)),
  );
}

export async function insertNotice(
  db: Database,
  row: Pick<MessageRow, 'id' | 'roomId' | 'sequence' | 'authorId' | 'notice' | 'createdAt'>,
): Promise<void> {
  await db.insert(messages).values({ ...row, clientMessageId: row.id, body: '' });
}

const queryMessage = definePreparedQuery('find_message', db =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.id, sql.placeholder('messageId')),
        eq(messages.roomId, sql.placeholder('roomId')),
      ),
    ),
);

/** Also returns an expired message or a tombstone. */
export async function findMessage(
  db: Database,
  roomId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [message] = await queryMessage(db, { roomId, messageId });
  return message;
}

const querySentMessage = definePreparedQuery('find_sent_message', db =>
  db
    .select({ id: messages.id, roomId: messages.roomId })
    .from(messages)
    .where(
      and(
        eq(messages.authorId, sql.placeholder('authorId')),
        eq(messages.clientMessageId, sql.placeholder('clientMessageId')),
      ),
    ),
);

export async function findSentMessage(db: Database, authorId: string, clientMessageId: string) {
  const [message] = await querySentMessage(db, { authorId, clientMessageId });
  return message;
}

export async function updateMessage(
  db: Database,
  messageId: string,
  changes: Partial<MessageRow>,
): Promise<void> {
  await db.update(messages).set(changes).where(eq(messages.id, messageId));
}

export function countPinnedMessages(db: Database, roomId: string, now: Date): Promise<number> {
  return db.$count(messages, and(isVisibleIn(roomId, now), eq(messages.pinned, true)));
}

async function listRoomIds(db: Database, condition: SQL | undefined): Promise<string[]> {
  const rows = await db
    .selectDistinct({ roomId: messages.roomId })
    .from(messages)
    .where(and(condition, isNotRemoved))
    .orderBy(messages.roomId);
  return rows.map(row => row.roomId);
}

export function listRoomIdsWithExpiredMessages(db: Database, now: Date): Promise<string[]> {
  return listRoomIds(db, lte(messages.expiresAt, now));
}

export function listRoomIdsWithUnpublishedReactions(db: Database): Promise<string[]> {
  return listRoomIds(db, eq(messages.hasUnpublishedReactions, true));
}

export function listRoomIdsOfAuthor(db: Database, authorId: string): Promise<string[]> {
  return listRoomIds(db, eq(messages.authorId, authorId));
}

function listRemovableMessages(db: Database, condition: SQL | undefined, limit: number) {
  return db
    .select({ id: messages.id, attachments: messages.attachments })
    .from(messages)
    .where(and(condition, isNotRemoved))
    .limit(limit);
}

export function listExpiredMessages(db: Database, roomId: string, now: Date, limit: number) {
  const isExpired = and(eq(messages.roomId, roomId), lte(messages.expiresAt, now));
  return listRemovableMessages(db, isExpired, limit);
}

export function listMessagesOfAuthor(db: Database, authorId: string, limit: number) {
  return listRemovableMessages(
    db,
    and(eq(messages.authorId, authorId), isNull(messages.notice)),
    limit,
  );
}

/** Returns the ids of the messages whose flag was set. */
export async function clearUnpublishedReactions(db: Database, roomId: string): Promise<string[]> {
  const rows = await db
    .update(messages)
    .set({ hasUnpublishedReactions: false })
    .where(and(eq(messages.roomId, roomId), eq(messages.hasUnpublishedReactions, true)))
    .returning({ id: messages.id });
  return rows.map(row => row.id);
}

export async function replaceWithTombstones(
  db: Database,
  messageIds: string[],
  removedAt: Date,
): Promise<void> {
  await db.delete(reactions).where(inArray(reactions.messageId, messageIds));
  await db
    .update(messages)
    .set({
      body: '',
      searchTerms: [],
      attachments: [],
      mentions: [],
      replyToId: null,
      pinned: false,
      hasUnpublishedReactions: false,
      removedAt,
    })
    .where(inArray(messages.id, messageIds));
}

export async function deleteTombstones(db: Database, removedBefore: Date): Promise<void> {
  await db.delete(messages).where(lt(messages.removedAt, removedBefore));
}
