import { api } from '../../api/generated';
import { FETCH_ONCE } from '../../api/queryOptions';
import { listenToEvent } from '../../app/listenToEvent';
import { appStarted, type StartListening } from '../../app/redux';
import { endSession, restoreSession, startSession } from './sessionThunks';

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

  // Only a second device with a copy of this token can replace an open connection.
  listenToEvent(startListening, 'connection.closing', ({ reason }, { dispatch }) =>
    dispatch(endSession(reason === 'connection_replaced' ? 'session_replaced' : reason)),
  );

  listenToEvent(startListening, 'connection.ready', async (_event, { dispatch }) => {
    const { data: user } = await dispatch(api.endpoints.getMe.initiate(undefined, FETCH_ONCE));
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (user && user.timeZone !== timeZone) {
      await dispatch(api.endpoints.updateMe.initiate({ userUpdate: { timeZone } }));
    }
  });
}
