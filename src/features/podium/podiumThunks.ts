import { api } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { listeningStarted, selectAudibleRoomId } from '../base/mediaSession/mediaSessionSlice';
import { microphoneSwitched } from '../call/callSlice';

/** Goes live, joins the audio and unmutes, unless the user has chosen other audio meanwhile. */
export function startPodium(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtime }) => {
    const initialRoomId = selectAudibleRoomId(getState());
    const recordsOnStart = initialRoomId === roomId && getState().podium.recordsOnStart;
    await realtime.request({ type: 'stage.start', roomId });
    if (selectAudibleRoomId(getState()) === initialRoomId) {
      dispatch(listeningStarted(roomId));
      dispatch(microphoneSwitched(true));
    }
    if (recordsOnStart) {
      await dispatch(api.endpoints.startRecording.initiate({ roomId }, { track: false })).unwrap();
    }
  };
}
