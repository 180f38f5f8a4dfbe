import { setTimeout as sleep } from 'node:timers/promises';

import type { LiveContext, ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import { listListenedRoomIds } from '../repositories/channelListeners.js';
import type { ClientEvent } from '../schemas/events.js';

const DRAIN_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;

/** Refuses a turn that the shutdown would cut off. Both the socket's and the room's instance call it. */
export function refuseTurnWhileDraining({ lease }: ServerContext, { type }: ClientEvent): void {
  if (type === 'turn.request' && lease.isDraining) {
    throw new ApiError('service_unavailable', `Instance ${lease.instanceId} is shutting down`);
  }
}

/** Waits for the open turns of this instance's rooms, and of the rooms that its sockets are in. */
export async function drainTurns(context: LiveContext): Promise<void> {
  const { clock, db, hub, lease, liveRooms, roomRouter } = context;
  const deadlineMs = clock.now().getTime() + DRAIN_TIMEOUT_MS;
  lease.isDraining = true;

  async function waitForTurnEnd(roomId: string): Promise<void> {
    const findOpenTurnId = () => roomRouter.runCommand('findOpenTurnId', roomId);
    const turnId = await findOpenTurnId();
    while (turnId && clock.now().getTime() < deadlineMs && turnId === (await findOpenTurnId())) {
      await sleep(POLL_INTERVAL_MS);
    }
  }

  // An unavailable database or peer must not prevent the shutdown.
  const waitForRooms = (roomIds: string[]) => Promise.allSettled(roomIds.map(waitForTurnEnd));
  await Promise.allSettled([
    waitForRooms([...liveRooms.rooms.keys()]),
    listListenedRoomIds(db, hub.listUserIds()).then(waitForRooms),
  ]);
}
