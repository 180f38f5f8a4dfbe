import { api, type RoomMap } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import type { AppThunk, StartListening } from '../../app/redux';
import { addSharingListeners } from './sharingListeners';

function updateRoomMap(
  roomId: string,
  update: (roomMap: RoomMap) => void,
): AppThunk<Promise<void>> {
  return async dispatch => {
    // A response that is on its way can be older than the event.
    await dispatch(api.util.getRunningQueryThunk('getRoomMap', { roomId }));
    dispatch(api.util.updateQueryData('getRoomMap', { roomId }, update));
  };
}

export function addMapListeners(startListening: StartListening): void {
  addSharingListeners(startListening);

  listenToEvent(startListening, 'loc.updated', (event, { dispatch }) =>
    dispatch(
      updateRoomMap(event.roomId, roomMap => {
        const others = roomMap.locations.filter(({ userId }) => userId !== event.location.userId);
        roomMap.locations = [...others, event.location];
      }),
    ),
  );

  listenToEvent(startListening, 'loc.removed', (event, { dispatch }) =>
    dispatch(
      updateRoomMap(event.roomId, roomMap => {
        roomMap.locations = roomMap.locations.filter(({ userId }) => userId !== event.userId);
      }),
    ),
  );

  listenToEvent(startListening, 'pin.created', ({ roomId, pin }, { dispatch }) =>
    dispatch(
      updateRoomMap(roomId, roomMap => {
        roomMap.pins = [
          pin,
          ...roomMap.pins.filter(({ creatorId }) => creatorId !== pin.creatorId),
        ];
      }),
    ),
  );

  listenToEvent(startListening, 'pin.removed', ({ roomId, pinId }, { dispatch }) =>
    dispatch(
      updateRoomMap(roomId, roomMap => {
        roomMap.pins = roomMap.pins.filter(({ id }) => id !== pinId);
      }),
    ),
  );
}
