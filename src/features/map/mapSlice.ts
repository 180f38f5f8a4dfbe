import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getErrorCode, type RequestErrorCode } from '../../api/errors';
import { api, type RoomMap, type Site } from '../../api/generated';
import type { DevicePosition, PositionFailure } from '../../platform/geolocation';
import { foregroundChanged } from '../base/connection/connectionSlice';
import {
  getExpiryMs,
  NO_SHARING,
  type Sharing,
  sharingExpired,
} from '../base/rooms/locationSharing';
import { roomsRemoved } from '../base/rooms/roomsSlice';
import type { Camera } from './lib/camera';

type StoredMeetPin = RoomMap['pins'][number];

interface MapState {
  isMapOpen: boolean;
  /** Opening the map shows the user's position only after the user has once asked for it. */
  hasRequestedPermission: boolean;
  isRequestingPermission: boolean;
  /** The number of tasks outside the map that are waiting for a position. */
  watchRetainCount: number;
  /** The phone's exact position. It is never persisted. */
  position?: DevicePosition;
  /** While this is set, `position` is the last known one. */
  failure?: PositionFailure;
  /** Modes that the server has not confirmed, by room id. They are sent until it does. */
  queuedModes: Record<string, Sharing>;
  /** The rooms whose last mode request failed and will be repeated. */
  failedRoomIds: string[];
  /** Persisted in the server's form, so that a meeting point can be found without a connection. */
  pinsByRoomId: Partial<Record<string, StoredMeetPin[]>>;
  /** Persisted like the pins. */
  sitesByRoomId: Partial<Record<string, Site>>;
  /** Where a map that has nothing to show starts. */
  lastView?: Camera;
}

const NO_MEET_PINS: StoredMeetPin[] = [];
const NO_SITE: Site = { plan: null, points: [] };
/** The user has no map in the room, so the server takes no position either. */
const DENIAL_CODES: (RequestErrorCode | undefined)[] = ['forbidden', 'room_not_found'];

const { getRoomMap, setLocationMode } = api.endpoints;

export const mapSlice = createSlice({
  name: 'map',
  initialState: (): MapState => ({
    isMapOpen: false,
    hasRequestedPermission: false,
    isRequestingPermission: false,
    watchRetainCount: 0,
    queuedModes: {},
    failedRoomIds: [],
    pinsByRoomId: {},
    sitesByRoomId: {},
  }),
  reducers: {
    mapVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isMapOpen = action.payload;
    },
    modeQueued(state, { payload }: PayloadAction<{ roomId: string; sharing: Sharing }>) {
      state.queuedModes[payload.roomId] = payload.sharing;
    },
    permissionRequestStarted(state) {
      state.hasRequestedPermission = true;
      state.isRequestingPermission = true;
    },
    permissionRequestEnded(state) {
      state.isRequestingPermission = false;
      state.failure = undefined;
    },
    meetPinCreated(state, { payload: pin }: PayloadAction<StoredMeetPin>) {
      const pins = state.pinsByRoomId[pin.roomId] ?? [];
      const otherPins = pins.filter(({ creatorId }) => creatorId !== pin.creatorId);
      state.pinsByRoomId[pin.roomId] = [pin, ...otherPins];
    },
    meetPinRemoved(state, { payload }: PayloadAction<{ roomId: string; pinId: string }>) {
      const { roomId, pinId } = payload;
      state.pinsByRoomId[roomId] = state.pinsByRoomId[roomId]?.filter(({ id }) => id !== pinId);
    },
    siteChanged(state, { payload }: PayloadAction<{ roomId: string; site: Site }>) {
      state.sitesByRoomId[payload.roomId] = payload.site;
    },
    viewSettled(state, action: PayloadAction<Camera>) {
      state.lastView = action.payload;
    },
    positionMeasured(state, action: PayloadAction<DevicePosition>) {
      state.position = action.payload;
      state.failure = undefined;
    },
    positionFailed(state, action: PayloadAction<PositionFailure>) {
      state.failure = action.payload;
    },
    watchRetained(state) {
      state.watchRetainCount += 1;
    },
    watchReleased(state) {
      // A sign-out can have reset the count.
      state.watchRetainCount = Math.max(0, state.watchRetainCount - 1);
    },
    watchStopped(state) {
      state.position = undefined;
      if (state.failure === 'unavailable') {
        state.failure = undefined;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        // The user may have come back from the phone's settings.
        if (isForeground && !state.position) {
          state.failure = undefined;
        }
      })
      .addCase(sharingExpired, (state, { payload: nowMs }) => {
        for (const [roomId, sharing] of Object.entries(state.queuedModes)) {
          if (getExpiryMs(sharing) <= nowMs) {
            state.queuedModes[roomId] = NO_SHARING;
          }
        }
      })
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        for (const roomId of roomIds) {
          delete state.pinsByRoomId[roomId];
          delete state.sitesByRoomId[roomId];
        }
      })
      .addMatcher(getRoomMap.matchFulfilled, (state, { meta, payload }) => {
        const { roomId } = meta.arg.originalArgs;
        state.pinsByRoomId[roomId] = payload.pins;
        state.sitesByRoomId[roomId] = payload.site;
      })
      .addMatcher(
        isAnyOf(setLocationMode.matchFulfilled, setLocationMode.matchRejected),
        (state, { meta, payload }) => {
          const { roomId, locationModeUpdate } = meta.arg.originalArgs;
          const isSettled =
            meta.requestStatus === 'fulfilled' || DENIAL_CODES.includes(getErrorCode(payload));
          state.failedRoomIds = state.failedRoomIds
            .filter(id => id !== roomId)
            .concat(isSettled ? [] : roomId);
          // A choice that the user made during the request stays queued.
          if (isSettled && shallowEqual(state.queuedModes[roomId], locationModeUpdate)) {
            delete state.queuedModes[roomId];
          }
        },
      );
  },
  selectors: {
    selectMeetPins: (state, roomId: string) => state.pinsByRoomId[roomId] ?? NO_MEET_PINS,
    selectSite: (state, roomId: string) => state.sitesByRoomId[roomId] ?? NO_SITE,
  },
});

export const {
  mapVisibilityChanged,
  modeQueued,
  permissionRequestEnded,
  permissionRequestStarted,
  meetPinCreated,
  meetPinRemoved,
  positionFailed,
  positionMeasured,
  siteChanged,
  viewSettled,
  watchReleased,
  watchRetained,
  watchStopped,
} = mapSlice.actions;
export const { selectMeetPins, selectSite } = mapSlice.selectors;
