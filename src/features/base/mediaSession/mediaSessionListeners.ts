import { createSelector } from '@reduxjs/toolkit';

import { appStarted, matchChange, type RootState, type StartListening } from '../../../app/redux';
import { foregroundChanged } from '../connection/connectionSlice';
import { selectLargeAudienceSize } from '../rooms/audiencePacing';
import { selectRoom } from '../rooms/roomsSlice';
import { addConnectionListeners } from './connectionListeners';
import {
  audioSessionChanged,
  microphonePermissionChecked,
  roomLost,
  selectAudibleRoom,
  selectAudibleRoomId,
  selectWalkieRoomIds,
  talkRoomChanged,
} from './mediaSessionSlice';

/** Includes the walkie rooms that a call has paused. */
const selectEnteredRoomIds = createSelector(
  [selectAudibleRoomId, selectWalkieRoomIds],
  (audibleRoomId, walkieRoomIds) =>
    [...new Set([audibleRoomId, ...walkieRoomIds])].filter(roomId => roomId !== null),
);

function selectAudibleMode(state: RootState) {
  return selectAudibleRoom(state)?.mode;
}

/** A change of mode counts, because listening in one mode is no consent to taking part in another. */
function listLostRoomIds(state: RootState, previousState: RootState): string[] {
  return selectEnteredRoomIds(state).filter(roomId => {
    const previousMode = selectRoom(previousState, roomId)?.mode;
    return previousMode && previousMode !== selectRoom(state, roomId)?.mode;
  });
}

function selectNewTalkRoomId(state: RootState): string | undefined {
  const room = selectAudibleRoom(state);
  return room?.mode === 'walkie' && room.id !== selectWalkieRoomIds(state)[0] ? room.id : undefined;
}

function selectRealtimePriority(state: RootState) {
  const roomId = selectAudibleRoomId(state);
  if (!roomId || state.mediaSession.isSuspended) {
    return 'idle';
  }
  return selectLargeAudienceSize(state, roomId) > 0 ? 'audience' : 'media';
}

export function addMediaSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch, extra }) =>
      extra.services.audioSession.addListener(event => dispatch(audioSessionChanged(event))),
  });

  // Android would play the room over a phone call.
  startListening({
    predicate: matchChange(state => state.mediaSession.isInterrupted),
    effect: (_action, { extra, getState }) =>
      extra.media.incomingAudio.setMuted(getState().mediaSession.isInterrupted),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.rooms !== previousState.rooms && listLostRoomIds(state, previousState).length > 0,
    effect: (_action, { dispatch, getOriginalState, getState }) =>
      listLostRoomIds(getState(), getOriginalState()).forEach(roomId => dispatch(roomLost(roomId))),
  });

  startListening({
    predicate: matchChange(selectNewTalkRoomId),
    effect(_action, { dispatch, getState }) {
      const roomId = selectNewTalkRoomId(getState());
      if (roomId) {
        dispatch(talkRoomChanged(roomId));
      }
    },
  });

  startListening({
    predicate: matchChange(selectAudibleRoomId),
    effect: (_action, { extra }) => extra.media.releaseAudio(),
  });

  let enteredRoomIds: string[] = [];
  startListening({
    predicate: matchChange(selectEnteredRoomIds),
    effect(_action, { extra, getState }) {
      const previousRoomIds = enteredRoomIds;
      enteredRoomIds = selectEnteredRoomIds(getState());
      previousRoomIds
        .filter(roomId => !enteredRoomIds.includes(roomId))
        .forEach(roomId => extra.realtime.send({ type: 'media.leave', roomId }));
    },
  });

  startListening({
    predicate: matchChange(selectRealtimePriority),
    effect: (_action, { extra, getState }) =>
      extra.realtime.setPriority(selectRealtimePriority(getState())),
  });

  startListening({
    predicate: matchChange(selectAudibleMode),
    async effect(_action, { extra: { media, services }, getState }) {
      const mode = selectAudibleMode(getState());
      if (mode) {
        await services.audioSession.start(mode === 'walkie' ? 'idle' : 'call');
        return;
      }
      media.microphone.close();
      await services.audioSession.stop();
    },
  });

  // The user can have granted the permission in the system's settings.
  startListening({
    actionCreator: foregroundChanged,
    async effect(_action, { dispatch, extra, getState }) {
      if (getState().mediaSession.isMicrophoneDenied) {
        dispatch(
          microphonePermissionChecked({
            isGranted: await extra.services.webRtc.hasPermission('microphone'),
          }),
        );
      }
    },
  });

  addConnectionListeners(startListening);
}
