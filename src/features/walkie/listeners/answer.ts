import { listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { answerRoomChanged, selectPlayback } from '../playbackSlice';
import { selectTalkRoomId } from '../talkSelectors';

const ANSWER_TIMEOUT_MS = 8000;
/** The control is absent this long between two rooms, so that a finger on its way misses both. */
const REPLACEMENT_DELAY_MS = 600;

function selectIsAnswering({ playback, talk }: RootState): boolean {
  return (
    talk.pressRoomId === playback.answerRoomId && (talk.machine.status !== 'idle' || talk.isHeld)
  );
}

/** A press that is meant for the emergency must not go to the room that spoke before it. */
function selectMustWithdrawAnswer(state: RootState): boolean {
  const { answerRoomId } = state.playback;
  const playback = selectPlayback(state);
  if (!answerRoomId || !playback || playback.roomId === answerRoomId) {
    return false;
  }
  const isEmergency = playback.turnId === state.talk.emergencyTurnIdByRoom[playback.roomId];
  return isEmergency && !selectIsAnswering(state);
}

/** The timeout runs only while nobody talks in the offered room. */
function selectQuietAnswerRoomId(state: RootState): string | null {
  const roomId = state.playback.answerRoomId;
  return selectIsAnswering(state) || selectPlayback(state)?.roomId === roomId ? null : roomId;
}

/** Offers the answer control after each turn from outside the talk room. */
export function addAnswerListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'playback.ended', async ({ roomId, outcome }, listenerApi) => {
    const { delay, dispatch, getState } = listenerApi;
    const { answerRoomId, playbacks } = listenerApi.getOriginalState().playback;
    const isReplay = playbacks.some(
      playback => playback.roomId === roomId && playback.kind === 'replay',
    );
    if (isReplay || outcome === 'interrupted' || roomId === selectTalkRoomId(getState())) {
      return;
    }
    listenerApi.cancelActiveListeners();
    if (answerRoomId && answerRoomId !== roomId) {
      await waitUntil(listenerApi, state => !selectIsAnswering(state));
      dispatch(answerRoomChanged(null));
      await delay(REPLACEMENT_DELAY_MS);
    }
    dispatch(answerRoomChanged(roomId));
  });

  startListening({
    predicate: (_action, state) => selectMustWithdrawAnswer(state),
    effect(_action, { dispatch }) {
      dispatch(answerRoomChanged(null));
    },
  });

  startListening({
    predicate: matchChange(selectQuietAnswerRoomId),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      if (selectQuietAnswerRoomId(getState())) {
        await delay(ANSWER_TIMEOUT_MS);
        dispatch(answerRoomChanged(null));
      }
    },
  });
}
