import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PendingTurn } from '../../api/generated';
import { getEventAction, type ServerEventOf } from '../../api/serverEvents';
import { mediaDisconnected } from '../base/mediaSession/mediaSessionSlice';

export interface QueuedTurn extends Omit<PendingTurn, 'ageMs'> {
  roomId: string;
  /** On the clock of `performance.now()`. */
  queuedAtMs: number;
}

interface PlaybackState {
  /**
   * What the relay is playing to this phone, newest last. It can outlast the floor. There are two
   * only while the events of two rooms cross.
   */
  playbacks: ServerEventOf<'playback.started'>[];
  /** The first turn of each room's queue. Reported only to a listener of several rooms. */
  firstTurnByRoom: Record<string, QueuedTurn | undefined>;
  /** The newest ordinary turn that was let through. It ends before another one starts. */
  selectedTurnId: string | null;
  /** The room, other than the talk room, that the answer control is offered for. */
  answerRoomId: string | null;
}

const initialState: PlaybackState = {
  playbacks: [],
  firstTurnByRoom: {},
  selectedTurnId: null,
  answerRoomId: null,
};

function removePlayback(state: PlaybackState, roomId: string): void {
  state.playbacks = state.playbacks.filter(playback => playback.roomId !== roomId);
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    firstTurnReported(
      state,
      {
        payload,
      }: PayloadAction<{ roomId: string; turn: PendingTurn | null; receivedAtMs: number }>,
    ) {
      const { roomId, turn, receivedAtMs } = payload;
      state.firstTurnByRoom[roomId] = turn
        ? {
            roomId,
            turnId: turn.turnId,
            priority: turn.priority,
            queuedAtMs: receivedAtMs - turn.ageMs,
          }
        : undefined;
    },
    answerRoomChanged(state, action: PayloadAction<string | null>) {
      state.answerRoomId = action.payload;
    },
    turnSelected(state, action: PayloadAction<string>) {
      state.selectedTurnId = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('playback.started'), (state, { payload }) => {
        removePlayback(state, payload.roomId);
        state.playbacks.push(payload);
      })
      .addCase(getEventAction('playback.ended'), (state, { payload }) => {
        if (!payload.hasNext) {
          removePlayback(state, payload.roomId);
        }
      })
      .addCase(mediaDisconnected, (state, { payload: roomId }) => removePlayback(state, roomId))
      .addCase(getEventAction('media.answer'), (state, { payload }) => {
        delete state.firstTurnByRoom[payload.roomId];
      });
  },
  selectors: {
    selectPlayback: state => state.playbacks.at(-1),
  },
});

export const { answerRoomChanged, firstTurnReported, turnSelected } = playbackSlice.actions;
export const { selectPlayback } = playbackSlice.selectors;
