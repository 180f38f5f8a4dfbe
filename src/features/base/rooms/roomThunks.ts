import { shallowEqual } from 'react-redux';

import { getErrorCode } from '../../../api/errors';
import { api } from '../../../api/generated';
import { fetchAllPages } from '../../../api/pagination';
import { FETCH_ONCE } from '../../../api/queryOptions';
import type { AppThunk, RootState } from '../../../app/redux';
import { selectIsSignedIn } from '../session/sessionSlice';
import { roomsLoaded, roomsLoadFailed, selectRooms } from './roomsSlice';

function selectMemberships(state: RootState) {
  return selectRooms(state).map(room => room.membership);
}

export function loadRooms(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const initialMemberships = selectMemberships(getState());
    try {
      const rooms = await fetchAllPages(query =>
        dispatch(api.endpoints.listRooms.initiate(query, FETCH_ONCE)).unwrap(),
      );
      // The response can predate a join, a removal or a change of location mode, and would undo it.
      if (!shallowEqual(initialMemberships, selectMemberships(getState()))) {
        return await dispatch(loadRooms());
      }
      dispatch(roomsLoaded(rooms));
    } catch (error) {
      // Sign-out aborts the request, and the next account must not see that failure.
      if (selectIsSignedIn(getState())) {
        dispatch(roomsLoadFailed(getErrorCode(error) ?? 'internal'));
      }
    }
  };
}

export function loadRoom(roomId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // A request that is already running can predate the change, and would be reused.
    await dispatch(api.util.getRunningQueryThunk('getRoom', { roomId }));
    await dispatch(api.endpoints.getRoom.initiate({ roomId }, FETCH_ONCE));
  };
}
