import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { OpenTurn, Profile } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { connectionLost } from '../base/connection/connectionSlice';
import {
  callAnswered,
  listeningStarted,
  listeningStopped,
  mediaDisconnected,
  roomSwitchedOff,
} from '../base/mediaSession/mediaSessionSlice';
import {
  getActivePress,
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
  /** The room that the newest press named. Without one, a press is for the talk room. */
  pressRoomId: string | null;
  /** The walkie rooms that are switched on, stored so that listening resumes after a restart. */
  resumeRoomIds: string[];
  turnByRoom: Record<string, Turn | undefined>;
  /** The newest emergency turn. It outlasts the floor, because its playback can. */
  emergencyTurnIdByRoom: Record<string, string | undefined>;
  /** A host has just taken over the user's turn in this room, so the server denies a press. */
  cooldownRoomId: string | null;
  lastTurnByRoom: Record<
    string,
    { turnId: string; speaker: Profile; endedAtMs: number } | undefined
  >;
  /** The PushToTalk token of the joined iOS channel. */
  pttToken: string | null;
}

const initialState: TalkSliceState = {
  machine: INITIAL_TALK_STATE,
  isHeld: false,
  isRestartBlocked: false,
  pressRoomId: null,
  resumeRoomIds: [],
  turnByRoom: {},
  emergencyTurnIdByRoom: {},
  cooldownRoomId: null,
  lastTurnByRoom: {},
  pttToken: null,
};

function isTalkingIn(machine: TalkState, roomId: string): boolean {
  return 'roomId' in machine && machine.roomId === roomId;
}

export const talkSlice = createSlice({
  name: 'talk',
  initialState,
  reducers: {
    talkInputReceived(state, action: PayloadAction<TalkInput>) {
      if (action.payload.type === 'pressed' && !getActivePress(state.machine)) {
        state.pressRoomId = action.payload.roomId ?? null;
      }
      state.machine = getNextTalkState(state.machine, action.payload);
    },
    holdChanged(state, action: PayloadAction<boolean>) {
      state.isHeld = action.payload;
    },
    restartBlockChanged(state, action: PayloadAction<boolean>) {
      state.isRestartBlocked = action.payload;
    },
    cooldownChanged(state, action: PayloadAction<string | null>) {
      state.cooldownRoomId = action.payload;
    },
    resumeRoomsChanged(state, action: PayloadAction<string[]>) {
      state.resumeRoomIds = action.payload;
    },
    turnReported(
      state,
      action: PayloadAction<{ roomId: string; turn: OpenTurn | null; receivedAtMs: number }>,
    ) {
      const { roomId, turn, receivedAtMs } = action.payload;
      if (turn?.isEmergency) {
        state.emergencyTurnIdByRoom[roomId] = turn.turnId;
      }
      // A grant on the media connection can overtake older reports on the socket.
      if ('turnId' in state.machine && state.machine.roomId === roomId) {
        return;
      }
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
      .addCase(getEventAction('turn.end'), (state, { payload }) => {
        const { roomId, turnId, durationMs, reason } = payload;
        const turn = state.turnByRoom[roomId];
        if (turn?.turnId === turnId) {
          const endedAtMs = turn.endsAtMs - turn.limitMs + durationMs;
          state.lastTurnByRoom[roomId] = { turnId, speaker: turn.speaker, endedAtMs };
          delete state.turnByRoom[roomId];
        }
        state.machine = getNextTalkState(state.machine, { type: 'turnEnded', turnId, reason });
      })
      .addCase(connectionLost, state => {
        state.turnByRoom = {};
        state.lastTurnByRoom = {};
        state.machine = getNextTalkState(state.machine, { type: 'disconnected' });
      })
      .addCase(mediaDisconnected, (state, { payload: roomId }) => {
        // Captured speech travels on the socket.
        if (isTalkingIn(state.machine, roomId) && getActivePress(state.machine) !== 'captured') {
          state.machine = getNextTalkState(state.machine, { type: 'disconnected' });
        }
      })
      // Leaving the room closes the media connection, which must not count as a disconnection.
      .addCase(roomSwitchedOff, (state, { payload: roomId }) => {
        if (isTalkingIn(state.machine, roomId)) {
          state.machine = getNextTalkState(state.machine, { type: 'released' });
        }
      })
      .addMatcher(
        isAnyOf(callAnswered, listeningStarted, listeningStopped),
        (state, { payload: roomId }) => {
          if ('roomId' in state.machine && state.machine.roomId !== roomId) {
            state.machine = getNextTalkState(state.machine, { type: 'released' });
          }
        },
      );
  },
  selectors: {
    selectTalkState: state => state.machine,
    selectTalkStatus: state => state.machine.status,
    selectIsCapturedPress: state => getActivePress(state.machine) === 'captured',
    selectTurn: (state, roomId: string) => state.turnByRoom[roomId],
  },
});

export const {
  cooldownChanged,
  holdChanged,
  pttTokenReceived,
  restartBlockChanged,
  resumeRoomsChanged,
  talkInputReceived,
  turnReported,
} = talkSlice.actions;
export const { selectIsCapturedPress, selectTalkState, selectTalkStatus, selectTurn } =
  talkSlice.selectors;
