import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getEventAction } from '../../../api/serverEvents';
import type { PhoneTime } from './serverTime';

interface ConnectionState {
  /** `connecting` lasts until the first attempt has succeeded or failed. */
  status: 'connecting' | 'online' | 'offline';
  /** Server time minus `Date.now()`. Read the server's time with `getServerTimeMs`. */
  clockOffsetMs: number;
  /** Server time minus `performance.now()`. null while offline, when nothing can correct it. */
  monotonicOffsetMs: number | null;
  isForeground: boolean;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: (): ConnectionState => ({
    status: 'connecting',
    clockOffsetMs: 0,
    monotonicOffsetMs: null,
    isForeground: true,
  }),
  reducers: {
    connectionLost(state) {
      state.status = 'offline';
      state.monotonicOffsetMs = null;
    },
    clockSynchronized(state, { payload }: PayloadAction<PhoneTime & { serverTimeMs: number }>) {
      state.clockOffsetMs = payload.serverTimeMs - payload.wallMs;
      state.monotonicOffsetMs = payload.serverTimeMs - payload.monotonicMs;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(getEventAction('connection.ready'), state => {
      state.status = 'online';
    });
  },
  selectors: {
    selectIsOnline: state => state.status === 'online',
    selectIsOffline: state => state.status === 'offline',
    selectIsForeground: state => state.isForeground,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const { clockSynchronized, connectionLost, foregroundChanged } = connectionSlice.actions;
export const { selectClockOffsetMs, selectIsForeground, selectIsOffline, selectIsOnline } =
  connectionSlice.selectors;
