import { nanoid } from '@reduxjs/toolkit';

import type { Room } from '../../api/generated';
import type { ListenerApi } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsOnline } from '../connection/connectionSlice';
import { keepConnected, runConnection } from './connectionLoop';
import { getTrackLayout } from './lib/trackLayout';
import { selectAudibleRoom } from './liveSelectors';
import {
  joinDeferred,
  joinRefused,
  listeningStopped,
  mediaConnected,
  mediaDisconnected,
  selectAudibleRoomId,
  selectIsMediaConnected,
} from './liveSlice';

/** Changes whenever the media connection has to be opened, replaced or closed. */
function selectConnectionKey(state: RootState): string | null {
  const room = selectAudibleRoom(state);
  if (!room || !selectIsOnline(state) || state.live.isSuspended) {
    return null;
  }
  return `${room.id}:${room.mode}:${getTrackLayout(room).canSend}`;
}

async function runMainConnection(
  listenerApi: ListenerApi,
  room: Room,
  outageMs: number,
): Promise<void> {
  const { dispatch, extra, getState } = listenerApi;
  const { iceServers, sendGrantId } = getState().live;
  await runConnection(
    listenerApi,
    extra.media.createConnection(iceServers, getTrackLayout(room)),
    {
      type: 'media.join',
      roomId: room.id,
      mode: room.mode,
      offerId: nanoid(),
      sendGrantId,
      outageMs,
    },
    () => dispatch(mediaConnected()),
  );
  dispatch(mediaDisconnected());
  // The same network failure can have left the socket dead without closing it.
  extra.realtime.checkConnection();
}

export function addMediaListeners(startListening: StartListening): void {
  // The time of entering the room counts too, so that a join is not carried out minutes later.
  let outageStartedAtMs = 0;
  for (const selectCause of [selectAudibleRoomId, selectIsMediaConnected]) {
    startListening({
      predicate: matchChange(selectCause),
      effect() {
        outageStartedAtMs = Date.now();
      },
    });
  }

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
          () => runMainConnection(listenerApi, room, Math.max(0, Date.now() - outageStartedAtMs)),
          () => listenerApi.dispatch(joinDeferred()),
        );
        listenerApi.dispatch(
          code === 'mode_changed' ? listeningStopped() : joinRefused({ roomId: room.id, code }),
        );
      }
    },
  });
}
