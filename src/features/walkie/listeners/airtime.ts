import { api } from '../../../api/generated';
import { FETCH_ONCE } from '../../../api/queryOptions';
import { listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectClockOffsetMs, selectIsOnline } from '../../base/connection/connectionSlice';
import { toastShown } from '../../base/toast/toastSlice';
import { AIRTIME_WARNINGS_SEC, describeRemainingAirtime } from '../lib/airtime';
import { selectRemainingAirtimeSec } from '../talkSelectors';
import { selectTalkStatus } from '../talkSlice';

/** Covers the error of the clock offset. */
const RESET_MARGIN_MS = 1000;

/** Returns the time of the next reset on this phone's clock. */
function selectResetTimeMs(state: RootState): number | undefined {
  const { user } = state.account;
  return user && selectIsOnline(state)
    ? Date.parse(user.airtimeResetsAt) - selectClockOffsetMs(state)
    : undefined;
}

export function addAirtimeListeners(startListening: StartListening): void {
  let lastWarningSec: number | undefined;

  startListening({
    predicate: matchChange(selectTalkStatus),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      const remainingSec = selectRemainingAirtimeSec(getState());
      const warningSec = AIRTIME_WARNINGS_SEC.find(candidate => candidate < remainingSec);
      const isCounting = selectTalkStatus(getState()) === 'transmitting' && remainingSec < Infinity;
      if (isCounting && warningSec) {
        await delay((remainingSec - warningSec) * 1000);
        lastWarningSec = warningSec;
        dispatch(toastShown(describeRemainingAirtime(warningSec)));
      }
    },
  });

  // The server counts from the grant to the release, which is longer than the transmission.
  listenToEvent(
    startListening,
    'user.updated',
    (_event, { dispatch, getOriginalState, getState }) => {
      const previousSec = selectRemainingAirtimeSec(getOriginalState());
      const remainingSec = selectRemainingAirtimeSec(getState());
      const warningSec = AIRTIME_WARNINGS_SEC.find(
        candidate => previousSec > candidate && remainingSec <= candidate,
      );
      if (warningSec && warningSec !== lastWarningSec && remainingSec > 0) {
        dispatch(toastShown(describeRemainingAirtime(remainingSec)));
      }
      lastWarningSec = undefined;
    },
  );

  startListening({
    predicate: matchChange(selectResetTimeMs),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      const resetTimeMs = selectResetTimeMs(getState());
      if (resetTimeMs) {
        await delay(resetTimeMs + RESET_MARGIN_MS - Date.now());
        await dispatch(api.endpoints.getMe.initiate(undefined, FETCH_ONCE));
      }
    },
  });
}
