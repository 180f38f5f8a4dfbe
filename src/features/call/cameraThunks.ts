import type { AppThunk } from '../../app/redux';

/** Prompts if the system allows it, and resolves with whether the camera may be used. */
export function requestCameraPermission(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services: { webRtc } }) =>
    (await webRtc.hasPermission('camera')) || webRtc.requestPermission('camera');
}
