import { and, count, eq, gt, inArray, min, not, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { blocks } from '../db/tables/blocks.js';
import { reactions } from '../db/tables/messages.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { Reaction } from '../schemas/messages.js';
import { hasBlocked } from './blocks.js';
import { profileColumns } from './users.js';

function isVisibleTo(viewerId: string | null) {
  return viewerId ? not(hasBlocked(viewerId, reactions.userId)) : undefined;
}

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
  viewerId: string,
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
        isVisibleTo(viewerId),
        afterUserId ? gt(reactions.userId, afterUserId) : undefined,
      ),
    )
    .orderBy(reactions.userId)
    .limit(limit);
}

const queryReactionCounts = definePreparedQuery('count_reactions', db => {
  const viewerId = sql.placeholder('viewerId');
  return db
    .select({
      messageId: reactions.messageId,
      emoji: reactions.emoji,
      count: count(),
      includesViewer: sql<boolean | null>`bool_or(${reactions.userId} = ${viewerId})`,
    })
    .from(reactions)
    .where(
      and(
        sql`${reactions.messageId} = any(${sql.placeholder('messageIds')})`,
        not(hasBlocked(viewerId, reactions.userId)),
      ),
    )
    .groupBy(reactions.messageId, reactions.emoji)
    .orderBy(min(reactions.createdAt));
});

/** Returns one row for each message and emoji, in order of first use. */
export function countReactions(db: Database, viewerId: string | null, messageIds: string[]) {
  return queryReactionCounts(db, { viewerId, messageIds });
}

/** Counts, for each active member of the room, the reactions of the users whom they have blocked. */
export function countBlockedReactions(db: Database, roomId: string, messageIds: string[]) {
  return db
    .select({
      blockerId: blocks.blockerId,
      messageId: reactions.messageId,
      emoji: reactions.emoji,
      count: count(),
    })
    .from(reactions)
    .innerJoin(blocks, eq(blocks.blockedId, reactions.userId))
    .innerJoin(memberships, eq(memberships.userId, blocks.blockerId))
    .where(
      and(
        inArray(reactions.messageId, messageIds),
        eq(memberships.roomId, roomId),
        eq(memberships.status, 'active'),
      ),
    )
    .groupBy(blocks.blockerId, reactions.messageId, reactions.emoji);
}
