import { appStarted, matchChange, type RootState, type StartListening } from '../../app/redux';
import { foregroundChanged } from '../connection/connectionSlice';
import { selectLargeAudienceSize } from '../rooms/audiencePacing';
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

function hasModeChanged(_action: unknown, state: RootState, previousState: RootState): boolean {
  const [room, previousRoom] = [state, previousState].map(selectAudibleRoom);
  return room?.id === previousRoom?.id && room?.mode !== previousRoom?.mode;
}

function selectRealtimePriority(state: RootState) {
  const roomId = selectAudibleRoomId(state);
  if (!roomId) {
    return 'idle';
  }
  return selectLargeAudienceSize(state, roomId) > 0 ? 'audience' : 'live';
}

export function addLiveListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch, extra }) =>
      extra.services.audioSession.addListener(event => dispatch(audioSessionChanged(event))),
  });

  // Listening in one mode is no consent to taking part in another.
  startListening({
    predicate: hasModeChanged,
    effect: (_action, { dispatch }) => void dispatch(listeningStopped()),
  });

  startListening({
    predicate: matchChange(selectAudibleRoomId),
    effect(_action, { extra: { realtime }, getOriginalState }) {
      const previousRoomId = selectAudibleRoomId(getOriginalState());
      if (previousRoomId) {
        realtime.send({ type: 'media.leave', roomId: previousRoomId });
      }
    },
  });

  startListening({
    predicate: matchChange(selectRealtimePriority),
    effect: (_action, { extra, getState }) =>
      extra.realtime.setPriority(selectRealtimePriority(getState())),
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
