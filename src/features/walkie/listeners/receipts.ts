import { getEventAction } from '../../../api/serverEvents';
import { listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { selectIsMediaConnected } from '../../base/mediaSession/mediaSessionSlice';
import { selectIsAudioBlocked } from '../linkSlice';
import { selectPlayback } from '../playbackSlice';
import { turnHeard } from '../receiptsSlice';
import { syncReceipts } from '../receiptThunks';
import { selectAudibleWalkieRoom, selectAudibleWalkieRoomId } from '../talkSelectors';

const turnEnded = getEventAction('turn.end');

/** A playback keeps its key when it resumes. A replay of its turn starts over, under another. */
function selectPlaybackKey(state: RootState): string | undefined {
  const playback = selectPlayback(state);
  return playback?.kind === 'replay' ? `replay:${playback.turnId}` : playback?.turnId;
}

/** During a phone call the packets arrive, but are not played. */
function selectSilencedKey(state: RootState): string | undefined {
  return state.mediaSession.isInterrupted ? selectPlaybackKey(state) : undefined;
}

function needsSync(action: unknown, state: RootState, previousState: RootState): boolean {
  const [room, previousRoom] = [state, previousState].map(selectAudibleWalkieRoom);
  const hasBecomeTrue = (select: (state: RootState) => boolean) =>
    select(state) && !select(previousState);
  return (
    [selectIsMediaConnected, selectIsAudioBlocked, selectIsForeground].some(hasBecomeTrue) ||
    (turnEnded.match(action) &&
      action.payload.roomId === room?.id &&
      selectIsAudioBlocked(state)) ||
    (room?.id === previousRoom?.id && room?.replayEnabled !== previousRoom?.replayEnabled)
  );
}

/** Confirms each turn that this phone has played whole, and keeps the missed ones current. */
export function addReceiptListeners(startListening: StartListening): void {
  const silencedKeys = new Set<string>();

  startListening({
    predicate: matchChange(selectSilencedKey),
    effect(_action, { getState }) {
      const key = selectSilencedKey(getState());
      if (key) {
        silencedKeys.add(key);
      }
    },
  });

  listenToEvent(
    startListening,
    'playback.ended',
    ({ roomId, turnId, outcome }, { dispatch, extra, getOriginalState }) => {
      if (outcome === 'interrupted') {
        return;
      }
      const key = selectPlaybackKey(getOriginalState());
      const wasSilenced = key !== undefined && silencedKeys.delete(key);
      if (outcome === 'delivered' && !wasSilenced) {
        dispatch(turnHeard({ roomId, turnId }));
        extra.realtime.send({ type: 'receipt.confirm', roomId, turnId });
      } else {
        dispatch(syncReceipts(roomId));
      }
    },
  );

  // A confirmation is lost if the socket dies just after a turn.
  listenToEvent(startListening, 'receipt.missed', ({ roomId, turns }, { extra, getState }) => {
    turns
      .filter(({ turnId }) => getState().receipts.heardTurnIds.includes(turnId))
      .forEach(({ turnId }) => extra.realtime.send({ type: 'receipt.confirm', roomId, turnId }));
  });

  startListening({
    predicate: needsSync,
    effect(_action, { dispatch, getState }) {
      const roomId = selectAudibleWalkieRoomId(getState());
      if (roomId) {
        dispatch(syncReceipts(roomId));
      }
    },
  });
}
