import { api, type ReplayTurnPage } from '../../../api/generated';
import { CURSOR_PAGINATION } from '../../../api/pagination';

export const replayApi = api.injectEndpoints({
  endpoints: build => ({
    replayTimeline: build.infiniteQuery<ReplayTurnPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: roomId, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/turns`,
        params: { cursor },
      }),
      providesTags: ['Replay'],
      // Only an open timeline costs a request for each new turn.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useReplayTimelineInfiniteQuery } = replayApi;
