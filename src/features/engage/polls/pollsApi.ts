import { api, type Poll, type PollPage, type SharedPoll } from '../../../api/generated';
import { CURSOR_PAGINATION, listItems } from '../../../api/pagination';
import type { AppThunk, RootState } from '../../../app/redux';
import { type Pages, updateItem } from '../lib/pages';
import { type PollFormValues, toNewPoll } from './lib/pollForm';

const pollsApi = api.injectEndpoints({
  endpoints: build => ({
    polls: build.infiniteQuery<PollPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: roomId, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/polls`,
        params: { cursor },
      }),
      providesTags: ['Polls'],
    }),
  }),
});

export const { usePollsInfiniteQuery } = pollsApi;

/** `undefined` unless a screen has loaded the room's polls. */
export function selectCachedPolls(state: RootState, roomId: string): Poll[] | undefined {
  const { data } = pollsApi.endpoints.polls.select(roomId)(state);
  return data && listItems(data);
}

/** Only that page has the viewer's vote, so an event must not add the poll to the cache. */
export function selectIsOnUnloadedPage(state: RootState, poll: SharedPoll): boolean {
  const lastPage = pollsApi.endpoints.polls.select(poll.roomId)(state).data?.pages.at(-1);
  return lastPage?.nextCursor
    ? lastPage.items.every(({ createdAt }) => poll.createdAt < createdAt)
    : false;
}

/** Waits for a running request first, because its older response would undo `update`. */
export function updateCachedPolls(
  roomId: string,
  update: (data: Pages<Poll>) => void,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(pollsApi.util.getRunningQueryThunk('polls', roomId));
    dispatch(pollsApi.util.updateQueryData('polls', roomId, data => void update(data)));
  };
}

export function submitVote({ id, roomId }: Poll, optionIndex: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    await realtime.request({ type: 'poll.vote', roomId, pollId: id, optionIndex });
    await dispatch(
      updateCachedPolls(roomId, data => updateItem(data, id, { ownOptionIndex: optionIndex })),
    );
  };
}

export function createPoll(roomId: string, values: PollFormValues): AppThunk<Promise<Poll>> {
  return dispatch => {
    const newPoll = toNewPoll(values);
    return dispatch(
      api.endpoints.createPoll.initiate({ roomId, newPoll }, { track: false }),
    ).unwrap();
  };
}
