import { getErrorMessage } from '../../../api/errorMessages';
import { getErrorCode } from '../../../api/errors';
import { api, type Profile } from '../../../api/generated';
import { fetchAllPages } from '../../../api/pagination';
import { FETCH_ONCE } from '../../../api/queryOptions';
import type { AppThunk } from '../../../app/redux';
import { selectIsSignedIn } from '../session/sessionSlice';
import { toastShown } from '../toast/toastSlice';
import { blocksLoaded, blocksLoadFailed, userBlocked, userUnblocked } from './blocksSlice';

export function loadBlockedUsers(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const users = await fetchAllPages(query =>
        dispatch(api.endpoints.listBlockedUsers.initiate(query, FETCH_ONCE)).unwrap(),
      );
      dispatch(blocksLoaded(users));
    } catch (error) {
      // Sign-out aborts the request, and the next account must not see that failure.
      if (selectIsSignedIn(getState())) {
        dispatch(blocksLoadFailed(getErrorCode(error) ?? 'internal'));
      }
    }
  };
}

/** Shows the outcome in a toast. */
export function blockUser(user: Profile): AppThunk<Promise<void>> {
  return async dispatch => {
    const { error } = await dispatch(api.endpoints.blockUser.initiate({ blockedId: user.id }));
    if (!error) {
      dispatch(userBlocked(user));
    }
    dispatch(toastShown(error ? getErrorMessage(error) : `${user.displayName} is blocked`));
  };
}

/** Shows the outcome in a toast. */
export function unblockUser(user: Profile): AppThunk<Promise<void>> {
  return async dispatch => {
    const { error } = await dispatch(api.endpoints.unblockUser.initiate({ blockedId: user.id }));
    if (!error) {
      dispatch(userUnblocked(user.id));
    }
    dispatch(toastShown(error ? getErrorMessage(error) : `${user.displayName} is unblocked`));
  };
}
