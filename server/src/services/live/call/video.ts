import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { requireRoomAccess } from '../../access/permissions.js';
import type { LiveCall } from '../base/LiveRooms.js';
import { updateParticipant } from './callParticipants.js';
import { getSendPermissions } from './sendPermissions.js';

function requireFreeScreen({ participants }: LiveCall, userId: string): void {
  for (const [otherId, { uplinks }] of participants) {
    if (otherId !== userId && uplinks.has('screen')) {
      throw new ApiError('screen_in_use', `User ${otherId} is sharing a screen`);
    }
  }
}

export function publishVideo(
  context: LiveContext,
  userId: string,
  { roomId, kind, offerId, offerSdp }: ClientEventOf<'video.publish'>,
): Promise<void> {
  const { db, hub, liveRooms, relay } = context;
  return liveRooms.queue.run(roomId, async () => {
    if (!getSendPermissions(await requireRoomAccess(db, userId, roomId))[kind]) {
      throw new ApiError('forbidden', `User may not send ${kind} video in room ${roomId}`);
    }
    const liveRoom = liveRooms.findCall(roomId);
    const participant = liveRoom?.participants.get(userId);
    if (!liveRoom || !participant) {
      throw new ApiError('not_in_call', 'video.publish requires a preceding media.join');
    }
    if (kind === 'screen') {
      requireFreeScreen(liveRoom, userId);
    }
    const answerSdp = await relay.connectVideoUplink({ roomId, userId, kind, offerSdp });
    participant.uplinks.set(kind, { offerId, isConnected: false });
    hub.sendToUser(userId, { type: 'video.answer', roomId, offerId, answerSdp });
  });
}

export function unpublishVideo(
  context: LiveContext,
  userId: string,
  { roomId, kind }: ClientEventOf<'video.unpublish'>,
): void {
  updateParticipant(context, { roomId, userId }, ({ uplinks }) => {
    uplinks.delete(kind);
    context.relay.disconnectVideoUplink({ roomId, userId, kind });
  });
}

/** Needs no permission check: only a member with `view` has a peer. */
export function subscribeToVideo(
  { liveRooms, relay }: LiveContext,
  userId: string,
  { roomId, subscriptions }: ClientEventOf<'video.subscribe'>,
): void {
  if (liveRooms.findCall(roomId)?.peers.has(userId)) {
    relay.setVideoSubscriptions({ roomId, userId, subscriptions });
  }
}
