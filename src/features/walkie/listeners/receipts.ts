import type { Room } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import { listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { selectIsRoomConnected } from '../../base/mediaSession/mediaSessionSlice';
import { selectPlayback } from '../playbackSlice';
import { turnHeard } from '../receiptsSlice';
import { syncReceipts } from '../receiptThunks';
import { selectIsRoomBlocked, selectListenedRoom, selectListenedRooms } from '../talkSelectors';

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

function listOutdatedRooms(action: unknown, state: RootState, previousState: RootState): Room[] {
  return selectListenedRooms(state).filter(({ id: roomId, replayMinutes }) => {
    const previousRoom = selectListenedRoom(previousState, roomId);
    const hasBecomeTrue = (select: (state: RootState, roomId: string) => boolean) =>
      select(state, roomId) && !select(previousState, roomId);
    return (
      [selectIsRoomConnected, selectIsRoomBlocked, selectIsForeground].some(hasBecomeTrue) ||
      (turnEnded.match(action) &&
        action.payload.roomId === roomId &&
        selectIsRoomBlocked(state, roomId)) ||
      (previousRoom !== undefined && previousRoom.replayMinutes !== replayMinutes)
    );
  });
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
    predicate: (action, state, previousState) =>
      listOutdatedRooms(action, state, previousState).length > 0,
    effect: (action, { dispatch, getOriginalState, getState }) =>
      listOutdatedRooms(action, getState(), getOriginalState()).forEach(room =>
        dispatch(syncReceipts(room.id)),
      ),
  });
}
