import { api, type ModerationLogPage } from '../../api/generated';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const { useModerationLogInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    moderationLog: build.infiniteQuery<ModerationLogPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: roomId, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/moderation`,
        params: { cursor },
      }),
      providesTags: ['Members'],
    }),
  }),
});
