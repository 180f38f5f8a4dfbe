import { RequestError } from '../../../api/errors';
import { getEventAction } from '../../../api/serverEvents';
import type { ListenerApi } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
import { getBackoffDelayMs } from '../../../utils/backoff';
import { selectIsOnline } from '../connection/connectionSlice';
import { selectActiveRoomIds } from './roomsSlice';

const MAX_RETRY_DELAY_MS = 10_000;

interface RoomWorker<Task> {
  /** No task runs until the data that `selectTask` reads has been loaded. */
  selectIsLoaded: (state: RootState) => boolean;
  /** Derives the room's next task from the state, so that no trigger can be missed. */
  selectTask: (state: RootState, roomId: string) => Task | null | undefined;
  /** A rejection is retried with backoff. */
  runTask: (task: Task, listenerApi: ListenerApi) => Promise<void>;
}

/** Runs each room's tasks one at a time, while the app is online and the user is a member. */
export function addRoomWorker<Task>(
  startListening: StartListening,
  { selectIsLoaded, selectTask, runTask }: RoomWorker<Task>,
): void {
  const busyRoomIds = new Set<string>();

  function listAvailableRoomIds(state: RootState): string[] {
    return selectIsOnline(state) && selectIsLoaded(state) ? selectActiveRoomIds(state) : [];
  }

  function listWaitingRoomIds(state: RootState): string[] {
    return listAvailableRoomIds(state).filter(id => !busyRoomIds.has(id) && selectTask(state, id));
  }

  async function runRoomTasks(roomId: string, listenerApi: ListenerApi): Promise<void> {
    const getTask = (state = listenerApi.getState()) =>
      listAvailableRoomIds(state).includes(roomId) && selectTask(state, roomId);
    let failureCount = 0;
    for (let task = getTask(); task; task = getTask()) {
      try {
        await runTask(task, listenerApi);
        failureCount = 0;
      } catch (error) {
        if (!(error instanceof RequestError)) {
          listenerApi.extra.services.crashReporter.reportError(error);
        }
        const delayMs = getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS);
        failureCount += 1;
        await listenerApi.take(getEventAction('connection.ready').match, delayMs);
      }
    }
    busyRoomIds.delete(roomId);
  }

  startListening({
    predicate: (_action, state) => listWaitingRoomIds(state).length > 0,
    async effect(_action, listenerApi) {
      const roomIds = listWaitingRoomIds(listenerApi.getState());
      roomIds.forEach(roomId => busyRoomIds.add(roomId));
      await Promise.all(roomIds.map(roomId => runRoomTasks(roomId, listenerApi)));
    },
  });
}
