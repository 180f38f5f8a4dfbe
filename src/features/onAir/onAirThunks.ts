import type { AppThunk } from '../../app/redux';
import { sendingStopped } from '../call/callSlice';
import { recordingFinished } from '../radioCheck/radioCheckSlice';
import { talkInputReceived } from '../walkie/talkSlice';

/** Ends the turn, or switches off every device. The user stays in the room's audio. */
export function stopSending(): AppThunk {
  return dispatch => {
    dispatch(talkInputReceived({ type: 'released' }));
    dispatch(sendingStopped());
    dispatch(recordingFinished());
  };
}
