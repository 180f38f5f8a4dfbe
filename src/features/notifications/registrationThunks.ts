import { api } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { permissionChecked, permissionRequested, registrationFinished } from './notificationsSlice';

export function checkPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionChecked(await services.notificationDisplay.hasPermission()));
  };
}

export function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionRequested());
    dispatch(permissionChecked(await services.notificationDisplay.requestPermission()));
  };
}

/** Saves this phone's token as the user's `pushToken`, or clears it while notifications are off. */
export function synchronizePushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isEnabled = () => getState().preferences.areNotificationsEnabled;
    let deviceToken: string | null;
    try {
      deviceToken = isEnabled() ? await services.push.register() : null;
    } catch {
      // Expected without a route to APNs. The settings screen shows it; each connection retries.
      dispatch(registrationFinished({ hasFailed: true }));
      return;
    }
    dispatch(registrationFinished({ hasFailed: false }));

    // The user can turn notifications off during the registration.
    const pushToken = isEnabled() ? deviceToken : null;
    const { user } = getState().account;
    if (user && user.pushToken !== pushToken) {
      const { error } = await dispatch(
        api.endpoints.updateMe.initiate({ userUpdate: { pushToken } }),
      );
      dispatch(registrationFinished({ hasFailed: error !== undefined }));
    }
  };
}
