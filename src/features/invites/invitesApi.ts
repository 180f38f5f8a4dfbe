import { api, type InvitePage } from '../../api/generated';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const { useInvitesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    invites: build.infiniteQuery<InvitePage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: roomId, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/invites`,
        params: { cursor },
      }),
      providesTags: ['Invites', 'Members'],
    }),
  }),
});
