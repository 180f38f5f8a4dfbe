import { hashContent } from '../../../utils/hashContent';
import { MAX_CURSOR_COUNT, type SyncPart } from '../connection/syncThunks';
import { roomsLoaded, selectRoom, selectRooms } from './roomsSlice';
import { loadRoom } from './roomThunks';

export const roomSyncPart: SyncPart = (dispatch, getState) => {
  const initialState = getState();
  const sentRooms = selectRooms(initialState).slice(0, MAX_CURSOR_COUNT);
  const unsentIds = initialState.rooms.ids.slice(MAX_CURSOR_COUNT);

  // The response can predate a join, a removal or a change of location mode, and would undo it.
  const hasMembershipChanged = (roomId: string) =>
    selectRoom(getState(), roomId)?.membership !== selectRoom(initialState, roomId)?.membership;

  return {
    cursors: { rooms: Object.fromEntries(sentRooms.map(room => [room.id, hashContent(room)])) },
    applyChanges({ rooms: changes }) {
      if (!changes) {
        return;
      }
      const loadedRooms = new Map(changes.items.map(room => [room.id, room]));
      const rooms = new Map(selectRooms(getState()).map(room => [room.id, room]));
      for (const roomId of new Set([...loadedRooms.keys(), ...changes.removedIds, ...unsentIds])) {
        const room = loadedRooms.get(roomId);
        if (hasMembershipChanged(roomId)) {
          void dispatch(loadRoom(roomId));
        } else if (room) {
          rooms.set(roomId, room);
        } else {
          rooms.delete(roomId);
        }
      }
      dispatch(roomsLoaded([...rooms.values()]));
    },
  };
};
