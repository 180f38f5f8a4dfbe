import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { addTagTypes, api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import { appStarted, type StartListening } from '../../app/redux';
import { clockSynchronized, foregroundChanged } from './connectionSlice';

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
    dispatch(clockSynchronized(Date.parse(event.serverTime) - Date.now()));
    // Any cached query can have missed an event while the socket was closed.
    dispatch(api.util.invalidateTags([...addTagTypes]));
  });
}
