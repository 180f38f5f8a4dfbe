import { createEntityAdapter, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { getErrorCode, type RequestErrorCode } from '../../api/errors';
import { api, type Room } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';

interface LoadState {
  isLoaded: boolean;
  loadErrorCode?: RequestErrorCode;
}

const { createRoom, getRoom, updateRoom } = api.endpoints;
const adapter = createEntityAdapter<Room>();
const { selectAll } = adapter.getSelectors();

/** The user's rooms. They live in a persisted slice, not the query cache, so that they open offline. */
export const roomsSlice = createSlice({
  name: 'rooms',
  initialState: adapter.getInitialState<LoadState>({ isLoaded: false }),
  reducers: {
    roomsLoaded(state, action: PayloadAction<Room[]>) {
      adapter.setAll(state, action.payload);
      state.isLoaded = true;
      state.loadErrorCode = undefined;
    },
    roomsLoadFailed(state, action: PayloadAction<RequestErrorCode>) {
      state.loadErrorCode = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('room.state'), (state, { payload }) => {
        const changes = { state: payload.state, listenerCount: payload.listenerCount };
        adapter.updateOne(state, { id: payload.roomId, changes });
      })
      .addCase(getEventAction('room.deleted'), (state, { payload }) => {
        adapter.removeOne(state, payload.roomId);
      })
      .addCase(getEventAction('members.changed'), (state, { payload: { roomId, memberCount } }) => {
        adapter.updateOne(state, { id: roomId, changes: { memberCount } });
      })
      .addCase(
        getEventAction('membership.updated'),
        (state, { payload: { roomId, membership } }) => {
          if (membership.status === 'removed' || membership.status === 'banned') {
            adapter.removeOne(state, roomId);
          }
        },
      )
      .addMatcher(
        isAnyOf(createRoom.matchFulfilled, getRoom.matchFulfilled, updateRoom.matchFulfilled),
        (state, { payload }) => {
          adapter.setOne(state, payload);
        },
      )
      .addMatcher(getRoom.matchRejected, (state, { payload, meta }) => {
        if (getErrorCode(payload) === 'room_not_found') {
          adapter.removeOne(state, meta.arg.originalArgs.roomId);
        }
      });
  },
  selectors: {
    selectRooms: state => selectAll(state),
    selectRoom: (state, roomId: string): Room | undefined => state.entities[roomId],
  },
});

export const { roomsLoaded, roomsLoadFailed } = roomsSlice.actions;
export const { selectRoom, selectRooms } = roomsSlice.selectors;
