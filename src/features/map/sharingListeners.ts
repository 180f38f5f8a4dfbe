import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { getErrorCode, type RequestErrorCode } from '../../api/errors';
import { api, type Room } from '../../api/generated';
import type { ListenerApi } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { waitUntil } from '../../app/waitUntil';
import type { DevicePosition } from '../../platform/geolocation';
import { selectIsForeground, selectIsOnline } from '../base/connection/connectionSlice';
import { selectNeedsApproval } from '../base/encryption/encryptionSelectors';
import { roomKeysLoaded } from '../base/encryption/encryptionSlice';
import { selectRoom } from '../base/rooms/roomsSlice';
import {
  selectBackgroundSharingRoom,
  selectSharingRooms,
  selectShouldWatchPosition,
} from './mapSelectors';
import { positionFailed, positionMeasured, watchStopped } from './mapSlice';
import { requestPosition, sendPosition } from './mapThunks';

/** Keeps a sleeping phone awake until a position has been sent. */
const POSITION_LOCK_TIMEOUT_MS = 500;
const UPDATE_INTERVAL_MS = 15_000;
/** A phone that loses its signal can stop reporting without an error. */
const POSITION_TIMEOUT_MS = 120_000;

/** Makes the listeners look for a position that became due while they waited. */
const updateIntervalElapsed = createAction('map/updateIntervalElapsed');

/** The connection, the membership or a key changed while an update was on its way. */
const EXPECTED_ERROR_CODES: (RequestErrorCode | undefined)[] = [
  'no_connection',
  'forbidden',
  'room_not_found',
  'approval_required',
  'stale_room_key',
];

interface LastUpdate {
  /** Absent if the room needs the position again, even an unchanged one. */
  position?: DevicePosition;
  isThrottled: boolean;
}

/** A room whose mode is changing receives nothing, so no position is sent under the earlier mode. */
function selectRecipientRooms(state: RootState) {
  return selectIsOnline(state)
    ? selectSharingRooms(state).filter(room => !state.map.queuedModes[room.id])
    : [];
}

/** Android refuses to start a location service before the permission is granted. */
function selectActivityDescription(state: RootState): string | undefined {
  const room = selectBackgroundSharingRoom(state);
  return room && state.map.position && !selectNeedsApproval(state, room.id)
    ? `Sharing your location with ${room.name}`
    : undefined;
}

function addWatchListener(startListening: StartListening): void {
  let watch: AbortController | undefined;
  startListening({
    predicate: matchChange(selectShouldWatchPosition),
    async effect(_action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      watch?.abort();
      if (!selectShouldWatchPosition(listenerApi.getState())) {
        dispatch(watchStopped());
        return;
      }
      watch = new AbortController();
      await extra.services.geolocation.watchPosition(
        {
          onPosition(position) {
            extra.services.wakeLock.acquireLock('position', POSITION_LOCK_TIMEOUT_MS);
            dispatch(positionMeasured(position));
          },
          onFailure: failure => dispatch(positionFailed(failure)),
        },
        watch.signal,
      );
    },
  });
}

function addTimeoutListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(positionMeasured, watchStopped),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (positionMeasured.match(action)) {
        await listenerApi.delay(POSITION_TIMEOUT_MS);
        listenerApi.dispatch(positionFailed('unavailable'));
      }
    },
  });
}

/** The sharing mode follows the account to a new phone, which has not asked for the permission. */
function selectShouldRequestPermission(state: RootState): boolean {
  const { isMapOpen, hasRequestedPermission, position } = state.map;
  return isMapOpen && !hasRequestedPermission && !position && selectSharingRooms(state).length > 0;
}

function addPermissionListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectShouldRequestPermission(state),
    effect: (_action, { dispatch }) => dispatch(requestPosition()),
  });
}

function addSendListeners(startListening: StartListening): void {
  const lastUpdates = new Map<string, LastUpdate>();

  function listDueRooms(state: RootState): Room[] {
    const { position } = state.map;
    return selectRecipientRooms(state).filter(room => {
      const update = lastUpdates.get(room.id);
      return position && position !== update?.position && !update?.isThrottled;
    });
  }

  async function sendThrottledPosition(
    room: Room,
    position: DevicePosition,
    listenerApi: ListenerApi,
  ) {
    const { dispatch, extra } = listenerApi;
    const update: LastUpdate = { position, isThrottled: true };
    lastUpdates.set(room.id, update);
    await dispatch(sendPosition(room, position)).catch((error: unknown) => {
      delete update.position;
      if (!EXPECTED_ERROR_CODES.includes(getErrorCode(error))) {
        extra.services.crashReporter.reportError(error);
      }
    });
    // Counted from the reply, so that the server never sees a shorter interval.
    await listenerApi.delay(UPDATE_INTERVAL_MS);
    update.isThrottled = false;
    dispatch(updateIntervalElapsed());
  }

  // The server deletes the stored position on a change of mode, so the next one is due at once.
  // After a change of duration alone, it would ignore one before the interval has elapsed.
  startListening({
    matcher: api.endpoints.setLocationMode.matchFulfilled,
    effect({ payload: { roomId, locationMode } }, listenerApi) {
      const room = selectRoom(listenerApi.getOriginalState(), roomId);
      if (room?.membership.locationMode === locationMode) {
        delete lastUpdates.get(roomId)?.position;
      } else {
        lastUpdates.delete(roomId);
      }
    },
  });

  // A new member or phone cannot read the stored position, so even an unchanged one is due again.
  startListening({
    actionCreator: roomKeysLoaded,
    effect: ({ payload }) => void delete lastUpdates.get(payload.roomId)?.position,
  });

  startListening({
    predicate: (_action, state) => listDueRooms(state).length > 0,
    async effect(_action, listenerApi) {
      const state = listenerApi.getState();
      const { position } = state.map;
      if (position) {
        await Promise.all(
          listDueRooms(state).map(room => sendThrottledPosition(room, position, listenerApi)),
        );
      }
    },
  });
}

function addBackgroundActivityListener(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectActivityDescription),
    async effect(_action, listenerApi) {
      const { services } = listenerApi.extra;
      listenerApi.cancelActiveListeners();
      const description = selectActivityDescription(listenerApi.getState());
      if (!description) {
        await services.backgroundActivity.stop('location');
        return;
      }
      await waitUntil(listenerApi, selectIsForeground);
      await services.backgroundActivity.start('location', description);
    },
  });
}

export function addSharingListeners(startListening: StartListening): void {
  addWatchListener(startListening);
  addTimeoutListener(startListening);
  addPermissionListener(startListening);
  addSendListeners(startListening);
  addBackgroundActivityListener(startListening);
}
