import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, gte, inArray, isNull, lt, lte, ne, not, or, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { createPlaceholders, definePreparedQuery } from '../db/preparedQuery.js';
import { invites } from '../db/tables/invites.js';
import { messages } from '../db/tables/messages.js';
import { type NotificationRow, notifications } from '../db/tables/notifications.js';
import { memberships } from '../db/tables/rooms.js';

const DEDUPLICATION_WINDOW_MINUTES = 5;
const MAX_ROW_COUNT_PER_ROOM = 50;

type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'kind' | 'roomId' | 'subjectId' | 'authorId' | 'addedMentions' | 'createdAt'
>;

const upsertNotification = definePreparedQuery('upsert_notification', db =>
  db
    .insert(notifications)
    .values({
      ...createPlaceholders([
        'kind',
        'roomId',
        'subjectId',
        'authorId',
        'addedMentions',
        'createdAt',
      ]),
      nextAttemptAt: sql.placeholder('createdAt'),
    })
    .onConflictDoUpdate({
      target: [
        notifications.roomId,
        notifications.kind,
        notifications.subjectId,
        notifications.addedMentions,
      ],
      set: {
        id: sql`excluded.id`,
        authorId: sql`excluded.author_id`,
        createdAt: sql`excluded.created_at`,
        nextAttemptAt: sql`excluded.next_attempt_at`,
        attemptCount: 0,
        retryUserIds: null,
      },
      setWhere: lt(notifications.createdAt, sql.placeholder('windowStart')),
    }),
);

/**
 * Call inside the transaction that creates the subject. Recipients and text are resolved at
 * delivery. A repeat for the same subject within the deduplication window is ignored.
 */
export async function enqueueNotification(
  db: Database,
  notification: NewNotification,
): Promise<void> {
  const windowStart = subMinutes(notification.createdAt, DEDUPLICATION_WINDOW_MINUTES);
  const { authorId = null, addedMentions = [] } = notification;
  await upsertNotification(db, { ...notification, authorId, addedMentions, windowStart });
}

/** Leases due rows until `leaseEnd`. They become due again then, if their server has died. */
export function leaseDueNotifications(
  db: Database,
  now: Date,
  leaseEnd: Date,
  limit: number,
): Promise<NotificationRow[]> {
  const dueIds = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(lte(notifications.nextAttemptAt, now))
    .orderBy(notifications.nextAttemptAt)
    .limit(limit)
    .for('update', { skipLocked: true });
  return db
    .update(notifications)
    .set({ nextAttemptAt: leaseEnd, attemptCount: sql`${notifications.attemptCount} + 1` })
    .where(inArray(notifications.id, dueIds))
    .returning();
}

export async function updateNotifications(
  db: Database,
  ids: string[],
  changes: Pick<NotificationRow, 'nextAttemptAt' | 'retryUserIds'>,
): Promise<void> {
  await db
    .update(notifications)
    .set(changes)
    .where(sql`${notifications.id} = any(${sql.param(ids)})`);
}

const queryRecentNotifications = definePreparedQuery('list_recent_notifications', db => {
  const recent = db
    .select()
    .from(notifications)
    .where(and(eq(notifications.roomId, memberships.roomId), ne(notifications.kind, 'invite')))
    .orderBy(desc(notifications.createdAt))
    .limit(MAX_ROW_COUNT_PER_ROOM)
    .as('recent');
  const unreadIds = db
    .select({ id: recent.id })
    .from(memberships)
    .crossJoinLateral(recent)
    .leftJoin(messages, eq(messages.id, recent.subjectId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.status, 'active'),
        or(
          isNull(messages.id),
          gt(messages.sequence, memberships.lastReadSequence),
          sql`${memberships.userId} = any(${recent.addedMentions})`,
        ),
        or(
          gte(recent.createdAt, sql.placeholder('createdSince')),
          eq(recent.kind, 'alert'),
          sql`${recent.id} = any(${sql.placeholder('includedIds')})`,
        ),
      ),
    );
  const inviteIds = db
    .select({ id: notifications.id })
    .from(invites)
    .innerJoin(
      notifications,
      and(
        eq(notifications.roomId, invites.roomId),
        eq(notifications.kind, 'invite'),
        eq(notifications.subjectId, invites.id),
      ),
    )
    .where(and(eq(invites.inviteeId, sql.placeholder('userId')), not(invites.revoked)));
  return db
    .select()
    .from(notifications)
    .where(inArray(notifications.id, unreadIds.unionAll(inviteIds)));
});

/**
 * Returns the user's invites, and the newest rows of each of their rooms without those of read
 * messages. A room's row from before `createdSince` must be an alert, which the app does not store,
 * or in `includedIds`.
 */
export function listRecentNotifications(
  db: Database,
  userId: string,
  createdSince: Date,
  includedIds: string[],
): Promise<NotificationRow[]> {
  return queryRecentNotifications(db, { userId, createdSince, includedIds });
}

export async function deleteNotificationsBefore(db: Database, time: Date): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, time));
}

export async function deleteAlerts(
  db: Database,
  alertedUserIds: string[],
  filter: { roomId: string } | { alertId: string },
): Promise<void> {
  await db
    .delete(notifications)
    .where(
      and(
        'roomId' in filter
          ? eq(notifications.roomId, filter.roomId)
          : eq(notifications.id, filter.alertId),
        eq(notifications.kind, 'alert'),
        inArray(notifications.subjectId, alertedUserIds),
      ),
    );
}
