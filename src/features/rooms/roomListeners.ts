import { api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import type { StartListening } from '../../app/redux';
import { loadRoom, loadRooms } from './roomThunks';

export function addRoomListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'connection.ready', (_event, { dispatch }) =>
    dispatch(loadRooms()),
  );

  listenToEvent(startListening, 'room.updated', (event, { dispatch }) =>
    dispatch(loadRoom(event.roomId)),
  );

  // Also after a removal, which a response that is still on its way would undo.
  listenToEvent(startListening, 'membership.updated', (event, { dispatch }) =>
    dispatch(loadRoom(event.roomId)),
  );

  listenToEvent(startListening, 'members.changed', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Members']));
  });
}
