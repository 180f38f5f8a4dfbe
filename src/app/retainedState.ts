import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { roomsSlice } from '../features/base/rooms/roomsSlice';
import { signedOut } from '../features/base/session/sessionSlice';
import type { RootState } from './rootReducer';

type State = Partial<RootState>;

function getOwnerId({ account, session }: State): string | undefined {
  return account?.user?.id ?? session?.formerUserId;
}

function isAccountChange(state: State, action: UnknownAction): boolean {
  if (!api.endpoints.verifyCode.matchFulfilled(action)) {
    return false;
  }
  const ownerId = getOwnerId(state);
  return ownerId !== undefined && ownerId !== action.payload.user.id;
}

/** A listener's predicate for the actions with which `getRetainedState` resets the slices. */
export function isStateReset(action: UnknownAction, _state: State, previousState: State): boolean {
  return signedOut.match(action) || isAccountChange(previousState, action);
}

/** Includes which rooms are encrypted, so that none of the content can be sent as plaintext. */
function pickUnsentContent(state: State): State {
  return {
    drafts: state.drafts,
    outbox: state.outbox,
    rooms: { ...roomsSlice.getInitialState(), encryptedIds: state.rooms?.encryptedIds ?? [] },
    session: { status: 'signedOut', formerUserId: getOwnerId(state) },
  };
}

/** Returns the slices that outlast `action`. The others are reset, and so are their stored copies. */
export function getRetainedState(state: State, action: UnknownAction): State {
  const { preferences } = state;
  if (signedOut.match(action)) {
    const isInvoluntary = action.payload !== undefined && action.payload !== 'account_deleted';
    return isInvoluntary ? { preferences, ...pickUnsentContent(state) } : { preferences };
  }
  return isAccountChange(state, action)
    ? { preferences, api: state.api, navigation: state.navigation }
    : state;
}
