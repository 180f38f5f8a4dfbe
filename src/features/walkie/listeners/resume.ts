import { matchChange, type StartListening } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { roomOpened } from '../../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { signedIn } from '../../base/session/sessionSlice';
import { selectAudibleWalkieRoomId } from '../talkSelectors';
import { resumeRoomChanged } from '../talkSlice';

/** Makes the walkie room that was audible when the app last ran audible again. */
export function addResumeListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectAudibleWalkieRoomId),
    effect(_action, { dispatch, getState }) {
      dispatch(resumeRoomChanged(selectAudibleWalkieRoomId(getState()) ?? null));
    },
  });

  startListening({
    actionCreator: signedIn,
    async effect(_action, { condition, dispatch, getState }) {
      // Neither system lets an app in the background join a channel or start a foreground service.
      if (!selectIsForeground(getState())) {
        await condition((_action, state) => selectIsForeground(state));
      }
      const { resumeRoomId } = getState().talk;
      if (resumeRoomId && selectRoom(getState(), resumeRoomId)?.mode === 'walkie') {
        dispatch(roomOpened(resumeRoomId));
      }
    },
  });
}
