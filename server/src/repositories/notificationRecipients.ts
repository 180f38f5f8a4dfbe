import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { blocks } from '../db/tables/blocks.js';
import { notificationLevels } from '../db/tables/notifications.js';
import { type MembershipRow, memberships, rooms } from '../db/tables/rooms.js';
import { users } from '../db/tables/users.js';
import type { NotificationLevel, RoomNotificationLevel } from '../schemas/notifications.js';
import { isRoomNotDeleted } from './rooms.js';

export interface Recipient {
  membership: MembershipRow;
  level: NotificationLevel;
  pushToken: string | null;
  blockedUserIds: string[];
}

interface RecipientFilter {
  userId?: string;
  /** If set, a member whose level is `mentions` is returned only if listed here. */
  mentionedUserIds?: string[];
  /** Also returns the members whose level is `off`. */
  includesLevelOff?: boolean;
}

const isActive = eq(memberships.status, 'active');
const isLevelOfMembership = and(
  eq(notificationLevels.roomId, memberships.roomId),
  eq(notificationLevels.userId, memberships.userId),
);

/** A podium's audience defaults to `mentions`, because thousands of people share its chat. */
const effectiveLevel = sql<NotificationLevel>`coalesce(
  ${notificationLevels.level}::text,
  case when ${rooms.mode} = 'podium' and ${memberships.role} in ('guest', 'listener') then 'mentions' else 'all' end
)`;

export function listRecipients(
  db: Database,
  roomId: string,
  { userId, mentionedUserIds, includesLevelOff }: RecipientFilter,
): Promise<Recipient[]> {
  const blockedIds = db
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, memberships.userId));
  return db
    .select({
      membership: memberships,
      level: effectiveLevel,
      pushToken: users.pushToken,
      blockedUserIds: sql<string[]>`array${blockedIds}`,
    })
    .from(memberships)
    .innerJoin(rooms, eq(rooms.id, memberships.roomId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(notificationLevels, isLevelOfMembership)
    .where(
      and(
        eq(memberships.roomId, roomId),
        isActive,
        includesLevelOff ? undefined : ne(effectiveLevel, 'off'),
        userId ? eq(memberships.userId, userId) : undefined,
        mentionedUserIds &&
          or(eq(effectiveLevel, 'all'), inArray(memberships.userId, mentionedUserIds)),
      ),
    );
}

/** Sorted by room name. */
export function listLevels(db: Database, userId: string): Promise<RoomNotificationLevel[]> {
  return db
    .select({ roomId: memberships.roomId, level: effectiveLevel })
    .from(memberships)
    .innerJoin(rooms, eq(rooms.id, memberships.roomId))
    .leftJoin(notificationLevels, isLevelOfMembership)
    .where(and(eq(memberships.userId, userId), isActive, isRoomNotDeleted))
    .orderBy(sql`lower(${rooms.name})`, rooms.id);
}

export async function upsertLevel(
  db: Database,
  row: typeof notificationLevels.$inferInsert,
): Promise<void> {
  await db
    .insert(notificationLevels)
    .values(row)
    .onConflictDoUpdate({
      target: [notificationLevels.roomId, notificationLevels.userId],
      set: { level: row.level },
    });
}
