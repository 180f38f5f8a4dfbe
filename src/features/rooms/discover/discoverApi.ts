import { api, type RoomPreviewPage } from '../../../api/generated';
import { CURSOR_PAGINATION } from '../../../api/pagination';

export const { usePublicRoomsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    publicRooms: build.infiniteQuery<RoomPreviewPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: query, pageParam: cursor }) => ({
        url: '/rooms/search',
        params: { query, cursor },
      }),
      providesTags: ['Rooms'],
    }),
  }),
});
