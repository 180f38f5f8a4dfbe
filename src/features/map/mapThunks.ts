import { getErrorCode } from '../../api/errors';
import { api, type LocationMode, type NewMeetPin, type Room } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import type { DevicePosition } from '../../platform/geolocation';
import { selectClockOffsetMs } from '../connection/connectionSlice';
import { sendEncrypted } from '../encryption/sendingThunks';
import { snapToCell } from './lib/snapToCell';
import { permissionRequestEnded, permissionRequestStarted } from './mapSlice';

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

/** The mode stays queued, and the room gets no position, until the server has confirmed it. */
export function changeLocationMode(roomId: string, mode: LocationMode): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(
        api.endpoints.setLocationMode.initiate({ roomId, locationModeUpdate: { mode } }),
      ).unwrap(),
      mode === 'off' ? undefined : dispatch(requestPosition()),
    ]).catch((error: unknown) => {
      if (getErrorCode(error) !== 'no_connection') {
        throw error;
      }
    });
  };
}

/** The only way by which a position leaves the phone. */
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
    const { createEncryptedMeetPin, createMeetPin } = api.endpoints;
    const roomId = room.id;
    if (!room.encrypted) {
      await dispatch(createMeetPin.initiate({ roomId, newMeetPin })).unwrap();
      return;
    }
    const content = { ...newMeetPin, label: newMeetPin.label.trim() };
    await dispatch(
      sendEncrypted(roomId, { kind: 'pin', content }, encryptedContent =>
        dispatch(createEncryptedMeetPin.initiate({ roomId, encryptedContent })).unwrap(),
      ),
    );
  };
}
