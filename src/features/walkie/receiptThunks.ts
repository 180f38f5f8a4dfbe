import { getErrorMessage } from '../../api/errorMessages';
import type { AppThunk } from '../../app/redux';
import { toastShown } from '../base/toast/toastSlice';
import { selectOwnTurn } from './receiptsSlice';
import { replayRequested } from './replay/replaySlice';

/** Asks for the room's missed turns, and for the delivery of the user's newest turn there. */
export function syncReceipts(roomId: string): AppThunk {
  return (_dispatch, getState, { realtime }) => {
    const ownTurnId = selectOwnTurn(getState(), roomId)?.turnId;
    realtime.send({ type: 'receipt.sync', roomId, ownTurnId });
  };
}

/** `turnIds` are oldest first. */
export function replayTurns(roomId: string, turnIds: string[]): AppThunk {
  return (dispatch, _getState, { realtime }) => {
    dispatch(replayRequested(turnIds));
    realtime.request({ type: 'replay.start', roomId, turnIds }).catch((error: unknown) => {
      dispatch(toastShown(getErrorMessage(error)));
      // The audio of a missed turn can have expired.
      dispatch(syncReceipts(roomId));
    });
  };
}
