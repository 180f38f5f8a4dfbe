import { api } from '../../../api/generated';
import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';
import { refetchOnEvent, selectLargeAudienceSize } from './audiencePacing';
import { selectRoom } from './roomsSlice';
import { loadRoom } from './roomThunks';

export function addRoomListeners(startListening: StartListening): void {
  refetchOnEvent(startListening, 'room.updated', (roomId, { dispatch }) =>
    dispatch(loadRoom(roomId)),
  );

  // Also after a removal, which a response that is still on its way would undo.
  listenToEvent(startListening, 'membership.updated', (event, { dispatch }) =>
    dispatch(loadRoom(event.roomId)),
  );

  // A direct room has the name and photo of its other member.
  listenToEvent(startListening, 'members.changed', async ({ roomId }, { dispatch, getState }) => {
    if (selectRoom(getState(), roomId)?.peer) {
      await dispatch(loadRoom(roomId));
    }
  });

  // A large audience changes every second, so its listeners follow only the count.
  listenToEvent(startListening, 'members.changed', ({ roomId }, listenerApi) => {
    if (selectLargeAudienceSize(listenerApi.getState(), roomId) === 0) {
      listenerApi.dispatch(api.util.invalidateTags(['Members']));
    }
  });
}
