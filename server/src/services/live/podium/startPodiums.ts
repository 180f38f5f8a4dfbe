import { subMinutes } from 'date-fns/subMinutes';

import type { LiveContext } from '../../../context.js';
import { markIdlePodiumsEnded, markStagesOccupied } from '../../../repositories/podiums.js';
import { queueRoomTask } from '../base/openRooms.js';
import { removeHands } from './hands.js';

const IDLE_CHECK_INTERVAL_MS = 60_000;
const IDLE_TIMEOUT_MINUTES = 10;

/** Ends each podium whose stage has been empty for too long. The time survives a restart. */
async function endIdlePodiums(context: LiveContext): Promise<void> {
  const { clock, db, liveRooms } = context;
  const occupiedRoomIds = liveRooms
    .listPodiums()
    .filter(({ participants }) => participants.size > 0)
    .map(({ roomId }) => roomId);
  await markStagesOccupied(db, occupiedRoomIds, clock.now());
  const cutoff = subMinutes(clock.now(), IDLE_TIMEOUT_MINUTES);
  for (const roomId of await markIdlePodiumsEnded(db, cutoff)) {
    await context.roomRouter.runCommand('applyBroadcastEnd', roomId);
  }
}

/** Returns a function that stops the periodic check. */
export function startPodiums(context: LiveContext): () => void {
  const { clock, coalescer, domainEvents } = context;
  domainEvents.on('membershipChanged', (roomId, userId) =>
    queueRoomTask(context, roomId, () => removeHands(context, roomId, userId)),
  );

  let cancelTimer = clock.setTimer(runCheck, IDLE_CHECK_INTERVAL_MS);
  function runCheck(): void {
    coalescer.schedule('idlePodiums', 0, () => endIdlePodiums(context));
    cancelTimer = clock.setTimer(runCheck, IDLE_CHECK_INTERVAL_MS);
  }
  return () => cancelTimer();
}
