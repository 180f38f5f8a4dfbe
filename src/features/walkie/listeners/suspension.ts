import { createAction } from '@reduxjs/toolkit';

import {
  type AppThunk,
  matchChange,
  type RootState,
  type StartListening,
} from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import {
  selectIsMediaConnected,
  suspensionChanged,
} from '../../base/mediaSession/mediaSessionSlice';
import { selectAudibleWalkieRoomId, selectIncomingSpeaker } from '../talkSelectors';
import { selectTalkStatus } from '../talkSlice';

/** Shorter than the time that iOS lets an idle background app run. */
const SUSPEND_DELAY_MS = 1500;
/** The relay keeps a turn for a waking phone this long. */
const WAKE_TIMEOUT_MS = 30_000;

export const turnPushReceived = createAction('talk/turnPushReceived');

function selectIsIdleInBackground(state: RootState): boolean {
  return (
    selectAudibleWalkieRoomId(state) !== undefined &&
    !selectIsForeground(state) &&
    !selectIncomingSpeaker(state) &&
    selectTalkStatus(state) === 'idle'
  );
}

/**
 * Closes the media connection before iOS suspends the app. The relay then queues turns for this
 * phone instead of sending them to a connection that nothing reads.
 */
function suspendConnection(): AppThunk {
  return (dispatch, getState, { realtime, services }) => {
    const roomId = selectAudibleWalkieRoomId(getState());
    if (
      roomId &&
      services.backgroundPushToTalk.suspendsBetweenTurns &&
      selectIsIdleInBackground(getState())
    ) {
      realtime.send({ type: 'media.suspend', roomId });
      dispatch(suspensionChanged(true));
    }
  };
}

export function resumeConnection(): AppThunk {
  return (dispatch, getState, { realtime }) => {
    if (getState().mediaSession.isSuspended) {
      // After a suspension the socket looks open but is usually dead.
      realtime.reconnect();
      dispatch(suspensionChanged(false));
    }
  };
}

export function addSuspensionListeners(startListening: StartListening): void {
  const hasIdleStateChanged = matchChange(selectIsIdleInBackground);

  startListening({
    predicate: (action, state, previousState) =>
      turnPushReceived.match(action) || hasIdleStateChanged(action, state, previousState),
    async effect(action, { cancelActiveListeners, condition, delay, dispatch, extra, getState }) {
      cancelActiveListeners();
      const isPush = turnPushReceived.match(action);
      if (isPush || selectIsForeground(getState())) {
        dispatch(resumeConnection());
      } else if (selectIncomingSpeaker(getState())) {
        // The turn was announced on the socket, which is therefore alive.
        dispatch(suspensionChanged(false));
      }

      if (isPush && !selectIsMediaConnected(getState())) {
        await condition((_action, state) => selectIsMediaConnected(state), WAKE_TIMEOUT_MS);
      }
      await delay(SUSPEND_DELAY_MS);
      dispatch(suspendConnection());
      // A push makes iOS show its speaker, which blocks talking even if that turn never arrives.
      if (!selectIncomingSpeaker(getState())) {
        await extra.services.backgroundPushToTalk.setSpeakerName(null);
      }
    },
  });
}
