import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { frameHeaderSchema } from './connection.js';
import { emergencySchema } from './emergencies.js';
import { roomKeysSchema } from './encryption.js';
import { receivedInviteSchema } from './invites.js';
import { chatSyncSchema } from './messages.js';
import { notificationSchema } from './notifications.js';
import { roomSchema } from './rooms.js';
import { profileSchema, userSchema } from './users.js';

const MAX_CURSOR_COUNT = 500;

const counterSchema = z.int32().min(0);

const contentHashSchema = z
  .string()
  .max(64)
  .describe("The first 16 hexadecimal digits of the SHA-256 of the JSON of the client's copy.");

const chatCursorsSchema = z
  .object({
    histories: z
      .array(
        z.object({
          roomId: idSchema,
          lastEventId: counterSchema.nullable(),
          readPositions: contentHashSchema,
        }),
      )
      .max(MAX_CURSOR_COUNT)
      .describe('The rooms whose history the client keeps, the most recently opened first.'),
    previews: z
      .record(idSchema, counterSchema)
      .describe('The last event id of each room of which the client has a preview.'),
  })
  .meta({ id: 'ChatCursors' });

const keyCursorsSchema = z.record(
  idSchema,
  z.object({ version: z.string().max(64), afterEpoch: counterSchema }),
);

const notificationCursorSchema = z.object({
  shownIds: z.array(idSchema).max(MAX_CURSOR_COUNT),
  createdSince: timestampSchema.nullable(),
});

const profileCursorSchema = z.object({ changedSince: timestampSchema.nullable() });

/** Each field is one part. The server answers only the parts that the request has. */
export const syncCursorsSchema = z
  .object({
    user: contentHashSchema,
    blockedUsers: contentHashSchema,
    invites: contentHashSchema,
    emergencies: contentHashSchema,
    rooms: z.record(idSchema, contentHashSchema),
    chats: chatCursorsSchema,
    profiles: profileCursorSchema,
    keys: keyCursorsSchema,
    notifications: notificationCursorSchema,
  })
  .partial()
  .meta({ id: 'SyncCursors' });

export const syncChangesSchema = z
  .object({
    user: userSchema,
    blockedUsers: z.array(profileSchema).describe('Sorted by id.'),
    invites: z.array(receivedInviteSchema),
    emergencies: z.array(emergencySchema),
    rooms: z.object({ items: z.array(roomSchema), removedIds: z.array(idSchema) }),
    chats: z.record(idSchema, chatSyncSchema),
    profiles: z.object({ items: z.array(profileSchema), nextChangedSince: timestampSchema }),
    keys: z.record(idSchema, roomKeysSchema),
    notifications: z.object({
      items: z
        .array(notificationSchema)
        .describe('The newest since `createdSince`, every alert, and the valid `shownIds`.'),
      nextCreatedSince: timestampSchema,
    }),
  })
  .partial()
  .meta({ id: 'SyncChanges', description: 'Omits each part and room that has not changed.' });

export const syncClientEvents = [
  frameHeaderSchema
    .extend({ type: z.literal('sync.request'), cursors: syncCursorsSchema })
    .describe('`POST /sync` without a second connection, for a client that expects few changes.'),
] as const;

export const syncServerEvents = [
  frameHeaderSchema.extend({
    type: z.literal('sync.changes'),
    changes: syncChangesSchema.nullable().describe('Null above 8 kB. Use `POST /sync` then.'),
  }),
] as const;

export type ChatCursors = z.infer<typeof chatCursorsSchema>;
export type KeyCursors = z.infer<typeof keyCursorsSchema>;
export type NotificationCursor = z.infer<typeof notificationCursorSchema>;
export type ProfileCursor = z.infer<typeof profileCursorSchema>;
export type SyncCursors = z.infer<typeof syncCursorsSchema>;
export type SyncChanges = z.infer<typeof syncChangesSchema>;
