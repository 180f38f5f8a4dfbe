import { type AppThunk, matchChange, type RootState, type StartListening } from '../../app/redux';
import type { HardwareButton } from '../../platform/talkButtons';
import { foregroundChanged, selectIsForeground } from '../base/connection/connectionSlice';
import { getActivePress } from '../walkie/lib/talkMachine';
import { selectAudibleWalkieRoomId } from '../walkie/talkSelectors';
import { selectTalkState, talkInputReceived } from '../walkie/talkSlice';
import { buttonPressChanged, buttonStatusChanged } from './hardwareButtonSlice';

function selectIsTesting(state: RootState): boolean {
  return state.hardwareButton.isTesting && selectIsForeground(state);
}

function selectWatchedButton(state: RootState): HardwareButton | null {
  return selectAudibleWalkieRoomId(state) || selectIsTesting(state)
    ? state.preferences.talkButton
    : null;
}

/** Like a touch, a press also ends a turn that another control began. */
function handlePress(): AppThunk {
  return (dispatch, getState) => {
    if (getActivePress(selectTalkState(getState()))) {
      dispatch(talkInputReceived({ type: 'released' }));
    } else if (!selectIsTesting(getState())) {
      dispatch(talkInputReceived({ type: 'pressed', press: 'button' }));
    }
  };
}

export function addHardwareButtonListeners(startListening: StartListening): void {
  startListening({
    // The user can have granted a denied permission in the system's settings.
    predicate: (action, state, previousState) =>
      selectWatchedButton(state) !== selectWatchedButton(previousState) ||
      (foregroundChanged.match(action) && state.hardwareButton.status === 'denied'),
    async effect(_action, { cancelActiveListeners, condition, dispatch, extra, getState, signal }) {
      cancelActiveListeners();
      dispatch(buttonStatusChanged('searching'));
      const button = selectWatchedButton(getState());
      if (!button) {
        return;
      }
      await extra.services.talkButtons.watchButton(
        button,
        {
          onStatus: status => dispatch(buttonStatusChanged(status)),
          onPressChange: isPressed => dispatch(buttonPressChanged(isPressed)),
        },
        signal,
      );
      // `signal` aborts when this effect returns.
      await condition((_nextAction, state) => selectWatchedButton(state) !== button);
    },
  });

  startListening({
    predicate: matchChange(state => state.hardwareButton.isPressed),
    effect(_action, { dispatch, getState }) {
      if (getState().hardwareButton.isPressed) {
        dispatch(handlePress());
      } else if (getActivePress(selectTalkState(getState())) === 'button') {
        dispatch(talkInputReceived({ type: 'released' }));
      }
    },
  });
}
