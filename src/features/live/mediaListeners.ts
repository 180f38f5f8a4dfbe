import { nanoid } from '@reduxjs/toolkit';

import type { Room } from '../../api/generated';
import type { ListenerApi } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsOnline } from '../connection/connectionSlice';
import { keepConnected, runConnection } from './connectionLoop';
import { getTrackLayout } from './lib/trackLayout';
import { selectAudibleRoom } from './liveSelectors';
import { joinDeferred, joinRefused, mediaConnected, mediaDisconnected } from './liveSlice';

/** Changes whenever the media connection has to be opened, replaced or closed. */
function selectConnectionKey(state: RootState): string | null {
  const room = selectAudibleRoom(state);
  if (!room || !selectIsOnline(state) || state.live.isSuspended) {
    return null;
  }
  return `${room.id}:${room.mode}:${getTrackLayout(room).canSend}`;
}

async function runMainConnection(listenerApi: ListenerApi, room: Room): Promise<void> {
  const { dispatch, extra, getState } = listenerApi;
  await runConnection(
    listenerApi,
    extra.media.createConnection(getState().live.iceServers, getTrackLayout(room)),
    { type: 'media.join', roomId: room.id, offerId: nanoid() },
    () => dispatch(mediaConnected()),
  );
  dispatch(mediaDisconnected());
  // The same network failure can have left the socket dead without closing it.
  extra.realtime.checkConnection();
}

export function addMediaListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectConnectionKey),
    async effect(_action, listenerApi) {
      const state = listenerApi.getState();
      listenerApi.cancelActiveListeners();
      listenerApi.extra.media.closeConnection();
      if (state.live.isMediaConnected) {
        listenerApi.dispatch(mediaDisconnected());
      }
      const room = selectAudibleRoom(state);
      if (room && selectConnectionKey(state)) {
        const { code } = await keepConnected(
          listenerApi,
          () => runMainConnection(listenerApi, room),
          () => listenerApi.dispatch(joinDeferred()),
        );
        listenerApi.dispatch(joinRefused({ roomId: room.id, code }));
      }
    },
  });
}
