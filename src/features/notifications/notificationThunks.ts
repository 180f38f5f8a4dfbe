import { createAction } from '@reduxjs/toolkit';

import { api, type NotificationKind, type RoomNotification } from '../../api/generated';
import { FETCH_ONCE } from '../../api/queryOptions';
import type { AppThunk, RootState } from '../../app/redux';
import type { Push } from '../../platform/push';
import { selectIsSignedIn } from '../base/session/sessionSlice';
import {
  selectAreNotificationsOn,
  selectIsHandled,
  selectIsTargetVisible,
  selectRemainingMs,
} from './notificationSelectors';
import { idHandled, notificationsListed } from './notificationsSlice';

/** Shown on the Engage tab too, where nothing else draws attention to them. */
const EVENT_KINDS: NotificationKind[] = ['event_reminder', 'event_rescheduled', 'event_cancelled'];

export const notificationPressed = createAction<RoomNotification>(
  'notifications/notificationPressed',
);
export const joinPressed = createAction<RoomNotification>('notifications/joinPressed');
export const notificationShown = createAction('notifications/notificationShown');

/** Whether the operating system shows what arrives while the app is not in the foreground. */
export function isSystemDeliveryActive(state: RootState, push: Push): boolean {
  return push.hasSystemDelivery && Boolean(state.account.user?.pushToken);
}

/** The socket, a push and a reconnect can each bring the same notification. It is shown once. */
export function showNotification(notification: RoomNotification): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (!selectIsSignedIn(state) || selectIsHandled(state, notification)) {
      return;
    }
    dispatch(idHandled({ roomId: notification.roomId, id: notification.id }));

    const remainingMs = selectRemainingMs(state, notification);
    const isRedundant =
      !EVENT_KINDS.includes(notification.kind) && selectIsTargetVisible(state, notification);
    if (selectAreNotificationsOn(state) && remainingMs > 0 && !isRedundant) {
      await services.notificationDisplay.show(notification, remainingMs);
      dispatch(notificationShown());
    }
  };
}

export function withdrawNotifications(
  predicate: (notification: RoomNotification) => boolean,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { notificationDisplay } }) => {
    const matches = (await notificationDisplay.listShown()).filter(predicate);
    await Promise.all(matches.map(({ id }) => notificationDisplay.withdraw(id)));
  };
}

/**
 * Withdraws the `shownIds` that the server no longer lists, and shows what was missed. Read
 * `shownIds` before the request, because its response cannot contain a later notification.
 */
export function applyNotifications(
  notifications: RoomNotification[],
  shownIds: string[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(notificationsListed(notifications));
    const obsoleteIds = new Set(shownIds);
    notifications.forEach(({ id }) => obsoleteIds.delete(id));
    await dispatch(withdrawNotifications(({ id }) => obsoleteIds.has(id)));

    if (!isSystemDeliveryActive(getState(), services.push)) {
      for (const notification of notifications) {
        await dispatch(showNotification(notification));
      }
    }
  };
}

export function synchronizeNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const shownIds = (await services.notificationDisplay.listShown()).map(({ id }) => id);
    const { data, isSuccess } = await dispatch(
      api.endpoints.listNotifications.initiate(undefined, FETCH_ONCE),
    );
    if (isSuccess) {
      await dispatch(applyNotifications(data.items, shownIds));
    }
  };
}
