import { addHours } from 'date-fns/addHours';

import type { ServerContext } from '../../context.js';
import { type Database, getOnlyRow } from '../../db/client.js';
import type { ScheduledEventRow } from '../../db/tables/scheduledEvents.js';
import { ApiError } from '../../errors.js';
import { enqueueJob, type JobType } from '../../repositories/jobQueue.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import * as rsvpRepository from '../../repositories/rsvps.js';
import * as eventRepository from '../../repositories/scheduledEvents.js';
import { findProfiles } from '../../repositories/users.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import {
  type Rsvp,
  type RsvpAnswer,
  rsvpSortKeySchema,
  type ScheduledEvent,
  type ScheduledEventInput,
  type ScheduledEventParams,
  scheduledEventParamsSchema,
  type ScheduledEventQuery,
  scheduledEventSortKeySchema,
} from '../../schemas/scheduledEvents.js';
import { requirePermission } from '../access/permissions.js';
import { requireEventQuota } from '../access/quotas.js';
import { NOTIFICATION_LIFETIME_HOURS } from '../notifications/resolveDeliveries.js';
import { CREATION_RATE_LIMIT, requireCreatorOrModerator } from './engagement.js';
import { scheduleReminder } from './eventReminders.js';

const ATTENDEE_PREVIEW_COUNT = 4;
/** Each `schedule.changed` makes the phones that show the list fetch it again. */
const CHANGE_INTERVAL_MS = 2000;

export const deleteCancelledEventJob: JobType<ScheduledEventParams> = {
  name: 'deleteCancelledEvent',
  payloadSchema: scheduledEventParamsSchema,
  maxAttempts: 10,
};

export function publishScheduleChange({ coalescer, hub }: ServerContext, roomId: string): void {
  coalescer.schedule(`schedule:${roomId}`, CHANGE_INTERVAL_MS, () =>
    hub.sendToRoom(roomId, { type: 'schedule.changed', roomId }),
  );
}

function requireEvent(event: ScheduledEventRow | undefined): ScheduledEventRow {
  if (!event) {
    throw new ApiError('not_found', 'eventId: The room has no such event');
  }
  return event;
}

function requireNotEnded(endsAt: Date, now: Date): void {
  if (endsAt <= now) {
    throw new ApiError('event_ended', `endsAt ${endsAt.toISOString()} is in the past`);
  }
}

function parseEventInput(input: ScheduledEventInput, now: Date) {
  const startsAt = new Date(input.startsAt);
  const endsAt = new Date(input.endsAt);
  if (endsAt <= startsAt) {
    throw new ApiError(
      'invalid_event_time',
      `endsAt ${input.endsAt} is not after startsAt ${input.startsAt}`,
    );
  }
  requireNotEnded(endsAt, now);
  return { title: input.title, startsAt, endsAt };
}

async function addRsvpSummaries(
  db: Database,
  viewerId: string,
  roomId: string,
  events: ScheduledEventRow[],
): Promise<ScheduledEvent[]> {
  const eventIds = events.map(event => event.id);
  const groups = await rsvpRepository.summarizeRsvps(
    db,
    viewerId,
    roomId,
    eventIds,
    ATTENDEE_PREVIEW_COUNT,
  );
  const attendeeIds = groups.flatMap(group => (group.answer === 'yes' ? group.previewIds : []));
  const profiles = await findProfiles(db, attendeeIds);

  return events.map(({ id, roomId, creatorId, title, startsAt, endsAt }) => {
    const eventGroups = groups.filter(group => group.eventId === id);
    const findGroup = (answer: RsvpAnswer) => eventGroups.find(group => group.answer === answer);
    const countAnswers = (answer: RsvpAnswer) => findGroup(answer)?.userCount ?? 0;
    const previewIds = findGroup('yes')?.previewIds ?? [];
    return {
      id,
      roomId,
      creatorId,
      title,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
      rsvpCounts: {
        yes: countAnswers('yes'),
        maybe: countAnswers('maybe'),
        no: countAnswers('no'),
      },
      attendeePreview: profiles.filter(profile => previewIds.includes(profile.id)),
      ownAnswer: eventGroups.find(group => group.includesViewer)?.answer ?? null,
    };
  });
}

export async function listScheduledEvents(
  { db, clock }: ServerContext,
  userId: string,
  roomId: string,
  { period, cursor, limit }: ScheduledEventQuery,
): Promise<Page<ScheduledEvent>> {
  await requirePermission(db, userId, roomId, 'view');
  const rows = await eventRepository.listEvents(db, {
    roomId,
    period,
    now: clock.now(),
    after: decodeCursor(scheduledEventSortKeySchema, cursor),
    limit: limit + 1,
  });
  const events = await addRsvpSummaries(db, userId, roomId, rows);
  return buildPage(events, limit, ({ startsAt, id }) => ({ startsAt, id }));
}

