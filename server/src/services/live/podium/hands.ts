import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import { listModeratorIds } from '../../../repositories/memberships.js';
import * as handRepository from '../../../repositories/raisedHands.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { hasPermission, requirePermission } from '../../access/permissions.js';

const QUEUE_EVENT_INTERVAL_MS = 500;
const LISTED_HAND_COUNT = 50;

export function publishHandQueue({ coalescer, db, hub }: LiveContext, roomId: string): void {
  coalescer.schedule(`hands:${roomId}`, QUEUE_EVENT_INTERVAL_MS, async () => {
    const [users, totalCount, moderatorIds] = await Promise.all([
      handRepository.listHands(db, roomId, LISTED_HAND_COUNT),
      handRepository.countHands(db, roomId),
      listModeratorIds(db, roomId),
    ]);
    const recipientIds = [...moderatorIds, ...users.map(user => user.id)];
    hub.sendToUsers(recipientIds, { type: 'hand.queue', roomId, totalCount, users });
  });
}

/** Without `userId`, lowers every hand in the room. */
export async function removeHands(
  context: LiveContext,
  roomId: string,
  userId?: string,
): Promise<void> {
  const userIds = await handRepository.deleteHands(context.db, roomId, userId);
  if (userIds.length > 0) {
    context.hub.sendToUsers(userIds, { type: 'hand.state', roomId, isRaised: false });
    publishHandQueue(context, roomId);
  }
}

export async function raiseHand(
  context: LiveContext,
  userId: string,
  { roomId }: ClientEventOf<'hand.raise'>,
): Promise<void> {
  const access = await requirePermission(context.db, userId, roomId, 'view');
  if (access.room.mode !== 'podium' || hasPermission(access, 'present')) {
    throw new ApiError('forbidden', 'Only the audience of a podium can raise a hand');
  }
  if (access.room.state !== 'live') {
    throw new ApiError('not_live', `Room ${roomId} has state "${access.room.state}"`);
  }
  await handRepository.insertHand(context.db, roomId, userId);
  context.hub.sendToUser(userId, { type: 'hand.state', roomId, isRaised: true });
  publishHandQueue(context, roomId);
}

export async function lowerHand(
  context: LiveContext,
  userId: string,
  { roomId, targetId = userId }: ClientEventOf<'hand.lower'>,
): Promise<void> {
  await requirePermission(context.db, userId, roomId, targetId === userId ? 'view' : 'moderate');
  await removeHands(context, roomId, targetId);
}
