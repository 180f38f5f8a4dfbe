import { getErrorMessage } from '../../../api/errorMessages';
import { api, type Profile } from '../../../api/generated';
import type { AppThunk } from '../../../app/redux';
import { toastShown } from '../toast/toastSlice';
import { userBlocked, userUnblocked } from './blocksSlice';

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
