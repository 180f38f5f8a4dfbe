import { createAction } from '@reduxjs/toolkit';

import {
  type AppThunk,
  matchChange,
  type RootState,
  type StartListening,
} from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { suspensionChanged } from '../../base/mediaSession/mediaSessionSlice';
import { selectIncomingSpeaker, selectNextTurn, selectSpeakerLabel } from '../playbackSelectors';
import { selectAudibleWalkieRoomId, selectHasOutage, selectListenedRooms } from '../talkSelectors';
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
    !selectNextTurn(state) &&
    selectTalkStatus(state) === 'idle'
  );
}

/**
 * Closes the media connections before iOS suspends the app. The relay then queues turns for this
 * phone instead of sending them to a connection that nothing reads.
 */
function suspendConnection(): AppThunk {
  return (dispatch, getState, { realtime, services }) => {
    if (
      services.backgroundPushToTalk.suspendsBetweenTurns &&
      selectIsIdleInBackground(getState())
    ) {
      selectListenedRooms(getState()).forEach(room =>
        realtime.send({ type: 'media.suspend', roomId: room.id }),
      );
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

      if (isPush && selectHasOutage(getState())) {
        await condition((_action, state) => !selectHasOutage(state), WAKE_TIMEOUT_MS);
      }
      await delay(SUSPEND_DELAY_MS);
      dispatch(suspendConnection());
      // A push makes iOS show its speaker, even if that turn waits for another or never arrives.
      if (isPush || !selectIncomingSpeaker(getState())) {
        await extra.services.backgroundPushToTalk.setSpeakerName(selectSpeakerLabel(getState()));
      }
    },
  });
}
