import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIncomingSpeaker } from '../playbackSelectors';
import { selectAudibleWalkieRoomId } from '../talkSelectors';
import { selectTalkStatus } from '../talkSlice';

/** A reply within this time need not wait for a Bluetooth headset's link to open again. */
const IDLE_DELAY_MS = 4000;

function selectHasTurn(state: RootState): boolean {
  return selectIncomingSpeaker(state) !== undefined || selectTalkStatus(state) !== 'idle';
}

/** Takes the phone's audio for a conversation, and returns it to other apps afterwards. */
export function addAudioFocusListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectHasTurn),
    async effect(_action, { cancelActiveListeners, delay, extra, getState }) {
      cancelActiveListeners();
      const hasTurn = selectHasTurn(getState());
      if (!hasTurn) {
        await delay(IDLE_DELAY_MS);
      }
      if (selectAudibleWalkieRoomId(getState())) {
        await extra.services.audioSession.start(hasTurn ? 'walkie' : 'idle');
      }
    },
  });
}
