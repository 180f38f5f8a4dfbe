import type { RootState, StartListening } from '../../../app/redux';
import { isHeldPress } from '../lib/talkMachine';
import { restartBlockChanged, selectTalkState, talkInputReceived } from '../talkSlice';

/** Covers the reaction time of a user whose turn the limit, a host or an outage has ended. */
const LATE_TAP_WINDOW_MS = 2000;
const DOUBLE_TAP_WINDOW_MS = 400;

function selectIsHandsFreeTurn(state: RootState): boolean {
  const talkState = selectTalkState(state);
  return talkState.status === 'transmitting' && !isHeldPress(talkState.press);
}

/** Keeps a tap that was meant to end a turn from starting the next one. */
export function addRestartBlockListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsHandsFreeTurn(previousState) && !selectIsHandsFreeTurn(state),
    async effect(action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      const isEndedByUser = talkInputReceived.match(action) && action.payload.type === 'released';
      dispatch(restartBlockChanged(true));
      await delay(isEndedByUser ? DOUBLE_TAP_WINDOW_MS : LATE_TAP_WINDOW_MS);
      dispatch(restartBlockChanged(false));
    },
  });
}
