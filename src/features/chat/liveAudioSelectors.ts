import type { RootState } from '../../app/redux';
import { selectIsOnline } from '../base/connection/connectionSlice';
import { selectCallRoom, selectIsMicrophoneOn, selectParticipants } from '../call/callSelectors';
import { selectAudibleTurn, selectHasTurn } from '../walkie/playbackSelectors';

/** Offline, a queued turn cannot start, so only one that is still audible counts. */
function selectHasLiveTurn(state: RootState): boolean {
  return selectIsOnline(state) ? selectHasTurn(state) : selectAudibleTurn(state) !== undefined;
}

/** A conference, or a broadcast with someone on its stage. */
export function selectIsInCall(state: RootState): boolean {
  const room = selectCallRoom(state);
  return room !== undefined && (room.mode === 'conference' || selectParticipants(state).length > 0);
}

/** A turn, a phone call, or an open microphone that would send on what the phone plays. */
export function selectHasLiveAudio(state: RootState): boolean {
  return (
    selectHasLiveTurn(state) ||
    state.mediaSession.isInterrupted ||
    (selectCallRoom(state) !== undefined && selectIsMicrophoneOn(state))
  );
}
