import { getErrorMessage } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import { api, type ReceivedInvite } from '../../api/generated';
import { FETCH_ONCE } from '../../api/queryOptions';
import type { AppThunk } from '../../app/redux';
import { routeRequested } from '../../navigation/navigationSlice';
import { toastShown } from '../base/toast/toastSlice';

/** Joins and opens the room. A password is asked for on the preview, and a denial is a toast. */
export function acceptReceivedInvite({ code, room }: ReceivedInvite): AppThunk<Promise<void>> {
  return async dispatch => {
    const { error } = await dispatch(
      api.endpoints.acceptInvite.initiate({ code, joinRequest: {} }),
    );
    if (!error) {
      dispatch(routeRequested({ name: 'Room', params: { roomId: room.id } }));
    } else if (getErrorCode(error) === 'password_required') {
      dispatch(routeRequested({ name: 'RoomPreview', params: { code } }));
    } else {
      dispatch(toastShown(getErrorMessage(error)));
    }
  };
}

/** For a notification, which names the room but does not carry the invite's code. */
export function acceptInviteToRoom(roomId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data, error } = await dispatch(
      api.endpoints.listReceivedInvites.initiate(undefined, FETCH_ONCE),
    );
    const invite = data?.items.find(({ room }) => room.id === roomId);
    if (invite) {
      await dispatch(acceptReceivedInvite(invite));
    } else {
      dispatch(toastShown(error ? getErrorMessage(error) : 'That invite is no longer open.'));
    }
  };
}
