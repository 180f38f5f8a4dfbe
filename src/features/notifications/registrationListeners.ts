import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import type { RootState, StartListening } from '../../app/redux';
import { foregroundChanged, selectIsForeground } from '../base/connection/connectionSlice';
import { microphonePermissionChecked } from '../base/mediaSession/mediaSessionSlice';
import { userSynchronized } from '../base/session/accountSlice';
import {
  selectIsSignedIn,
  sessionNotFound,
  signedIn,
  signedOut,
} from '../base/session/sessionSlice';
import { selectShouldStayConnected } from './notificationSelectors';
import { checkPermission, requestPermission, synchronizePushToken } from './registrationThunks';

/**
 * Asks once the user has a room to hear from, and never on top of the microphone's dialog. It
 * follows that dialog, because Android's lock-screen talk controls are a notification.
 */
function isPermissionRequestDue(action: UnknownAction, state: RootState): boolean {
  const { focusedScreen, hasRequestedPermission, isPermitted } = state.notifications;
  return (
    isPermitted === false &&
    !hasRequestedPermission &&
    state.preferences.areNotificationsEnabled &&
    selectIsForeground(state) &&
    state.rooms.ids.length > 0 &&
    (microphonePermissionChecked.match(action) ||
      focusedScreen?.name === 'Chat' ||
      focusedScreen?.name === 'Rooms')
  );
}

/** Keeps the phone reachable: the permission, the push token and Android's "Stay connected". */
export function addRegistrationListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(foregroundChanged, signedIn),
    effect: (_action, { dispatch }) => dispatch(checkPermission()),
  });

  startListening({
    predicate: isPermissionRequestDue,
    effect: (_action, { dispatch }) => dispatch(requestPermission()),
  });

  // Each connection loads the user, whose token the server may have cleared.
  startListening({
    matcher: isAnyOf(userSynchronized, api.endpoints.getMe.matchFulfilled),
    effect: (_action, { dispatch }) => dispatch(synchronizePushToken()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSignedIn(state) &&
      state.preferences.areNotificationsEnabled !==
        previousState.preferences.areNotificationsEnabled,
    effect: (_action, { dispatch }) => dispatch(synchronizePushToken()),
  });

  // After an offline sign-out, the server keeps pushing until the session has been revoked.
  startListening({
    matcher: isAnyOf(signedOut, sessionNotFound),
    effect: (_action, { extra: { services } }) => services.push.unregister(),
  });

  // Android refuses to start a foreground service from the background.
  const canStartService = (state: RootState) =>
    selectShouldStayConnected(state) && selectIsForeground(state);
  startListening({
    predicate: (_action, state, previousState) =>
      canStartService(state) && !canStartService(previousState),
    effect: (_action, { extra: { services } }) =>
      services.backgroundActivity.start('messages', 'Connected for new messages'),
  });

  // Also at launch, because Android restarts the service after a revoked permission has killed the app.
  const mustStopService = (state: RootState) =>
    state.session.status === 'signedOut' ||
    (selectIsSignedIn(state) &&
      state.notifications.isPermitted !== null &&
      !selectShouldStayConnected(state));
  startListening({
    predicate: (_action, state, previousState) =>
      mustStopService(state) && !mustStopService(previousState),
    effect: (_action, { extra: { services } }) => services.backgroundActivity.stop('messages'),
  });
}
