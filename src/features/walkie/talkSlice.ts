import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { OpenTurn, Profile } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { connectionLost } from '../base/connection/connectionSlice';
import {
  listeningStarted,
  listeningStopped,
  mediaDisconnected,
} from '../base/mediaSession/mediaSessionSlice';
import {
  getNextTalkState,
  INITIAL_TALK_STATE,
  type TalkInput,
  type TalkState,
} from './lib/talkMachine';

export interface Turn {
  turnId: string;
  speaker: Profile;
  limitMs: number;
  /** On this phone's clock. */
  endsAtMs: number;
}

interface TalkSliceState {
  machine: TalkState;
  /** A finger holds a talk control. It can outlast its turn, or be denied one. */
  isHeld: boolean;
  /** A hands-free turn has just ended, so a tap is probably meant to end it and starts no other. */
  isRestartBlocked: boolean;
  /** The audible walkie room, stored so that listening resumes after a restart. */
  resumeRoomId: string | null;
  turnByRoom: Record<string, Turn | undefined>;
  lastTurnByRoom: Record<string, { speaker: Profile; endedAtMs: number } | undefined>;
  /** The PushToTalk token of the joined iOS channel. */
  pttToken: string | null;
}

const initialState: TalkSliceState = {
  machine: INITIAL_TALK_STATE,
  isHeld: false,
  isRestartBlocked: false,
  resumeRoomId: null,
  turnByRoom: {},
  lastTurnByRoom: {},
  pttToken: null,
};

export const talkSlice = createSlice({
  name: 'talk',
  initialState,
  reducers: {
    talkInputReceived(state, action: PayloadAction<TalkInput>) {
      state.machine = getNextTalkState(state.machine, action.payload);
    },
    holdChanged(state, action: PayloadAction<boolean>) {
      state.isHeld = action.payload;
    },
    restartBlockChanged(state, action: PayloadAction<boolean>) {
      state.isRestartBlocked = action.payload;
    },
    resumeRoomChanged(state, action: PayloadAction<string | null>) {
      state.resumeRoomId = action.payload;
    },
    turnReported(
      state,
      action: PayloadAction<{ roomId: string; turn: OpenTurn | null; receivedAtMs: number }>,
    ) {
      const { roomId, turn, receivedAtMs } = action.payload;
      if (!turn) {
        delete state.turnByRoom[roomId];
      } else if (turn.turnId !== state.turnByRoom[roomId]?.turnId) {
        const { turnId, speaker, limitMs, remainingMs } = turn;
        state.turnByRoom[roomId] = {
          turnId,
          speaker,
          limitMs,
          endsAtMs: receivedAtMs + remainingMs,
        };
      }
    },
    pttTokenReceived(state, action: PayloadAction<string>) {
      state.pttToken = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('turn.end'), (state, { payload: { roomId, turnId, durationMs } }) => {
        const turn = state.turnByRoom[roomId];
        if (turn?.turnId === turnId) {
          const endedAtMs = turn.endsAtMs - turn.limitMs + durationMs;
          state.lastTurnByRoom[roomId] = { speaker: turn.speaker, endedAtMs };
          delete state.turnByRoom[roomId];
        }
        state.machine = getNextTalkState(state.machine, { type: 'turnEnded', turnId });
      })
      .addCase(connectionLost, state => {
        state.turnByRoom = {};
        state.lastTurnByRoom = {};
      })
      // Leaving the room closes the media connection, which must not count as a disconnection.
      .addMatcher(isAnyOf(listeningStarted, listeningStopped), (state, { payload: roomId }) => {
        if ('roomId' in state.machine && state.machine.roomId !== roomId) {
          state.machine = getNextTalkState(state.machine, { type: 'released' });
        }
      })
      .addMatcher(isAnyOf(connectionLost, mediaDisconnected), state => {
        state.machine = getNextTalkState(state.machine, { type: 'disconnected' });
      });
  },
  selectors: {
    selectTalkState: state => state.machine,
    selectTalkStatus: state => state.machine.status,
    selectTurn: (state, roomId: string) => state.turnByRoom[roomId],
  },
});

export const {
  holdChanged,
  pttTokenReceived,
  restartBlockChanged,
  resumeRoomChanged,
  talkInputReceived,
  turnReported,
} = talkSlice.actions;
export const { selectTalkState, selectTalkStatus, selectTurn } = talkSlice.selectors;
