import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile, Room } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import type { RootState } from '../../app/redux';
import { selectAudibleRoom } from '../base/mediaSession/mediaSessionSlice';

interface PodiumState {
  roomId: string | null;
  /** False until the server has listed the people on stage. */
  isHostAbsent: boolean;
  isHandRaised: boolean;
  handCount: number;
  /** The front of the queue of raised hands. */
  handUsers: Profile[];
  /** Going live from this phone also starts a recording. */
  recordsOnStart: boolean;
  /** A live broadcast whose audio the user left as its only host. */
  unattendedRoomId: string | null;
}

const initialState: PodiumState = {
  roomId: null,
  isHostAbsent: false,
  isHandRaised: false,
  handCount: 0,
  handUsers: [],
  recordsOnStart: false,
  unattendedRoomId: null,
};

/** The audible room became the podium with this id, or is no longer a podium. */
export const podiumRoomChanged = createAction<string | null>('podium/roomChanged');

export const podiumSlice = createSlice({
  name: 'podium',
  initialState,
  reducers: {
    recordOnStartSwitched(state, action: PayloadAction<boolean>) {
      state.recordsOnStart = action.payload;
    },
    unattendedRoomChanged(state, action: PayloadAction<string | null>) {
      state.unattendedRoomId = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(podiumRoomChanged, (_state, { payload: roomId }) => ({ ...initialState, roomId }))
      .addCase(getEventAction('call.participants'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          state.isHostAbsent = !payload.participants.some(
            ({ role }) => role === 'host' || role === 'cohost',
          );
        }
      })
      .addCase(getEventAction('hand.state'), (state, { payload }) => {
        if (payload.roomId === state.roomId && payload.isRaised !== state.isHandRaised) {
          state.isHandRaised = payload.isRaised;
          // A listener gets the queue only while in it, so the stored one is out of date.
          state.handUsers = [];
        }
      })
      .addCase(getEventAction('hand.queue'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          state.handCount = payload.totalCount;
          state.handUsers = payload.users;
        }
      });
  },
});

export const { recordOnStartSwitched, unattendedRoomChanged } = podiumSlice.actions;

/** The audible room, if it is a podium. The podium, document and splash slices describe this room. */
export function selectPodiumRoom(state: RootState): Room | undefined {
  const room = selectAudibleRoom(state);
  return room?.mode === 'podium' ? room : undefined;
}

/** Counts from 1. It is 0 while the user is not among the listed hands. */
export function selectHandPosition({ account, podium }: RootState): number {
  return podium.handUsers.findIndex(({ id }) => id === account.user?.id) + 1;
}
