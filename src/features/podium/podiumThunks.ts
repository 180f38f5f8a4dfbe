import { api } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { microphoneSwitched } from '../call/callSlice';
import { selectPodiumRoom } from './podiumSlice';

/** Goes live and unmutes, unless the user has moved to another room's audio meanwhile. */
export function startPodium(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtime }) => {
    const { recordsOnStart } = getState().podium;
    await realtime.request({ type: 'stage.start', roomId });
    if (selectPodiumRoom(getState())?.id === roomId) {
      dispatch(microphoneSwitched(true));
    }
    if (recordsOnStart) {
      await dispatch(api.endpoints.startRecording.initiate({ roomId }, { track: false })).unwrap();
    }
  };
}
