import {
  api,
  type EventPeriod,
  type RsvpAnswer,
  type RsvpPage,
  type ScheduledEvent,
  type ScheduledEventPage,
} from '../../../api/generated';
import { CURSOR_PAGINATION } from '../../../api/pagination';
import type { AppThunk } from '../../../app/redux';
import { updateItem } from '../lib/pages';

const eventsApi = api.injectEndpoints({
  endpoints: build => ({
    events: build.infiniteQuery<
      ScheduledEventPage,
      { roomId: string; period: EventPeriod },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { roomId, period }, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/events`,
        params: { period, cursor },
      }),
      providesTags: ['ScheduledEvents'],
    }),
    rsvps: build.infiniteQuery<RsvpPage, { roomId: string; eventId: string }, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { roomId, eventId }, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/events/${eventId}/rsvps`,
        params: { cursor },
      }),
      providesTags: ['ScheduledEvents'],
    }),
  }),
});

export const { useEventsInfiniteQuery, useRsvpsInfiniteQuery } = eventsApi;

/** Writes the saved answer to the cache, so that it shows while the counts are fetched again. */
export function setRsvp(
  { id, roomId }: ScheduledEvent,
  answer: RsvpAnswer,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const request = { roomId, eventId: id, rsvpInput: { answer } };
    await dispatch(api.endpoints.setRsvp.initiate(request, { track: false })).unwrap();
    dispatch(
      eventsApi.util.updateQueryData('events', { roomId, period: 'upcoming' }, data => {
        updateItem(data, id, { ownAnswer: answer });
      }),
    );
  };
}
