import { and, arrayContains, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { signInCodes } from '../db/tables/auth.js';
import { files } from '../db/tables/files.js';
import { messages } from '../db/tables/messages.js';
import { polls } from '../db/tables/polls.js';
import { questions } from '../db/tables/questions.js';
import { type MembershipRow, memberships, rooms } from '../db/tables/rooms.js';
import { scheduledEvents } from '../db/tables/scheduledEvents.js';
import { users } from '../db/tables/users.js';
import { isFileNotReported } from './reportFiles.js';

export async function findUserIdByEmail(db: Database, email: string): Promise<string | undefined> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id;
}

/** A direct room belongs to both of its people. */
export async function listOwnedRoomIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: rooms.id })
    .from(rooms)
    .where(or(eq(rooms.ownerId, userId), eq(rooms.peerId, userId)));
  return rows.map(row => row.id);
}

export function listMemberships(db: Database, userId: string): Promise<MembershipRow[]> {
  return db.select().from(memberships).where(eq(memberships.userId, userId));
}

export function listQuestionKeys(db: Database, userId: string) {
  return db
    .select({ roomId: questions.roomId, questionId: questions.id })
    .from(questions)
    .where(eq(questions.authorId, userId));
}

export function listPollKeys(db: Database, userId: string) {
  return db
    .select({ roomId: polls.roomId, pollId: polls.id })
    .from(polls)
    .where(eq(polls.creatorId, userId));
}

export function listEventKeys(db: Database, userId: string) {
  return db
    .select({ roomId: scheduledEvents.roomId, eventId: scheduledEvents.id })
    .from(scheduledEvents)
    .where(and(eq(scheduledEvents.creatorId, userId), eq(scheduledEvents.isCancelled, false)));
}

export function listMentioningMessages(db: Database, userId: string) {
  const roomIds = db
    .select({ roomId: memberships.roomId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return db
    .select()
    .from(messages)
    .where(
      and(
        inArray(messages.roomId, roomIds),
        // Repeats the condition of the partial index, which PostgreSQL cannot infer.
        sql`${messages.mentions} <> '{}'`,
        arrayContains(messages.mentions, [userId]),
      ),
    )
    .orderBy(messages.roomId);
}

/** The avatar, and the uploads that were never posted to a room. */
export async function listPersonalFileIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: files.id })
    .from(files)
    .where(and(eq(files.uploaderId, userId), isNull(files.roomId), isFileNotReported));
  return rows.map(row => row.id);
}

/** Foreign keys delete or detach the user's rows in all other tables. */
export async function deleteUser(db: Database, userId: string, emailHash: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  await db.delete(users).where(eq(users.id, userId));
}
