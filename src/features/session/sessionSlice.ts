import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CloseReason } from '../../api/generated';

export type SignOutReason = Exclude<CloseReason, 'connection_replaced'>;

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Set when the server, not the user, ended the session. */
  signOutReason?: SignOutReason;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    sessionNotFound: (): SessionState => ({ status: 'signedOut' }),
    signedIn: (): SessionState => ({ status: 'signedIn' }),
    signedOut: (_state, action: PayloadAction<SignOutReason | undefined>): SessionState => ({
      status: 'signedOut',
      signOutReason: action.payload,
    }),
  },
  selectors: { selectIsSignedIn: state => state.status === 'signedIn' },
});

export const { sessionNotFound, signedIn, signedOut } = sessionSlice.actions;
export const { selectIsSignedIn } = sessionSlice.selectors;
