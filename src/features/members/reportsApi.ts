import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { api, type ReportPage } from '../../api/generated';
import { CURSOR_PAGINATION } from '../../api/pagination';
import type { RootState } from '../../app/redux';

const reportsApi = api.injectEndpoints({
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

export const { useReportsInfiniteQuery } = reportsApi;

const getReportsSelector = weakMapMemoize((roomId: string) =>
  reportsApi.endpoints.reports.select(roomId),
);

/** The message copies in the room's loaded reports. */
export const selectReportedMessages = createSelector(
  [(state: RootState, roomId: string) => getReportsSelector(roomId)(state).data?.pages],
  (pages = []) => pages.flatMap(page => page.items).flatMap(report => report.message ?? []),
);
