import { createAction } from '@reduxjs/toolkit';

import { getErrorCode } from '../../../api/errors';
import { api } from '../../../api/generated';
import { createAuthHeaders, type HttpClient } from '../../../api/HttpClient';
import type { AppThunk } from '../../../app/redux';
import { sessionNotFound, signedIn, signedOut, type SignOutReason } from './sessionSlice';

const TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKEN_KEY = 'unrevokedSessionToken';

export const revocationDeferred = createAction('session/revocationDeferred');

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
  return async (dispatch, getState, { services, storageReader }) => {
    const token = await storageReader.readItem(services.secureStorage, TOKEN_KEY);
    // iOS keeps the keychain after an uninstall, so a token alone is not a session.
    if (token && getState().account.user) {
      dispatch(activateSession(token));
    } else {
      dispatch(sessionNotFound());
    }
  };
}

/** Removes the token and the cached content from this phone. See `getRetainedState`. */
export function endSession(reason?: SignOutReason): AppThunk<Promise<void>> {
  return (dispatch, _getState, { http, realtime, services }) => {
    realtime.stop();
    http.setToken(null);
    dispatch(signedOut(reason));
    dispatch(api.util.resetApiState());
    return services.secureStorage.removeItem(TOKEN_KEY);
  };
}

/** Resolves with `false` if the server may still accept `token`. */
async function revokeToken(http: HttpClient, token: string): Promise<boolean> {
  try {
    await http.request({
      method: 'DELETE',
      url: '/auth/session',
      headers: createAuthHeaders(token),
    });
    return true;
  } catch (error) {
    const code = getErrorCode(error);
    return (
      code === 'unauthenticated' || code === 'session_replaced' || code === 'account_suspended'
    );
  }
}

/** Revokes the token of an offline sign-out. Resolves with `false` if that needs another attempt. */
export function revokeDeferredToken(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { http, storageReader, services: { secureStorage } }) => {
    const token = await storageReader.readItem(secureStorage, UNREVOKED_TOKEN_KEY);
    if (!token) {
      return true;
    }
    const isRevoked = await revokeToken(http, token);
    if (isRevoked) {
      await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
    }
    return isRevoked;
  };
}

/** Also works offline. The revocation is then deferred, because only it stops this phone's pushes. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, realtime, services: { secureStorage } }) => {
    realtime.stop();
    try {
      const token = http.getToken();
      if (token && !(await revokeToken(http, token))) {
        await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
        dispatch(revocationDeferred());
      }
    } finally {
      await dispatch(endSession());
    }
  };
}
