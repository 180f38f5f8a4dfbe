import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CloseReason } from '../../../api/generated';

export type SignOutReason = Exclude<CloseReason, 'connection_replaced'>;

interface SessionState {
  status: 'restoring' | 'storageFailed' | 'signedOut' | 'signedIn';
  /** Set when the server, not the user, ended the session. */
  signOutReason?: SignOutReason;
  /** After such a sign-out, the account whose drafts and unsent messages the phone still holds. */
  formerUserId?: string;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    storageFailed(state) {
      if (state.status === 'restoring') {
        state.status = 'storageFailed';
      }
    },
    sessionNotFound(state) {
      state.status = 'signedOut';
    },
    signedIn: (): SessionState => ({ status: 'signedIn' }),
    signedOut(state, action: PayloadAction<SignOutReason | undefined>) {
      state.status = 'signedOut';
      state.signOutReason = action.payload;
    },
  },
  selectors: { selectIsSignedIn: state => state.status === 'signedIn' },
});

export const { sessionNotFound, signedIn, signedOut, storageFailed } = sessionSlice.actions;
export const { selectIsSignedIn } = sessionSlice.selectors;
