import { createSlice } from '@reduxjs/toolkit';

import type { StoredTurn } from '../../api/generated';
import { getEventAction, type ServerEventOf } from '../../api/serverEvents';
import { mediaDisconnected } from '../base/mediaSession/mediaSessionSlice';

interface PlaybackState {
  /** The turn that the relay is playing to this phone. It can outlast the floor. */
  current: ServerEventOf<'playback.started'> | null;
  storedTurnsByRoom: Record<string, StoredTurn[] | undefined>;
}

const NO_TURNS: StoredTurn[] = [];

const initialState: PlaybackState = { current: null, storedTurnsByRoom: {} };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(getEventAction('playback.started'), (state, { payload }) => {
        state.current = payload;
      })
      .addCase(getEventAction('playback.ended'), (state, { payload }) => {
        if (!payload.hasNext) {
          state.current = null;
        }
      })
      .addCase(mediaDisconnected, state => {
        state.current = null;
      })
      .addCase(getEventAction('replay.list'), (state, { payload }) => {
        state.storedTurnsByRoom[payload.roomId] = payload.turns;
      });
  },
  selectors: {
    selectPlayback: state => state.current,
    selectStoredTurns: (state, roomId: string) => state.storedTurnsByRoom[roomId] ?? NO_TURNS,
  },
});

export const { selectPlayback, selectStoredTurns } = playbackSlice.selectors;
