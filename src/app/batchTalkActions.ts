import { isAnyOf, type Middleware, SHOULD_AUTOBATCH } from '@reduxjs/toolkit';

import { getEventAction } from '../api/serverEvents';
import { routeStateChanged } from '../features/base/mediaSession/mediaSessionSlice';
import { holdChanged, talkInputReceived, turnReported } from '../features/walkie/talkSlice';

const isTalkAction = isAnyOf(
  talkInputReceived,
  holdChanged,
  routeStateChanged,
  turnReported,
  getEventAction('turn.granted'),
);

/**
 * Defers the rendering of a press to the next frame. React would otherwise render between each of
 * its steps, before the request is sent and again before the microphone is attached.
 */
export const batchTalkActions: Middleware = () => next => action =>
  next(isTalkAction(action) ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action);
