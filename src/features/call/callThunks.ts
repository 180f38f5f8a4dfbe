import type { AppThunk } from '../../app/redux';
import { listeningStarted } from '../base/mediaSession/mediaSessionSlice';
import { toastShown } from '../base/toast/toastSlice';
import { selectCallRoom, selectCanSend, selectScreenSharer } from './callSelectors';
import {
  cameraSwitched,
  microphoneSwitched,
  screenShareStarted,
  screenShareStopped,
} from './callSlice';

/** Joins with the microphone and camera as the check before joining shows them. */
export function joinConference(roomId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(listeningStarted(roomId));
    const { call, preferences } = getState();
    dispatch(microphoneSwitched(preferences.joinsWithMicrophone));
    dispatch(cameraSwitched(preferences.joinsWithCamera && !call.cameraFailure));
  };
}

/** Shows the system's prompt. Never rejects: a failure is shown as a toast. */
export function startScreenShare(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { media, services }) => {
    const sharer = selectScreenSharer(getState());
    if (sharer && sharer.id !== getState().account.user?.id) {
      dispatch(toastShown(`${sharer.displayName} is already sharing a screen.`));
      return;
    }
    const roomId = selectCallRoom(getState())?.id;
    const { sendGrantId } = getState().mediaSession;
    try {
      const stream = await media.screen.open(() => dispatch(screenShareStopped()));
      // While the prompt was open, the call can have ended or the permission been withdrawn.
      const isRevoked = sendGrantId !== null && sendGrantId !== getState().mediaSession.sendGrantId;
      if (isRevoked || selectCallRoom(getState())?.id !== roomId || !selectCanSend(getState())) {
        media.screen.close();
      } else if (stream) {
        dispatch(screenShareStarted({ streamId: stream.id }));
      }
    } catch (error) {
      services.crashReporter.reportError(error);
      dispatch(toastShown('Couldn’t start sharing your screen.'));
    }
  };
}
