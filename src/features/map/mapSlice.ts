import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { getErrorCode } from '../../api/errors';
import { api, type LocationMode, type RoomMap } from '../../api/generated';
import type { DevicePosition, PositionFailure } from '../../platform/geolocation';
import { roomsForgotten } from '../chat/chatActions';
import { foregroundChanged } from '../connection/connectionSlice';

type StoredPin = RoomMap['pins'][number];

interface MapState {
  isMapOpen: boolean;
  /** Opening the map shows the user's position only after the user has once asked for it. */
  hasRequestedPermission: boolean;
  isRequestingPermission: boolean;
  /** The phone's exact position. It is never persisted. */
  position?: DevicePosition;
  failure?: PositionFailure;
  /** Modes whose request is in progress, by room id. */
  pendingModes: Partial<Record<string, LocationMode>>;
  /** Modes that were chosen without a connection, by room id. */
  queuedModes: Record<string, LocationMode>;
  /** Persisted in the server's form, so that a meeting point can be found without a connection. */
  pinsByRoomId: Partial<Record<string, StoredPin[]>>;
}

const NO_PINS: StoredPin[] = [];

const { getRoomMap, setLocationMode } = api.endpoints;

export const mapSlice = createSlice({
  name: 'map',
  initialState: (): MapState => ({
    isMapOpen: false,
    hasRequestedPermission: false,
    isRequestingPermission: false,
    pendingModes: {},
    queuedModes: {},
    pinsByRoomId: {},
  }),
  reducers: {
    mapVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isMapOpen = action.payload;
    },
    permissionRequestStarted(state) {
      state.hasRequestedPermission = true;
      state.isRequestingPermission = true;
    },
    permissionRequestEnded(state) {
      state.isRequestingPermission = false;
      state.failure = undefined;
    },
    pinCreated(state, { payload: pin }: PayloadAction<StoredPin>) {
      const pins = state.pinsByRoomId[pin.roomId] ?? [];
      const otherPins = pins.filter(({ creatorId }) => creatorId !== pin.creatorId);
      state.pinsByRoomId[pin.roomId] = [pin, ...otherPins];
    },
    pinRemoved(state, { payload }: PayloadAction<{ roomId: string; pinId: string }>) {
      const { roomId, pinId } = payload;
      state.pinsByRoomId[roomId] = state.pinsByRoomId[roomId]?.filter(({ id }) => id !== pinId);
    },
    positionMeasured(state, action: PayloadAction<DevicePosition>) {
      state.position = action.payload;
      state.failure = undefined;
    },
    positionFailed(state, action: PayloadAction<PositionFailure>) {
      state.failure = action.payload;
    },
    watchStopped(state) {
      state.position = undefined;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        // The user may have come back from the phone's settings.
        if (isForeground) {
          state.failure = undefined;
        }
      })
      .addCase(roomsForgotten, (state, { payload: roomIds }) => {
        roomIds.forEach(roomId => delete state.pinsByRoomId[roomId]);
      })
      .addMatcher(getRoomMap.matchFulfilled, (state, { meta, payload }) => {
        state.pinsByRoomId[meta.arg.originalArgs.roomId] = payload.pins;
      })
      .addMatcher(setLocationMode.matchPending, (state, { meta }) => {
        const { roomId, locationModeUpdate } = meta.arg.originalArgs;
        state.pendingModes[roomId] = locationModeUpdate.mode;
      })
      .addMatcher(
        isAnyOf(setLocationMode.matchFulfilled, setLocationMode.matchRejected),
        (state, { meta, payload }) => {
          const { roomId, locationModeUpdate } = meta.arg.originalArgs;
          delete state.pendingModes[roomId];
          if (getErrorCode(payload) === 'no_connection') {
            state.queuedModes[roomId] = locationModeUpdate.mode;
          } else {
            delete state.queuedModes[roomId];
          }
        },
      );
  },
  selectors: {
    selectMeetPins: (state, roomId: string) => state.pinsByRoomId[roomId] ?? NO_PINS,
    selectUnconfirmedMode: (state, roomId: string) =>
      state.pendingModes[roomId] ?? state.queuedModes[roomId],
  },
});

export const {
  mapVisibilityChanged,
  permissionRequestEnded,
  permissionRequestStarted,
  pinCreated,
  pinRemoved,
  positionFailed,
  positionMeasured,
  watchStopped,
} = mapSlice.actions;
export const { selectMeetPins, selectUnconfirmedMode } = mapSlice.selectors;
