import { createSelector } from '@reduxjs/toolkit';

import type { Emergency } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectBlockedUserIds } from '../base/blocks/blocksSlice';
import { getActivePress } from '../walkie/lib/talkMachine';
import { selectTalkState } from '../walkie/talkSlice';

/** The open emergencies, newest first, except those of blocked users. */
export const selectEmergencies = createSelector(
  [(state: RootState) => state.emergency.items, selectBlockedUserIds],
  (items, blockedUserIds) => items.filter(({ sender }) => !blockedUserIds.has(sender.id)),
);

export function selectIsOwnEmergency(state: RootState, { sender }: Emergency): boolean {
  return sender.id === state.account.user?.id;
}

/** Returns the emergencies that one action has added. Those restored at launch are not new. */
export function listNewEmergencies(state: RootState, previousState: RootState): Emergency[] {
  const previousItems = previousState.emergency.items;
  if (state.emergency.items === previousItems || previousState.session.status === 'restoring') {
    return [];
  }
  return selectEmergencies(state).filter(({ id }) => !previousItems.some(item => item.id === id));
}

export function selectIsEmergencyTurnPending(state: RootState): boolean {
  const talkState = selectTalkState(state);
  return getActivePress(talkState) === 'emergency' && talkState.status !== 'transmitting';
}
