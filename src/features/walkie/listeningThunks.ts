import type { AppThunk } from '../../app/redux';
import {
  listeningStarted,
  listeningStopped,
  MAX_WALKIE_ROOM_COUNT,
  roomsSwitchedOn,
  selectWalkieRoomIds,
} from '../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../base/rooms/roomsSlice';
import { toastShown } from '../base/toast/toastSlice';
import { selectAudibleWalkieRoomId } from './talkSelectors';

/** Keeps the talk room. Returns whether the room is on, and tells the user if the limit prevents it. */
export function switchRoomOn(roomId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    // After a launch in the background, the stored rooms are not on yet.
    dispatch(resumeListening());
    dispatch(roomsSwitchedOn([roomId]));
    const isOn = selectWalkieRoomIds(getState()).includes(roomId);
    if (!isOn) {
      dispatch(
        toastShown(
          `You can listen to ${MAX_WALKIE_ROOM_COUNT} rooms at once. Switch one off first.`,
        ),
      );
    }
    return isOn;
  };
}

/** Also switches the room on, and leaves a call or broadcast. */
export function chooseTalkRoom(roomId: string): AppThunk {
  return dispatch => {
    if (dispatch(switchRoomOn(roomId))) {
      dispatch(listeningStarted(roomId));
    }
  };
}

/** Like `switchRoomOn`, and leaves a call or broadcast. */
export function enterWalkieRoom(roomId: string): AppThunk {
  return (dispatch, getState) => {
    if (dispatch(switchRoomOn(roomId)) && !selectAudibleWalkieRoomId(getState())) {
      dispatch(listeningStopped());
    }
  };
}

/** Switches on the walkie rooms that were on when the app last ran. */
export function resumeListening(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      roomsSwitchedOn(
        state.talk.resumeRoomIds.filter(id => selectRoom(state, id)?.mode === 'walkie'),
      ),
    );
  };
}
