import { z } from 'zod';

import { idSchema, timestampSchema } from './common.js';
import { profileSchema } from './users.js';

export const MAX_MISSED_TURN_COUNT = 99;

const missedTurnSchema = z
  .object({
    turnId: idSchema,
    speaker: profileSchema,
    startedAt: timestampSchema,
    isReplayable: z.boolean(),
  })
  .meta({ id: 'MissedTurn' });

export const receiptClientEvents = [
  z
    .object({ type: z.literal('receipt.confirm'), roomId: idSchema, turnId: idSchema })
    .describe('The phone has played the whole turn.'),
  z
    .object({
      type: z.literal('receipt.dismiss'),
      roomId: idSchema,
      turnIds: z.array(idSchema).min(1).max(MAX_MISSED_TURN_COUNT),
    })
    .describe('The turns stop being listed as missed. Their speakers still see them as unheard.'),
  z
    .object({ type: z.literal('receipt.sync'), roomId: idSchema, ownTurnId: idSchema.optional() })
    .describe('Answered with `receipt.missed`, and with `receipt.delivery` for `ownTurnId`.'),
] as const;

export const receiptServerEvents = [
  z
    .object({
      type: z.literal('receipt.missed'),
      roomId: idSchema,
      turns: z.array(missedTurnSchema),
    })
    .describe('The newest ended turns that the receiver has not confirmed, oldest first.'),
  z
    .object({
      type: z.literal('receipt.delivery'),
      roomId: idSchema,
      turnId: idSchema,
      heardUserIds: z.array(idSchema),
      unheardUserIds: z.array(idSchema),
    })
    .describe("Sent to the turn's speaker as its listeners confirm it."),
] as const;
