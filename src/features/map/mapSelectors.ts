import { createSelector } from '@reduxjs/toolkit';

import type { Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectIsForeground } from '../connection/connectionSlice';
import { selectAudibleRoomId } from '../live/liveSlice';
import { selectRooms } from '../rooms/roomsSlice';

const selectQueuedModes = (state: RootState) => state.map.queuedModes;

const selectEnabledRooms = createSelector([selectRooms, selectQueuedModes], (rooms, queuedModes) =>
  rooms.filter(
    room =>
      room.membership.locationMode !== 'off' &&
      queuedModes[room.id] !== 'off' &&
      room.permissions.includes('useMap'),
  ),
);

/** The room that keeps receiving the position while the app is in the background. */
export function selectBackgroundSharingRoom(state: RootState): Room | undefined {
  return selectEnabledRooms(state).find(room => room.id === selectAudibleRoomId(state));
}

export function selectSharingRooms(state: RootState): Room[] {
  return selectEnabledRooms(state).filter(
    room => selectIsForeground(state) || room === selectBackgroundSharingRoom(state),
  );
}

export function selectShouldWatchPosition(state: RootState): boolean {
  const { isMapOpen, hasRequestedPermission, isRequestingPermission, failure } = state.map;
  if (isRequestingPermission || failure === 'denied') {
    return false;
  }
  const isShownOnMap = isMapOpen && hasRequestedPermission && selectIsForeground(state);
  return isShownOnMap || selectSharingRooms(state).length > 0;
}
