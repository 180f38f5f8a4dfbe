import { api, type Poll } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import type { StartListening } from '../../app/redux';
import { mergeItems } from '../engage/lib/pages';
import { refetchOnEvent } from '../rooms/audiencePacing';
import { updateCachedPolls } from './pollsApi';

const NOT_VOTED: Pick<Poll, 'ownOptionIndex'> = { ownOptionIndex: null };

export function addPollListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'poll.updated', ({ roomId, polls, deletedIds }, { dispatch }) =>
    dispatch(updateCachedPolls(roomId, data => mergeItems(data, polls, deletedIds, NOT_VOTED))),
  );

  // A user who was waiting or had left the room received none of its `poll.updated` events.
  listenToEvent(startListening, 'membership.updated', ({ membership }, { dispatch }) => {
    if (membership.status === 'active') {
      dispatch(api.util.invalidateTags(['Polls', 'Leaderboard']));
    }
  });

  refetchOnEvent(startListening, 'leaderboard.changed', (_roomId, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Leaderboard']));
  });
}
