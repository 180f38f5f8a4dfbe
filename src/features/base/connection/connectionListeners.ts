import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { addTagTypes, api } from '../../../api/generated';
import { listenToEvent } from '../../../app/listenToEvent';
import { appStarted, type StartListening } from '../../../app/redux';
import { clockSynchronized, foregroundChanged } from './connectionSlice';
import { getPhoneTime, hasClockDrifted } from './serverTime';

const UNSYNCHRONIZED_TAGS = addTagTypes.filter(tag => tag !== 'ReceivedInvites');

export function addConnectionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: { realtime } }) {
      dispatch(foregroundChanged(AppState.currentState !== 'background'));
      AppState.addEventListener('change', appState => {
        dispatch(foregroundChanged(appState !== 'background'));
        if (appState === 'active') {
          realtime.checkConnection();
        }
      });
    },
  });

  startListening({
    actionCreator: appStarted,
    effect(_action, { extra: { realtime } }) {
      // A socket stays bound to the network that it opened on, and would take a timeout to fail.
      let previousType: NetInfoStateType | 'disconnected' | undefined;
      NetInfo.addEventListener(network => {
        const type = network.isConnected ? network.type : 'disconnected';
        if (previousType && type !== previousType) {
          realtime.reconnect();
        }
        previousType = type;
      });
    },
  });

  listenToEvent(startListening, 'connection.ready', (event, { dispatch }) => {
    dispatch(clockSynchronized({ serverTimeMs: Date.parse(event.serverTime), ...getPhoneTime() }));
    // Any cached query can have missed an event while the socket was closed.
    dispatch(api.util.invalidateTags(UNSYNCHRONIZED_TAGS));
  });

  listenToEvent(startListening, 'connection.pong', (event, listenerApi) => {
    const serverTimeMs = Date.parse(event.serverTime);
    if (hasClockDrifted(listenerApi.getState(), serverTimeMs)) {
      listenerApi.dispatch(clockSynchronized({ serverTimeMs, ...getPhoneTime() }));
    }
  });

  // Either the clock was set or the phone slept. The pong's time corrects both.
  startListening({
    predicate: (_action, state) => hasClockDrifted(state),
    async effect(_action, listenerApi) {
      listenerApi.unsubscribe();
      listenerApi.extra.realtime.send({ type: 'connection.ping' });
      await listenerApi.condition((_nextAction, state) => !hasClockDrifted(state));
      listenerApi.subscribe();
    },
  });
}
