import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { LiveContext } from '../../../context.js';
import type { Database } from '../../../db/client.js';
import type { UserRow } from '../../../db/tables/users.js';
import { insertReceipts } from '../../../repositories/turnReceipts.js';
import * as turnRepository from '../../../repositories/turns.js';
import * as userRepository from '../../../repositories/users.js';
import { addAirtime, getAirtime } from '../../access/airtime.js';
import { toUser } from '../../accounts/users.js';
import { raiseEmergency } from '../../emergency/emergencies.js';
import type { Floor } from '../base/LiveRooms.js';
import { queueDeliveryTask } from './receipts.js';
import { publishAirtime } from './speakerAccounts.js';

/** Stores the open turn and its receipts in the background. Its confirmations wait for that. */
export function storeTurnStart(context: LiveContext, roomId: string, floor: Floor): void {
  const { db, liveRooms } = context;
  const { turnId, speaker, startedAt } = floor;
  const write = liveRooms.writeQueue.run(roomId, async () => {
    await turnRepository.openTurn(db, { id: turnId, roomId, speakerId: speaker.id, startedAt });
    await insertReceipts(db, turnId);
  });
  queueDeliveryTask(context, turnId, () => write);
}

/** Keeps a client from taking the floor for an emergency that is neither announced nor logged. */
export function storeEmergency(context: LiveContext, roomId: string, senderId: string): void {
  context.liveRooms.writeQueue
    .run(roomId, () => raiseEmergency(context, senderId, roomId))
    .catch((error: unknown) =>
      context.logger.error({ err: error, roomId }, 'The emergency of a turn was not stored'),
    );
}

/** Returns the speaker, unless the account has been deleted. Idempotent. */
function writeTurnEnd(
  db: Database,
  { turnId, speaker, startedAt, isEmergency }: Floor,
  endedAt: Date,
): Promise<UserRow | undefined> {
  return db.transaction(async transaction => {
    const user = await userRepository.lockUser(transaction, speaker.id);
    if (!user || (await turnRepository.hasTurnEnded(transaction, turnId, endedAt))) {
      return user;
    }
    const durationSec = Math.round((endedAt.getTime() - startedAt.getTime()) / 1000);
    await turnRepository.closeTurn(transaction, turnId, endedAt, durationSec);
    return isEmergency
      ? user
      : userRepository.updateUser(transaction, user.id, addAirtime(user, startedAt, endedAt));
  });
}

/** Counts the turn's airtime in memory at once, and stores the turn's end in the background. */
export function storeTurnEnd(
  context: LiveContext,
  roomId: string,
  floor: Floor,
  durationMs: number,
): void {
  const { clock, db, hub, liveRooms, logger } = context;
  const { turnId, speaker, startedAt } = floor;
  const endedAt = addMilliseconds(startedAt, durationMs);
  const cachedUser = liveRooms.accounts.get(speaker.id)?.user;
  if (cachedUser && !floor.isEmergency) {
    publishAirtime(context, speaker.id, addAirtime(cachedUser, startedAt, endedAt));
  }
  liveRooms.writeQueue
    .run(roomId, async () => {
      const user = await writeTurnEnd(db, floor, endedAt);
      if (user) {
        // Corrects an account that was read between the turn's end and this commit.
        publishAirtime(context, user.id, getAirtime(user, endedAt));
        hub.sendToUser(user.id, { type: 'user.updated', user: toUser(user, clock.now()) });
      }
    })
    .catch((error: unknown) =>
      logger.error({ err: error, turnId }, 'The end of a turn was not stored'),
    );
}
