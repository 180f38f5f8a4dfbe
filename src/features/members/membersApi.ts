import { api, type ListMembersApiArg, type Member, type MemberPage } from '../../api/generated';
import { CURSOR_PAGINATION, type Page } from '../../api/pagination';

/** Large, because every loaded page is fetched again when the member list changes. */
const PAGE_SIZE = 200;

export const { useMembersInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    members: build.infiniteQuery<Page<Member & { id: string }>, ListMembersApiArg, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { roomId, ...filter }, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/members`,
        params: { ...filter, cursor, limit: PAGE_SIZE },
      }),
      transformResponse: ({ items, nextCursor }: MemberPage) => ({
        items: items.map(member => ({ ...member, id: member.userId })),
        nextCursor,
      }),
      providesTags: ['Members'],
    }),
  }),
});
