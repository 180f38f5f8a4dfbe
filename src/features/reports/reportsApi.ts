import { api, type ReportPage } from '../../api/generated';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const { useReportsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    reports: build.infiniteQuery<ReportPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: roomId, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/reports`,
        params: { cursor },
      }),
      providesTags: ['Reports', 'Members'],
    }),
  }),
});
