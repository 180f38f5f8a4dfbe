import type { LiveContext } from '../../../context.js';
import type { TurnPush } from '../../../integrations/pushSender.js';
import type { WakeableListener } from '../../../repositories/channelListeners.js';
import { clearDeviceToken } from '../../../repositories/deviceTokens.js';
import { publishRoomState } from '../base/presence.js';

async function sendWakePush(context: LiveContext, push: TurnPush): Promise<void> {
  if ((await context.pushSender.sendTurnPush(push)) === 'token_invalid') {
    await clearDeviceToken(context.db, 'pttToken', push.deviceToken);
    publishRoomState(context, push.roomId);
  }
}

/** A phone that looks connected gets a push too, because iOS can have suspended it unannounced. */
export function sendWakePushes(
  context: LiveContext,
  turn: Omit<TurnPush, 'deviceToken'>,
  listeners: WakeableListener[],
): void {
  for (const { pttToken } of listeners) {
    sendWakePush(context, { ...turn, deviceToken: pttToken }).catch((error: unknown) =>
      context.logger.error({ err: error, roomId: turn.roomId }, 'Wake push failed'),
    );
  }
}
