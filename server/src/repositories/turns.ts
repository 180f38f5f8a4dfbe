import { and, eq, inArray, isNull, lte, ne, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { turns } from '../db/tables/turns.js';
import { users } from '../db/tables/users.js';
import { profileColumns } from './users.js';

type NewTurn = Pick<typeof turns.$inferSelect, 'id' | 'roomId' | 'speakerId' | 'startedAt'>;

/** Does not wait for the disk. The row is durable once the turn's end is committed. */
const insertTurnIfNoneOpen = definePreparedQuery('insert_turn', db =>
  db
    .insert(turns)
    .values(createPlaceholders(['id', 'roomId', 'speakerId', 'startedAt']))
    .onConflictDoNothing()
    .returning({ commitMode: sql`set_config('synchronous_commit', 'off', true)` }),
);

/**
 * The caller has checked that the floor is free, so an earlier open row is left from a crash, and
 * is closed with no duration. A later one means that the room has moved to another instance since
 * the grant. It stays open, and `turn` is stored as closed. Idempotent.
 */
export async function openTurn(db: Database, turn: NewTurn): Promise<void> {
  const [inserted] = await insertTurnIfNoneOpen(db, turn);
  if (inserted) {
    return;
  }
  const isEarlier = and(lte(turns.startedAt, turn.startedAt), ne(turns.id, turn.id));
  await db
    .update(turns)
    .set({ endedAt: turns.startedAt })
    .where(and(eq(turns.roomId, turn.roomId), isNull(turns.endedAt), isEarlier));
  const [insertedAfterClosing] = await insertTurnIfNoneOpen(db, turn);
  if (!insertedAfterClosing) {
    await db
      .insert(turns)
      .values({ ...turn, endedAt: turn.startedAt })
      .onConflictDoNothing();
  }
}

const isTurn = eq(turns.id, sql.placeholder('turnId'));

const queryTurnEnd = definePreparedQuery('find_turn_end', db =>
  db.select({ endedAt: turns.endedAt }).from(turns).where(isTurn),
);

export async function hasTurnEnded(db: Database, turnId: string, endedAt: Date): Promise<boolean> {
  const [turn] = await queryTurnEnd(db, { turnId });
  return turn?.endedAt?.getTime() === endedAt.getTime();
}

const updateTurnEnd = definePreparedQuery('close_turn', db =>
  db
    .update(turns)
    .set({
      endedAt: sql`${sql.placeholder('endedAt')}`,
      durationSec: sql`${sql.placeholder('durationSec')}`,
    })
    .where(isTurn),
);

export async function closeTurn(
  db: Database,
  turnId: string,
  endedAt: Date,
  durationSec: number,
): Promise<void> {
  await updateTurnEnd(db, { turnId, endedAt, durationSec });
}

/** Returns the turns oldest first. */
export function listTurns(db: Database, turnIds: string[]) {
  return db
    .select({
      turnId: turns.id,
      startedAt: turns.startedAt,
      durationSec: turns.durationSec,
      speaker: profileColumns,
    })
    .from(turns)
    .innerJoin(users, eq(users.id, turns.speakerId))
    .where(inArray(turns.id, turnIds))
    .orderBy(turns.startedAt);
}
