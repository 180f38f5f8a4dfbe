import { createAction } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import type { ListenerApi } from '../../app/listenToEvent';
import type { RootState, StartListening } from '../../app/redux';
import { addExpiryListener } from '../base/connection/addExpiryListener';
import { selectIsForeground, selectIsOnline } from '../base/connection/connectionSlice';
import {
  getExpiryMs,
  getSharing,
  type Sharing,
  sharingExpired,
} from '../base/rooms/locationSharing';
import { selectRooms } from '../base/rooms/roomsSlice';
import { toastShown } from '../base/toast/toastSlice';
import { selectBackgroundSharingRoom, selectRoomsAwaitingApproval } from './mapSelectors';

const RETRY_DELAY_MS = 3000;

/** Makes the listener look for a mode that is still queued. */
const modeAttemptEnded = createAction('map/modeAttemptEnded');

/** Sends one request per room at a time, because two could reach the server in either order. */
function addQueuedModeListener(startListening: StartListening): void {
  const busyRoomIds = new Set<string>();

  function listSendableModes(state: RootState) {
    return selectIsOnline(state)
      ? Object.entries(state.map.queuedModes).filter(([roomId]) => !busyRoomIds.has(roomId))
      : [];
  }

  async function sendMode(
    roomId: string,
    locationModeUpdate: Sharing,
    { delay, dispatch }: ListenerApi,
  ) {
    const { error } = await dispatch(
      api.endpoints.setLocationMode.initiate({ roomId, locationModeUpdate }),
    );
    if (error) {
      await delay(RETRY_DELAY_MS);
    }
    busyRoomIds.delete(roomId);
    dispatch(modeAttemptEnded());
  }

  startListening({
    predicate: (_action, state) => listSendableModes(state).length > 0,
    async effect(_action, listenerApi) {
      const modes = listSendableModes(listenerApi.getState());
      modes.forEach(([roomId]) => busyRoomIds.add(roomId));
      await Promise.all(modes.map(([roomId, sharing]) => sendMode(roomId, sharing, listenerApi)));
    },
  });
}

function selectNextExpiryMs(state: RootState): number {
  const confirmedModes = selectRooms(state).map(room => getSharing(room.membership));
  return Math.min(...[...confirmedModes, ...Object.values(state.map.queuedModes)].map(getExpiryMs));
}

/** The server enforces the end too. This stops measuring, with or without a connection. */
function addSharingExpiryListener(startListening: StartListening): void {
  addExpiryListener(startListening, {
    // Timers stand still in a suspended app, so each position in `map` checks the time again.
    sliceNames: ['rooms', 'map'],
    selectNextExpiryMs,
    onExpiry: (nowMs, dispatch) => dispatch(sharingExpired(nowMs)),
  });
}

function findNewlyPausedRoom(state: RootState, previousState: RootState) {
  return selectRoomsAwaitingApproval(state).find(
    room => !selectRoomsAwaitingApproval(previousState).some(({ id }) => id === room.id),
  );
}

/** Announces the pause on whichever screen is open. The room's row shows it for as long as it lasts. */
function addPauseListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      Boolean(findNewlyPausedRoom(state, previousState)),
    async effect(_action, { condition, dispatch, extra, getOriginalState, getState }) {
      const room = findNewlyPausedRoom(getState(), getOriginalState());
      if (!room) {
        return;
      }
      const title = `Location paused in ${room.name}`;
      if (!selectIsForeground(getState())) {
        // The other rooms receive no position in the background anyway.
        if (room.id === selectBackgroundSharingRoom(getState())?.id) {
          extra.services.notificationDisplay
            .showNotice(title, 'A safety number changed. Open the room to check it.')
            .catch(extra.services.crashReporter.reportError);
        }
        await condition((_nextAction, state) => selectIsForeground(state));
      }
      dispatch(toastShown(`${title}: a safety number changed`));
    },
  });
}

export function addModeListeners(startListening: StartListening): void {
  addSharingExpiryListener(startListening);
  addQueuedModeListener(startListening);
  addPauseListener(startListening);
}
