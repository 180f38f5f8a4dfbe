import { Linking } from 'react-native';

import { api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import {
  type AppDispatch,
  appMounted,
  appStarted,
  type RootState,
  type StartListening,
} from '../../app/redux';
import { waitUntil } from '../../app/waitUntil';
import { routeRequested } from '../../navigation/navigationSlice';
import { parseInviteLink } from './lib/inviteCode';

function selectIsRestored({ session }: RootState): boolean {
  return session.status === 'signedIn' || session.status === 'signedOut';
}

function openLink(dispatch: AppDispatch, url: string | null): void {
  const code = url && parseInviteLink(url);
  if (code) {
    dispatch(routeRequested({ name: 'RoomPreview', params: { code } }));
  }
}

export function addInviteListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'invites.changed', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['ReceivedInvites']));
  });

  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch }) {
      Linking.addEventListener('url', ({ url }) => openLink(dispatch, url));
    },
  });

  // Android's service can outlive the activity. The link that starts the next one emits no event.
  startListening({
    actionCreator: appMounted,
    async effect(_action, listenerApi) {
      // Loading the stored state would overwrite the requested route.
      await waitUntil(listenerApi, selectIsRestored);
      openLink(listenerApi.dispatch, await Linking.getInitialURL());
    },
  });
}
