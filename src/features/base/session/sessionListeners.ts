import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../../api/generated';
import { listenToEvent } from '../../../app/listenToEvent';
import { appStarted, type StartListening } from '../../../app/redux';
import { getBackoffDelayMs } from '../../../utils/backoff';
import { userSynchronized } from './accountSlice';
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

  startListening({
    actionCreator: userSynchronized,
    async effect({ payload: user }, { dispatch }) {
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      if (user.timeZone !== timeZone) {
        await dispatch(api.endpoints.updateMe.initiate({ userUpdate: { timeZone } }));
      }
    },
  });
}
