import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { LiveContext } from '../../../context.js';
import * as turnRepository from '../../../repositories/turns.js';
import * as userRepository from '../../../repositories/users.js';
import type { TurnEndReason } from '../../../schemas/turns.js';
import { addAirtime } from '../../access/airtime.js';
import { toUser } from '../../accounts/users.js';
import type { Floor } from '../base/LiveRooms.js';

async function storeTurn(
  { db, clock, hub }: LiveContext,
  floor: Floor,
  durationMs: number,
): Promise<void> {
  const endedAt = addMilliseconds(floor.startedAt, durationMs);
  const speaker = await db.transaction(async transaction => {
    const user = await userRepository.lockUser(transaction, floor.speaker.id);
    await turnRepository.closeTurn(
      transaction,
      floor.turnId,
      endedAt,
      Math.round(durationMs / 1000),
    );
    return (
      user &&
      userRepository.updateUser(transaction, user.id, addAirtime(user, floor.startedAt, endedAt))
    );
  });
  if (speaker) {
    hub.sendToUser(speaker.id, { type: 'user.updated', user: toUser(speaker, clock.now()) });
  }
}

/**
 * Frees the floor, if it is held. Call it in the room's queue. The database is written last, so
 * that its failure cannot keep the floor held.
 */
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
  const { turnId, speaker, startedAt, limitMs } = floor;
  const elapsedMs = context.clock.now().getTime() - startedAt.getTime();
  const hasReachedLimit = reason === 'time_limit' || reason === 'airtime';
  const durationMs = hasReachedLimit ? limitMs : Math.max(0, Math.min(elapsedMs, limitMs));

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
  await storeTurn(context, floor, durationMs).catch((error: unknown) =>
    context.logger.error({ err: error, turnId }, 'The end of a turn was not stored'),
  );
}

export async function endTurnOfUser(
  context: LiveContext,
  roomId: string,
  userId: string,
  reason: TurnEndReason,
  sentPacketCount?: number,
): Promise<void> {
  if (context.liveRooms.findWalkie(roomId)?.floor?.speaker.id === userId) {
    await endTurn(context, roomId, reason, sentPacketCount);
  }
}

export async function endTurnById(
  context: LiveContext,
  roomId: string,
  turnId: string,
  reason: TurnEndReason,
): Promise<void> {
  if (context.liveRooms.findWalkie(roomId)?.floor?.turnId === turnId) {
    await endTurn(context, roomId, reason);
  }
}
