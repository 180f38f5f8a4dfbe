import { and, desc, eq, gte, inArray, lt, ne, not, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { memberships } from '../db/tables/rooms.js';
import { channelListeners, turnReceipts, turns } from '../db/tables/turns.js';
import { users } from '../db/tables/users.js';
import { hasBlocked } from './blocks.js';
import { profileColumns } from './users.js';

/** Adds an unheard receipt for everyone who listens to the turn's room, connected or not. */
export async function insertReceipts(db: Database, turnId: string): Promise<void> {
  await db
    .insert(turnReceipts)
    .select(
      db
        .select({
          turnId: turns.id,
          userId: channelListeners.userId,
          status: sql`'unheard'`.as('status'),
          createdAt: turns.startedAt,
        })
        .from(turns)
        .innerJoin(channelListeners, eq(channelListeners.roomId, turns.roomId))
        .where(and(eq(turns.id, turnId), ne(channelListeners.userId, turns.speakerId))),
    )
    .onConflictDoNothing();
}

/** Returns whether any receipt changed. */
export async function markHeard(db: Database, turnId: string, userIds: string[]): Promise<boolean> {
  const { rowCount } = await db
    .update(turnReceipts)
    .set({ status: 'heard' })
    .where(
      and(
        eq(turnReceipts.turnId, turnId),
        inArray(turnReceipts.userId, userIds),
        ne(turnReceipts.status, 'heard'),
      ),
    );
  return Boolean(rowCount);
}

function isUnheardBy(userId: string) {
  return and(eq(turnReceipts.userId, userId), eq(turnReceipts.status, 'unheard'));
}

export async function markDismissed(
  db: Database,
  userId: string,
  turnIds: string[],
): Promise<void> {
  await db
    .update(turnReceipts)
    .set({ status: 'dismissed' })
    .where(and(isUnheardBy(userId), inArray(turnReceipts.turnId, turnIds)));
}

/** Returns no rows once the speaker has left the room. */
export function listReceipts(db: Database, turnId: string) {
  return db
    .select({
      roomId: turns.roomId,
      speakerId: turns.speakerId,
      userId: turnReceipts.userId,
      status: turnReceipts.status,
    })
    .from(turnReceipts)
    .innerJoin(turns, eq(turns.id, turnReceipts.turnId))
    .innerJoin(
      memberships,
      and(eq(memberships.roomId, turns.roomId), eq(memberships.userId, turns.speakerId)),
    )
    .where(and(eq(turnReceipts.turnId, turnId), eq(memberships.status, 'active')));
}

export type Receipt = Awaited<ReturnType<typeof listReceipts>>[number];

/** Returns the turns newest first, without those of anyone whom the user has blocked. */
export function listUnheardTurns(
  db: Database,
  { userId, roomId, since, limit }: { userId: string; roomId: string; since: Date; limit: number },
) {
  return db
    .select({ turnId: turns.id, startedAt: turns.startedAt, speaker: profileColumns })
    .from(turnReceipts)
    .innerJoin(turns, eq(turns.id, turnReceipts.turnId))
    .innerJoin(users, eq(users.id, turns.speakerId))
    .where(
      and(
        isUnheardBy(userId),
        gte(turnReceipts.createdAt, since),
        eq(turns.roomId, roomId),
        not(hasBlocked(userId, turns.speakerId)),
      ),
    )
    .orderBy(desc(turnReceipts.createdAt))
    .limit(limit);
}

export async function deleteReceiptsBefore(db: Database, cutoff: Date): Promise<void> {
  await db.delete(turnReceipts).where(lt(turnReceipts.createdAt, cutoff));
}

export async function deleteReceipts(db: Database, turnId: string): Promise<void> {
  await db.delete(turnReceipts).where(eq(turnReceipts.turnId, turnId));
}
