import type { AppThunk } from '../../../app/redux';
import { microphonePermissionChecked } from './mediaSessionSlice';

/** Prompts if the system allows it, and resolves with whether the microphone may be used. */
export function requestMicrophonePermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { webRtc } }) => {
    const isGranted =
      (await webRtc.hasPermission('microphone')) || (await webRtc.requestPermission('microphone'));
    dispatch(microphonePermissionChecked({ isGranted }));
    return isGranted;
  };
}

/** Prompts if the system allows it, and resolves with whether the camera may be used. */
export function requestCameraPermission(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services: { webRtc } }) =>
    (await webRtc.hasPermission('camera')) || webRtc.requestPermission('camera');
}
