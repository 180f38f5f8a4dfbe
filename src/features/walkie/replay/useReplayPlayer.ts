import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsRoomConnected } from '../../base/mediaSession/mediaSessionSlice';
import { useToast } from '../../base/toast/useToast';
import { selectAudibleTurn } from '../playbackSelectors';
import { replayTurns } from '../receiptThunks';
import { selectReplayingTurnId } from './replaySlice';

/** The limit of `replay.start`. */
const MAX_TURN_COUNT = 1000;

export function useReplayPlayer(roomId: string) {
  const dispatch = useAppDispatch();
  const { realtime } = useDependencies();
  const { showMessage } = useToast();
  const canPlay = useAppSelector(state => selectIsRoomConnected(state, roomId));
  const playingTurnId = useAppSelector(state => selectReplayingTurnId(state, roomId));
  const audibleSpeaker = useAppSelector(state => selectAudibleTurn(state)?.speaker);

  /** `turnIds` are oldest first. */
  function playTurns(turnIds: string[]) {
    dispatch(replayTurns(roomId, turnIds.slice(0, MAX_TURN_COUNT)));
    if (audibleSpeaker && !playingTurnId) {
      showMessage(`Plays when ${audibleSpeaker.displayName} has finished.`);
    }
  }

  return {
    canPlay,
    playingTurnId,
    playTurns,
    stopReplay: () => realtime.send({ type: 'replay.stop', roomId }),
  };
}
