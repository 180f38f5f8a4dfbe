import { api } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { sessionNotFound, signedIn, signedOut, type SignOutReason } from './sessionSlice';

const TOKEN_KEY = 'sessionToken';

function activateSession(token: string): AppThunk {
  return (dispatch, _getState, { http, realtime }) => {
    http.setToken(token);
    realtime.start(token);
    dispatch(signedIn());
  };
}

export function startSession(token: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    dispatch(activateSession(token));
    return services.secureStorage.setItem(TOKEN_KEY, token);
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const token = await services.secureStorage
      .getItem(TOKEN_KEY)
      .catch(services.crashReporter.reportError);
    // iOS keeps the keychain after an uninstall, so a token alone is not a session.
    if (token && getState().account.user) {
      dispatch(activateSession(token));
    } else {
      dispatch(sessionNotFound());
    }
  };
}

/** Removes the token and all cached content from this phone. */
export function endSession(reason?: SignOutReason): AppThunk<Promise<void>> {
  return (dispatch, _getState, { http, realtime, services }) => {
    realtime.stop();
    http.setToken(null);
    dispatch(signedOut(reason));
    dispatch(api.util.resetApiState());
    return services.secureStorage.removeItem(TOKEN_KEY);
  };
}

/** Also works offline: the account's next sign-in then revokes the token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    realtime.stop();
    await dispatch(api.endpoints.deleteSession.initiate());
    await dispatch(endSession());
  };
}
