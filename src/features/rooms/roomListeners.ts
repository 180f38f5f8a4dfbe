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

  listenToEvent(
    startListening,
    'membership.updated',
    async ({ roomId, membership }, { dispatch }) => {
      if (membership.status === 'active' || membership.status === 'waiting') {
        await dispatch(loadRoom(roomId));
      }
    },
  );

  listenToEvent(startListening, 'members.changed', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Members']));
  });
}
