import { getEventAction } from '../../../api/serverEvents';
import type { StartListening } from '../../../app/redux';
import { cooldownChanged } from '../talkSlice';

const TAKEOVER_COOLDOWN_MS = 5000;

const turnEnded = getEventAction('turn.end');

/** Shows the time after a takeover in which the server denies the interrupted user's presses. */
export function addCooldownListener(startListening: StartListening): void {
  startListening({
    actionCreator: turnEnded,
    async effect({ payload }, { cancelActiveListeners, delay, dispatch, getState }) {
      if (payload.reason === 'takeover' && payload.speakerId === getState().account.user?.id) {
        cancelActiveListeners();
        dispatch(cooldownChanged(payload.roomId));
        await delay(TAKEOVER_COOLDOWN_MS);
        dispatch(cooldownChanged(null));
      }
    },
  });
}
