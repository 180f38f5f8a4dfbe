import { matchChange, type StartListening } from '../../../app/redux';
import { routeStateChanged } from '../../base/mediaSession/mediaSessionSlice';
import { selectHasTurn } from '../playbackSelectors';
import { selectAudibleWalkieRoomId } from '../talkSelectors';

/** A reply within this time need not wait for a Bluetooth headset's link to open again. */
const IDLE_DELAY_MS = 4000;

/** Takes the phone's audio for a conversation, and returns it to other apps afterwards. */
export function addAudioFocusListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectHasTurn),
    async effect(_action, { cancelActiveListeners, delay, dispatch, extra, getState }) {
      cancelActiveListeners();
      const hasTurn = selectHasTurn(getState());
      if (!hasTurn) {
        await delay(IDLE_DELAY_MS);
        dispatch(routeStateChanged({ isOpen: false }));
      }
      if (selectAudibleWalkieRoomId(getState())) {
        // After a failure, the turn plays on the system's route.
        await extra.services.audioSession
          .start(hasTurn ? 'walkie' : 'idle')
          .finally(() => hasTurn && dispatch(routeStateChanged({ isOpen: true })));
      }
    },
  });
}
