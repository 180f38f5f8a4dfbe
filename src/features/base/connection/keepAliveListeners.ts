import { isAnyOf } from '@reduxjs/toolkit';

import { getEventAction } from '../../../api/serverEvents';
import { appStarted, type StartListening } from '../../../app/redux';
import { selectIsOnline } from './connectionSlice';

/** Must equal the name in KeepAliveReceiver.kt. */
const LOCK_NAME = 'keepAlive';
/** Covers a ping that times out and one attempt to reconnect. */
const LOCK_TIMEOUT_MS = 15_000;
/** Without a network every alarm runs to its timeout, so that one is shorter. */
const OFFLINE_LOCK_TIMEOUT_MS = 3000;
/** The server sends a heartbeat every 30 s. */
const MAX_SILENCE_MS = 35_000;

/** The socket's timers stop while the phone sleeps. This keeps it awake for each check or reconnection. */
export function addKeepAliveListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { extra: { realtime, services }, getState }) {
      services.backgroundActivity.addKeepAliveListener(() => {
        if (realtime.getSilenceMs() < MAX_SILENCE_MS) {
          services.wakeLock.releaseLock(LOCK_NAME);
          return;
        }
        const timeoutMs = selectIsOnline(getState()) ? LOCK_TIMEOUT_MS : OFFLINE_LOCK_TIMEOUT_MS;
        services.wakeLock.acquireLock(LOCK_NAME, timeoutMs);
        realtime.checkConnection();
      });
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(previousState) && !selectIsOnline(state),
    effect: (_action, { extra }) => extra.services.wakeLock.acquireLock(LOCK_NAME, LOCK_TIMEOUT_MS),
  });

  startListening({
    matcher: isAnyOf(getEventAction('connection.pong'), getEventAction('connection.ready')),
    effect: (_action, { extra }) => extra.services.wakeLock.releaseLock(LOCK_NAME),
  });
}
