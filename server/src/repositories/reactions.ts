import { and, count, eq, gt, inArray, min, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { reactions } from '../db/tables/messages.js';
import { users } from '../db/tables/users.js';
import type { Reaction } from '../schemas/messages.js';
import { profileColumns } from './users.js';

export async function upsertReaction(
  db: Database,
  reaction: typeof reactions.$inferInsert,
): Promise<void> {
  await db
    .insert(reactions)
    .values(reaction)
    .onConflictDoUpdate({ target: [reactions.messageId, reactions.userId], set: reaction });
}

export async function deleteReaction(
  db: Database,
  messageId: string,
  userId: string,
): Promise<void> {
  await db
    .delete(reactions)
    .where(and(eq(reactions.messageId, messageId), eq(reactions.userId, userId)));
}

export function listReactions(
  db: Database,
  messageId: string,
  afterUserId: string | undefined,
  limit: number,
): Promise<Reaction[]> {
  return db
    .select({
      messageId: reactions.messageId,
      userId: reactions.userId,
      emoji: reactions.emoji,
      user: profileColumns,
    })
    .from(reactions)
    .innerJoin(users, eq(users.id, reactions.userId))
    .where(
      and(
        eq(reactions.messageId, messageId),
        afterUserId ? gt(reactions.userId, afterUserId) : undefined,
      ),
    )
    .orderBy(reactions.userId)
    .limit(limit);
}

/** Returns one row for each message and emoji, in order of first use. */
export function countReactions(db: Database, viewerId: string | null, messageIds: string[]) {
  return db
    .select({
      messageId: reactions.messageId,
      emoji: reactions.emoji,
      count: count(),
      includesViewer: sql<boolean | null>`bool_or(${reactions.userId} = ${viewerId})`,
    })
    .from(reactions)
    .where(inArray(reactions.messageId, messageIds))
    .groupBy(reactions.messageId, reactions.emoji)
    .orderBy(min(reactions.createdAt));
}
