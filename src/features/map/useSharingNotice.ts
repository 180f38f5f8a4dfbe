import { useAppSelector } from '../../app/redux';
import { describeExpiry } from './lib/sharing';
import { selectSharing, selectSharingProblem, selectViewingRooms } from './mapSelectors';

const PROBLEM_TEXTS = {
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
  const problem = useAppSelector(state => selectSharingProblem(state, roomId));

  if (!isViewing) {
    return undefined;
  }
  if (problem) {
    return { text: PROBLEM_TEXTS[problem], isWarning: true };
  }
  const subject = sharing.mode === 'exact' ? 'location' : 'area';
  const text =
    sharing.mode === 'off' ? 'Stopping…' : `Sees your ${subject} until ${describeExpiry(sharing)}`;
  return { text, isWarning: false };
}
