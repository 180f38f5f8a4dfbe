import { and, desc, eq, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../db/client.js';
import { moderationLog } from '../db/tables/moderation.js';
import { users } from '../db/tables/users.js';

const actors = alias(users, 'actors');
const targets = alias(users, 'targets');

export async function insertLogEntries(
  db: Database,
  entries: (typeof moderationLog.$inferInsert)[],
): Promise<void> {
  await db.insert(moderationLog).values(entries);
}

/** Newest first. */
export function listLogEntries(
  db: Database,
  roomId: string,
  beforeSequence: number | undefined,
  limit: number,
) {
  return db
    .select({
      entry: moderationLog,
      actor: { id: actors.id, displayName: actors.displayName, avatarUrl: actors.avatarUrl },
      target: { id: targets.id, displayName: targets.displayName, avatarUrl: targets.avatarUrl },
    })
    .from(moderationLog)
    .leftJoin(actors, eq(actors.id, moderationLog.actorId))
    .leftJoin(targets, eq(targets.id, moderationLog.targetId))
    .where(
      and(
        eq(moderationLog.roomId, roomId),
        beforeSequence === undefined ? undefined : lt(moderationLog.sequence, beforeSequence),
      ),
    )
    .orderBy(desc(moderationLog.sequence))
    .limit(limit);
}

/** Returns when a host last applied `action` to `targetId` or, without it, to anyone. */
export async function findLastActionTime(
  db: Database,
  roomId: string,
  action: 'remove' | 'deny',
  targetId?: string,
): Promise<Date | undefined> {
  const [entry] = await db
    .select({ at: moderationLog.at })
    .from(moderationLog)
    .where(
      and(
        eq(moderationLog.roomId, roomId),
        eq(moderationLog.action, action),
        targetId === undefined ? undefined : eq(moderationLog.targetId, targetId),
      ),
    )
    .orderBy(desc(moderationLog.sequence))
    .limit(1);
  return entry?.at;
}
