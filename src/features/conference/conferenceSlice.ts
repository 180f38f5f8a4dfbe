import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { callRoomChanged } from '../call/callSlice';
import { promoteSpeaker } from './lib/tileOrder';

export type ConferenceView = 'grid' | 'speaker';

interface ConferenceState {
  /** `null` until the user chooses; `selectView` then decides. */
  chosenView: ConferenceView | null;
  pinnedTileId: string | null;
  /** Who shares a screen, or did until an outage that can still end. */
  screenSharerId: string | null;
  /** Other users who have been the active speaker, newest first. */
  recentSpeakerIds: string[];
  /** The order of the other users' tiles. */
  orderedIds: string[];
  isTestingMicrophone: boolean;
  /** Join was pressed on a notification, and the app is still opening. */
  isAnswerPending: boolean;
}

const initialState: ConferenceState = {
  chosenView: null,
  pinnedTileId: null,
  screenSharerId: null,
  recentSpeakerIds: [],
  orderedIds: [],
  isTestingMicrophone: false,
  isAnswerPending: false,
};

export const conferenceSlice = createSlice({
  name: 'conference',
  initialState,
  reducers: {
    viewChosen(state, action: PayloadAction<ConferenceView>) {
      state.chosenView = action.payload;
      state.pinnedTileId = null;
    },
    tilePinToggled(state, action: PayloadAction<string>) {
      state.pinnedTileId = state.pinnedTileId === action.payload ? null : action.payload;
    },
    sharedScreenOpened(state, { payload: sharerId }: PayloadAction<string>) {
      state.screenSharerId = sharerId;
      state.pinnedTileId = null;
      if (state.chosenView === 'grid') {
        state.chosenView = null;
      }
    },
    sharedScreenClosed(state) {
      state.screenSharerId = null;
    },
    answerPendingChanged(state, action: PayloadAction<boolean>) {
      state.isAnswerPending = action.payload;
    },
    activeSpeakerChanged(state, action: PayloadAction<{ speakerId: string; otherIds: string[] }>) {
      const { speakerId, otherIds } = action.payload;
      state.orderedIds = promoteSpeaker(otherIds, speakerId, state.recentSpeakerIds);
      state.recentSpeakerIds = [...new Set([speakerId, ...state.recentSpeakerIds])];
    },
    microphoneTestSwitched(state, action: PayloadAction<boolean>) {
      state.isTestingMicrophone = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(callRoomChanged, () => initialState);
  },
});

export const {
  activeSpeakerChanged,
  answerPendingChanged,
  microphoneTestSwitched,
  tilePinToggled,
  sharedScreenClosed,
  sharedScreenOpened,
  viewChosen,
} = conferenceSlice.actions;
