import { api, type RecordingPage } from '../../api/generated';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const { useRecordingsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    recordings: build.infiniteQuery<RecordingPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: roomId, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/recordings`,
        params: { cursor },
      }),
      providesTags: ['Recordings'],
    }),
  }),
});
