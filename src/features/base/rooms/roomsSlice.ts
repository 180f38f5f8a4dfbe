import {
  createAction,
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { getErrorCode } from '../../../api/errors';
import { api, type Room } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import { getExpiryMs, getSharing, sharingExpired } from './locationSharing';

/** Why a room left the list, for a screen that still shows it. */
interface RoomExit {
  roomName: string;
  reason: 'banned' | 'removed' | 'denied' | 'left' | 'deleted' | 'directEnded';
}

interface RoomsState extends EntityState<Room, string> {
  /** Every room that was ever seen as encrypted. The server cannot turn that off again. */
  encryptedIds: string[];
  /** In the order of pinning. */
  pinnedIds: string[];
  exits: Partial<Record<string, RoomExit>>;
  /** The server reports leaving and being removed with the same event. */
  leavingRoomId?: string;
  isLoaded: boolean;
}

const {
  acceptInvite,
  createRoom,
  deleteRoom,
  getRoom,
  joinPublicRoom,
  leaveRoom,
  openDirectRoom,
  transferOwnership,
  updateRoom,
} = api.endpoints;
const adapter = createEntityAdapter<Room>();
const { selectAll } = adapter.getSelectors();

function removeRoom(state: RoomsState, roomId: string, reason: RoomExit['reason']): void {
  const room = state.entities[roomId];
  if (room) {
    const isDenial = reason === 'removed' && room.membership.status === 'waiting';
    // A direct room has no host, so a removal is the user's own leaving or block.
    const isDirectEnd = room.peer && reason !== 'deleted';
    const groupReason = isDenial ? 'denied' : reason;
    state.exits[roomId] = {
      roomName: room.name,
      reason: isDirectEnd ? 'directEnded' : groupReason,
    };
    adapter.removeOne(state, roomId);
  }
}

/** Call after storing a room from the server. */
function enforceEncryption(state: RoomsState, additionalIds: string[] = []): void {
  const reportedIds = state.ids.filter(roomId => state.entities[roomId]?.encrypted);
  for (const roomId of [...state.encryptedIds, ...reportedIds, ...additionalIds]) {
    if (!state.encryptedIds.includes(roomId)) {
      state.encryptedIds.push(roomId);
    }
    adapter.updateOne(state, { id: roomId, changes: { encrypted: true } });
  }
}

/** The user's rooms. They live in a persisted slice, not the query cache, so that they open offline. */
export const roomsSlice = createSlice({
  name: 'rooms',
  initialState: (): RoomsState =>
    adapter.getInitialState({ isLoaded: false, encryptedIds: [], pinnedIds: [], exits: {} }),
  reducers: {
    roomsLoaded(state, action: PayloadAction<Room[]>) {
      adapter.setAll(state, action.payload);
      enforceEncryption(state);
      state.isLoaded = true;
    },
    encryptedRoomsRestored(state, action: PayloadAction<string[]>) {
      enforceEncryption(state, action.payload);
    },
    roomPinToggled(state, { payload: roomId }: PayloadAction<string>) {
      state.pinnedIds = state.pinnedIds.includes(roomId)
        ? state.pinnedIds.filter(id => id !== roomId)
        : [...state.pinnedIds, roomId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('room.state'), (state, { payload }) => {
        const changes = { state: payload.state, listenerCount: payload.listenerCount };
        adapter.updateOne(state, { id: payload.roomId, changes });
      })
      .addCase(getEventAction('stage.changed'), (state, { payload }) => {
        adapter.updateOne(state, { id: payload.roomId, changes: { state: payload.state } });
      })
      .addCase(getEventAction('recording.toggled'), (state, { payload }) => {
        const changes = { recordingStartedAt: payload.recordingStartedAt };
        adapter.updateOne(state, { id: payload.roomId, changes });
      })
      .addCase(getEventAction('room.deleted'), (state, { payload }) => {
        removeRoom(state, payload.roomId, 'deleted');
      })
      .addCase(getEventAction('members.changed'), (state, { payload: { roomId, memberCount } }) => {
        adapter.updateOne(state, { id: roomId, changes: { memberCount } });
      })
      .addCase(
        getEventAction('membership.updated'),
        (state, { payload: { roomId, membership } }) => {
          if (membership.status === 'removed' || membership.status === 'banned') {
            removeRoom(state, roomId, roomId === state.leavingRoomId ? 'left' : membership.status);
          }
        },
      )
      .addCase(sharingExpired, (state, { payload: nowMs }) => {
        for (const { membership } of Object.values(state.entities)) {
          if (getExpiryMs(getSharing(membership)) <= nowMs) {
            membership.locationMode = 'off';
          }
        }
      })
      .addMatcher(leaveRoom.matchPending, (state, { meta }) => {
        state.leavingRoomId = meta.arg.originalArgs.roomId;
      })
      .addMatcher(isAnyOf(leaveRoom.matchFulfilled, leaveRoom.matchRejected), state => {
        state.leavingRoomId = undefined;
      })
      .addMatcher(leaveRoom.matchFulfilled, (state, { meta }) => {
        removeRoom(state, meta.arg.originalArgs.roomId, 'left');
      })
      .addMatcher(deleteRoom.matchFulfilled, (state, { meta }) => {
        removeRoom(state, meta.arg.originalArgs.roomId, 'deleted');
      })
      .addMatcher(
        isAnyOf(acceptInvite.matchFulfilled, joinPublicRoom.matchFulfilled),
        (state, { payload }) => {
          delete state.exits[payload.roomId];
        },
      )
      .addMatcher(
        isAnyOf(
          createRoom.matchFulfilled,
          getRoom.matchFulfilled,
          openDirectRoom.matchFulfilled,
          updateRoom.matchFulfilled,
          transferOwnership.matchFulfilled,
        ),
        (state, { payload }) => {
          adapter.setOne(state, payload);
          enforceEncryption(state);
        },
      )
      .addMatcher(createRoom.matchFulfilled, (state, { payload, meta }) => {
        enforceEncryption(state, meta.arg.originalArgs.newRoom.encrypted ? [payload.id] : []);
      })
      .addMatcher(
        api.endpoints.setLocationMode.matchFulfilled,
        (state, { payload: membership }) => {
          adapter.updateOne(state, { id: membership.roomId, changes: { membership } });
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
    selectIsRoomEncrypted: (state, roomId: string) => state.encryptedIds.includes(roomId),
    selectIsRoomPinned: (state, roomId: string) => state.pinnedIds.includes(roomId),
    selectRoomExit: (state, roomId: string) => state.exits[roomId],
  },
});

export const { encryptedRoomsRestored, roomPinToggled, roomsLoaded } = roomsSlice.actions;
export const {
  selectIsRoomEncrypted,
  selectIsRoomPinned,
  selectRoom,
  selectRoomExit,
  selectRooms,
} = roomsSlice.selectors;

/** The user is no longer in these rooms, so every slice drops its data for them. */
export const roomsRemoved = createAction<string[]>('rooms/roomsRemoved');

export const selectActiveRoomIds = createSelector([selectRooms], rooms =>
  rooms.filter(room => room.membership.status === 'active').map(room => room.id),
);
