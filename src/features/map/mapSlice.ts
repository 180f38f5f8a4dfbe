import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { getErrorCode, type RequestErrorCode } from '../../api/errors';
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
  /** Modes that the server has not confirmed, by room id. They are sent until it does. */
  queuedModes: Record<string, LocationMode>;
  /** The rooms whose mode request is in progress. */
  sendingRoomIds: string[];
  /** Persisted in the server's form, so that a meeting point can be found without a connection. */
  pinsByRoomId: Partial<Record<string, StoredPin[]>>;
}

const NO_PINS: StoredPin[] = [];
/** The user has no map in the room, so the server takes no position either. */
const REFUSAL_CODES: (RequestErrorCode | undefined)[] = ['forbidden', 'room_not_found'];

const { getRoomMap, setLocationMode } = api.endpoints;

export const mapSlice = createSlice({
  name: 'map',
  initialState: (): MapState => ({
    isMapOpen: false,
    hasRequestedPermission: false,
    isRequestingPermission: false,
    queuedModes: {},
    sendingRoomIds: [],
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
        state.queuedModes[roomId] = locationModeUpdate.mode;
        state.sendingRoomIds.push(roomId);
      })
      .addMatcher(
        isAnyOf(setLocationMode.matchFulfilled, setLocationMode.matchRejected),
        (state, { meta, payload }) => {
          const { roomId } = meta.arg.originalArgs;
          state.sendingRoomIds = state.sendingRoomIds.filter(id => id !== roomId);
          if (meta.requestStatus === 'fulfilled' || REFUSAL_CODES.includes(getErrorCode(payload))) {
            delete state.queuedModes[roomId];
          }
        },
      );
  },
  selectors: {
    selectMeetPins: (state, roomId: string) => state.pinsByRoomId[roomId] ?? NO_PINS,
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
export const { selectMeetPins } = mapSlice.selectors;
