import { createSelector } from '@reduxjs/toolkit';

import type { Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectBlockedUserIds } from '../base/blocks/blocksSlice';
import { selectIsForeground, selectIsOffline } from '../base/connection/connectionSlice';
import { selectNeedsApproval } from '../base/encryption/encryptionSelectors';
import { selectAudibleRoomId } from '../base/mediaSession/mediaSessionSlice';
import { getSharing, NO_SHARING } from '../base/rooms/locationSharing';
import { selectRoom, selectRooms } from '../base/rooms/roomsSlice';
import { selectMeetPins, selectSite } from './mapSlice';

/** The room's pins, except those of blocked users. */
export const selectVisibleMeetPins = createSelector(
  [selectMeetPins, selectBlockedUserIds],
  (pins, blockedUserIds) => pins.filter(pin => !blockedUserIds.has(pin.creatorId)),
);

/** The plan and the points, in the server's form. */
export const selectSiteItems = createSelector([selectSite], ({ plan, points }) =>
  plan ? [plan, ...points] : points,
);

const selectQueuedModes = (state: RootState) => state.map.queuedModes;

/** The user's newest choice, whether or not the server has confirmed it. */
export const selectSharing = createSelector(
  [selectRoom, (state: RootState, roomId: string) => selectQueuedModes(state)[roomId]],
  (room, queuedSharing) => queuedSharing ?? (room ? getSharing(room.membership) : NO_SHARING),
);

/** The rooms that see the user or are about to. One stays until the server has confirmed `off`. */
export const selectViewingRooms = createSelector(
  [selectRooms, selectQueuedModes],
  (rooms, queuedModes) =>
    rooms.filter(
      ({ id, membership, permissions }) =>
        permissions.includes('useMap') &&
        (membership.locationMode !== 'off' || (queuedModes[id] ?? NO_SHARING).mode !== 'off'),
    ),
);

const selectEnabledRooms = createSelector([selectRooms, selectQueuedModes], (rooms, queuedModes) =>
  rooms.filter(
    room =>
      room.membership.locationMode !== 'off' &&
      queuedModes[room.id]?.mode !== 'off' &&
      room.permissions.includes('useMap'),
  ),
);

/** The rooms that get no position until the user accepts a verified member's new key. */
export function selectRoomsAwaitingApproval(state: RootState): Room[] {
  return selectEnabledRooms(state).filter(room => selectNeedsApproval(state, room.id));
}

/** Returns why the room does not see what the user has chosen. */
export function selectSharingWarning(state: RootState, roomId: string) {
  const { queuedModes, failedRoomIds, failure } = state.map;
  const isOff = selectSharing(state, roomId).mode === 'off';
  if (queuedModes[roomId] && (selectIsOffline(state) || failedRoomIds.includes(roomId))) {
    return isOff ? 'stopQueued' : 'changeQueued';
  }
  if (isOff) {
    return undefined;
  }
  if (selectNeedsApproval(state, roomId)) {
    return 'needsApproval';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  return failure;
}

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
  return isShownOnMap || state.map.watchRetainCount > 0 || selectSharingRooms(state).length > 0;
}
