import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type LocationMode } from '../../api/generated';
import type { DevicePosition, PositionFailure } from '../../platform/geolocation';
import { foregroundChanged } from '../connection/connectionSlice';

interface MapState {
  isMapOpen: boolean;
  /** Opening the map shows the user's position only after the user has once asked for it. */
  hasRequestedPermission: boolean;
  isRequestingPermission: boolean;
  /** The phone's exact position. It is never persisted. */
  position?: DevicePosition;
  failure?: PositionFailure;
  /** Modes that the server has not confirmed yet, by room id. */
  pendingModes: Partial<Record<string, LocationMode>>;
}

const { setLocationMode } = api.endpoints;

export const mapSlice = createSlice({
  name: 'map',
  initialState: (): MapState => ({
    isMapOpen: false,
    hasRequestedPermission: false,
    isRequestingPermission: false,
    pendingModes: {},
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
      .addMatcher(setLocationMode.matchPending, (state, { meta }) => {
        const { roomId, locationModeUpdate } = meta.arg.originalArgs;
        state.pendingModes[roomId] = locationModeUpdate.mode;
      })
      .addMatcher(
        isAnyOf(setLocationMode.matchFulfilled, setLocationMode.matchRejected),
        (state, { meta }) => {
          delete state.pendingModes[meta.arg.originalArgs.roomId];
        },
      );
  },
});

export const {
  mapVisibilityChanged,
  permissionRequestEnded,
  permissionRequestStarted,
  positionFailed,
  positionMeasured,
  watchStopped,
} = mapSlice.actions;
