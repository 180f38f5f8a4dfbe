import { useAppSelector } from '../../app/redux';
import { describeExpiry } from '../base/rooms/locationSharing';
import { selectSharing, selectSharingWarning, selectViewingRooms } from './mapSelectors';

const WARNING_TEXTS = {
  stopQueued: 'Sees your last location until you reconnect',
  changeQueued: 'Location change not sent yet',
  needsApproval: 'Location paused: a safety number changed',
  offline: 'Location paused: no connection',
  denied: 'Location paused: access is off',
  unavailable: 'Location paused: can’t find you',
};

/** Says what a room sees of the user's position. Returns nothing for a room that sees none. */
export function useSharingNotice(roomId: string) {
  const isViewing = useAppSelector(state =>
    selectViewingRooms(state).some(({ id }) => id === roomId),
  );
  const sharing = useAppSelector(state => selectSharing(state, roomId));
  const warning = useAppSelector(state => selectSharingWarning(state, roomId));

  if (!isViewing) {
    return undefined;
  }
  if (warning) {
    return { text: WARNING_TEXTS[warning], isWarning: true };
  }
  const subject = sharing.mode === 'exact' ? 'location' : 'area';
  const text =
    sharing.mode === 'off' ? 'Stopping…' : `Sees your ${subject} until ${describeExpiry(sharing)}`;
  return { text, isWarning: false };
}
