import type { RoomNotification } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectIsForeground } from '../base/connection/connectionSlice';
import { getServerTimeMs } from '../base/connection/serverTime';
import { selectIsSignedIn } from '../base/session/sessionSlice';
import { getScreenName } from './lib/notificationRoutes';

/** Whether the user has notifications on, both in the app and in the phone's settings. */
export function selectAreNotificationsOn(state: RootState): boolean {
  return (
    selectIsSignedIn(state) &&
    state.preferences.areNotificationsEnabled &&
    state.notifications.isPermitted === true
  );
}

export function selectShouldStayConnected(state: RootState): boolean {
  return selectAreNotificationsOn(state) && state.preferences.isStayConnectedEnabled;
}

export function selectIsHandled(state: RootState, notification: RoomNotification): boolean {
  const { handledIdsByRoom, removedMessageIds } = state.notifications;
  const handledIds = handledIdsByRoom[notification.roomId] ?? [];
  return handledIds.includes(notification.id) || removedMessageIds.includes(notification.subjectId);
}

/** Whether the user is looking at the screen that `notification` would open. */
export function selectIsTargetVisible(state: RootState, notification: RoomNotification): boolean {
  const { focusedScreen } = state.notifications;
  if (!selectIsForeground(state)) {
    return false;
  }
  switch (notification.kind) {
    case 'alert':
    case 'emergency':
      // Its card or banner lies above every screen.
      return true;
    case 'invite':
      return focusedScreen?.name === 'Rooms';
    default:
      return (
        focusedScreen?.roomId === notification.roomId &&
        focusedScreen.name === getScreenName(notification)
      );
  }
}

export function selectRemainingMs(state: RootState, notification: RoomNotification): number {
  return Date.parse(notification.expiresAt) - getServerTimeMs(state);
}
