import { api } from '../../../api/generated';
import type { ListenerApi } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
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

async function switchDirectRoomsOn(
  { condition, dispatch, getState }: ListenerApi,
  roomIds: string[],
) {
  // Neither system lets an app in the background start listening to its first room.
  if (!selectAudibleRoomId(getState()) && !selectIsForeground(getState())) {
    await condition((_action, state) => selectIsForeground(state));
  }
  roomIds
    .filter(roomId => selectRoom(getState(), roomId)?.peer)
    .forEach(roomId => dispatch(switchRoomOn(roomId)));
}

/** Starts listening to a walkie room that the user creates, and to a direct room once it is accepted. */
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
      if (!selectRoom(listenerApi.getState(), roomId)) {
        await listenerApi.condition((_action, state) => selectRoom(state, roomId) !== undefined);
      }
      await switchDirectRoomsOn(listenerApi, [roomId]);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.rooms !== previousState.rooms && listAcceptedRoomIds(state, previousState).length > 0,
    effect: (_action, listenerApi) =>
      switchDirectRoomsOn(
        listenerApi,
        listAcceptedRoomIds(listenerApi.getState(), listenerApi.getOriginalState()),
      ),
  });
}
