import { api, type TurnEndReason } from '../../../api/generated';
import { listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIsForeground } from '../../connection/connectionSlice';
import { listeningStarted } from '../../live/liveSlice';
import { requestMicrophonePermission } from '../../live/microphoneThunks';
import { toastShown } from '../../toast/toastSlice';
import { selectAudibleWalkieRoom, selectAudibleWalkieRoomId } from '../talkSelectors';
import { talkInputReceived, turnReported } from '../talkSlice';
import { endTouch } from '../talkThunks';

const END_MESSAGES: Partial<Record<TurnEndReason, string>> = {
  time_limit: 'Your turn reached its time limit.',
  disconnected: 'Your turn ended because the connection dropped.',
  no_audio: 'Your turn ended because no sound was getting through.',
  moderator: 'A host ended your turn.',
};

function selectMicrophoneRoomId(state: RootState): string | undefined {
  const room = selectAudibleWalkieRoom(state);
  return room?.permissions.includes('speak') ? room.id : undefined;
}

export function addFloorListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'room.state', ({ roomId, turn }, { dispatch }) => {
    dispatch(turnReported({ roomId, turn, receivedAtMs: Date.now() }));
  });

  listenToEvent(startListening, 'turn.granted', (event, { dispatch, getState }) => {
    dispatch(turnReported({ roomId: event.roomId, turn: event, receivedAtMs: Date.now() }));
    if (event.speakerId === getState().account.user?.id) {
      dispatch(talkInputReceived({ type: 'granted', turnId: event.turnId }));
    }
  });

  listenToEvent(startListening, 'turn.denied', (_event, { dispatch }) => {
    dispatch(talkInputReceived({ type: 'refused' }));
  });

  listenToEvent(startListening, 'turn.end', ({ reason, speakerId }, { dispatch, getState }) => {
    const message = END_MESSAGES[reason];
    if (message && speakerId === getState().account.user?.id) {
      dispatch(toastShown(message));
    }
  });

  startListening({
    predicate: matchChange(selectIsForeground),
    effect: (_action, { dispatch }) => dispatch(endTouch()),
  });

  for (const selectCause of [
    selectAudibleWalkieRoomId,
    (state: RootState) => state.live.isInterrupted,
  ]) {
    startListening({
      predicate: matchChange(selectCause),
      effect(_action, { dispatch }) {
        dispatch(talkInputReceived({ type: 'released' }));
      },
    });
  }

  startListening({
    matcher: api.endpoints.createRoom.matchFulfilled,
    effect({ payload: room }, { dispatch }) {
      if (room.mode === 'walkie') {
        dispatch(listeningStarted(room.id));
      }
    },
  });

  // The prompt and the first capture happen on entering, so that the first press waits for neither.
  startListening({
    predicate: matchChange(selectMicrophoneRoomId),
    async effect(_action, { cancelActiveListeners, dispatch, extra, getState, pause }) {
      cancelActiveListeners();
      if (!selectMicrophoneRoomId(getState())) {
        extra.media.microphone.close();
      } else if (await pause(dispatch(requestMicrophonePermission()))) {
        await extra.media.microphone.open();
      }
    },
  });
}
