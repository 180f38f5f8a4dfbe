import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getEventAction } from '../../api/serverEvents';
import { mediaDisconnected } from '../base/mediaSession/mediaSessionSlice';

const initialState = {
  /** The socket works, but a media connection does not come up. */
  isAudioBlocked: false,
  /** Measured by the relay, while audio flows. */
  lossyRoomIds: [] as string[],
  /** Measured by the phone, also on a quiet channel. */
  hasWeakChecks: false,
};

/** The quality of the link between this phone and the relay. */
export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    audioBlockChanged(state, action: PayloadAction<boolean>) {
      state.isAudioBlocked = action.payload;
    },
    checkQualityChanged(state, action: PayloadAction<{ isWeak: boolean }>) {
      state.hasWeakChecks = action.payload.isWeak;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('media.quality'), (state, { payload }) => {
        const otherRoomIds = state.lossyRoomIds.filter(id => id !== payload.roomId);
        state.lossyRoomIds = payload.isWeak ? [...otherRoomIds, payload.roomId] : otherRoomIds;
      })
      .addCase(mediaDisconnected, (state, { payload: roomId }) => {
        state.lossyRoomIds = state.lossyRoomIds.filter(id => id !== roomId);
        state.hasWeakChecks = false;
      });
  },
  selectors: {
    selectIsAudioBlocked: state => state.isAudioBlocked,
    selectIsSignalWeak: state => state.lossyRoomIds.length > 0 || state.hasWeakChecks,
  },
});

export const { audioBlockChanged, checkQualityChanged } = linkSlice.actions;
export const { selectIsAudioBlocked, selectIsSignalWeak } = linkSlice.selectors;
