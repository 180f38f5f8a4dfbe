import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { profileSchema } from './users.js';

const sequenceSchema = z
  .int()
  .min(0)
  .optional()
  .describe(
    "Grows with each command on a socket. It lets a client also send copies on the room's data channel: the command runs once, and never after a newer one.",
  );

export const openTurnSchema = z
  .object({
    turnId: idSchema,
    speakerId: idSchema,
    speaker: profileSchema,
    startedAt: timestampSchema,
    limitMs: z
      .int()
      .describe("The room's turn limit, or the speaker's remaining airtime if that is less."),
    remainingMs: z
      .int()
      .describe('At the time of sending, so that a countdown needs no shared clock.'),
    isEmergency: z.boolean(),
  })
  .meta({ id: 'OpenTurn' });

const denialReasonSchema = z
  .enum(['busy', 'muted', 'listener', 'airtime', 'taken_over'])
  .meta({ id: 'TurnDenialReason' });

const endReasonSchema = z
  .enum([
    'released',
    'time_limit',
    'airtime',
    'disconnected',
    'no_audio',
    'moderator',
    'takeover',
    'emergency',
  ])
  .meta({ id: 'TurnEndReason' });

const prioritySchema = z
  .enum(['takeover', 'emergency'])
  .describe('Ends the open turn first, with this reason. `emergency` also raises an emergency.')
  .meta({ id: 'TurnPriority' });

export const turnClientEvents = [
  z.object({
    type: z.literal('turn.request'),
    roomId: idSchema,
    sequence: sequenceSchema,
    priority: prioritySchema.optional(),
    isCaptured: z
      .boolean()
      .optional()
      .describe('The speech follows in turn.audio events, and no media connection is needed.'),
  }),
  z.object({
    type: z.literal('turn.end'),
    roomId: idSchema,
    sequence: sequenceSchema,
    turnId: idSchema.optional().describe("A moderator passes it to end another member's turn."),
    sentPacketCount: z
      .int32()
      .min(0)
      .optional()
      .describe(
        'The audio packets that the media connection has sent so far, without retransmissions. It lets the relay repair lost final packets.',
      ),
  }),
] as const;

export const floorCommandSchema = z.discriminatedUnion('type', turnClientEvents);

/** 1.5 s. */
const MAX_CHUNK_LENGTH = 64_000;

export const turnAudioEvent = z
  .object({
    type: z.literal('turn.audio'),
    roomId: idSchema,
    turnId: idSchema,
    pcmBase64: z
      .base64()
      .max(MAX_CHUNK_LENGTH)
      .describe('16 kHz mono, as 16-bit little-endian samples.'),
  })
  .describe('Continues a captured turn, at most 20 s ahead of real time. Ignored after its end.');

export const turnServerEvents = [
  z
    .object({
      type: z.literal('turn.reply'),
      sequence: z.int(),
      turn: openTurnSchema.nullable().describe("The user's own open turn, after the command."),
    })
    .describe("Answers a command on the room's data channel. It is never sent on the socket."),
  z.object({ type: z.literal('turn.granted'), roomId: idSchema, ...openTurnSchema.shape }),
  z.object({ type: z.literal('turn.denied'), roomId: idSchema, reason: denialReasonSchema }),
  z
    .object({
      type: z.literal('turn.end'),
      roomId: idSchema,
      turnId: idSchema,
      speakerId: idSchema,
      durationMs: z.int(),
      reason: endReasonSchema,
    })
    .describe('The floor is free. On a bad link, a listener can still be hearing the turn.'),
  z
    .object({
      type: z.literal('turn.completed'),
      roomId: idSchema,
      turnId: idSchema,
      receivedMs: z.int().describe('The length of the audio that reached the relay.'),
      hasGap: z.boolean().describe('An audible part was sent, and never arrived.'),
    })
    .describe("Sent to the speaker when the relay has stopped repairing the turn's audio."),
] as const;

export type OpenTurn = z.infer<typeof openTurnSchema>;
export type TurnDenialReason = z.infer<typeof denialReasonSchema>;
export type TurnEndReason = z.infer<typeof endReasonSchema>;
export type TurnPriority = z.infer<typeof prioritySchema>;
