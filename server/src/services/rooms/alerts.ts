import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { findMembership } from '../../repositories/memberships.js';
import { deleteAlerts, enqueueNotification } from '../../repositories/notifications.js';
import { requirePermission } from '../access/permissions.js';
import { getPeerId } from './rooms.js';
import { runRoomTransaction } from './roomTransactions.js';

const ALERT_RATE_LIMIT = { name: 'alerts', maxCount: 3, windowSec: 300, isShared: true };

/** An alert is a notification whose row exists until it is seen. A new one replaces the last. */
export async function sendAlert(
  context: ServerContext,
  userId: string,
  roomId: string,
): Promise<void> {
  const { db, clock, rateLimiter } = context;
  const peerId = getPeerId(await requirePermission(db, userId, roomId, 'alert'));
  if (!peerId || (await findMembership(db, roomId, peerId))?.status !== 'active') {
    throw new ApiError('not_accepted', `The peer is not a member of room ${roomId}`);
  }
  await rateLimiter.consume(ALERT_RATE_LIMIT, `${roomId}:${userId}`);
  await runRoomTransaction(context, roomId, async transaction => {
    await deleteAlerts(transaction, [peerId], { roomId });
    await enqueueNotification(transaction, {
      kind: 'alert',
      roomId,
      subjectId: peerId,
      authorId: userId,
      createdAt: clock.now(),
    });
  });
}

export function markAlertSeen(
  { db }: ServerContext,
  userId: string,
  alertId: string,
): Promise<void> {
  return deleteAlerts(db, [userId], { alertId });
}
