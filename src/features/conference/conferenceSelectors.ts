import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../app/redux';
import { selectParticipants, selectScreenSharer } from '../call/callSelectors';
import type { ConferenceView } from './conferenceSlice';
import { sortByIds } from './lib/tileOrder';
import type { Tile } from './lib/tiles';

export const selectOtherTiles = createSelector(
  [
    selectParticipants,
    (state: RootState) => state.account.user?.id,
    (state: RootState) => state.conference.orderedIds,
  ],
  (participants, ownId, orderedIds): Tile[] =>
    sortByIds(participants, orderedIds)
      .filter(({ id }) => id !== ownId)
      .map(participant => ({ ...participant, isOwn: false })),
);

/** A pin has no effect while that person is out of the call, and applies again when they return. */
export function selectPinnedTileId(state: RootState): string | undefined {
  return selectParticipants(state).find(({ id }) => id === state.conference.pinnedTileId)?.id;
}

/** The other user who last spoke for a while, or else the first one. */
export function selectActiveSpeakerId(state: RootState): string | undefined {
  return sortByIds(selectOtherTiles(state), state.conference.recentSpeakerIds)[0]?.id;
}

export function selectView(state: RootState): ConferenceView {
  if (selectPinnedTileId(state)) {
    return 'speaker';
  }
  const hasOneSubject = selectScreenSharer(state) || selectOtherTiles(state).length <= 1;
  return state.conference.chosenView ?? (hasOneSubject ? 'speaker' : 'grid');
}
