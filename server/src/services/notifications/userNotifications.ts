import type { ServerContext } from '../../context.js';
import { listLevels, upsertLevel } from '../../repositories/notificationRecipients.js';
import {
  listInviteNotifications,
  listRecentNotifications,
} from '../../repositories/notifications.js';
import type { RoomNotification, RoomNotificationLevel } from '../../schemas/notifications.js';
import type { Page } from '../../schemas/pagination.js';
import { requirePermission } from '../access/permissions.js';
import { groupByRoom, resolveDeliveries } from './resolveDeliveries.js';

const MAX_ROW_COUNT_PER_ROOM = 50;

export async function listNotifications(
  { db, clock }: ServerContext,
  userId: string,
): Promise<Page<RoomNotification>> {
  const recentRows = [
    ...(await listRecentNotifications(db, userId, MAX_ROW_COUNT_PER_ROOM)),
    ...(await listInviteNotifications(db, userId)),
  ];
  const items: RoomNotification[] = [];
  for (const [roomId, rows] of groupByRoom(recentRows)) {
    const deliveries = await resolveDeliveries(db, { roomId, rows, now: clock.now(), userId });
    items.push(...deliveries.map(delivery => delivery.notification));
  }
  return { items: items.sort((a, b) => a.createdAt.localeCompare(b.createdAt)), nextCursor: null };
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
