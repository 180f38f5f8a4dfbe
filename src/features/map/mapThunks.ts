import { api, type LocationMode, type NewMeetPin, type Room } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import type { DevicePosition } from '../../platform/geolocation';
import { selectClockOffsetMs } from '../base/connection/connectionSlice';
import { getServerTimeMs } from '../base/connection/serverTime';
import { postEncrypted, sendEncrypted } from '../base/encryption/sendingThunks';
import { DEFAULT_SHARING_HOURS, getExpiry, NO_SHARING } from '../base/rooms/locationSharing';
import { snapToCell } from './lib/snapToCell';
import { selectSharing, selectViewingRooms } from './mapSelectors';
import { modeQueued, permissionRequestEnded, permissionRequestStarted } from './mapSlice';

/** Asks for the permission and restarts the watch, unless positions already arrive. */
export function requestPosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { position, isRequestingPermission } = getState().map;
    if (position || isRequestingPermission) {
      return;
    }
    dispatch(permissionRequestStarted());
    try {
      await services.geolocation.requestPermission();
    } finally {
      dispatch(permissionRequestEnded());
    }
  };
}

/**
 * The mode stays queued, and the room gets no position, until the server has confirmed it. A switch
 * between exact and approximate ignores `hours`, and keeps the time at which sharing ends.
 */
export function changeLocationMode(
  roomId: string,
  mode: LocationMode,
  hours: number | null = DEFAULT_SHARING_HOURS,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (mode === 'off') {
      dispatch(modeQueued({ roomId, sharing: NO_SHARING }));
      return;
    }
    const sharing = selectSharing(getState(), roomId);
    const expiresAt =
      sharing.mode === 'off' ? getExpiry(hours, getServerTimeMs(getState())) : sharing.expiresAt;
    dispatch(modeQueued({ roomId, sharing: { mode, expiresAt } }));
    await dispatch(requestPosition());
  };
}

/** `hours` counts from now. Null shares until the user turns it off. */
export function changeSharingDuration(roomId: string, hours: number | null): AppThunk {
  return (dispatch, getState) => {
    const { mode } = selectSharing(getState(), roomId);
    const expiresAt = getExpiry(hours, getServerTimeMs(getState()));
    dispatch(modeQueued({ roomId, sharing: { mode, expiresAt } }));
  };
}

export function stopAllSharing(): AppThunk {
  return (dispatch, getState) => {
    for (const { id: roomId } of selectViewingRooms(getState())) {
      dispatch(modeQueued({ roomId, sharing: NO_SHARING }));
    }
  };
}

/** The only way by which a position leaves the phone, apart from an emergency. */
export function sendPosition(room: Room, position: DevicePosition): AppThunk<Promise<void>> {
  return (dispatch, getState, { realtime }) => {
    const { lat, lng, accuracyM } =
      room.membership.locationMode === 'exact' ? position : snapToCell(position);
    const measuredAt = new Date(
      position.measuredAtMs + selectClockOffsetMs(getState()),
    ).toISOString();
    const roomId = room.id;
    const content = { lat, lng, accuracyM, measuredAt };
    if (!room.encrypted) {
      return realtime.request({ type: 'loc.update', roomId, ...content });
    }
    return dispatch(
      sendEncrypted(roomId, { kind: 'location', content }, encryptedContent =>
        realtime.request({
          type: 'loc.updateEncrypted',
          roomId,
          measuredAt,
          mode: room.membership.locationMode,
          ...encryptedContent,
        }),
      ),
    );
  };
}

/** The only way by which a pin leaves the phone. */
export function sendMeetPin(room: Room, newMeetPin: NewMeetPin): AppThunk<Promise<void>> {
  return async dispatch => {
    const roomId = room.id;
    if (!room.encrypted) {
      await dispatch(api.endpoints.createMeetPin.initiate({ roomId, newMeetPin })).unwrap();
      return;
    }
    const content = { ...newMeetPin, label: newMeetPin.label.trim() };
    const url = `/rooms/${roomId}/encrypted-meet-pins`;
    await dispatch(postEncrypted(roomId, url, { kind: 'pin', content }));
  };
}
