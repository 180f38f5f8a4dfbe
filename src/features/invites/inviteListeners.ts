import { Linking } from 'react-native';

import { api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import { appStarted, type StartListening } from '../../app/redux';
import { routeRequested } from '../../navigation/navigationSlice';
import { parseInviteLink } from './lib/inviteCode';

export function addInviteListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'invites.changed', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Invites']));
  });

  startListening({
    actionCreator: appStarted,
    async effect(_action, { dispatch }) {
      function openLink(url: string | null) {
        const code = url && parseInviteLink(url);
        if (code) {
          dispatch(routeRequested({ name: 'RoomPreview', params: { code } }));
        }
      }
      Linking.addEventListener('url', ({ url }) => openLink(url));
      openLink(await Linking.getInitialURL());
    },
  });
}
