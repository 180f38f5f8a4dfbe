import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import { listModeratorIds } from '../../../repositories/memberships.js';
import * as handRepository from '../../../repositories/raisedHands.js';
import { findProfiles } from '../../../repositories/users.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { isOnStage, requirePermission } from '../../access/permissions.js';

const QUEUE_EVENT_INTERVAL_MS = 500;
const PRESENCE_CHECK_INTERVAL_MS = 1000;
const LISTED_HAND_COUNT = 50;

export function isInAudio({ liveRooms }: LiveContext, roomId: string, userId: string): boolean {
  return liveRooms.findPodium(roomId)?.peers.has(userId) ?? false;
}

/** The hand of someone who is not in the audio keeps its position, but is not listed. */
export function publishHandQueue(context: LiveContext, roomId: string): void {
  const { coalescer, db, hub } = context;
  coalescer.schedule(`hands:${roomId}`, QUEUE_EVENT_INTERVAL_MS, async () => {
    const userIds = await handRepository.listHandUserIds(db, roomId);
    const presentIds = userIds.filter(userId => isInAudio(context, roomId, userId));
    const listedIds = presentIds.slice(0, LISTED_HAND_COUNT);
    const [profiles, moderatorIds] = await Promise.all([
      findProfiles(db, listedIds),
      listModeratorIds(db, roomId),
    ]);
    hub.sendToUsers([...moderatorIds, ...listedIds], {
      type: 'hand.queue',
      roomId,
      totalCount: presentIds.length,
      users: listedIds.flatMap(userId => profiles.find(({ id }) => id === userId) ?? []),
    });
  });
}

/** Call it after someone has joined or left the podium's audio. */
export function refreshHandQueue(context: LiveContext, roomId: string): void {
  context.coalescer.schedule(`handPresence:${roomId}`, PRESENCE_CHECK_INTERVAL_MS, async () => {
    if ((await handRepository.countHands(context.db, roomId)) > 0) {
      publishHandQueue(context, roomId);
    }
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
  if (access.room.mode !== 'podium' || isOnStage(access)) {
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
