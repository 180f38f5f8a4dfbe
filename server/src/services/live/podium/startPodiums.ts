import { subMinutes } from 'date-fns/subMinutes';

import type { ServerContext } from '../../../context.js';
import { endVacantBroadcasts, markStagesOccupied } from '../../../repositories/podiums.js';
import { queueRoomTask } from '../roomLifecycle.js';
import { removeHands } from './hands.js';

const VACANCY_CHECK_INTERVAL_MS = 60_000;
const VACANCY_TIMEOUT_MINUTES = 10;

/** Ends each broadcast whose stage has been empty for too long. The time survives a restart. */
async function checkVacancy(context: ServerContext): Promise<void> {
  const { clock, db, liveRooms } = context;
  const occupiedRoomIds = [...liveRooms.rooms.values()]
    .filter(({ participants }) => participants.size > 0)
    .map(({ roomId }) => roomId);
  await markStagesOccupied(db, occupiedRoomIds, clock.now());
  const cutoff = subMinutes(clock.now(), VACANCY_TIMEOUT_MINUTES);
  for (const roomId of await endVacantBroadcasts(db, cutoff)) {
    await context.roomRouter.runCommand('applyBroadcastEnd', roomId);
  }
}

/** Returns a function that stops the periodic check. */
export function startBroadcasts(context: ServerContext): () => void {
  const { clock, coalescer, domainEvents } = context;
  domainEvents.on('membershipChanged', (roomId, userId) =>
    queueRoomTask(context, roomId, () => removeHands(context, roomId, userId)),
  );

  let cancelTimer = clock.setTimer(runCheck, VACANCY_CHECK_INTERVAL_MS);
  function runCheck(): void {
    coalescer.schedule('stageVacancy', 0, () => checkVacancy(context));
    cancelTimer = clock.setTimer(runCheck, VACANCY_CHECK_INTERVAL_MS);
  }
  return () => cancelTimer();
}
