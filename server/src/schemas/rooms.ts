import { z } from 'zod';

import {
  REPLAY_MINUTE_OPTIONS,
  roomColor,
  roomIcon,
  roomMode,
  roomState,
} from '../db/tables/rooms.js';
import { idSchema, timestampSchema } from './common.js';
import { fileUrlSchema } from './files.js';
import { INPUT_LIMITS } from './limits.js';
import { membershipSchema } from './members.js';
import { createPageSchema } from './pagination.js';
import { permissionSchema } from './permissions.js';
import { createLineSchema, createNameSchema } from './text.js';
import { profileSchema, tierLimitsSchema } from './users.js';

export const roomModeSchema = z.enum(roomMode.enumValues).meta({ id: 'RoomMode' });
export const roomStateSchema = z.enum(roomState.enumValues).meta({ id: 'RoomState' });
export const roomColorSchema = z.enum(roomColor.enumValues).meta({ id: 'RoomColor' });
const roomIconSchema = z.enum(roomIcon.enumValues).meta({ id: 'RoomIconName' });
export const replayMinutesSchema = z.literal(REPLAY_MINUTE_OPTIONS).meta({ id: 'ReplayMinutes' });

export const roomSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    mode: roomModeSchema,
    color: roomColorSchema,
    icon: roomIconSchema.nullable().describe('null selects the icon of `mode`.'),
    ownerId: idSchema,
    peer: profileSchema
      .nullable()
      .describe('The other person of a direct room, who gives it its name.'),
    hidden: z.boolean(),
    hasPassword: z.boolean(),
    encrypted: z.boolean(),
    waitingRoom: z.boolean(),
    messageTtlSec: z.int().nullable(),
    turnLimitSec: z.int(),
    replayMinutes: replayMinutesSchema,
    emergencyEnabled: z.boolean().describe("The hosts' setting."),
    allowsEmergencies: z
      .boolean()
      .describe('`emergencyEnabled`, in a hidden walkie room that is not a direct room.'),
    aiEnabled: z.boolean().describe("The hosts' setting."),
    usesAi: z.boolean().describe('`aiEnabled`, in an unencrypted room whose plan includes AI.'),
    recordingStartedAt: timestampSchema.nullable().describe('Set while the room is recorded.'),
    maxMembers: z.int(),
    memberCount: z.int().describe('Active memberships, podium listeners included.'),
    state: roomStateSchema,
    listenerCount: z.int().describe("People in the room's audio, without a podium's stage."),
    splashStartUrl: z.string().nullable(),
    splashEndUrl: z.string().nullable(),
    splashMusicUrl: z.string().nullable(),
    splashMusicName: z.string().nullable(),
    createdAt: timestampSchema,
    limits: tierLimitsSchema,
    membership: membershipSchema,
    permissions: z.array(permissionSchema),
    sendStates: z
      .array(roomStateSchema)
      .describe('The values of `state` in which the user may send audio or video'),
  })
  .meta({ id: 'Room' });

export const directRoomParamsSchema = z.object({ peerId: idSchema });

export const roomPageSchema = createPageSchema('RoomPage', roomSchema);

/** What someone who is not a member sees of a room. */
export const roomPreviewSchema = roomSchema
  .pick({
    id: true,
    name: true,
    mode: true,
    color: true,
    icon: true,
    hidden: true,
    hasPassword: true,
    encrypted: true,
    waitingRoom: true,
    usesAi: true,
    recordingStartedAt: true,
    state: true,
    listenerCount: true,
    memberCount: true,
    createdAt: true,
  })
  .extend({ hasJoined: z.boolean().describe('The viewer is an active or waiting member.') })
  .meta({ id: 'RoomPreview' });

export const roomPreviewPageSchema = createPageSchema('RoomPreviewPage', roomPreviewSchema);

const roomSettingsSchema = z.object({
  name: createNameSchema(INPUT_LIMITS.roomNameMaxLength),
  mode: roomModeSchema,
  color: roomColorSchema.optional(),
  icon: roomIconSchema.nullish(),
  hidden: z.boolean().optional(),
  password: createLineSchema(
    INPUT_LIMITS.passwordMinLength,
    INPUT_LIMITS.passwordMaxLength,
  ).nullish(),
  waitingRoom: z.boolean().optional(),
  messageTtlSec: z.literal([3600, 86_400, 604_800]).nullish(),
  turnLimitSec: z
    .int()
    .min(INPUT_LIMITS.turnLimitMinSec)
    .max(INPUT_LIMITS.turnLimitMaxSec)
    .optional(),
  replayMinutes: replayMinutesSchema.optional(),
  emergencyEnabled: z.boolean().optional(),
  aiEnabled: z.boolean().optional(),
});

export const newRoomSchema = roomSettingsSchema
  .extend({ encrypted: z.boolean().optional() })
  .meta({ id: 'NewRoom' });

const splashUrlSchema = fileUrlSchema.nullable().describe('null restores the default.');

/** Strict, so that an attempt to change `encrypted` fails instead of being ignored. */
export const roomUpdateSchema = roomSettingsSchema
  .extend({
    splashStartUrl: splashUrlSchema,
    splashEndUrl: splashUrlSchema,
    splashMusicUrl: splashUrlSchema,
    disconnectListeners: z
      .boolean()
      .describe(
        'Changes `mode` although others are in the audio, instead of failing with room_in_use.',
      ),
  })
  .partial()
  .strict()
  .meta({ id: 'RoomUpdate' });

export const roomServerEvents = [
  z
    .object({ type: z.literal('room.updated'), roomId: idSchema })
    .describe('Settings changed. Permissions differ per viewer, so each client fetches the room.'),
  z.object({ type: z.literal('room.deleted'), roomId: idSchema }),
] as const;

export type RoomMode = z.infer<typeof roomModeSchema>;
export type RoomColor = z.infer<typeof roomColorSchema>;
export type Room = z.infer<typeof roomSchema>;
export type RoomPreview = z.infer<typeof roomPreviewSchema>;
export type NewRoom = z.infer<typeof newRoomSchema>;
export type RoomUpdate = z.infer<typeof roomUpdateSchema>;
