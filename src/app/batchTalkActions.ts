import { isAnyOf, isFluxStandardAction, type Middleware, SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

import { getEventAction } from '../api/serverEvents';
import { connectionRequired } from '../features/base/mediaSession/connectionListeners';
import {
  microphonePermissionChecked,
  roomsSwitchedOn,
  routeStateChanged,
} from '../features/base/mediaSession/mediaSessionSlice';
import { selectIsEmergencyTurnPending } from '../features/emergency/emergencySelectors';
import {
  holdChanged,
  resumeRoomsChanged,
  talkInputReceived,
  turnReported,
} from '../features/walkie/talkSlice';
import type { RootState } from './rootReducer';

const isTalkAction = isAnyOf(
  talkInputReceived,
  holdChanged,
  routeStateChanged,
  turnReported,
  getEventAction('turn.granted'),
);

const isEntryAction = isAnyOf(
  roomsSwitchedOn,
  resumeRoomsChanged,
  connectionRequired,
  microphonePermissionChecked,
);

/**
 * Defers the rendering of a press to the next frame. React would otherwise render between each of
 * its steps, before the request is sent and again before the microphone is attached.
 * The same holds for switching a room on, before its media offer is sent.
 * An emergency's alert and banners arrive during its press, so they are deferred too.
 */
export const batchTalkActions: Middleware<object, RootState> = store => next => action => {
  const isDeferred =
    isTalkAction(action) || isEntryAction(action) || selectIsEmergencyTurnPending(store.getState());
  return isDeferred && isFluxStandardAction(action)
    ? next({ ...action, meta: { ...(action.meta as object), [SHOULD_AUTOBATCH]: true } })
    : next(action);
};
