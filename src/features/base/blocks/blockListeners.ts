import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';
import { loadBlockedUsers } from './blockThunks';

export function addBlockListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'connection.ready', (_event, { dispatch }) =>
    dispatch(loadBlockedUsers()),
  );
}
