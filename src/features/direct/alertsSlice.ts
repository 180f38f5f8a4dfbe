import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RoomNotification } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import type { RootState } from '../../app/redux';
import { isAwaitingPeer } from '../base/rooms/isAwaitingPeer';
import { selectRoom } from '../base/rooms/roomsSlice';
import { notificationsListed } from '../notifications/notificationsSlice';

interface AlertsState {
  /** The newest unseen alert of each direct room. */
  byRoomId: Record<string, RoomNotification>;
  /** The server lists these again if it missed the report that they were seen. */
  seenIds: string[];
}

function addAlerts(state: AlertsState, notifications: RoomNotification[]): void {
  for (const notification of notifications) {
    if (notification.kind === 'alert' && !state.seenIds.includes(notification.id)) {
      state.byRoomId[notification.roomId] = notification;
    }
  }
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: (): AlertsState => ({ byRoomId: {}, seenIds: [] }),
  reducers: {
    alertSeen(state, { payload: { id, roomId } }: PayloadAction<RoomNotification>) {
      state.seenIds.push(id);
      if (state.byRoomId[roomId]?.id === id) {
        delete state.byRoomId[roomId];
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('notification.created'), (state, { payload }) =>
        addAlerts(state, [payload.notification]),
      )
      .addCase(
        getEventAction('membership.updated'),
        (state, { payload: { roomId, membership } }) => {
          if (membership.status !== 'active') {
            delete state.byRoomId[roomId];
          }
        },
      )
      .addCase(notificationsListed, (state, { payload }) => addAlerts(state, payload));
  },
});

export const { alertSeen } = alertsSlice.actions;

/** Returns the oldest unseen alert whose sender is still in the direct room. */
export function selectIncomingAlert(state: RootState): RoomNotification | undefined {
  return Object.values(state.alerts.byRoomId).find(({ roomId }) => {
    const room = selectRoom(state, roomId);
    return room && !isAwaitingPeer(room);
  });
}
