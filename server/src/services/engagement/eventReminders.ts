import { subMinutes } from 'date-fns/subMinutes';
import type { z } from 'zod';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { ScheduledEventRow } from '../../db/tables/scheduledEvents.js';
import { enqueueJob, type JobType } from '../../repositories/jobQueue.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import { lockEvent, updateEvent } from '../../repositories/scheduledEvents.js';
import { timestampSchema } from '../../schemas/common.js';
import { scheduledEventParamsSchema } from '../../schemas/scheduledEvents.js';

const REMINDER_LEAD_MINUTES = 15;

const reminderSchema = scheduledEventParamsSchema.extend({ startsAt: timestampSchema });

type Reminder = z.infer<typeof reminderSchema>;

export const sendEventReminderJob: JobType<Reminder> = {
  name: 'sendEventReminder',
  payloadSchema: reminderSchema,
  maxAttempts: 10,
};

/** An event that starts within the lead time gets its reminder at its start. */
export async function scheduleReminder(
  db: Database,
  event: ScheduledEventRow,
  now: Date,
): Promise<void> {
  const remindAt = subMinutes(event.startsAt, REMINDER_LEAD_MINUTES);
  if (event.startsAt > now) {
    await enqueueJob(
      db,
      sendEventReminderJob,
      { roomId: event.roomId, eventId: event.id, startsAt: event.startsAt.toISOString() },
      { runAt: remindAt > now ? remindAt : event.startsAt, jobKey: `eventReminder:${event.id}` },
    );
  }
}

/** Does nothing for an event that was cancelled or moved, or whose reminder was sent. */
export async function sendEventReminder(
  { db, clock }: ServerContext,
  reminder: Reminder,
): Promise<void> {
  await db.transaction(async transaction => {
    const event = await lockEvent(transaction, reminder);
    if (event?.startsAt.toISOString() !== reminder.startsAt || event.isReminderSent) {
      return;
    }
    await updateEvent(transaction, event.id, { isReminderSent: true });
    await enqueueNotification(transaction, {
      kind: 'event_reminder',
      roomId: event.roomId,
      subjectId: event.id,
      createdAt: clock.now(),
    });
  });
}
