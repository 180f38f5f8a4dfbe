import { getErrorMessage } from '../../api/errorMessages';
import { api, type Profile, type Room } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { routeRequested } from '../../navigation/navigationSlice';
import { isAwaitingPeer } from '../base/rooms/isAwaitingPeer';
import { selectRooms } from '../base/rooms/roomsSlice';
import { toastShown } from '../base/toast/toastSlice';
import { switchRoomOn } from '../walkie/listeningThunks';

/** An accepted room opens offline too. Otherwise this asks `peer`, and a failure is a toast. */
function ensureDirectRoom(peer: Profile): AppThunk<Promise<Room | undefined>> {
  return async (dispatch, getState) => {
    const room = selectRooms(getState()).find(candidate => candidate.peer?.id === peer.id);
    if (room && !isAwaitingPeer(room)) {
      return room;
    }
    const { data, error } = await dispatch(
      api.endpoints.openDirectRoom.initiate({ peerId: peer.id }),
    );
    if (error) {
      dispatch(toastShown(getErrorMessage(error)));
    }
    return data;
  };
}

/** Opens the direct room's Talk tab, and switches the room on if it is accepted. */
export function startDirectTalk(peer: Profile): AppThunk<Promise<void>> {
  return async dispatch => {
    const room = await dispatch(ensureDirectRoom(peer));
    if (!room) {
      return;
    }
    if (!isAwaitingPeer(room)) {
      dispatch(switchRoomOn(room.id));
    }
    dispatch(routeRequested({ name: 'Room', params: { roomId: room.id, screen: 'Live' } }));
  };
}

export function openDirectChat(peer: Profile): AppThunk<Promise<void>> {
  return async dispatch => {
    const room = await dispatch(ensureDirectRoom(peer));
    if (room) {
      dispatch(routeRequested({ name: 'Room', params: { roomId: room.id, screen: 'Chat' } }));
    }
  };
}

/** Shows the outcome in a toast. */
export function sendAlert(peer: Profile): AppThunk<Promise<void>> {
  return async dispatch => {
    const room = await dispatch(ensureDirectRoom(peer));
    if (room && isAwaitingPeer(room)) {
      dispatch(toastShown(`Request sent. You can alert ${peer.displayName} once they accept.`));
    } else if (room) {
      const { error } = await dispatch(api.endpoints.sendAlert.initiate({ roomId: room.id }));
      dispatch(toastShown(error ? getErrorMessage(error) : `Alert sent to ${peer.displayName}`));
    }
  };
}
