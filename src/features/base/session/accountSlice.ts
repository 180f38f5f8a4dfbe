import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type User } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';

interface AccountState {
  user: User | null;
}

const { getMe, updateMe, verifyCode, verifyPurchase } = api.endpoints;
const isUserResponse = isAnyOf(
  getMe.matchFulfilled,
  updateMe.matchFulfilled,
  verifyPurchase.matchFulfilled,
);

export const accountSlice = createSlice({
  name: 'account',
  initialState: (): AccountState => ({ user: null }),
  reducers: {
    /** Follows each connection, whether or not the user has changed. */
    userSynchronized(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('user.updated'), (state, { payload }) => {
        state.user = payload.user;
      })
      .addMatcher(verifyCode.matchFulfilled, (state, { payload }) => {
        state.user = payload.user;
      })
      .addMatcher(isUserResponse, (state, { payload }) => {
        // A response can arrive after sign-out.
        if (state.user?.id === payload.id) {
          state.user = payload;
        }
      });
  },
});

export const { userSynchronized } = accountSlice.actions;
