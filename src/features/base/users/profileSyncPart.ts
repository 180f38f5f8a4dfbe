import type { SyncPart } from '../connection/syncThunks';
import { profilesSynchronized } from './usersSlice';

export const profileSyncPart: SyncPart = (dispatch, getState) => ({
  cursors: { profiles: { changedSince: getState().users.changedSince } },
  applyChanges({ profiles }) {
    if (profiles) {
      dispatch(profilesSynchronized(profiles));
    }
  },
});
