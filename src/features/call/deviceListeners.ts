import { nanoid } from '@reduxjs/toolkit';

import { getErrorMessage } from '../../api/errorMessages';
import type { VideoKind } from '../../api/generated';
import { type ListenerApi, listenToEvent } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import type { CameraFacing } from '../../media/Camera';
import type { VideoUplink } from '../../media/VideoUplink';
import { selectIsForeground } from '../base/connection/connectionSlice';
import { maintainConnection, runConnection } from '../base/mediaSession/connectionLoop';
import { requestMicrophonePermission } from '../base/mediaSession/devicePermissions';
import { toastShown } from '../base/toast/toastSlice';
import {
  selectConnectedCallId,
  selectIsCameraOn,
  selectIsMicrophoneOn,
  selectIsSharingScreen,
} from './callSelectors';
import {
  cameraClosed,
  cameraFailed,
  cameraOpened,
  cameraSwitched,
  microphoneSwitched,
  screenShareStopped,
} from './callSlice';

const VIDEO_SOURCES = {
  camera: { selectIsOn: selectIsCameraOn, stopAction: cameraSwitched(false) },
  screen: { selectIsOn: selectIsSharingScreen, stopAction: screenShareStopped() },
};

/** The id of the room that is to hear the microphone. A phone call is never passed on to it. */
function selectMicrophoneRoomId(state: RootState): string | undefined {
  return selectIsMicrophoneOn(state) && !state.mediaSession.isInterrupted
    ? selectConnectedCallId(state)
    : undefined;
}

async function startMicrophone(listenerApi: ListenerApi, roomId: string): Promise<void> {
  const {
    dispatch,
    extra: { media, realtime },
  } = listenerApi;
  if (!(await listenerApi.pause(dispatch(requestMicrophonePermission())))) {
    dispatch(microphoneSwitched(false));
    return;
  }
  await listenerApi.pause(media.microphone.open());
  await listenerApi.pause(media.startSending(roomId));
  realtime.send({ type: 'call.microphone', roomId, isOn: true });
}

async function stopMicrophone(listenerApi: ListenerApi): Promise<void> {
  const {
    extra: { media, realtime },
  } = listenerApi;
  const roomId = selectConnectedCallId(listenerApi.getState());
  if (roomId) {
    realtime.send({ type: 'call.microphone', roomId, isOn: false });
  }
  media.microphone.close();
  await media.stopSending();
}

function addMicrophoneListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectMicrophoneRoomId),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const roomId = selectMicrophoneRoomId(listenerApi.getState());
      if (!roomId) {
        return stopMicrophone(listenerApi);
      }
      try {
        await startMicrophone(listenerApi, roomId);
      } catch (error) {
        listenerApi.throwIfCancelled();
        listenerApi.dispatch(microphoneSwitched(false));
        listenerApi.dispatch(toastShown('Couldn’t start your microphone.'));
        throw error;
      }
    },
  });
}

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

function addCameraListeners(startListening: StartListening): void {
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

/** Sends the camera or screen while it is switched on and the call is connected. */
function addUplinkListeners(startListening: StartListening, kind: VideoKind): void {
  const { selectIsOn, stopAction } = VIDEO_SOURCES[kind];
  let latestOffer: { offerId: string; uplink: VideoUplink } | undefined;

  function selectSentStreamId(state: RootState): string | null {
    return selectConnectedCallId(state) && selectIsOn(state) ? state.call.streamIds[kind] : null;
  }

  function runUplink(listenerApi: ListenerApi, roomId: string): Promise<void> {
    const { extra } = listenerApi;
    const offerId = nanoid();
    const uplink = extra.media.createVideoUplink(
      listenerApi.getState().mediaSession.iceServers,
      kind,
    );
    latestOffer = { offerId, uplink };
    return runConnection(listenerApi, uplink, { type: 'video.publish', roomId, kind, offerId });
  }

  startListening({
    predicate: matchChange(selectSentStreamId),
    async effect(_action, listenerApi) {
      const { cancelActiveListeners, dispatch, extra } = listenerApi;
      cancelActiveListeners();
      const roomId = selectConnectedCallId(listenerApi.getState());
      if (!roomId) {
        return;
      }
      if (!selectSentStreamId(listenerApi.getState())) {
        extra.realtime.send({ type: 'video.unpublish', roomId, kind });
        return;
      }
      const denial = await maintainConnection(listenerApi, () => runUplink(listenerApi, roomId));
      dispatch(stopAction);
      // `forbidden` follows a mute or the end of a broadcast, which have their own notices.
      if (denial.code !== 'forbidden') {
        dispatch(toastShown(getErrorMessage(denial)));
      }
    },
  });

  listenToEvent(startListening, 'video.demand', async ({ offerId, layerCount }) => {
    if (latestOffer?.offerId === offerId) {
      await latestOffer.uplink.setLayerCount(layerCount);
    }
  });
}

export function addDeviceListeners(startListening: StartListening): void {
  addMicrophoneListeners(startListening);
  addCameraListeners(startListening);
  addUplinkListeners(startListening, 'camera');
  addUplinkListeners(startListening, 'screen');
}
