import { hashContent } from '../../../utils/hashContent';
import type { SyncPart } from '../connection/syncThunks';
import { blocksLoaded, selectBlockedUsers } from './blocksSlice';

export const blockSyncPart: SyncPart = (dispatch, getState) => {
  const users = [...selectBlockedUsers(getState())].sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    cursors: { blockedUsers: hashContent(getState().blocks.isLoaded ? users : null) },
    applyChanges({ blockedUsers }) {
      if (blockedUsers) {
        dispatch(blocksLoaded(blockedUsers));
      }
    },
  };
};
