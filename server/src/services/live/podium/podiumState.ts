import type { LiveContext } from '../../../context.js';
import type { RoomRow } from '../../../db/tables/rooms.js';
import { enqueueNotification } from '../../../repositories/notifications.js';
import { countHands } from '../../../repositories/raisedHands.js';
import { updateRoom } from '../../../repositories/rooms.js';
import { hasPermission, requirePermission } from '../../access/permissions.js';
import { requireModeInTier } from '../../access/tiers.js';
import { finishRecording } from '../../recordings/capture.js';
import { runRoomTransaction } from '../../rooms/roomTransactions.js';
import { openLiveRoom } from '../base/openRooms.js';
import { revokeSendGrants } from '../call/sendGrants.js';
import { refreshSendPermissions } from '../call/sendPermissions.js';
import { publishHandQueue, removeHands } from './hands.js';
import { getSplash, startSplash } from './splashes.js';
import { returnGuestsToAudience } from './stageRoles.js';

type PodiumState = 'live' | 'ended';

/** Returns `undefined` if there is nothing to start or end. */
function storePodiumState(
  context: LiveContext,
  userId: string,
  roomId: string,
  state: PodiumState,
): Promise<RoomRow | undefined> {
  const { clock } = context;
  return runRoomTransaction(context, roomId, async transaction => {
    const { room, ownerTier } = await requirePermission(
      transaction,
      userId,
      roomId,
      'controlBroadcast',
    );
    if (room.state === state || (room.state === 'idle' && state === 'ended')) {
      return undefined;
    }
    if (state === 'live') {
      requireModeInTier(ownerTier, 'podium');
      await enqueueNotification(transaction, {
        kind: 'broadcast_live',
        roomId,
        subjectId: roomId,
        authorId: userId,
        createdAt: clock.now(),
      });
    }
    await updateRoom(transaction, roomId, { state, stageOccupiedAt: clock.now() });
    return room;
  });
}

/** Call it in the room's queue, after `state` has been committed. */
export async function applyPodiumState(
  context: LiveContext,
  roomId: string,
  state: PodiumState,
): Promise<void> {
  if (state === 'ended') {
    revokeSendGrants(context, roomId);
  }
  await refreshSendPermissions(context, roomId);
  await removeHands(context, roomId);
  context.hub.sendToRoom(roomId, {
    type: 'stage.changed',
    roomId,
    state,
    splash: getSplash(context, roomId),
  });
  // A start repeats this, in case the server stopped while it was ending the last broadcast.
  await returnGuestsToAudience(context, roomId);
  if (state === 'ended') {
    await finishRecording(context, roomId);
  }
}

export function setPodiumState(
  context: LiveContext,
  userId: string,
  roomId: string,
  state: PodiumState,
): Promise<void> {
  return context.liveRooms.queue.run(roomId, async () => {
    const room = await storePodiumState(context, userId, roomId, state);
    if (!room) {
      return;
    }
    const liveRoom = openLiveRoom(context, room);
    if (liveRoom.mode === 'podium') {
      startSplash(context, liveRoom, state === 'live' ? 'opening' : 'closing');
    }
    await applyPodiumState(context, roomId, state);
  });
}

export async function syncPodium(
  context: LiveContext,
  userId: string,
  roomId: string,
): Promise<void> {
  const { db, hub } = context;
  const access = await requirePermission(db, userId, roomId, 'view');
  const isRaised = (await countHands(db, roomId, userId)) > 0;
  hub.sendToUser(userId, { type: 'stage.splash', roomId, splash: getSplash(context, roomId) });
  hub.sendToUser(userId, { type: 'hand.state', roomId, isRaised });
  if (isRaised || hasPermission(access, 'moderate')) {
    publishHandQueue(context, roomId);
  }
}
