import { z } from 'zod';

import { transcriptState } from '../db/tables/turns.js';
import { idSchema, timestampSchema } from './common.js';
import { createPageSchema, pageQuerySchema } from './pagination.js';
import { profileSchema } from './users.js';

const replayTurnSchema = z
  .object({
    id: idSchema.describe('The `turnId`.'),
    speaker: profileSchema,
    startedAt: timestampSchema,
    expiresAt: timestampSchema,
    durationMs: z.int(),
    transcriptState: z
      .enum(transcriptState.enumValues)
      .nullable()
      .describe('null without AI. A `delayed` transcript is attempted again.'),
    transcript: z.string().nullable().describe('Empty if the turn has no speech.'),
  })
  .meta({ id: 'ReplayTurn' });

export const replayTurnPageSchema = createPageSchema('ReplayTurnPage', replayTurnSchema);

export const replayQuerySchema = pageQuerySchema.extend({
  turnId: idSchema.optional().describe('Lists only this turn.'),
});

const pendingTurnSchema = z
  .object({
    turnId: idSchema,
    priority: z.enum(['emergency', 'normal', 'replay']),
    ageMs: z.int().describe('How long the turn has waited, at the time of sending.'),
  })
  .meta({ id: 'PendingTurn' });

export const replayClientEvents = [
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
    .object({ type: z.literal('replay.updated'), roomId: idSchema, turnId: idSchema })
    .describe(
      'A turn was stored or transcribed. Access differs per viewer, so a client fetches it.',
    ),
  z
    .object({ type: z.literal('replay.removed'), roomId: idSchema })
    .describe('Turns were deleted before their expiry.'),
  z
    .object({
      type: z.literal('playback.started'),
      roomId: idSchema,
      turnId: idSchema,
      speaker: profileSchema,
      kind: z
        .enum(['live', 'queued', 'replay'])
        .describe('`queued` is a turn that waited for the phone to connect.'),
      positionMs: z.int().describe('Above 0 when an interrupted playback resumes.'),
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

export type ReplayTurn = z.infer<typeof replayTurnSchema>;
export type ReplayQuery = z.infer<typeof replayQuerySchema>;
