import { z } from 'zod';

import { idSchema } from './common.js';
import { roomModeSchema, roomStateSchema } from './rooms.js';
import { openTurnSchema } from './turns.js';

export const iceServerSchema = z
  .object({ urls: z.array(z.string()), username: z.string(), credential: z.string() })
  .meta({ id: 'IceServer' });

export const offerIdSchema = z
  .string()
  .max(64)
  .describe('Chosen by the client, and repeated in the answer.');

const MAX_LISTENED_ROOM_COUNT = 8;

export const mediaClientEvents = [
  z
    .object({
      type: z.literal('media.join'),
      roomId: idSchema,
      offerId: offerIdSchema,
      offerSdp: z.string(),
      mode: roomModeSchema.optional().describe('The join fails if the room has another mode.'),
      keptRoomIds: z
        .array(idSchema)
        .max(MAX_LISTENED_ROOM_COUNT)
        .optional()
        .describe(
          'The other walkie rooms that the user listens to. With `mode: "walkie"`, this connection then starts with a closed playback.gate. Otherwise they are paused, and their turns count as missed.',
        ),
      isGated: z
        .boolean()
        .optional()
        .describe(
          'A walkie connection starts with a closed playback.gate even without `keptRoomIds`.',
        ),
      previousPacketSpan: z
        .int()
        .nonnegative()
        .optional()
        .describe(
          "The audio packets received plus those lost on this room's last answered walkie connection. An interrupted turn continues after them.",
        ),
      sendGrantId: idSchema
        .nullish()
        .describe('When reconnecting, the newest one from media.answer or call.revoked.'),
      requiresActiveCall: z
        .boolean()
        .optional()
        .describe('A join that would start a conference call fails with call_ended instead.'),
      outageMs: z
        .int()
        .min(0)
        .optional()
        .describe('How long the client has been waiting for a media connection to this room.'),
    })
    .refine(
      ({ mode, keptRoomIds = [] }) =>
        mode !== 'walkie' || keptRoomIds.length < MAX_LISTENED_ROOM_COUNT,
      {
        path: ['keptRoomIds'],
        error: `A user listens to at most ${MAX_LISTENED_ROOM_COUNT} walkie rooms`,
      },
    )
    .describe("Enters the room's audio, and leaves that of any room outside `keptRoomIds`."),
  z
    .object({
      type: z.literal('media.suspend'),
      roomId: idSchema,
      keepsSocket: z
        .boolean()
        .optional()
        .describe(
          'The user stays a listener while this socket is open, and joins again on turn.granted.',
        ),
    })
    .describe(
      'Closes the media connection. A user with a pttToken stays a listener and is woken by push.',
    ),
  z.object({ type: z.literal('media.leave'), roomId: idSchema }),
] as const;

export const mediaServerEvents = [
  z.object({
    type: z.literal('media.answer'),
    roomId: idSchema,
    offerId: offerIdSchema,
    answerSdp: z.string(),
    iceServers: z.array(iceServerSchema).describe('Fresh credentials for the next connection.'),
    sendGrantId: idSchema.nullable().describe('Null in a walkie room and in an audience.'),
    canResume: z
      .boolean()
      .describe('If false, the client switches its microphone, camera and screen off.'),
  }),
  z
    .object({
      type: z.literal('media.closed'),
      roomId: idSchema,
      offerId: offerIdSchema.optional(),
    })
    .describe(
      'The relay lost the connection. The client joins again or, without `offerId`, repeats media.suspend.',
    ),
  z
    .object({ type: z.literal('media.quality'), roomId: idSchema, isWeak: z.boolean() })
    .describe("Whether the receiver's walkie connection has recently lost audio."),
  z.object({
    type: z.literal('room.state'),
    roomId: idSchema,
    state: roomStateSchema,
    listenerCount: z.int(),
    listenerIds: z.array(idSchema).describe('Empty in a podium room.'),
    turn: openTurnSchema.nullable(),
  }),
] as const;

export type IceServer = z.infer<typeof iceServerSchema>;
