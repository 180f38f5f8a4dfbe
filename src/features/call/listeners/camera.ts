import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import type { CameraFacing } from '../../../media/Camera';
import { selectIsForeground } from '../../connection/connectionSlice';
import { toastShown } from '../../toast/toastSlice';
import { selectIsCameraOn } from '../callSelectors';
import { cameraClosed, cameraFailed, cameraOpened } from '../callSlice';

/** The camera that has to be open. Neither phone lets an app capture video in the background. */
function selectRequiredFacing(state: RootState): CameraFacing | null {
  const isRequired = selectIsCameraOn(state) || state.call.cameraPreviewCount > 0;
  return isRequired && selectIsForeground(state) ? state.call.cameraFacing : null;
}

async function openCamera(listenerApi: ListenerApi, facing: CameraFacing): Promise<void> {
  const {
    dispatch,
    extra: { media, services },
    throwIfCancelled,
  } = listenerApi;
  // Prompting here would loop on Android, where the prompt sends the app to the background.
  if (!(await listenerApi.pause(services.webRtc.hasPermission('camera')))) {
    dispatch(cameraFailed('denied'));
    return;
  }
  try {
    const stream = await listenerApi.pause(
      media.camera.open(facing, listenerApi.getState().preferences.videoBackground),
    );
    dispatch(cameraOpened({ streamId: stream.id }));
  } catch {
    // Usually another app holds the camera.
    throwIfCancelled();
    if (selectIsCameraOn(listenerApi.getState())) {
      dispatch(toastShown('The camera didn’t start. Close other apps that use it.'));
    }
    dispatch(cameraFailed('unavailable'));
    await media.camera.close();
  }
}

export function addCameraListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectRequiredFacing),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      listenerApi.dispatch(cameraClosed());
      const facing = selectRequiredFacing(listenerApi.getState());
      await (facing ? openCamera(listenerApi, facing) : listenerApi.extra.media.camera.close());
    },
  });

  startListening({
    predicate: matchChange(state => state.preferences.videoBackground),
    async effect(_action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      try {
        await extra.media.camera.setBackground(listenerApi.getState().preferences.videoBackground);
      } catch (error) {
        // An open preview would keep the camera running with the previous background.
        dispatch(cameraClosed());
        dispatch(cameraFailed('unavailable'));
        dispatch(toastShown('That background couldn’t be applied, so your camera is off.'));
        await extra.media.camera.close();
        throw error;
      }
    },
  });
}
