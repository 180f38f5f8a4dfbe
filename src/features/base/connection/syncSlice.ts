import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '../../../api/errors';
import { getEventAction } from '../../../api/serverEvents';
import type { RootState } from '../../../app/redux';
import { selectIsOnline } from './connectionSlice';

interface SyncState {
  /** Only this request's response is applied. */
  requestId?: string;
  /** Whether the phone has what it missed before the last `connection.ready`. */
  isSynchronized: boolean;
  errorCode?: RequestErrorCode;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: (): SyncState => ({ isSynchronized: false }),
  reducers: {
    synchronizationStarted(state, { payload: requestId }: PayloadAction<string>) {
      state.requestId = requestId;
      state.isSynchronized = false;
    },
    synchronizationFinished: () => ({ isSynchronized: true }),
    synchronizationFailed(state, action: PayloadAction<RequestErrorCode>) {
      state.errorCode = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(getEventAction('connection.ready'), () => ({ isSynchronized: false }));
  },
  selectors: {
    selectIsSynchronized: state => state.isSynchronized,
    selectSyncErrorCode: state => state.errorCode,
  },
});

export const { synchronizationFailed, synchronizationFinished, synchronizationStarted } =
  syncSlice.actions;
export const { selectIsSynchronized, selectSyncErrorCode } = syncSlice.selectors;

export function selectIsSyncDue(state: RootState): boolean {
  return selectIsOnline(state) && !selectIsSynchronized(state);
}
