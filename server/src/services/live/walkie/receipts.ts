import { max } from 'date-fns/max';

import type { LiveContext } from '../../../context.js';
import * as receiptRepository from '../../../repositories/turnReceipts.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { MAX_MISSED_TURN_COUNT } from '../../../schemas/receipts.js';
import { requirePermission } from '../../access/permissions.js';
import { getReceiptCutoff } from '../../rooms/receiptRetention.js';
import { listReplaySources } from './replay.js';

/** A room's listeners confirm a turn together, just when the reply requests the floor. */
const CONFIRMATION_BATCH_INTERVAL_MS = 250;

/** Queues a task that no client waits for in `deliveryQueue`. */
export function queueDeliveryTask(
  { liveRooms, logger }: LiveContext,
  key: string,
  task: () => Promise<void> | void,
): void {
  liveRooms.deliveryQueue
    .run(key, task)
    .catch((error: unknown) => logger.error({ err: error, key }, 'Delivery task failed'));
}

export function discardReceipts(context: LiveContext, turnId: string): void {
  queueDeliveryTask(context, turnId, () => receiptRepository.deleteReceipts(context.db, turnId));
}

function toDeliveryEvent(roomId: string, turnId: string, receipts: receiptRepository.Receipt[]) {
  const listUserIds = (isHeard: boolean) =>
    receipts.filter(({ status }) => (status === 'heard') === isHeard).map(({ userId }) => userId);
  return {
    type: 'receipt.delivery' as const,
    roomId,
    turnId,
    heardUserIds: listUserIds(true),
    unheardUserIds: listUserIds(false),
  };
}

/** Changes nothing unless the user has a receipt for the turn, so it needs no permission. */
export function confirmTurn(
  { coalescer, db, hub, liveRooms }: LiveContext,
  userId: string,
  { turnId }: ClientEventOf<'receipt.confirm'>,
): void {
  async function storeConfirmations(userIds: string[]): Promise<void> {
    const hasChanged = await receiptRepository.markHeard(db, turnId, userIds);
    const receipts = hasChanged ? await receiptRepository.listReceipts(db, turnId) : [];
    if (receipts[0]) {
      const { roomId, speakerId } = receipts[0];
      hub.sendToUser(speakerId, toDeliveryEvent(roomId, turnId, receipts));
    }
  }

  coalescer.scheduleBatch(`receipts:${turnId}`, CONFIRMATION_BATCH_INTERVAL_MS, userId, userIds =>
    liveRooms.deliveryQueue.run(turnId, () => storeConfirmations(userIds)),
  );
}

export async function sendMissedTurns(
  context: LiveContext,
  userId: string,
  roomId: string,
): Promise<void> {
  const { clock, db, hub, liveRooms, relay } = context;
  const { membership } = await requirePermission(db, userId, roomId, 'view');
  const since = max([membership.joinedAt, getReceiptCutoff(clock.now())]);
  const [unheardTurns, queuedTurnIds] = await Promise.all([
    receiptRepository.listUnheardTurns(db, { userId, roomId, since, limit: MAX_MISSED_TURN_COUNT }),
    relay.listQueuedTurnIds({ roomId, userId }),
  ]);
  const openTurnId = liveRooms.findWalkie(roomId)?.floor?.turnId;
  const sources = await listReplaySources(
    context,
    membership,
    unheardTurns.map(turn => turn.turnId),
  );
  const turns = unheardTurns
    .filter(turn => turn.turnId !== openTurnId && !queuedTurnIds.includes(turn.turnId))
    .map(turn => ({
      ...turn,
      startedAt: turn.startedAt.toISOString(),
      isReplayable: sources.some(source => source.turnId === turn.turnId),
    }))
    .reverse();
  hub.sendToUser(userId, { type: 'receipt.missed', roomId, turns });
}

export async function syncReceipts(
  context: LiveContext,
  userId: string,
  { roomId, ownTurnId }: ClientEventOf<'receipt.sync'>,
): Promise<void> {
  await sendMissedTurns(context, userId, roomId);
  if (ownTurnId) {
    const receipts = await receiptRepository.listReceipts(context.db, ownTurnId);
    const visibleReceipts = receipts.filter(receipt => receipt.speakerId === userId);
    context.hub.sendToUser(userId, toDeliveryEvent(roomId, ownTurnId, visibleReceipts));
  }
}

export async function dismissTurns(
  context: LiveContext,
  userId: string,
  { roomId, turnIds }: ClientEventOf<'receipt.dismiss'>,
): Promise<void> {
  await receiptRepository.markDismissed(context.db, userId, turnIds);
  await sendMissedTurns(context, userId, roomId);
}
