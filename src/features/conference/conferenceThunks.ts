import type { AppThunk } from '../../app/redux';
import { cameraSwitched, microphoneSwitched } from '../call/callSlice';
import { listeningStarted } from '../live/liveSlice';

/** Joins with the microphone and camera as the check before joining shows them. */
export function joinConference(roomId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(listeningStarted(roomId));
    const { call, preferences } = getState();
    dispatch(microphoneSwitched(preferences.joinsWithMicrophone));
    dispatch(cameraSwitched(preferences.joinsWithCamera && !call.cameraFailure));
  };
}
