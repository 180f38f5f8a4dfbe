import { z } from 'zod';

import { rsvpAnswer } from '../db/tables/scheduledEvents.js';
import { idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { scheduledTimeSchema } from './engagement.js';
import { INPUT_LIMITS } from './limits.js';
import { createPageSchema, pageQuerySchema } from './pagination.js';
import { createNameSchema } from './text.js';
import { profileSchema } from './users.js';

export const scheduledEventParamsSchema = roomParamsSchema.extend({ eventId: idSchema });

const rsvpAnswerSchema = z.enum(rsvpAnswer.enumValues).meta({ id: 'RsvpAnswer' });

export const scheduledEventSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    creatorId: idSchema.nullable(),
    title: z.string(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    rsvpCounts: z.object({ yes: z.int(), maybe: z.int(), no: z.int() }),
    attendeePreview: z.array(profileSchema).describe('Up to 4 of the members who answered yes.'),
    ownAnswer: rsvpAnswerSchema.nullable(),
  })
  .meta({ id: 'ScheduledEvent' });

export const scheduledEventPageSchema = createPageSchema(
  'ScheduledEventPage',
  scheduledEventSchema,
);

const eventPeriodSchema = z.enum(['upcoming', 'past']).meta({ id: 'EventPeriod' });

export const scheduledEventQuerySchema = pageQuerySchema.extend({
  period: eventPeriodSchema.default('upcoming'),
});

export const scheduledEventSortKeySchema = z.object({
  startsAt: scheduledTimeSchema,
  id: idSchema,
});

export const scheduledEventInputSchema = z
  .object({
    title: createNameSchema(INPUT_LIMITS.eventTitleMaxLength),
    startsAt: scheduledTimeSchema,
    endsAt: scheduledTimeSchema,
  })
  .meta({ id: 'ScheduledEventInput' });

const rsvpSchema = z
  .object({ eventId: idSchema, userId: idSchema, user: profileSchema, answer: rsvpAnswerSchema })
  .meta({ id: 'Rsvp' });

export const rsvpPageSchema = createPageSchema('RsvpPage', rsvpSchema);

export const rsvpSortKeySchema = rsvpSchema.pick({ answer: true, userId: true });

export const rsvpInputSchema = z.object({ answer: rsvpAnswerSchema }).meta({ id: 'RsvpInput' });

export const scheduledEventServerEvents = [
  z
    .object({ type: z.literal('schedule.changed'), roomId: idSchema })
    .describe('A scheduled event or an RSVP changed. Coalesced per room.'),
] as const;

export type ScheduledEvent = z.infer<typeof scheduledEventSchema>;
export type ScheduledEventInput = z.infer<typeof scheduledEventInputSchema>;
export type ScheduledEventParams = z.infer<typeof scheduledEventParamsSchema>;
export type ScheduledEventQuery = z.infer<typeof scheduledEventQuerySchema>;
export type ScheduledEventSortKey = z.infer<typeof scheduledEventSortKeySchema>;
export type EventPeriod = z.infer<typeof eventPeriodSchema>;
export type Rsvp = z.infer<typeof rsvpSchema>;
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;
export type RsvpSortKey = z.infer<typeof rsvpSortKeySchema>;
