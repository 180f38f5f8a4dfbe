import { appStarted, matchChange, type RootState, type StartListening } from '../../app/redux';
import { foregroundChanged } from '../connection/connectionSlice';
import { selectAudibleRoom } from './liveSelectors';
import {
  audioSessionChanged,
  listeningStopped,
  microphonePermissionChecked,
  selectAudibleRoomId,
} from './liveSlice';
import { addMediaListeners } from './mediaListeners';

function selectAudibleMode(state: RootState) {
  return selectAudibleRoom(state)?.mode;
}

export function addLiveListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch, extra }) =>
      extra.services.audioSession.addListener(event => dispatch(audioSessionChanged(event))),
  });

  startListening({
    predicate: matchChange(selectAudibleRoomId),
    effect(_action, { extra: { realtime }, getOriginalState, getState }) {
      const previousRoomId = selectAudibleRoomId(getOriginalState());
      if (previousRoomId) {
        realtime.send({ type: 'media.leave', roomId: previousRoomId });
      }
      realtime.setPriority(selectAudibleRoomId(getState()) ? 'live' : 'idle');
    },
  });

  startListening({
    predicate: matchChange(selectAudibleMode),
    async effect(_action, { dispatch, extra: { media, services }, getState }) {
      const mode = selectAudibleMode(getState());
      if (mode) {
        await services.audioSession.start(mode === 'walkie' ? 'walkie' : 'call');
        return;
      }
      // The room can also have been deleted, or the user removed from it.
      dispatch(listeningStopped());
      media.microphone.close();
      await services.audioSession.stop();
    },
  });

  // The user can have granted the permission in the system's settings.
  startListening({
    actionCreator: foregroundChanged,
    async effect(_action, { dispatch, extra, getState }) {
      if (getState().live.isMicrophoneDenied) {
        dispatch(
          microphonePermissionChecked({
            isGranted: await extra.services.webRtc.hasPermission('microphone'),
          }),
        );
      }
    },
  });

  addMediaListeners(startListening);
}
