import { listenToEvent } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { getBackoffDelayMs } from '../../../utils/backoff';
import { selectIsSyncDue } from './syncSlice';
import { synchronizeState } from './syncThunks';

const MAX_RETRY_DELAY_MS = 10_000;

/** Synchronizes on each `connection.ready`, once the stored cursors have been loaded. */
export function addSynchronizationListener(
  startListening: StartListening,
  selectIsLoaded: (state: RootState) => boolean,
): void {
  listenToEvent(startListening, 'connection.ready', async (_event, listenerApi) => {
    const { cancelActiveListeners, dispatch, getState, pause } = listenerApi;
    cancelActiveListeners();
    await waitUntil(listenerApi, selectIsLoaded);
    for (let failureCount = 0; selectIsSyncDue(getState()); failureCount += 1) {
      await pause(dispatch(synchronizeState()));
      if (selectIsSyncDue(getState())) {
        await listenerApi.delay(getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS));
      }
    }
  });
}
