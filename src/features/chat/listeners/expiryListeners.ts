import type { RootState, StartListening } from '../../../app/redux';
import { getServerTimeMs } from '../../base/connection/serverTime';
import { expiryReached } from '../chatSlice';
import { listExpiries } from '../lib/roomChat';

function getNextExpiryMs(state: RootState): number {
  return Object.values(state.chat.rooms)
    .flatMap(listExpiries)
    .reduce((earliestMs, { expiresAtMs }) => Math.min(earliestMs, expiresAtMs), Infinity);
}

/** Removes each message at its `expiresAt`, with or without a connection. */
export function addExpiryListeners(startListening: StartListening): void {
  startListening({
    // `connection` holds the clock offset, and changes when a suspended app resumes.
    predicate: (_action, state, previousState) =>
      state.chat.rooms !== previousState.chat.rooms ||
      state.connection !== previousState.connection,
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const expiryMs = getNextExpiryMs(listenerApi.getState());
      if (expiryMs === Infinity) {
        return;
      }
      const remainingMs = expiryMs - getServerTimeMs(listenerApi.getState());
      if (remainingMs > 0) {
        await listenerApi.delay(remainingMs);
      }
      listenerApi.dispatch(
        expiryReached(Math.max(expiryMs, getServerTimeMs(listenerApi.getState()))),
      );
    },
  });
}
