import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../../api/generated';
import { FETCH_ONCE } from '../../../api/queryOptions';
import { listenToEvent } from '../../../app/listenToEvent';
import { appStarted, type StartListening } from '../../../app/redux';
import { getBackoffDelayMs } from '../../../utils/backoff';
import {
  endSession,
  restoreSession,
  revocationDeferred,
  revokeDeferredToken,
  startSession,
} from './sessionThunks';

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(restoreSession()),
  });

  startListening({
    matcher: api.endpoints.verifyCode.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(startSession(payload.token)),
  });

  startListening({
    matcher: api.endpoints.deleteMe.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(endSession('account_deleted')),
  });

  startListening({
    matcher: isAnyOf(appStarted, revocationDeferred),
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      let failureCount = 0;
      while (!(await dispatch(revokeDeferredToken()))) {
        await delay(getBackoffDelayMs(failureCount));
        failureCount += 1;
      }
    },
  });

  listenToEvent(startListening, 'connection.closing', async ({ reason }, { dispatch }) => {
    // A socket that this phone has abandoned can reach the server late and replace its successor.
    if (reason !== 'connection_replaced') {
      await dispatch(endSession(reason));
    }
  });

  listenToEvent(startListening, 'connection.ready', async (_event, { dispatch }) => {
    const { data: user } = await dispatch(api.endpoints.getMe.initiate(undefined, FETCH_ONCE));
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (user && user.timeZone !== timeZone) {
      await dispatch(api.endpoints.updateMe.initiate({ userUpdate: { timeZone } }));
    }
  });
}
