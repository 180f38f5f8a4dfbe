import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServerEventOf } from '../../api/serverEvents';

/** Takes the place of a room id in `MediaSession`. */
export const RADIO_CHECK_ID = 'radioCheck';
export const RECORDING_LIMIT_MS = 5000;

export type RadioCheckStatus = 'idle' | 'connecting' | 'recording' | 'playing';

export type RadioCheckOutcome =
  | ServerEventOf<'radioCheck.closed'>['outcome']
  /** The socket works, but media did not connect. */
  | 'blocked'
  /** A turn or a call needed the phone's audio. */
  | 'interrupted'
  | 'noMicrophone';

interface RadioCheckState {
  status: RadioCheckStatus;
  recordingEndsAtMs: number;
  /** Of the last check. `null` if it was cancelled. */
  outcome: RadioCheckOutcome | null;
}

const initialState: RadioCheckState = { status: 'idle', recordingEndsAtMs: 0, outcome: null };

export const radioCheckSlice = createSlice({
  name: 'radioCheck',
  initialState,
  reducers: {
    checkStarted: (): RadioCheckState => ({ ...initialState, status: 'connecting' }),
    recordingStarted(state, action: PayloadAction<{ endsAtMs: number }>) {
      if (state.status === 'connecting') {
        state.status = 'recording';
        state.recordingEndsAtMs = action.payload.endsAtMs;
      }
    },
    recordingFinished(state) {
      if (state.status === 'recording') {
        state.status = 'playing';
      }
    },
    checkEnded: (_state, action: PayloadAction<RadioCheckOutcome | null>) => ({
      ...initialState,
      outcome: action.payload,
    }),
  },
  selectors: {
    selectRadioCheckStatus: state => state.status,
    selectIsCheckRunning: state => state.status !== 'idle',
    selectIsCheckRecording: state => state.status === 'recording',
  },
});

export const { checkEnded, checkStarted, recordingFinished, recordingStarted } =
  radioCheckSlice.actions;
export const { selectIsCheckRecording, selectIsCheckRunning, selectRadioCheckStatus } =
  radioCheckSlice.selectors;
