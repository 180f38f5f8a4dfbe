import type { TurnEndReason } from '../../../api/generated';
import { listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { requestMicrophonePermission } from '../../base/mediaSession/devicePermissions';
import { toastShown } from '../../base/toast/toastSlice';
import {
  selectAudibleWalkieRoomId,
  selectListenedRoom,
  selectListenedRooms,
} from '../talkSelectors';
import { talkInputReceived, turnReported } from '../talkSlice';
import { endTouch } from '../talkThunks';

const END_MESSAGES: Partial<Record<TurnEndReason, string>> = {
  time_limit: 'Your turn reached its time limit.',
  airtime: 'Your turn ended because today’s airtime ran out.',
  disconnected: 'Your turn ended because the connection dropped.',
  no_audio: 'Your turn ended because no sound was getting through.',
  moderator: 'A host ended your turn.',
  takeover: 'A host took over. Wait 5 s to talk again.',
  emergency: 'An emergency ended your turn.',
};

function selectMicrophoneRoomId(state: RootState): string | undefined {
  return selectListenedRooms(state).find(room => room.permissions.includes('speak'))?.id;
}

/** Converts server events and changes of the app's state to inputs of `talkMachine`. */
export function addFloorListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'room.state', ({ roomId, turn }, { dispatch }) => {
    dispatch(turnReported({ roomId, turn, receivedAtMs: Date.now() }));
  });

  listenToEvent(startListening, 'turn.granted', (event, { dispatch }) => {
    dispatch(turnReported({ roomId: event.roomId, turn: event, receivedAtMs: Date.now() }));
  });

  listenToEvent(startListening, 'turn.end', (event, { dispatch, getState }) => {
    const message = END_MESSAGES[event.reason];
    const isOwnTurn = event.speakerId === getState().account.user?.id;
    // The server can notice the closed media connection before it reads `media.leave`.
    const hasLeftRoom =
      event.reason === 'disconnected' && !selectListenedRoom(getState(), event.roomId);
    if (message && isOwnTurn && !hasLeftRoom) {
      dispatch(toastShown(message));
    }
  });

  startListening({
    predicate: matchChange(selectIsForeground),
    effect: (_action, { dispatch }) => dispatch(endTouch()),
  });

  startListening({
    predicate: matchChange(selectAudibleWalkieRoomId),
    effect(_action, { dispatch, getOriginalState }) {
      // A Lock Screen press that launches the app can precede the restoration of its room.
      if (selectAudibleWalkieRoomId(getOriginalState())) {
        dispatch(talkInputReceived({ type: 'released' }));
      }
    },
  });

  // A suspended iPhone learns of an interruption's end only when the next press activates audio.
  startListening({
    predicate: (_action, state, previousState) =>
      state.mediaSession.isInterrupted && !previousState.mediaSession.isInterrupted,
    effect(_action, { dispatch }) {
      dispatch(talkInputReceived({ type: 'released' }));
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
