import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  lte,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { files } from '../db/tables/files.js';
import { invites } from '../db/tables/invites.js';
import { messages } from '../db/tables/messages.js';
import { polls } from '../db/tables/polls.js';
import { memberships, rooms } from '../db/tables/rooms.js';
import { scheduledEvents } from '../db/tables/scheduledEvents.js';
import { isRoomNotDeleted, isRoomOwnedBy } from './rooms.js';

/** The first key of the advisory lock on a usage. The second is a hash of its subject's id. */
const USAGE_LOCK_CLASS = 7302;

const hasAttachments = sql`${messages.attachments} <> '[]'`;

/**
 * Serializes the quota checks of a user or room until the transaction ends. A user's row lock would
 * not do: a join holds the room's lock first, and an account deletion takes them in reverse order.
 */
export async function lockUsage(transaction: Database, subjectId: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(${USAGE_LOCK_CLASS}, uuid_hash(${subjectId}))`,
  );
}

export function sumStoredBytes(db: Database, userId: string, now: Date) {
  const sumBytes = (condition: SQL) =>
    sql`coalesce(sum(${files.sizeBytes}) filter (where ${condition}), 0)`.mapWith(Number);
  return db
    .select({ totalBytes: sumBytes(sql`true`), expiredBytes: sumBytes(lte(files.expiresAt, now)) })
    .from(files)
    .where(eq(files.uploaderId, userId))
    .then(getOnlyRow);
}

const queryRoomCounts = definePreparedQuery('count_user_rooms', db =>
  db
    .select({
      joinedCount: count(),
      ownedCount: sql`count(*) filter (where ${isRoomOwnedBy(memberships.userId)})`.mapWith(Number),
    })
    .from(memberships)
    .innerJoin(rooms, and(eq(rooms.id, memberships.roomId), isRoomNotDeleted))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        inArray(memberships.status, ['active', 'waiting']),
      ),
    ),
);

/** `joinedCount` includes owned and direct rooms, and those in which the user waits for admission. */
export function countUserRooms(db: Database, userId: string) {
  return queryRoomCounts(db, { userId }).then(getOnlyRow);
}

export function countOpenInvites(db: Database, roomId: string, creatorId: string, now: Date) {
  return db.$count(
    invites,
    and(
      eq(invites.creatorId, creatorId),
      eq(invites.roomId, roomId),
      not(invites.revoked),
      or(isNull(invites.expiresAt), gt(invites.expiresAt, now)),
      or(isNull(invites.maxUses), lt(invites.uses, invites.maxUses)),
    ),
  );
}

export function countOpenPolls(db: Database, roomId: string) {
  return db.$count(polls, and(eq(polls.roomId, roomId), not(polls.isClosed)));
}

export function countUpcomingEvents(db: Database, roomId: string, now: Date) {
  return db.$count(
    scheduledEvents,
    and(
      eq(scheduledEvents.roomId, roomId),
      gt(scheduledEvents.endsAt, now),
      not(scheduledEvents.isCancelled),
    ),
  );
}

/** Returns the author's messages that have attachments, by their total size, largest first. */
export function listLargestMessages(db: Database, authorId: string, now: Date, limit: number) {
  const { id, roomId, attachments, createdAt, expiresAt } = messages;
  const sizeBytes = sql`(
    select sum((attachment ->> 'sizeBytes')::integer)
    from jsonb_array_elements(${attachments}) attachment)`
    .mapWith(Number)
    .as('size_bytes');
  return db
    .select({ id, roomId, attachments, createdAt, sizeBytes })
    .from(messages)
    .where(
      and(
        eq(messages.authorId, authorId),
        hasAttachments,
        or(isNull(expiresAt), gt(expiresAt, now)),
      ),
    )
    .orderBy(desc(sizeBytes), id)
    .limit(limit);
}

export async function findMessageWithAttachments(
  db: Database,
  authorId: string,
  messageId: string,
) {
  const [message] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.authorId, authorId), hasAttachments));
  return message;
}
