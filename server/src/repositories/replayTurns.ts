import { and, eq, gt, gte, inArray, isNotNull, lte, not, or, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { isCreatedBefore, orderNewestFirst } from '../db/creationOrder.js';
import type { MembershipRow } from '../db/tables/rooms.js';
import { type ReplayTurnRow, replayTurns, turns } from '../db/tables/turns.js';
import { users } from '../db/tables/users.js';
import type { CreationKey } from '../schemas/creationKey.js';
import { hasBlocked } from './blocks.js';
import { profileColumns } from './users.js';

export async function insertReplayTurn(
  db: Database,
  turn: typeof replayTurns.$inferInsert,
): Promise<void> {
  await db.insert(replayTurns).values(turn).onConflictDoNothing();
}

export async function findReplayTurn(
  db: Database,
  turnId: string,
): Promise<ReplayTurnRow | undefined> {
  const [turn] = await db.select().from(replayTurns).where(eq(replayTurns.id, turnId));
  return turn;
}

export type TranscriptFields = Pick<ReplayTurnRow, 'transcriptState'> & { transcript?: string };

export async function updateTranscript(
  db: Database,
  turnId: string,
  fields: TranscriptFields,
): Promise<void> {
  await db.update(replayTurns).set(fields).where(eq(replayTurns.id, turnId));
}

export interface TurnSelection {
  turnIds?: string[];
  before?: CreationKey;
  limit: number;
}

/** Newest first. `memoryTurnIds` are the turns whose audio is in the relay's memory. */
export function listTurnsForMember(
  db: Database,
  { roomId, userId, joinedAt }: MembershipRow,
  {
    turnIds,
    before,
    limit,
    memoryTurnIds,
    now,
  }: TurnSelection & { memoryTurnIds: string[]; now: Date },
) {
  return db
    .select({ turn: replayTurns, speaker: profileColumns })
    .from(replayTurns)
    .innerJoin(turns, eq(turns.id, replayTurns.id))
    .innerJoin(users, eq(users.id, turns.speakerId))
    .where(
      and(
        eq(replayTurns.roomId, roomId),
        gte(replayTurns.createdAt, joinedAt),
        gt(replayTurns.expiresAt, now),
        or(isNotNull(replayTurns.fileKey), inArray(replayTurns.id, memoryTurnIds)),
        not(hasBlocked(userId, turns.speakerId)),
        turnIds && inArray(replayTurns.id, turnIds),
        isCreatedBefore(replayTurns, before),
      ),
    )
    .orderBy(...orderNewestFirst(replayTurns))
    .limit(limit);
}

export type TurnFilter = { roomId?: string; speakerId?: string; expiredBy?: Date } & (
  { roomId: string } | { speakerId: string } | { expiredBy: Date }
);

export function deleteReplayTurns(db: Database, { roomId, speakerId, expiredBy }: TurnFilter) {
  return db
    .delete(replayTurns)
    .where(
      and(
        roomId ? eq(replayTurns.roomId, roomId) : undefined,
        speakerId
          ? inArray(
              replayTurns.id,
              db.select({ id: turns.id }).from(turns).where(eq(turns.speakerId, speakerId)),
            )
          : undefined,
        expiredBy && lte(replayTurns.expiresAt, expiredBy),
      ),
    )
    .returning({ id: replayTurns.id, roomId: replayTurns.roomId, fileKey: replayTurns.fileKey });
}

/** Makes the room's turns on disk expire `replayMinutes` after their start. Returns their files' keys. */
export async function detachFiles(
  transaction: Database,
  roomId: string,
  replayMinutes: number,
): Promise<string[]> {
  const hasFile = and(eq(replayTurns.roomId, roomId), isNotNull(replayTurns.fileKey));
  const rows = await transaction
    .select({ fileKey: replayTurns.fileKey })
    .from(replayTurns)
    .where(hasFile);
  await transaction
    .update(replayTurns)
    .set({
      fileKey: null,
      expiresAt: sql`${replayTurns.createdAt} + make_interval(mins => ${replayMinutes})`,
    })
    .where(hasFile);
  return rows.flatMap(row => row.fileKey ?? []);
}
