import { z } from 'zod';

import { notificationKind, notificationLevel } from '../db/tables/notifications.js';
import { idSchema, timestampSchema } from './common.js';
import { createPageSchema } from './pagination.js';

const notificationKindSchema = z.enum(notificationKind.enumValues).meta({ id: 'NotificationKind' });

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: notificationKindSchema,
    roomId: idSchema,
    subjectId: idSchema.describe(
      'The message, pin, event, waiting user, report, room, invite, alerted user or emergency.',
    ),
    title: z.string(),
    body: z.string(),
    redactedBody: z
      .string()
      .nullable()
      .describe('Replaces `body` where the notification could outlive `expiresAt`.'),
    isMention: z.boolean(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'RoomNotification' });

export const alertParamsSchema = z.object({ alertId: idSchema.describe("The notification's id.") });

export const notificationPageSchema = createPageSchema('NotificationPage', notificationSchema);

const notificationLevelSchema = z
  .enum(notificationLevel.enumValues)
  .describe('`mentions` omits only the chat messages that do not mention the user.')
  .meta({ id: 'NotificationLevel' });

export const notificationLevelUpdateSchema = z
  .object({ level: notificationLevelSchema })
  .meta({ id: 'NotificationLevelUpdate' });

const roomLevelSchema = z
  .object({ roomId: idSchema, level: notificationLevelSchema })
  .meta({ id: 'RoomNotificationLevel' });

export const notificationLevelPageSchema = createPageSchema(
  'NotificationLevelPage',
  roomLevelSchema,
);

export const notificationServerEvents = [
  z.object({
    type: z.literal('notification.created'),
    roomId: idSchema,
    notification: notificationSchema,
  }),
] as const;

export type NotificationKind = z.infer<typeof notificationKindSchema>;
export type RoomNotification = z.infer<typeof notificationSchema>;
export type NotificationLevel = z.infer<typeof notificationLevelSchema>;
export type RoomNotificationLevel = z.infer<typeof roomLevelSchema>;
