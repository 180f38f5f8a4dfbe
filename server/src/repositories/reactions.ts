import { and, count, eq, gt, inArray, not } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { blocks } from '../db/tables/blocks.js';
import { reactions } from '../db/tables/messages.js';
import { memberships } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { Reaction } from '../schemas/messages.js';
import { hasBlocked } from './blocks.js';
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
        not(hasBlocked(viewerId, reactions.userId)),
        afterUserId ? gt(reactions.userId, afterUserId) : undefined,
      ),
    )
    .orderBy(reactions.userId)
    .limit(limit);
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
