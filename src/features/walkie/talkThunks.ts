import type { TurnPriority } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { toastShown } from '../base/toast/toastSlice';
import { getActivePress } from './lib/talkMachine';
import { switchRoomOn } from './listeningThunks';
import { holdChanged, selectTalkState, talkInputReceived } from './talkSlice';

/** Starts a hands-free turn, or ends the press that is in progress. */
export function toggleTalk(roomId?: string): AppThunk {
  return (dispatch, getState) => {
    const isPressed = getActivePress(selectTalkState(getState())) !== undefined;
    dispatch(
      talkInputReceived(
        isPressed ? { type: 'released' } : { type: 'pressed', press: 'toggle', roomId },
      ),
    );
  };
}

/** Starts a hands-free turn that takes the floor. It replaces a press that is in progress. */
export function startPriorityTurn(roomId: string, priority: TurnPriority): AppThunk {
  return dispatch => {
    dispatch(talkInputReceived({ type: 'released' }));
    dispatch(switchRoomOn(roomId));
    dispatch(talkInputReceived({ type: 'pressed', press: priority, roomId }));
  };
}

/** A finger touched a talk control. It also ends a turn that a headset or the Lock Screen began. */
export function beginTouch(roomId?: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (state.preferences.isHandsFree || getActivePress(selectTalkState(state))) {
      dispatch(toggleTalk(roomId));
    } else {
      dispatch(talkInputReceived({ type: 'pressed', press: 'hold', roomId }));
      dispatch(holdChanged(true));
    }
  };
}

/** The finger lifted, or the app can no longer tell whether it is down. */
export function endTouch(): AppThunk {
  return (dispatch, getState) => {
    const talkState = selectTalkState(getState());
    dispatch(holdChanged(false));
    if (getActivePress(talkState) !== 'hold') {
      return;
    }
    dispatch(talkInputReceived({ type: 'released' }));
    if (talkState.status !== 'transmitting') {
      dispatch(toastShown('Keep holding, and speak after the click.'));
    }
  };
}
