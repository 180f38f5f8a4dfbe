import { addConnectionListeners } from '../features/connection/connectionListeners';
import { addInviteListeners } from '../features/invites/inviteListeners';
import { addRoomListeners } from '../features/rooms/roomListeners';
import { addSessionListeners } from '../features/session/sessionListeners';
import type { StartListening } from './redux';

/** Side effects run here, outside React, so that they also run with no screen mounted. */
export function addAppListeners(startListening: StartListening): void {
  addConnectionListeners(startListening);
  addInviteListeners(startListening);
  addRoomListeners(startListening);
  addSessionListeners(startListening);
}
