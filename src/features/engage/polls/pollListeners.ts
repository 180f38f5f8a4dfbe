import { api, type Poll, type SharedPoll } from '../../../api/generated';
import { listenToEvent } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
import { trackItemVersions } from '../../base/connection/itemVersions';
import { refetchOnEvent } from '../../base/rooms/audiencePacing';
import { toastShown } from '../../base/toast/toastSlice';
import { mergeItems } from '../lib/pages';
import { describeQuizResult } from './lib/pollLabels';
import { selectCachedPolls, selectIsOnUnloadedPage, updateCachedPolls } from './pollsApi';

const NOT_VOTED: Pick<Poll, 'ownOptionIndex'> = { ownOptionIndex: null };
const SCREENS_WITH_POLLS = ['Live', 'Engage'];

/** Describes a new poll, or the result of an answered quiz, in the room that is on screen. */
function selectAnnouncement(state: RootState, poll: SharedPoll): string | undefined {
  const screen = state.notifications.focusedScreen;
  const cachedPolls = selectCachedPolls(state, poll.roomId);
  if (screen?.roomId !== poll.roomId || !cachedPolls) {
    return undefined;
  }
  const cachedPoll = cachedPolls.find(({ id }) => id === poll.id);
  if (!cachedPoll) {
    const isOffScreen = !poll.isClosed && !SCREENS_WITH_POLLS.includes(screen.name);
    return isOffScreen ? `New ${poll.isQuiz ? 'quiz' : 'poll'}: ${poll.question}` : undefined;
  }
  const { isClosed: wasClosed, ownOptionIndex } = cachedPoll;
  return poll.correctIndex !== undefined && !wasClosed && ownOptionIndex !== null
    ? `${describeQuizResult(poll, ownOptionIndex)} The answer: ${poll.options[poll.correctIndex]}`
    : undefined;
}

export function addPollListeners(startListening: StartListening): void {
  const acceptVersion = trackItemVersions(startListening);
  listenToEvent(startListening, 'poll.updated', (event, { dispatch, getState }) => {
    const { roomId, version } = event;
    const polls = event.polls.filter(
      poll => acceptVersion(poll.id, version) && !selectIsOnUnloadedPage(getState(), poll),
    );
    const deletedIds = event.deletedIds.filter(id => acceptVersion(id, version));
    const announcement = polls.map(poll => selectAnnouncement(getState(), poll)).find(Boolean);
    if (announcement) {
      dispatch(toastShown(announcement));
    }
    return dispatch(
      updateCachedPolls(roomId, data => mergeItems(data, polls, deletedIds, () => NOT_VOTED)),
    );
  });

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
