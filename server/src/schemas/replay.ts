import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { profileSchema } from './users.js';

const storedTurnSchema = z
  .object({
    turnId: idSchema,
    speaker: profileSchema,
    startedAt: timestampSchema,
    durationSec: z.int(),
  })
  .meta({ id: 'StoredTurn' });

const pendingTurnSchema = z
  .object({
    turnId: idSchema,
    priority: z.enum(['emergency', 'normal', 'replay']),
    ageMs: z.int().describe('How long the turn has waited, at the time of sending.'),
  })
  .meta({ id: 'PendingTurn' });

export const replayClientEvents = [
  z.object({ type: z.literal('replay.list'), roomId: idSchema }),
  z.object({
    type: z.literal('replay.start'),
    roomId: idSchema,
    turnIds: z.array(idSchema).min(1).max(1000),
  }),
  z.object({ type: z.literal('replay.stop'), roomId: idSchema }),
  z
    .object({
      type: z.literal('playback.gate'),
      roomId: idSchema,
      isOpen: z.boolean().describe("While it is false, the room's turns wait in the relay."),
      turnId: idSchema.optional().describe('The one turn that passes a closed gate.'),
    })
    .describe(
      "Lets a listener of several rooms hear one at a time. A user's gate events take effect in order, across rooms.",
    ),
] as const;

export const replayServerEvents = [
  z
    .object({ type: z.literal('replay.list'), roomId: idSchema, turns: z.array(storedTurnSchema) })
    .describe('The turns that the receiver can replay, oldest first.'),
  z
    .object({
      type: z.literal('playback.started'),
      roomId: idSchema,
      turnId: idSchema,
      speaker: profileSchema,
      kind: z
        .enum(['live', 'queued', 'replay'])
        .describe('`queued` is a turn that waited for the phone to connect.'),
    })
    .describe("The relay is sending this turn's audio to the receiver."),
  z
    .object({
      type: z.literal('playback.pending'),
      roomId: idSchema,
      turn: pendingTurnSchema.nullable(),
    })
    .describe(
      "The first turn of the receiver's queue, playing or not. Sent only to a connection with a gate.",
    ),
  z.object({
    type: z.literal('playback.ended'),
    roomId: idSchema,
    turnId: idSchema,
    outcome: z
      .enum(['delivered', 'partial', 'interrupted'])
      .describe("`partial`: the receiver's link lost an audible part. `interrupted` can resume."),
    hasNext: z.boolean().describe('Another playback follows at once.'),
  }),
] as const;

export type StoredTurn = z.infer<typeof storedTurnSchema>;
