import type { LiveContext } from '../../../context.js';
import type { TurnPush } from '../../../integrations/pushSender.js';
import { clearDeviceToken } from '../../../repositories/deviceTokens.js';
import { loadWakeableListeners, publishRoomState } from '../base/presence.js';

async function sendWakePush(context: LiveContext, push: TurnPush): Promise<void> {
  if ((await context.pushSender.sendTurnPush(push)) === 'token_invalid') {
    await clearDeviceToken(context.db, 'pttToken', push.deviceToken);
    publishRoomState(context, push.roomId);
  }
}

/**
 * A phone that looks connected gets a push too, because iOS can have suspended it unannounced. The
 * tokens are read again, since one can have moved to another account.
 */
export function sendWakePushes(
  context: LiveContext,
  excludedUserIds: string[],
  turn: Omit<TurnPush, 'deviceToken'>,
): void {
  const { roomId } = turn;
  loadWakeableListeners(context, roomId)
    .catch(() => context.liveRooms.findWalkie(roomId)?.wakeableListeners ?? [])
    .then(listeners =>
      Promise.all(
        listeners
          .filter(listener => !excludedUserIds.includes(listener.userId))
          .map(({ pttToken }) => sendWakePush(context, { ...turn, deviceToken: pttToken })),
      ),
    )
    .catch((error: unknown) => context.logger.error({ err: error, roomId }, 'Wake push failed'));
}
