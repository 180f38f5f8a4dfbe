import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { chatBlurred } from '../chatSlice';

export const MIN_VOICE_DURATION_MS = 700;
export const MAX_VOICE_DURATION_MS = 5 * 60_000;
const RECENT_LEVEL_COUNT = 60;

/** `review` leaves the recording in the draft. */
type RecordingOutcome = 'send' | 'review' | 'discard';

interface VoiceRecordingState {
  /** Set for as long as the microphone can be open. */
  roomId: string | null;
  durationMs: number;
  /** From 0 to 100, newest first. */
  recentLevels: number[];
  /** Set when the user has ended the recording. */
  outcome: RecordingOutcome | null;
  wasDenied: boolean;
}

const initialState: VoiceRecordingState = {
  roomId: null,
  durationMs: 0,
  recentLevels: [],
  outcome: null,
  wasDenied: false,
};

export const recordingRequested = createAction<{ roomId: string }>('voiceRecording/requested');

export const voiceRecordingSlice = createSlice({
  name: 'voiceRecording',
  initialState,
  reducers: {
    recordingDenied(state) {
      state.wasDenied = true;
    },
    recordingStarted: (_state, { payload }: PayloadAction<{ roomId: string }>) => ({
      ...initialState,
      ...payload,
    }),
    levelMeasured(state, { payload }: PayloadAction<{ durationMs: number; level: number }>) {
      state.durationMs = payload.durationMs;
      state.recentLevels = [payload.level, ...state.recentLevels].slice(0, RECENT_LEVEL_COUNT);
    },
    recordingEnded(state, { payload: outcome }: PayloadAction<RecordingOutcome>) {
      state.outcome ??= outcome;
    },
    recorderClosed: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(chatBlurred, state => {
      state.wasDenied = false;
    });
  },
  selectors: { selectRecordingRoomId: state => state.roomId },
});

export const { levelMeasured, recorderClosed, recordingDenied, recordingEnded, recordingStarted } =
  voiceRecordingSlice.actions;
export const { selectRecordingRoomId } = voiceRecordingSlice.selectors;
