import { and, eq, inArray, isNull } from 'drizzle-orm';

import { type Database, getOnlyRow } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { turns } from '../db/tables/turns.js';
import { users } from '../db/tables/users.js';
import { profileColumns } from './users.js';

type NewTurn = Pick<typeof turns.$inferInsert, 'roomId' | 'speakerId' | 'startedAt'>;

const insertTurnIfNoneOpen = definePreparedQuery('insert_turn', db =>
  db
    .insert(turns)
    .values(createPlaceholders(['roomId', 'speakerId', 'startedAt']))
    .onConflictDoNothing()
    .returning({ id: turns.id }),
);

/**
 * Opens a turn and returns its id. The caller has checked that the floor is free, so an open row
 * is left from a crash; it is closed with no duration.
 */
export async function openTurn(db: Database, turn: NewTurn): Promise<string> {
  const [inserted] = await insertTurnIfNoneOpen(db, turn);
  if (inserted) {
    return inserted.id;
  }
  await db
    .update(turns)
    .set({ endedAt: turns.startedAt })
    .where(and(eq(turns.roomId, turn.roomId), isNull(turns.endedAt)));
  return getOnlyRow(await db.insert(turns).values(turn).returning({ id: turns.id })).id;
}

export async function closeTurn(
  db: Database,
  turnId: string,
  endedAt: Date,
  durationSec: number,
): Promise<void> {
  await db.update(turns).set({ endedAt, durationSec }).where(eq(turns.id, turnId));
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
