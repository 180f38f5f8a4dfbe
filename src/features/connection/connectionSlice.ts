import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getEventAction } from '../../api/serverEvents';

interface ConnectionState {
  /** `connecting` lasts until the first attempt has succeeded or failed. */
  status: 'connecting' | 'online' | 'offline';
  /** Server time minus phone time. Add it to `Date.now()` before comparing with a server timestamp. */
  clockOffsetMs: number;
  isForeground: boolean;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: (): ConnectionState => ({
    status: 'connecting',
    clockOffsetMs: 0,
    isForeground: true,
  }),
  reducers: {
    connectionLost(state) {
      state.status = 'offline';
    },
    clockSynchronized(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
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
