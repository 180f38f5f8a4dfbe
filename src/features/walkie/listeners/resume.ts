import { shallowEqual } from 'react-redux';

import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import {
  cueRequested,
  roomSwitchedOff,
  selectAudibleRoom,
  selectWalkieRoomIds,
} from '../../base/mediaSession/mediaSessionSlice';
import { signedIn } from '../../base/session/sessionSlice';
import { toastShown } from '../../base/toast/toastSlice';
import { resumeListening } from '../listeningThunks';
import { selectMissedTurns } from '../receiptsSlice';
import {
  selectAudibleWalkieRoom,
  selectHasOutage,
  selectListenedRooms,
  selectTalkRoomId,
} from '../talkSelectors';
import { resumeRoomsChanged } from '../talkSlice';

function selectIsPaused(state: RootState): boolean {
  const mode = selectAudibleRoom(state)?.mode ?? 'walkie';
  return (
    mode !== 'walkie' &&
    selectWalkieRoomIds(state).some(id => id !== state.mediaSession.audibleRoomId)
  );
}

async function announceReturn(listenerApi: ListenerApi) {
  const { dispatch, extra, getState, pause } = listenerApi;
  await waitUntil(listenerApi, state => !selectHasOutage(state));
  const rooms = selectListenedRooms(getState());
  const results = await pause(
    Promise.allSettled(
      rooms.map(({ id }) => extra.realtime.request({ type: 'receipt.sync', roomId: id })),
    ),
  );
  if (results.some(({ status }) => status === 'fulfilled')) {
    const missedCount = rooms.flatMap(({ id }) => selectMissedTurns(getState(), id)).length;
    dispatch(toastShown(`You’re back on the radio. ${missedCount || 'Nothing'} missed.`));
  }
}

/** Resumes the walkie rooms after a restart, and says when they resume or the talk room is gone. */
export function addResumeListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      !shallowEqual(selectWalkieRoomIds(state), selectWalkieRoomIds(previousState)),
    effect(_action, { dispatch, getState }) {
      dispatch(resumeRoomsChanged(selectWalkieRoomIds(getState())));
    },
  });

  startListening({
    actionCreator: signedIn,
    async effect(_action, { condition, dispatch, getState }) {
      // Neither system lets an app in the background join a channel or start a foreground service.
      if (!selectIsForeground(getState())) {
        await condition((_action, state) => selectIsForeground(state));
      }
      dispatch(resumeListening());
    },
  });

  startListening({
    predicate: matchChange(selectIsPaused),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (selectTalkRoomId(listenerApi.getState())) {
        await announceReturn(listenerApi);
      }
    },
  });

  startListening({
    actionCreator: roomSwitchedOff,
    effect({ payload: roomId }, { dispatch, getOriginalState, getState }) {
      const talkRoom = selectAudibleWalkieRoom(getState());
      if (talkRoom && roomId === selectTalkRoomId(getOriginalState())) {
        dispatch(toastShown(`${talkRoom.name} is now your talk room.`));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.mediaSession.isTalkRoomLost && !previousState.mediaSession.isTalkRoomLost,
    effect(_action, { dispatch }) {
      dispatch(cueRequested('disconnected'));
      dispatch(toastShown('Your talk room is no longer available. Choose another.'));
    },
  });
}
