import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../../../app/redux';
import { selectPlayback } from '../playbackSlice';

interface ReplayState {
  /** The turns of the newest replay, oldest first. */
  turnIds: string[];
  /** When the playing turn would have started without interruptions, on `performance.now()`. */
  turnStartMs: number;
}

const initialState: ReplayState = { turnIds: [], turnStartMs: 0 };

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: {
    replayRequested(state, action: PayloadAction<string[]>) {
      state.turnIds = action.payload;
    },
    replayTurnStarted(state, action: PayloadAction<number>) {
      state.turnStartMs = action.payload;
    },
  },
});

export const { replayRequested, replayTurnStarted } = replaySlice.actions;

export function selectReplayingTurnId(state: RootState, roomId: string): string | undefined {
  const playback = selectPlayback(state);
  return playback?.kind === 'replay' && playback.roomId === roomId ? playback.turnId : undefined;
}
