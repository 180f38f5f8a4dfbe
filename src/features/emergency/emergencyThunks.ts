import { api, type Emergency } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import type { DevicePosition } from '../../platform/geolocation';
import { sendEncrypted } from '../base/encryption/sendingThunks';
import { cueRequested } from '../base/mediaSession/mediaSessionSlice';
import { selectIsRoomEncrypted } from '../base/rooms/roomsSlice';
import { toastDismissed } from '../base/toast/toastSlice';
import { startPriorityTurn } from '../walkie/talkThunks';
import type { PositionPlaintext } from './lib/readPosition';

/** The alert and the turn are separate requests, so that neither waits for the other. */
export function sendEmergency(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The toast can still say that the previous emergency was cleared.
    dispatch(toastDismissed());
    dispatch(startPriorityTurn(roomId, 'emergency'));
    await dispatch(api.endpoints.raiseEmergency.initiate({ roomId }));
    if (getState().emergency.attempt?.errorCode) {
      dispatch(cueRequested('disconnected'));
    }
  };
}

export function sendEmergencyPosition(
  { id: emergencyId, roomId }: Emergency,
  { lat, lng, accuracyM }: DevicePosition,
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { setEmergencyPosition, setEncryptedEmergencyPosition } = api.endpoints;
    const emergencyPosition = { lat, lng, accuracyM };
    if (!selectIsRoomEncrypted(getState(), roomId)) {
      return dispatch(
        setEmergencyPosition.initiate({ roomId, emergencyId, emergencyPosition }),
      ).unwrap();
    }
    // As a pin, it is granted to members who join later.
    const content: PositionPlaintext = { ...emergencyPosition, emergencyId };
    return dispatch(
      sendEncrypted(roomId, { kind: 'pin', content }, encryptedContent =>
        dispatch(
          setEncryptedEmergencyPosition.initiate({ roomId, emergencyId, encryptedContent }),
        ).unwrap(),
      ),
    );
  };
}
