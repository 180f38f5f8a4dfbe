import { createAction, nanoid } from '@reduxjs/toolkit';

import type { Room } from '../../../api/generated';
import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIsOnline } from '../connection/connectionSlice';
import { isOnStage } from '../rooms/isOnStage';
import { maintainConnection, runConnection } from './connectionLoop';
import { requestMicrophonePermission } from './devicePermissions';
import {
  joinDeferred,
  joinDenied,
  mediaConnected,
  mediaDisconnected,
  promptExplanationChanged,
  roomLost,
  selectAudibleRoom,
  selectAudibleRoomId,
  selectIsMediaConnected,
  selectIsOutputReady,
  selectIsRoomConnected,
  selectSessionRooms,
} from './mediaSessionSlice';
import { getTrackLayout } from './trackLayout';

const NO_ROOMS: Room[] = [];
const CALL_LOCK_NAME = 'callConnection';
const CALL_LOCK_TIMEOUT_MS = 30_000;
/** Repeating a moment of speech is better than waiting longer for a closed peer's statistics. */
const STATISTICS_TIMEOUT_MS = 250;

export const connectionRequired = createAction<Room>('mediaSession/connectionRequired');

function selectRequiredRooms(state: RootState): Room[] {
  return selectIsOnline(state) && !state.mediaSession.isSuspended
    ? selectSessionRooms(state)
    : NO_ROOMS;
}

function selectIsCallConnecting(state: RootState): boolean {
  const mode = selectAudibleRoom(state)?.mode;
  return mode !== undefined && mode !== 'walkie' && !selectIsMediaConnected(state);
}

/** Changes whenever the room's media connection has to be replaced. */
function getConnectionKey(room: Room): string {
  return `${room.id}:${room.mode}:${getTrackLayout(room).canSend}`;
}

function isListenerOnly(room: Room): boolean {
  return room.mode === 'podium' ? !isOnStage(room) : !room.permissions.includes('speak');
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
  const { delay, dispatch, extra, getState, pause } = listenerApi;
  const { id: roomId, mode } = room;
  const previousPacketSpan = await Promise.race([
    pause(extra.media.getPreviousPacketSpan(roomId)),
    delay(STATISTICS_TIMEOUT_MS).then(() => 0),
  ]);
  const { answeredRoomId, iceServers, sendGrantId, walkieRoomIds } = getState().mediaSession;
  const keptRoomIds = walkieRoomIds.filter(id => id !== roomId);
  const isGated = mode === 'walkie' && (keptRoomIds.length > 0 || !selectIsOutputReady(getState()));
  await runConnection(
    listenerApi,
    extra.media.createConnection(roomId, iceServers, getTrackLayout(room)),
    {
      type: 'media.join',
      roomId,
      mode,
      keptRoomIds,
      isGated,
      offerId: nanoid(),
      sendGrantId,
      requiresActiveCall: answeredRoomId === roomId,
      outageMs,
      previousPacketSpan,
    },
    () => {
      if (mode !== 'walkie') {
        extra.media.retainAudio(roomId);
      }
      dispatch(mediaConnected({ roomId, isGated }));
    },
  );
  dispatch(mediaDisconnected(roomId));
  // The same network failure can have left the socket dead without closing it.
  extra.realtime.checkConnection();
}

/** Keeps one media connection open to each room of the session, in every mode. */
export function addConnectionListeners(startListening: StartListening): void {
  /** Keyed by `getConnectionKey`. */
  const loops = new Map<string, { roomId: string; cancel: () => void }>();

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

  // Without audio, nothing else keeps a background call running until it has reconnected.
  startListening({
    predicate: matchChange(selectIsCallConnecting),
    effect: (_action, { extra: { services }, getState }) =>
      selectIsCallConnecting(getState())
        ? services.wakeLock.acquireLock(CALL_LOCK_NAME, CALL_LOCK_TIMEOUT_MS)
        : services.wakeLock.releaseLock(CALL_LOCK_NAME),
  });

  startListening({
    actionCreator: connectionRequired,
    async effect({ payload: room }, listenerApi) {
      loops.set(getConnectionKey(room), { roomId: room.id, cancel: listenerApi.cancel });
      if (isListenerOnly(room)) {
        await explainMicrophonePrompt(listenerApi);
      }
      const { code } = await maintainConnection(
        listenerApi,
        () => runMainConnection(listenerApi, room, Math.max(0, Date.now() - outageStartedAtMs)),
        () => listenerApi.dispatch(joinDeferred()),
      );
      listenerApi.dispatch(
        code === 'mode_changed' ? roomLost(room.id) : joinDenied({ roomId: room.id, code }),
      );
    },
  });

  startListening({
    predicate: matchChange(selectRequiredRooms),
    effect(_action, { dispatch, extra, getState }) {
      for (const [key, { roomId, cancel }] of loops) {
        if (!selectRequiredRooms(getState()).map(getConnectionKey).includes(key)) {
          loops.delete(key);
          cancel();
          extra.media.closeConnection(roomId);
          if (selectIsRoomConnected(getState(), roomId)) {
            dispatch(mediaDisconnected(roomId));
          }
        }
      }
      const isWaking = (room: Room) => room.id === getState().mediaSession.wakingRoomId;
      selectRequiredRooms(getState())
        .filter(room => !loops.has(getConnectionKey(room)))
        .sort((first, second) => Number(isWaking(second)) - Number(isWaking(first)))
        .forEach(room => dispatch(connectionRequired(room)));
    },
  });
}
