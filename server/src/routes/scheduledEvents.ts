import { roomParamsSchema } from '../schemas/common.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import {
  rsvpInputSchema,
  rsvpPageSchema,
  scheduledEventInputSchema,
  scheduledEventPageSchema,
  scheduledEventParamsSchema,
  scheduledEventQuerySchema,
  scheduledEventSchema,
} from '../schemas/scheduledEvents.js';
import {
  cancelScheduledEvent,
  createScheduledEvent,
  listRsvps,
  listScheduledEvents,
  setRsvp,
  updateScheduledEvent,
} from '../services/engagement/scheduledEvents.js';
import { defineOperation } from './operation.js';

export const scheduledEventOperations = [
  defineOperation({
    operationId: 'listScheduledEvents',
    method: 'get',
    path: '/rooms/{roomId}/events',
    summary: 'List upcoming or past events, nearest first',
    tags: ['ScheduledEvents'],
    params: roomParamsSchema,
    query: scheduledEventQuerySchema,
    response: scheduledEventPageSchema,
    handle: (context, { userId, params, query }) =>
      listScheduledEvents(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'createScheduledEvent',
    method: 'post',
    path: '/rooms/{roomId}/events',
    summary: 'Schedule an event, with its creator attending',
    tags: ['ScheduledEvents'],
    params: roomParamsSchema,
    body: scheduledEventInputSchema,
    response: scheduledEventSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, body }) =>
      createScheduledEvent(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'updateScheduledEvent',
    method: 'put',
    path: '/rooms/{roomId}/events/{eventId}',
    summary: 'Change the title and times of an event',
    tags: ['ScheduledEvents'],
    params: scheduledEventParamsSchema,
    body: scheduledEventInputSchema,
    handle: (context, { userId, params, body }) =>
      updateScheduledEvent(context, userId, params, body),
  }),
  defineOperation({
    operationId: 'cancelScheduledEvent',
    method: 'delete',
    path: '/rooms/{roomId}/events/{eventId}',
    summary: 'Cancel an event',
    tags: ['ScheduledEvents'],
    params: scheduledEventParamsSchema,
    handle: (context, { userId, params }) => cancelScheduledEvent(context, userId, params),
  }),
  defineOperation({
    operationId: 'setRsvp',
    method: 'put',
    path: '/rooms/{roomId}/events/{eventId}/rsvp',
    summary: 'Answer yes, maybe or no',
    tags: ['ScheduledEvents'],
    params: scheduledEventParamsSchema,
    body: rsvpInputSchema,
    handle: (context, { userId, params, body }) => setRsvp(context, userId, params, body.answer),
  }),
  defineOperation({
    operationId: 'listRsvps',
    method: 'get',
    path: '/rooms/{roomId}/events/{eventId}/rsvps',
    summary: 'List the answers: yes, then maybe, then no',
    tags: ['ScheduledEvents'],
    params: scheduledEventParamsSchema,
    query: pageQuerySchema,
    response: rsvpPageSchema,
    handle: (context, { userId, params, query }) => listRsvps(context, userId, params, query),
  }),
];
