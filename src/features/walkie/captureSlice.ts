import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TurnDenialReason } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';

/** The speech of a `captured` press. */
interface CaptureState {
  isCapturing: boolean;
  /** Base64 PCM that the server has not acknowledged, oldest first. */
  chunks: string[];
  denialReason: TurnDenialReason | null;
}

const initialState: CaptureState = { isCapturing: false, chunks: [], denialReason: null };

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    captureStarted(state) {
      state.isCapturing = true;
      state.denialReason = null;
    },
    chunkCaptured(state, action: PayloadAction<string>) {
      if (state.isCapturing) {
        state.chunks.push(action.payload);
      }
    },
    captureEnded(state) {
      state.isCapturing = false;
    },
    chunksAcknowledged(state, { payload: chunkCount }: PayloadAction<number>) {
      state.chunks.splice(0, chunkCount);
    },
    captureDiscarded: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(getEventAction('turn.denied'), (state, { payload }) => {
      state.denialReason = payload.reason;
    });
  },
  selectors: {
    selectHasUnsentSpeech: state => state.isCapturing || state.chunks.length > 0,
  },
});

export const { captureDiscarded, captureEnded, captureStarted, chunkCaptured, chunksAcknowledged } =
  captureSlice.actions;
export const { selectHasUnsentSpeech } = captureSlice.selectors;
