import {
  api,
  type ContactPage,
  type InvitePage,
  type ListContactsApiArg,
} from '../../api/generated';
import { CURSOR_PAGINATION } from '../../api/pagination';

export const { useContactsInfiniteQuery, useInvitesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    contacts: build.infiniteQuery<ContactPage, ListContactsApiArg, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { roomId, ...filter }, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/contacts`,
        params: { ...filter, cursor },
      }),
      providesTags: ['Invites', 'Blocks'],
    }),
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