export async function createScheduledEvent(
  context: ServerContext,
  userId: string,
  roomId: string,
  input: ScheduledEventInput,
): Promise<ScheduledEvent> {
  const now = context.clock.now();
  await requirePermission(context.db, userId, roomId, 'createEngagement');
  const values = { ...parseEventInput(input, now), roomId, creatorId: userId };
  await context.rateLimiter.consume(CREATION_RATE_LIMIT, userId);
  const event = await context.db.transaction(async transaction => {
    const row = await eventRepository.insertEvent(transaction, values);
    await requireEventQuota(transaction, roomId, now);
    await rsvpRepository.upsertRsvp(transaction, { eventId: row.id, userId, answer: 'yes' });
    await scheduleReminder(transaction, row, now);
    return row;
  });
  publishScheduleChange(context, roomId);
  return getOnlyRow(await addRsvpSummaries(context.db, userId, roomId, [event]));
}

export async function updateScheduledEvent(
  context: ServerContext,
  userId: string,
  params: ScheduledEventParams,
  input: ScheduledEventInput,
): Promise<void> {
  const now = context.clock.now();
  const access = await requirePermission(context.db, userId, params.roomId, 'createEngagement');
  const changes = parseEventInput(input, now);
  await context.db.transaction(async transaction => {
    const event = requireEvent(await eventRepository.lockEvent(transaction, params));
    requireCreatorOrModerator(access, event.creatorId);
    const hasNewStart = changes.startsAt.getTime() !== event.startsAt.getTime();
    const updatedEvent = await eventRepository.updateEvent(transaction, event.id, {
      ...changes,
      isReminderSent: event.isReminderSent && !hasNewStart,
    });
    if (event.endsAt <= now) {
      await requireEventQuota(transaction, event.roomId, now);
    }
    if (hasNewStart) {
      await scheduleReminder(transaction, updatedEvent, now);
      await enqueueNotification(transaction, {
        kind: 'event_rescheduled',
        roomId: event.roomId,
        subjectId: event.id,
        authorId: userId,
        createdAt: now,
      });
    }
  });
  publishScheduleChange(context, params.roomId);
}

/** Call `publishScheduleChange` after the commit. */
export async function storeEventCancellation(
  transaction: Database,
  params: ScheduledEventParams,
  actorId: string | null,
  now: Date,
): Promise<void> {
  await eventRepository.updateEvent(transaction, params.eventId, { isCancelled: true });
  await enqueueNotification(transaction, {
    kind: 'event_cancelled',
    roomId: params.roomId,
    subjectId: params.eventId,
    authorId: actorId,
    createdAt: now,
  });
  await enqueueJob(transaction, deleteCancelledEventJob, params, {
    runAt: addHours(now, NOTIFICATION_LIFETIME_HOURS),
  });
}

export async function cancelScheduledEvent(
  context: ServerContext,
  userId: string,
  params: ScheduledEventParams,
): Promise<void> {
  const now = context.clock.now();
  const access = await requirePermission(context.db, userId, params.roomId, 'view');
  await context.db.transaction(async transaction => {
    const event = requireEvent(await eventRepository.lockEvent(transaction, params));
    requireCreatorOrModerator(access, event.creatorId);
    await storeEventCancellation(transaction, params, userId, now);
  });
  publishScheduleChange(context, params.roomId);
}

export function deleteCancelledEvent(
  { db }: ServerContext,
  { eventId }: ScheduledEventParams,
): Promise<void> {
  return eventRepository.deleteEvent(db, eventId);
}

export async function setRsvp(
  context: ServerContext,
  userId: string,
  params: ScheduledEventParams,
  answer: RsvpAnswer,
): Promise<void> {
  await requirePermission(context.db, userId, params.roomId, 'view');
  await context.db.transaction(async transaction => {
    const event = requireEvent(await eventRepository.lockEvent(transaction, params));
    requireNotEnded(event.endsAt, context.clock.now());
    await rsvpRepository.upsertRsvp(transaction, { eventId: event.id, userId, answer });
  });
  publishScheduleChange(context, params.roomId);
}

export async function listRsvps(
  { db }: ServerContext,
  userId: string,
  params: ScheduledEventParams,
  { cursor, limit }: PageQuery,
): Promise<Page<Rsvp>> {
  await requirePermission(db, userId, params.roomId, 'view');
  const event = requireEvent(await eventRepository.findEvent(db, params));
  const after = decodeCursor(rsvpSortKeySchema, cursor);
  const rsvps = await rsvpRepository.listRsvps(db, event.roomId, event.id, after, limit + 1);
  return buildPage(rsvps, limit, rsvp => rsvpSortKeySchema.parse(rsvp));
}
