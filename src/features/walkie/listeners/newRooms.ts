import { api } from '../../../api/generated';
import type { ListenerApi } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { selectAudibleRoomId } from '../../base/mediaSession/mediaSessionSlice';
import { isAwaitingPeer } from '../../base/rooms/isAwaitingPeer';
import { selectRoom, selectRooms } from '../../base/rooms/roomsSlice';
import { chooseTalkRoom, switchRoomOn } from '../listeningThunks';

function listAcceptedRoomIds(state: RootState, previousState: RootState): string[] {
  return selectRooms(previousState)
    .filter(isAwaitingPeer)
    .flatMap(room => selectRoom(state, room.id) ?? [])
    .filter(room => !isAwaitingPeer(room))
    .map(room => room.id);
}

async function switchWalkieRoomsOn(listenerApi: ListenerApi, roomIds: string[]) {
  const { dispatch, getState } = listenerApi;
  // Neither system lets an app in the background start listening to its first room.
  if (!selectAudibleRoomId(getState())) {
    await waitUntil(listenerApi, selectIsForeground);
  }
  roomIds
    .flatMap(roomId => selectRoom(getState(), roomId) ?? [])
    .filter(room => room.mode === 'walkie' && room.membership.status === 'active')
    .forEach(room => dispatch(switchRoomOn(room.id)));
}

/**
 * Starts listening to a walkie room that the user creates or joins by invite, and to a direct room
 * once it is accepted.
 */
export function addNewRoomListeners(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.createRoom.matchFulfilled,
    effect({ payload: room }, { dispatch }) {
      if (room.mode === 'walkie') {
        dispatch(chooseTalkRoom(room.id));
      }
    },
  });

  startListening({
    matcher: api.endpoints.acceptInvite.matchFulfilled,
    async effect({ payload: { roomId } }, listenerApi) {
      // The response holds only the membership. The room follows `membership.updated`.
      await waitUntil(listenerApi, state => selectRoom(state, roomId) !== undefined);
      await switchWalkieRoomsOn(listenerApi, [roomId]);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.rooms !== previousState.rooms && listAcceptedRoomIds(state, previousState).length > 0,
    effect: (_action, listenerApi) =>
      switchWalkieRoomsOn(
        listenerApi,
        listAcceptedRoomIds(listenerApi.getState(), listenerApi.getOriginalState()),
      ),
  });
}
