import type { ServerContext } from '../context.js';
import type { Database } from '../db/client.js';
import { lockRoom } from '../repositories/rooms.js';

/**
 * Runs `task` in a transaction that holds the room's row lock. Callers wait in memory first, so
 * that a burst in one room occupies one pool connection and not all of them.
 */
export function runRoomTransaction<Result>(
  { db, roomTransactionQueue }: ServerContext,
  roomId: string,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return roomTransactionQueue.run(roomId, () =>
    db.transaction(async transaction => {
      await lockRoom(transaction, roomId);
      return task(transaction);
    }),
  );
}
