import { subSeconds } from 'date-fns/subSeconds';

import type { ServerContext } from '../../context.js';
import { listLevels, upsertLevel } from '../../repositories/notificationRecipients.js';
import { listRecentNotifications } from '../../repositories/notifications.js';
import type { RoomNotification, RoomNotificationLevel } from '../../schemas/notifications.js';
import type { Page } from '../../schemas/pagination.js';
import type { NotificationCursor, SyncChanges } from '../../schemas/sync.js';
import { requirePermission } from '../access/permissions.js';
import { groupByRoom, resolveDeliveries } from './resolveDeliveries.js';

/** The app shows no more than this. */
const MAX_SYNC_ITEM_COUNT = 20;
/** Covers a transaction that commits after its `createdAt`, and the clocks of other instances. */
const SYNC_OVERLAP_SEC = 60;

/** Oldest first. */
async function loadNotifications(
  { db, clock }: ServerContext,
  userId: string,
  { createdSince, shownIds }: NotificationCursor,
): Promise<RoomNotification[]> {
  const recentRows = await listRecentNotifications(
    db,
    userId,
    new Date(createdSince ?? 0),
    shownIds,
  );
  const items: RoomNotification[] = [];
  for (const [roomId, rows] of groupByRoom(recentRows)) {
    const deliveries = await resolveDeliveries(db, { roomId, rows, now: clock.now(), userId });
    items.push(...deliveries.map(delivery => delivery.notification));
  }
  return items.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export async function listNotifications(
  context: ServerContext,
  userId: string,
): Promise<Page<RoomNotification>> {
  const items = await loadNotifications(context, userId, { createdSince: null, shownIds: [] });
  return { items, nextCursor: null };
}

export async function syncNotifications(
  context: ServerContext,
  userId: string,
  cursor: NotificationCursor,
  hasNotifications: boolean,
): Promise<SyncChanges['notifications']> {
  const nextCreatedSince = subSeconds(context.clock.now(), SYNC_OVERLAP_SEC).toISOString();
  const notifications =
    hasNotifications || cursor.shownIds.length > 0
      ? await loadNotifications(context, userId, cursor)
      : [];
  const startIndex = notifications.length - MAX_SYNC_ITEM_COUNT;
  const items = notifications.filter(
    ({ id, kind }, index) =>
      index >= startIndex || kind === 'alert' || cursor.shownIds.includes(id),
  );
  return { items, nextCreatedSince };
}

export async function listNotificationLevels(
  { db }: ServerContext,
  userId: string,
): Promise<Page<RoomNotificationLevel>> {
  return { items: await listLevels(db, userId), nextCursor: null };
}

export async function setNotificationLevel(
  { db }: ServerContext,
  userId: string,
  { roomId, level }: RoomNotificationLevel,
): Promise<void> {
  await requirePermission(db, userId, roomId, 'view');
  await upsertLevel(db, { roomId, userId, level });
}
