import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredTurn } from '../../api/generated';
import { getEventAction, type ServerEventOf } from '../../api/serverEvents';
import { mediaDisconnected } from '../base/mediaSession/mediaSessionSlice';

/** More than a room can fit into the 15 minutes that can be replayed. */
const MAX_TRACKED_TURN_COUNT = 1000;

/** All fields describe the audible room. */
interface ReplayState {
  /** When the user started listening, on the server's clock. Earlier turns do not count as missed. */
  listeningSinceMs: number;
  storedTurns: StoredTurn[];
  /** Turns that the user spoke, heard whole or replayed. */
  playedTurnIds: string[];
  /** The turn that is playing from the relay's memory instead of live. */
  playback: ServerEventOf<'replay.started'> | null;
}

const initialState: ReplayState = {
  listeningSinceMs: 0,
  storedTurns: [],
  playedTurnIds: [],
  playback: null,
};

function addPlayedTurn(state: ReplayState, turnId: string): void {
  state.playedTurnIds = [...state.playedTurnIds, turnId].slice(-MAX_TRACKED_TURN_COUNT);
}

export const replaySlice = createSlice({
  name: 'replay',
  initialState,
  reducers: {
    replayReset: (_state, action: PayloadAction<{ listeningSinceMs: number }>) => ({
      ...initialState,
      ...action.payload,
    }),
    storedTurnsReceived(state, action: PayloadAction<StoredTurn[]>) {
      state.storedTurns = action.payload;
    },
    turnPlayed: (state, action: PayloadAction<string>) => addPlayedTurn(state, action.payload),
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('replay.started'), (state, { payload }) => {
        state.playback = payload;
        addPlayedTurn(state, payload.turnId);
      })
      .addCase(getEventAction('replay.ended'), (state, { payload }) => {
        if (!payload.hasNext) {
          state.playback = null;
        }
      })
      .addCase(mediaDisconnected, state => {
        state.playback = null;
      });
  },
  selectors: {
    selectPlayback: state => state.playback,
    selectStoredTurns: state => state.storedTurns,
    selectMissedTurnIds: createSelector(
      [(state: ReplayState) => state],
      ({ listeningSinceMs, playedTurnIds, storedTurns }) =>
        storedTurns
          .filter(
            turn =>
              Date.parse(turn.startedAt) >= listeningSinceMs &&
              !playedTurnIds.includes(turn.turnId),
          )
          .map(turn => turn.turnId),
    ),
  },
});

export const { replayReset, storedTurnsReceived, turnPlayed } = replaySlice.actions;
export const { selectMissedTurnIds, selectPlayback, selectStoredTurns } = replaySlice.selectors;
