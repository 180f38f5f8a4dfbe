import { getErrorCode } from '../../api/errors';
import { api } from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';
import { FETCH_ONCE } from '../../api/queryOptions';
import type { AppThunk } from '../../app/redux';
import { roomsLoaded, roomsLoadFailed } from './roomsSlice';

export function loadRooms(): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      const rooms = await fetchAllPages(query =>
        dispatch(api.endpoints.listRooms.initiate(query, FETCH_ONCE)).unwrap(),
      );
      dispatch(roomsLoaded(rooms));
    } catch (error) {
      dispatch(roomsLoadFailed(getErrorCode(error) ?? 'internal'));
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
