import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RoomNotification } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';

/** More than the server's list holds, so that a reconnect repeats nothing. */
const MAX_HANDLED_ID_COUNT_PER_ROOM = 100;
const MAX_REMOVED_ID_COUNT = 100;

interface FocusedScreen {
  name: string;
  roomId?: string;
}

interface NotificationsState {
  /** `null` until the operating system has answered. */
  isPermitted: boolean | null;
  hasRequestedPermission: boolean;
  hasRegistrationFailed: boolean;
  /** The ids of the newest notifications received. No notification text is stored. */
  handledIdsByRoom: Record<string, string[]>;
  /** The cursor of the next synchronization. */
  createdSince: string | null;
  /** A message's removal can overtake its notification. */
  removedMessageIds: string[];
  focusedScreen: FocusedScreen | null;
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: (): NotificationsState => ({
    isPermitted: null,
    hasRequestedPermission: false,
    hasRegistrationFailed: false,
    handledIdsByRoom: {},
    createdSince: null,
    removedMessageIds: [],
    focusedScreen: null,
  }),
  reducers: {
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    permissionChecked(state, action: PayloadAction<boolean>) {
      state.isPermitted = action.payload;
    },
    registrationFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasRegistrationFailed = action.payload.hasFailed;
    },
    idHandled(state, { payload: { roomId, id } }: PayloadAction<{ roomId: string; id: string }>) {
      const ids = [...(state.handledIdsByRoom[roomId] ?? []), id];
      state.handledIdsByRoom[roomId] = ids.slice(-MAX_HANDLED_ID_COUNT_PER_ROOM);
    },
    syncCursorAdvanced(state, action: PayloadAction<string>) {
      state.createdSince = action.payload;
    },
    screenFocused(state, action: PayloadAction<FocusedScreen | null>) {
      state.focusedScreen = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(getEventAction('chat.removed'), (state, { payload }) => {
      const ids = [
        ...state.removedMessageIds,
        ...payload.removals.map(({ messageId }) => messageId),
      ];
      state.removedMessageIds = ids.slice(-MAX_REMOVED_ID_COUNT);
    });
  },
});

export const {
  idHandled,
  permissionChecked,
  permissionRequested,
  registrationFinished,
  screenFocused,
  syncCursorAdvanced,
} = notificationsSlice.actions;

export const notificationsListed = createAction<RoomNotification[]>('notifications/listed');
