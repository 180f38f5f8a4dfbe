import type { LiveContext } from '../../../context.js';
import type { TurnEndReason } from '../../../schemas/turns.js';
import { storeTurnEnd } from './turnStorage.js';

/** Frees the floor, if it is held. Call it in `floorQueue`. */
export async function endTurn(
  context: LiveContext,
  roomId: string,
  reason: TurnEndReason,
  sentPacketCount?: number,
): Promise<void> {
  const liveRoom = context.liveRooms.findWalkie(roomId);
  const floor = liveRoom?.floor;
  if (!floor) {
    return;
  }
  const { turnId, speaker, startedAt, limitMs, capturedMs = 0 } = floor;
  const elapsedMs = context.clock.now().getTime() - startedAt.getTime();
  const hasReachedLimit = reason === 'time_limit' || reason === 'airtime';
  const durationMs = hasReachedLimit ? limitMs : Math.min(Math.max(elapsedMs, capturedMs), limitMs);

  floor.cancelTimer();
  await context.relay.endTurn({ roomId, turnId, drain: reason === 'released', sentPacketCount });
  liveRoom.floor = undefined;
  context.hub.sendToRoom(roomId, {
    type: 'turn.end',
    roomId,
    turnId,
    speakerId: speaker.id,
    durationMs,
    reason,
  });
  storeTurnEnd(context, roomId, floor, durationMs);
}

/** Enters `floorQueue`, so a task of that queue must not await it. */
export function endTurnOfUser(
  context: LiveContext,
  roomId: string,
  userId: string,
  reason: TurnEndReason,
  sentPacketCount?: number,
): Promise<void> {
  return context.liveRooms.floorQueue.run(roomId, async () => {
    if (context.liveRooms.findWalkie(roomId)?.floor?.speaker.id === userId) {
      await endTurn(context, roomId, reason, sentPacketCount);
    }
  });
}

/** Ends the user's turn unless it is captured, which needs no media connection. Enters `floorQueue`. */
export function endTurnOfPeer(context: LiveContext, roomId: string, userId: string): Promise<void> {
  return context.liveRooms.floorQueue.run(roomId, async () => {
    const floor = context.liveRooms.findWalkie(roomId)?.floor;
    if (floor?.speaker.id === userId && floor.capturedMs === undefined) {
      await endTurn(context, roomId, 'disconnected');
    }
  });
}

/** Ends the turn, if it is still open, for a caller that does not wait: a timer or an event. */
export function queueTurnEnd(
  context: LiveContext,
  roomId: string,
  turnId: string,
  reason: TurnEndReason,
): void {
  const { liveRooms, logger } = context;
  liveRooms.floorQueue
    .run(roomId, async () => {
      if (liveRooms.findWalkie(roomId)?.floor?.turnId === turnId) {
        await endTurn(context, roomId, reason);
      }
    })
    .catch((error: unknown) => logger.error({ err: error, turnId }, 'Ending a turn failed'));
}
