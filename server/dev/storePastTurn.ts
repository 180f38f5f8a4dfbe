import { randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt } from 'drizzle-orm';

import type { ServerContext } from '../src/context.js';
import { memberships } from '../src/db/tables/rooms.js';
import { turnReceipts, turns } from '../src/db/tables/turns.js';
import { FRAME_DURATION_MS } from '../src/relay/walkie/TurnAudio.js';
import { serializePayloads } from '../src/relay/walkie/turnFormat.js';
import { storeReplayTurn } from '../src/services/replay/storeReplayTurn.js';

interface PastTurn {
  roomId: string;
  speakerId: string;
  frames: Buffer[];
  ageMinutes: number;
  /** The users for whom it is a missed turn. */
  missedByIds?: string[];
}

/** Adds a turn to a room with 12 hours of Replay, and backdates its memberships so that they can play it. */
export async function storePastTurn(
  context: ServerContext,
  { roomId, speakerId, frames, ageMinutes, missedByIds = [] }: PastTurn,
): Promise<string> {
  const { clock, db } = context;
  const turnId = randomUUID();
  const startedAt = subMinutes(clock.now(), ageMinutes);
  const durationMs = frames.length * FRAME_DURATION_MS;
  const endedAt = addMilliseconds(startedAt, durationMs);
  await db
    .update(memberships)
    .set({ joinedAt: startedAt })
    .where(and(eq(memberships.roomId, roomId), gt(memberships.joinedAt, startedAt)));
  await db.insert(turns).values({ id: turnId, roomId, speakerId, startedAt, endedAt });
  for (const userId of missedByIds) {
    await db
      .insert(turnReceipts)
      .values({ turnId, userId, status: 'unheard', createdAt: startedAt });
  }
  await storeReplayTurn(context, { roomId, turnId, durationMs, audio: serializePayloads(frames) });
  return turnId;
}
