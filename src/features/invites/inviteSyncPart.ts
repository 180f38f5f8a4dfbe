import { api } from '../../api/generated';
import { hashContent } from '../../utils/hashContent';
import type { SyncPart } from '../base/connection/syncThunks';

const selectInviteQuery = api.endpoints.listReceivedInvites.select();

export const inviteSyncPart: SyncPart = (dispatch, getState) => ({
  cursors: { invites: hashContent(selectInviteQuery(getState()).data?.items ?? []) },
  applyChanges({ invites }) {
    if (invites) {
      const value = { items: invites, nextCursor: null };
      dispatch(
        api.util.upsertQueryEntries([
          { endpointName: 'listReceivedInvites', arg: undefined, value },
        ]),
      );
    }
  },
});
