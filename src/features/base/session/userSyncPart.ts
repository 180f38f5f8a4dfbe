import { hashContent } from '../../../utils/hashContent';
import type { SyncPart } from '../connection/syncThunks';
import { userSynchronized } from './accountSlice';

export const userSyncPart: SyncPart = (dispatch, getState) => ({
  cursors: { user: hashContent(getState().account.user) },
  applyChanges(changes) {
    const user = changes.user ?? getState().account.user;
    if (user) {
      dispatch(userSynchronized(user));
    }
  },
});
