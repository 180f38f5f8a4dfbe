import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { type ListenerApi, listenToEvent } from '../../app/listenToEvent';
import { appStarted, matchChange, type StartListening } from '../../app/redux';
import { routeRequested } from '../../navigation/navigationSlice';
import { JOIN_ACTION_ID, type NotificationPress } from '../../platform/push';
import { userBlocked } from '../base/blocks/blocksSlice';
import {
  clockSynchronized,
  foregroundChanged,
  selectIsForeground,
} from '../base/connection/connectionSlice';
import { selectRoom } from '../base/rooms/roomsSlice';
import { selectIsSignedIn, sessionNotFound, signedOut } from '../base/session/sessionSlice';
import { acceptInviteToRoom } from '../invites/inviteThunks';
import { getNotificationRoute } from './lib/notificationRoutes';
import { selectIsTargetVisible, selectRemainingMs } from './notificationSelectors';
import { screenFocused } from './notificationsSlice';
import {
  isSystemDeliveryActive,
  joinPressed,
  notificationPressed,
  notificationShown,
  showNotification,
  synchronizeNotifications,
  withdrawNotifications,
} from './notificationThunks';
import { addRegistrationListeners } from './registrationListeners';

const DISPLAY_LOCK_TIMEOUT_MS = 3000;

/** Android drops an app's new notifications once it has a few dozen. */
const MAX_SHOWN_COUNT = 20;

/** The tap that launched the app can precede the stored session. Returns whether there is one. */
async function waitForSession({ condition, getState }: ListenerApi): Promise<boolean> {
  if (getState().session.status === 'restoring') {
    await condition((_action, state) => state.session.status !== 'restoring');
  }
  return selectIsSignedIn(getState());
}

function addDisplayListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: { services } }) {
      const openTarget = ({ notification, actionId }: NotificationPress) => {
        if (actionId === JOIN_ACTION_ID) {
          dispatch(joinPressed(notification));
        }
        dispatch(routeRequested(getNotificationRoute(notification)));
        dispatch(notificationPressed(notification));
      };
      services.notificationDisplay.onPress(openTarget);
      services.push.onPress(openTarget);
      services.push.onMessage(notification => {
        dispatch(showNotification(notification)).catch(services.crashReporter.reportError);
      });
    },
  });

  startListening({
    actionCreator: notificationPressed,
    async effect({ payload: { kind, roomId } }, listenerApi) {
      if (kind === 'invite' && (await waitForSession(listenerApi))) {
        await listenerApi.dispatch(acceptInviteToRoom(roomId));
      }
    },
  });

  // An Android phone that a packet has woken would sleep again before the notification is shown.
  for (const eventType of ['notification.created', 'connection.ready'] as const) {
    listenToEvent(startListening, eventType, (_event, { extra }) =>
      extra.services.wakeLock.acquireLock('notification', DISPLAY_LOCK_TIMEOUT_MS),
    );
  }

  listenToEvent(startListening, 'notification.created', async ({ notification }, listenerApi) => {
    const state = listenerApi.getState();
    if (
      selectIsForeground(state) ||
      !isSystemDeliveryActive(state, listenerApi.extra.services.push)
    ) {
      await listenerApi.dispatch(showNotification(notification));
    }
  });
}

function addWithdrawalListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(screenFocused, foregroundChanged),
    effect(_action, listenerApi) {
      const state = listenerApi.getState();
      return listenerApi.dispatch(
        withdrawNotifications(shown => selectIsTargetVisible(state, shown)),
      );
    },
  });

  listenToEvent(startListening, 'chat.removed', ({ removals }, { dispatch }) => {
    const messageIds = new Set(removals.map(removal => removal.messageId));
    return dispatch(withdrawNotifications(({ subjectId }) => messageIds.has(subjectId)));
  });

  listenToEvent(startListening, 'pin.removed', ({ pinId }, { dispatch }) =>
    dispatch(withdrawNotifications(({ subjectId }) => subjectId === pinId)),
  );

  listenToEvent(startListening, 'chat.invalidated', (_event, { dispatch }) =>
    dispatch(synchronizeNotifications()),
  );

  // Withdraws the notifications that the blocked user has already caused.
  startListening({
    actionCreator: userBlocked,
    effect: (_action, { dispatch }) => dispatch(synchronizeNotifications()),
  });

  startListening({
    predicate: matchChange(state => state.rooms.ids),
    effect(_action, listenerApi) {
      const state = listenerApi.getState();
      return listenerApi.dispatch(
        withdrawNotifications(({ kind, roomId }) => {
          const hasJoined = selectRoom(state, roomId) !== undefined;
          return kind === 'invite' ? hasJoined : state.rooms.isLoaded && !hasJoined;
        }),
      );
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionNotFound),
    effect: (_action, { dispatch }) => dispatch(withdrawNotifications(() => true)),
  });

  // Withdraws the oldest notifications beyond the limit now, and each of the others at its expiry.
  startListening({
    matcher: isAnyOf(notificationShown, clockSynchronized, foregroundChanged),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const display = listenerApi.extra.services.notificationDisplay;
      const shown = await listenerApi.pause(display.listShown());

      shown.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
      await Promise.all(shown.splice(MAX_SHOWN_COUNT).map(({ id }) => display.withdraw(id)));

      shown.sort((a, b) => Date.parse(a.expiresAt) - Date.parse(b.expiresAt));
      for (const notification of shown) {
        const remainingMs = selectRemainingMs(listenerApi.getState(), notification);
        await listenerApi.delay(Math.max(0, remainingMs));
        await display.withdraw(notification.id);
      }
    },
  });
}

export function addNotificationListeners(startListening: StartListening): void {
  addRegistrationListeners(startListening);
  addDisplayListeners(startListening);
  addWithdrawalListeners(startListening);

  // The list of levels has one item per room, whose default depends on the user's role.
  const membershipUpdated = getEventAction('membership.updated');
  startListening({
    predicate: (action, state, previousState) =>
      membershipUpdated.match(action) || state.rooms.ids.length > previousState.rooms.ids.length,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['NotificationLevels']));
    },
  });
}
