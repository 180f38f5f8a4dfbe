import { getErrorCode } from '../../api/errors';
import { api, type Room } from '../../api/generated';
import { FETCH_ONCE } from '../../api/queryOptions';
import type { AppThunk } from '../../app/redux';
import { roomsLoaded, roomsLoadFailed } from './roomsSlice';

export function loadRooms(): AppThunk<Promise<void>> {
  return async dispatch => {
    const rooms: Room[] = [];
    let cursor: string | undefined;
    try {
      do {
        const page = await dispatch(
          api.endpoints.listRooms.initiate({ cursor, limit: 200 }, FETCH_ONCE),
        ).unwrap();
        rooms.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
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
