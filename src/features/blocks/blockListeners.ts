import { listenToEvent } from '../../app/listenToEvent';
import type { StartListening } from '../../app/redux';
import { synchronizeNotifications } from '../notifications/notificationThunks';
import { userBlocked } from './blocksSlice';
import { loadBlockedUsers } from './blockThunks';

export function addBlockListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'connection.ready', (_event, { dispatch }) =>
    dispatch(loadBlockedUsers()),
  );

  // Withdraws the notifications that the blocked user has already caused.
  startListening({
    actionCreator: userBlocked,
    effect: (_action, { dispatch }) => dispatch(synchronizeNotifications()),
  });
}
