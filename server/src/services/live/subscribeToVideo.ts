import type { LiveContext } from '../../context.js';
import type { ClientEventOf } from '../../schemas/events.js';
import { admitScreenViewer } from './podium/screenViewers.js';

/** Needs no permission check: only a member with `view` has a peer. */
export function subscribeToVideo(
  context: LiveContext,
  userId: string,
  { roomId, subscriptions }: ClientEventOf<'video.subscribe'>,
): void {
  const call = context.liveRooms.findCall(roomId);
  if (!call?.peers.has(userId)) {
    return;
  }
  if (call.mode === 'podium') {
    if (subscriptions.length === 0) {
      call.screenViewerIds.delete(userId);
    } else if (!call.participants.has(userId) && !admitScreenViewer(context, call, userId)) {
      return;
    }
  }
  context.relay.setVideoSubscriptions({ roomId, userId, subscriptions });
}
