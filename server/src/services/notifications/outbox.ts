import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';

import type { ServerContext } from '../../context.js';
import type { NotificationRow } from '../../db/tables/notifications.js';
import { listOpenTurnListenerIds } from '../../repositories/channelListeners.js';
import { clearDeviceToken } from '../../repositories/deviceTokens.js';
import * as notificationRepository from '../../repositories/notifications.js';
import type { RoomNotification } from '../../schemas/notifications.js';
import {
  type Delivery,
  groupByRoom,
  NOTIFICATION_LIFETIME_HOURS,
  resolveDeliveries,
} from './resolveDeliveries.js';

/** Polling batches a busy room's messages, and keeps NOTIFY out of the sender's transaction. */
const POLL_INTERVAL_MS = 1000;
const BATCH_SIZE = 500;
const LEASE_SEC = 120;
const MAX_ATTEMPT_COUNT = 10;
const FIRST_RETRY_DELAY_SEC = 10;
const MAX_CONCURRENT_PUSH_COUNT = 250;
/** iOS plays a push's sound once, so an alert is pushed again until it is seen, for 5 minutes. */
const ALERT_INTERVAL_SEC = 10;
const MAX_ALERT_PUSH_COUNT = 30;

/** Returns `undefined` after the last attempt. */
function getRetryDelaySec({ kind, attemptCount }: NotificationRow): number | undefined {
  if (kind === 'alert') {
    return attemptCount < MAX_ALERT_PUSH_COUNT ? ALERT_INTERVAL_SEC : undefined;
  }
  return attemptCount < MAX_ATTEMPT_COUNT
    ? FIRST_RETRY_DELAY_SEC * 2 ** (attemptCount - 1)
    : undefined;
}

/** Returns whether the push must be sent again. */
async function sendPush(
  context: ServerContext,
  deviceToken: string,
  notification: RoomNotification,
  isRinging: boolean,
): Promise<boolean> {
  // iOS cannot withdraw an alert while the app is not running.
  const body = notification.redactedBody ?? notification.body;
  const result = await context.pushSender.sendAlert({
    deviceToken,
    id: notification.id,
    threadId: notification.roomId,
    category: notification.kind,
    title: notification.title,
    body,
    isRinging,
    expiresAt: new Date(notification.expiresAt),
    data: { notification: JSON.stringify({ ...notification, body, redactedBody: null }) },
  });
  if (result === 'token_invalid') {
    await clearDeviceToken(context.db, 'pushToken', deviceToken);
  }
  return result === 'failed' || (result === 'sent' && notification.kind === 'alert');
}

/** An emergency does not ring for the listeners of an open turn, because that would mask it. */
async function listRingingUserIds(
  { db }: ServerContext,
  { row, recipients }: Delivery,
): Promise<string[]> {
  if (row.kind !== 'alert' && row.kind !== 'emergency') {
    return [];
  }
  const listenerIds = row.kind === 'emergency' ? await listOpenTurnListenerIds(db, row.roomId) : [];
  return recipients.map(({ userId }) => userId).filter(userId => !listenerIds.includes(userId));
}

/** Returns the ids of the users whose push must be repeated. A retry sends only to those. */
async function sendDelivery(context: ServerContext, delivery: Delivery): Promise<string[]> {
  const { row, notification } = delivery;
  const targets = delivery.recipients.filter(
    ({ userId }) => row.retryUserIds?.includes(userId) ?? true,
  );
  if (!row.retryUserIds) {
    context.hub.sendToUsers(
      targets.map(target => target.userId),
      { type: 'notification.created', roomId: row.roomId, notification },
    );
  }
  if (!context.pushSender.isConfigured) {
    return [];
  }

  const ringingUserIds = await listRingingUserIds(context, delivery);
  const retryUserIds: string[] = [];
  for (let index = 0; index < targets.length; index += MAX_CONCURRENT_PUSH_COUNT) {
    await Promise.all(
      targets.slice(index, index + MAX_CONCURRENT_PUSH_COUNT).map(async ({ userId, pushToken }) => {
        const isRinging = ringingUserIds.includes(userId);
        if (pushToken && (await sendPush(context, pushToken, notification, isRinging))) {
          retryUserIds.push(userId);
        }
      }),
    );
  }
  return retryUserIds;
}

/** Sends one room's deliveries in order, then completes each row or schedules its retry. */
async function sendRoomDeliveries(
  context: ServerContext,
  rows: NotificationRow[],
  deliveries: Delivery[],
): Promise<void> {
  const retryUserIdsByRow = new Map(rows.map(row => [row, new Array<string>()]));
  for (const delivery of deliveries) {
    const retryUserIds = await sendDelivery(context, delivery);
    retryUserIdsByRow.get(delivery.row)?.push(...retryUserIds);
  }

  const completedIds: string[] = [];
  for (const [row, retryUserIds] of retryUserIdsByRow) {
    const delaySec = getRetryDelaySec(row);
    if (retryUserIds.length > 0 && delaySec !== undefined) {
      const nextAttemptAt = addSeconds(context.clock.now(), delaySec);
      await notificationRepository.updateNotifications(context.db, [row.id], {
        nextAttemptAt,
        retryUserIds,
      });
    } else {
      completedIds.push(row.id);
    }
  }
  await notificationRepository.updateNotifications(context.db, completedIds, {
    nextAttemptAt: null,
    retryUserIds: null,
  });
}

/** Delivers one batch and returns its size. A room that fails is retried when its lease ends. */
export async function deliverDueNotifications(context: ServerContext): Promise<number> {
  const { db, clock, logger } = context;
  const leaseEnd = addSeconds(clock.now(), LEASE_SEC);
  const batch = await notificationRepository.leaseDueNotifications(
    db,
    clock.now(),
    leaseEnd,
    BATCH_SIZE,
  );

  // Rooms are resolved one at a time, to leave the pool to requests. Their pushes overlap.
  const pendingSends: Promise<void>[] = [];
  for (const [roomId, rows] of groupByRoom(batch)) {
    const logError = (error: unknown) =>
      logger.error({ err: error, roomId }, 'Notification delivery failed');
    const deliveries = await resolveDeliveries(db, { roomId, rows, now: clock.now() }).catch(
      logError,
    );
    if (deliveries) {
      pendingSends.push(sendRoomDeliveries(context, rows, deliveries).catch(logError));
    }
  }
  await Promise.all(pendingSends);
  return batch.length;
}

/** Polls the outbox. Returns a function that stops after the poll in progress. */
export function startNotificationDelivery(context: ServerContext): () => Promise<void> {
  let activePoll: Promise<void> | undefined;

  async function drainOutbox(): Promise<void> {
    let rowCount: number;
    do {
      rowCount = await deliverDueNotifications(context);
    } while (rowCount === BATCH_SIZE);
  }

  const timer = setInterval(() => {
    if (context.lease.hasDatabase) {
      activePoll ??= drainOutbox()
        .catch((error: unknown) => context.logger.error({ err: error }, 'Outbox poll failed'))
        .finally(() => (activePoll = undefined));
    }
  }, POLL_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await activePoll;
  };
}

export function deleteOldNotifications({ db, clock }: ServerContext): Promise<void> {
  return notificationRepository.deleteNotificationsBefore(
    db,
    subHours(clock.now(), NOTIFICATION_LIFETIME_HOURS),
  );
}
