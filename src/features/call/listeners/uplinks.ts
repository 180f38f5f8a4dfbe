import { nanoid } from '@reduxjs/toolkit';

import { getErrorMessage } from '../../../api/errorMessages';
import type { VideoKind } from '../../../api/generated';
import { type ListenerApi, listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import type { VideoUplink } from '../../../media/VideoUplink';
import { keepConnected, runConnection } from '../../live/connectionLoop';
import { toastShown } from '../../toast/toastSlice';
import { selectConnectedCallId, selectIsCameraOn, selectIsSharingScreen } from '../callSelectors';
import { cameraSwitched, screenShareStopped } from '../callSlice';

const SOURCES = {
  camera: { selectIsOn: selectIsCameraOn, stopAction: cameraSwitched(false) },
  screen: { selectIsOn: selectIsSharingScreen, stopAction: screenShareStopped() },
};

/** Sends the camera or screen while it is switched on and the call is connected. */
export function addUplinkListeners(startListening: StartListening, kind: VideoKind): void {
  const { selectIsOn, stopAction } = SOURCES[kind];
  let newest: { offerId: string; uplink: VideoUplink } | undefined;

  function selectSentStreamId(state: RootState): string | null {
    return selectConnectedCallId(state) && selectIsOn(state) ? state.call.streamIds[kind] : null;
  }

  function runUplink(listenerApi: ListenerApi, roomId: string): Promise<void> {
    const { extra } = listenerApi;
    const offerId = nanoid();
    const uplink = extra.media.createVideoUplink(listenerApi.getState().live.iceServers, kind);
    newest = { offerId, uplink };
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
      const refusal = await keepConnected(listenerApi, () => runUplink(listenerApi, roomId));
      dispatch(stopAction);
      // `forbidden` follows a mute or the end of a broadcast, which have their own notices.
      if (refusal.code !== 'forbidden') {
        dispatch(toastShown(getErrorMessage(refusal)));
      }
    },
  });

  listenToEvent(startListening, 'video.demand', async ({ offerId, layerCount }) => {
    if (newest?.offerId === offerId) {
      await newest.uplink.setLayerCount(layerCount);
    }
  });
}
