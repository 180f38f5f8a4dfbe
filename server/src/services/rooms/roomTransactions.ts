import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { lockRoom } from '../../repositories/rooms.js';

/** The app gives up after 12 s. */
const QUEUE_TIMEOUT_MS = 10_000;

/** Runs `task` in a transaction that holds the room's row lock. */
export function runRoomTransaction<Result>(
  { db }: ServerContext,
  roomId: string,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async transaction => {
    await lockRoom(transaction, roomId);
    return task(transaction);
  });
}

/**
 * For a change that many members can make at once. Such changes wait in memory, so that they
 * neither fill the connection pool nor get ahead of a host's `runRoomTransaction`.
 */
export function queueRoomChange<Result>(
  { clock, roomTransactionQueue }: ServerContext,
  roomId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const deadlineMs = clock.now().getTime() + QUEUE_TIMEOUT_MS;
  return roomTransactionQueue.run(roomId, () => {
    if (clock.now().getTime() > deadlineMs) {
      throw new ApiError(
        'service_unavailable',
        `Room ${roomId} was busy for ${QUEUE_TIMEOUT_MS} ms`,
      );
    }
    return task();
  });
}

export function queueRoomTransaction<Result>(
  context: ServerContext,
  roomId: string,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return queueRoomChange(context, roomId, () => runRoomTransaction(context, roomId, task));
}
