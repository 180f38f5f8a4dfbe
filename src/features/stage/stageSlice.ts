import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { stageRoomChanged } from './stageActions';

interface StageState {
  roomId: string | null;
  /** False until the server has listed the people on stage. */
  isHostAbsent: boolean;
  isHandRaised: boolean;
  handCount: number;
  /** The front of the queue of raised hands. */
  handUsers: Profile[];
  /** Going live from this phone also starts a recording. */
  recordsOnStart: boolean;
}

const initialState: StageState = {
  roomId: null,
  isHostAbsent: false,
  isHandRaised: false,
  handCount: 0,
  handUsers: [],
  recordsOnStart: false,
};

export const stageSlice = createSlice({
  name: 'stage',
  initialState,
  reducers: {
    recordOnStartSwitched(state, action: PayloadAction<boolean>) {
      state.recordsOnStart = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(stageRoomChanged, (_state, { payload: roomId }) => ({ ...initialState, roomId }))
      .addCase(getEventAction('call.participants'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          state.isHostAbsent = !payload.participants.some(
            ({ role }) => role === 'host' || role === 'cohost',
          );
        }
      })
      .addCase(getEventAction('hand.state'), (state, { payload }) => {
        if (payload.roomId === state.roomId && payload.isRaised !== state.isHandRaised) {
          state.isHandRaised = payload.isRaised;
          // A listener gets the queue only while in it, so the stored one is out of date.
          state.handUsers = [];
        }
      })
      .addCase(getEventAction('hand.queue'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          state.handCount = payload.totalCount;
          state.handUsers = payload.users;
        }
      });
  },
});

export const { recordOnStartSwitched } = stageSlice.actions;
