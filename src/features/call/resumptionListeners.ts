import { getErrorMessage } from '../../api/errorMessages';
import { listenToEvent } from '../../app/listenToEvent';
import type { RootState, StartListening } from '../../app/redux';
import { cueRequested, joinDenied } from '../base/mediaSession/mediaSessionSlice';
import { toastShown } from '../base/toast/toastSlice';
import {
  selectCallRoom,
  selectConnectedCallId,
  selectHasEnabledDevice,
  selectIsCallOnScreen,
} from './callSelectors';
import { sendingStopped } from './callSlice';

function selectIsPaused(state: RootState): boolean {
  return !selectConnectedCallId(state) || state.mediaSession.isInterrupted;
}

/** Follows the server's decision after an outage, and tells a user who is not looking at the screen. */
export function addResumptionListeners(startListening: StartListening): void {
  // The answer precedes the connection, so no device has been sent yet.
  listenToEvent(startListening, 'media.answer', ({ roomId, canResume }, { dispatch, getState }) => {
    const isCallRoom = roomId === selectCallRoom(getState())?.id;
    if (isCallRoom && !canResume && selectHasEnabledDevice(getState())) {
      dispatch(sendingStopped());
      dispatch(cueRequested('denied'));
      dispatch(toastShown('You’re connected again. Nobody can see or hear you.'));
    }
  });

  listenToEvent(
    startListening,
    'call.revoked',
    ({ roomId, sendGrantId }, { dispatch, getOriginalState }) => {
      const state = getOriginalState();
      // The server repeats the newest revocation after an outage.
      if (roomId === selectCallRoom(state)?.id && sendGrantId !== state.mediaSession.sendGrantId) {
        dispatch(sendingStopped());
      }
    },
  );

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsPaused(previousState) && !selectIsPaused(state) && selectHasEnabledDevice(state),
    effect: (_action, { dispatch }) => void dispatch(cueRequested('granted')),
  });

  startListening({
    actionCreator: joinDenied,
    effect({ payload: denial }, { dispatch, getOriginalState }) {
      if (denial.code === 'call_ended' && !selectIsCallOnScreen(getOriginalState())) {
        dispatch(toastShown(getErrorMessage(denial)));
      }
    },
  });
}
