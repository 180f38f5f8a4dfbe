import { nanoid } from '@reduxjs/toolkit';

import type { Room } from '../../../api/generated';
import type { ListenerApi } from '../../../app/listenToEvent';
import { appStarted, matchChange, type RootState, type StartListening } from '../../../app/redux';
import { foregroundChanged, selectIsOnline } from '../connection/connectionSlice';
import { selectLargeAudienceSize } from '../rooms/audiencePacing';
import { maintainConnection, runConnection } from './connectionLoop';
import { requestMicrophonePermission } from './devicePermissions';
import {
  audioSessionChanged,
  joinDeferred,
  joinDenied,
  listeningStopped,
  mediaConnected,
  mediaDisconnected,
  microphonePermissionChecked,
  promptExplanationChanged,
  selectAudibleRoom,
  selectAudibleRoomId,
  selectIsMediaConnected,
} from './mediaSessionSlice';
import { getTrackLayout } from './trackLayout';

/** Changes whenever the media connection has to be opened, replaced or closed. */
function selectConnectionKey(state: RootState): string | null {
  const room = selectAudibleRoom(state);
  if (!room || !selectIsOnline(state) || state.mediaSession.isSuspended) {
    return null;
  }
  return `${room.id}:${room.mode}:${getTrackLayout(room).canSend}`;
}

function isListenerOnly({ mode, permissions }: Room): boolean {
  return !permissions.includes(mode === 'podium' ? 'present' : 'speak');
}

/** On iOS, WebRTC's audio unit enables its input even if the connection only receives. */
async function explainMicrophonePrompt({
  condition,
  dispatch,
  extra,
  pause,
}: ListenerApi): Promise<void> {
  if (await pause(extra.services.webRtc.willPromptOnPlayback())) {
    dispatch(promptExplanationChanged(true));
    await condition((_action, state) => !state.mediaSession.isExplainingPrompt);
    await pause(dispatch(requestMicrophonePermission()));
  }
}

async function runMainConnection(
  listenerApi: ListenerApi,
  room: Room,
  outageMs: number,
): Promise<void> {
  const { dispatch, extra, getState } = listenerApi;
  const { iceServers, sendGrantId } = getState().mediaSession;
  await runConnection(
    listenerApi,
    extra.media.createConnection(iceServers, getTrackLayout(room)),
    {
      type: 'media.join',
      roomId: room.id,
      mode: room.mode,
      offerId: nanoid(),
      sendGrantId,
      outageMs,
    },
    () => {
      if (room.mode !== 'walkie') {
        extra.media.retainAudio();
      }
      dispatch(mediaConnected());
    },
  );
  dispatch(mediaDisconnected());
  // The same network failure can have left the socket dead without closing it.
  extra.realtime.checkConnection();
}

/** Keeps one media connection open to the audible room, in every mode. */
function addMainConnectionListeners(startListening: StartListening): void {
  // The time of entering the room counts too, so that a join is not carried out minutes later.
  let outageStartedAtMs = 0;
  for (const selectCause of [selectAudibleRoomId, selectIsMediaConnected]) {
    startListening({
      predicate: matchChange(selectCause),
      effect() {
        outageStartedAtMs = Date.now();
      },
    });
  }

  startListening({
    predicate: matchChange(selectConnectionKey),
    async effect(_action, listenerApi) {
      const state = listenerApi.getState();
      listenerApi.cancelActiveListeners();
      listenerApi.extra.media.closeConnection();
      if (state.mediaSession.isMediaConnected) {
        listenerApi.dispatch(mediaDisconnected());
      }
      const room = selectAudibleRoom(state);
      if (room && selectConnectionKey(state)) {
        if (isListenerOnly(room)) {
          await explainMicrophonePrompt(listenerApi);
        }
        const { code } = await maintainConnection(
          listenerApi,
          () => runMainConnection(listenerApi, room, Math.max(0, Date.now() - outageStartedAtMs)),
          () => listenerApi.dispatch(joinDeferred()),
        );
        listenerApi.dispatch(
          code === 'mode_changed' ? listeningStopped() : joinDenied({ roomId: room.id, code }),
        );
      }
    },
  });
}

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

  // Listening in one mode is no consent to taking part in another.
  startListening({
    predicate: hasModeChanged,
    effect: (_action, { dispatch }) => void dispatch(listeningStopped()),
  });

  startListening({
    predicate: matchChange(selectAudibleRoomId),
    effect(_action, { extra: { media, realtime }, getOriginalState }) {
      media.releaseAudio();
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
        await services.audioSession.start(mode === 'walkie' ? 'idle' : 'call');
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
      if (getState().mediaSession.isMicrophoneDenied) {
        dispatch(
          microphonePermissionChecked({
            isGranted: await extra.services.webRtc.hasPermission('microphone'),
          }),
        );
      }
    },
  });

  addMainConnectionListeners(startListening);
}
