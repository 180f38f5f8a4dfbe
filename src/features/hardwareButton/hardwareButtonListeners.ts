import type { ListenerApi } from '../../app/listenToEvent';
import { type AppThunk, matchChange, type RootState, type StartListening } from '../../app/redux';
import type { HardwareButton } from '../../platform/talkButtons';
import { foregroundChanged, selectIsForeground } from '../base/connection/connectionSlice';
import { selectIsMediaConnected } from '../base/mediaSession/mediaSessionSlice';
import { getActivePress } from '../walkie/lib/talkMachine';
import { selectAudibleWalkieRoomId } from '../walkie/talkSelectors';
import { selectIsCapturedPress, selectTalkState, talkInputReceived } from '../walkie/talkSlice';
import { buttonPressChanged, buttonStatusChanged } from './hardwareButtonSlice';

function selectIsTesting(state: RootState): boolean {
  return state.hardwareButton.isTesting && selectIsForeground(state);
}

function selectWatchedButton(state: RootState): HardwareButton | null {
  return selectAudibleWalkieRoomId(state) || selectIsTesting(state)
    ? state.preferences.talkButton
    : null;
}

/**
 * iOS lets a background app transmit only in response to the button's event, so the press cannot
 * wait for a media connection.
 */
function selectNeedsCapture(state: RootState): boolean {
  const isDisconnected = !selectIsForeground(state) && !selectIsMediaConnected(state);
  return getActivePress(selectTalkState(state)) ? selectIsCapturedPress(state) : isDisconnected;
}

async function captureUntilRelease({ condition, extra }: ListenerApi): Promise<void> {
  const { backgroundPushToTalk } = extra.services;
  await Promise.all([
    backgroundPushToTalk.beginCapturedTransmission?.(),
    condition((_action, state) => !state.hardwareButton.isPressed).then(() =>
      backgroundPushToTalk.endTransmission(),
    ),
  ]);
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
    async effect(_action, listenerApi) {
      const { dispatch, extra, getState } = listenerApi;
      const { isPressed } = getState().hardwareButton;
      const canCapture = extra.services.backgroundPushToTalk.hasSystemTones();
      if (isPressed && canCapture && selectNeedsCapture(getState())) {
        await captureUntilRelease(listenerApi);
      } else if (isPressed) {
        dispatch(handlePress());
      } else if (getActivePress(selectTalkState(getState())) === 'button') {
        dispatch(talkInputReceived({ type: 'released' }));
      }
    },
  });
}
