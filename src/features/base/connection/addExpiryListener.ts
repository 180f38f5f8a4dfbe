import type { AppDispatch, RootState, StartListening } from '../../../app/redux';
import { getServerTimeMs } from './serverTime';

interface ExpiryOptions {
  /** A change of any of these slices restarts the timer. */
  sliceNames: (keyof RootState)[];
  /** In server time. Returns `Infinity` if nothing expires. */
  selectNextExpiryMs: (state: RootState) => number;
  /** Must remove everything that is due by `nowMs`. */
  onExpiry: (nowMs: number, dispatch: AppDispatch) => void;
}

/** Runs `onExpiry` on time, with or without a connection. */
export function addExpiryListener(
  startListening: StartListening,
  { sliceNames, selectNextExpiryMs, onExpiry }: ExpiryOptions,
): void {
  startListening({
    // `connection` holds the clock offset, and changes when a suspended app resumes.
    predicate: (_action, state, previousState) =>
      state.connection !== previousState.connection ||
      sliceNames.some(name => state[name] !== previousState[name]),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const expiryMs = selectNextExpiryMs(listenerApi.getState());
      if (expiryMs === Infinity) {
        return;
      }
      const remainingMs = expiryMs - getServerTimeMs(listenerApi.getState());
      if (remainingMs > 0) {
        await listenerApi.delay(remainingMs);
      }
      onExpiry(Math.max(expiryMs, getServerTimeMs(listenerApi.getState())), listenerApi.dispatch);
    },
  });
}
