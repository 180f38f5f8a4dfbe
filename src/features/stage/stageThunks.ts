import { api } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { microphoneSwitched } from '../call/callSlice';
import { selectStageRoom } from './stageSlice';

/** Goes live and unmutes, unless the user has moved to another room's audio meanwhile. */
export function startBroadcast(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtime }) => {
    const { recordsOnStart } = getState().stage;
    await realtime.request({ type: 'stage.start', roomId });
    if (selectStageRoom(getState())?.id === roomId) {
      dispatch(microphoneSwitched(true));
    }
    if (recordsOnStart) {
      await dispatch(api.endpoints.startRecording.initiate({ roomId }, { track: false })).unwrap();
    }
  };
}
