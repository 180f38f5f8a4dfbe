import { subMinutes } from 'date-fns/subMinutes';
import { lt, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { notifications } from '../db/tables/notifications.js';

const DEDUPLICATION_WINDOW_MINUTES = 5;

type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'kind' | 'roomId' | 'subjectId' | 'authorId' | 'createdAt'
>;

/**
 * Call inside the transaction that creates the subject. Recipients and text are resolved at
 * delivery. A repeat for the same subject within the deduplication window is ignored.
 */
export async function enqueueNotification(
  db: Database,
  notification: NewNotification,
): Promise<void> {
  const values = { ...notification, nextAttemptAt: notification.createdAt };
  const windowStart = subMinutes(notification.createdAt, DEDUPLICATION_WINDOW_MINUTES);
  await db
    .insert(notifications)
    .values(values)
    .onConflictDoUpdate({
      target: [notifications.roomId, notifications.kind, notifications.subjectId],
      set: { ...values, id: sql`excluded.id`, attemptCount: 0, retryUserIds: null },
      setWhere: lt(notifications.createdAt, windowStart),
    });
}
