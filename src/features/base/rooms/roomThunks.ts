import { api } from '../../../api/generated';
import { FETCH_ONCE } from '../../../api/queryOptions';
import type { AppThunk } from '../../../app/redux';

export function loadRoom(roomId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // A request that is already running can predate the change, and would be reused.
    await dispatch(api.util.getRunningQueryThunk('getRoom', { roomId }));
    await dispatch(api.endpoints.getRoom.initiate({ roomId }, FETCH_ONCE));
  };
}
