import { z } from 'zod';

import { offerIdSchema } from './media.js';

const radioCheckOutcomeSchema = z
  .enum(['clear', 'silent', 'lossy', 'aborted'])
  .describe('`aborted`: the check timed out, or the relay lost its connection.');

export const radioCheckClientEvents = [
  z
    .object({ type: z.literal('radioCheck.join'), offerId: offerIdSchema, offerSdp: z.string() })
    .describe(
      "Takes a walkie offer, and replaces the user's previous check. The relay keeps what arrives.",
    ),
  z
    .object({ type: z.literal('radioCheck.play'), sentPacketCount: z.int32().min(0).optional() })
    .describe('Ends the speech. The relay then plays it back to its sender.'),
  z.object({ type: z.literal('radioCheck.leave') }),
] as const;

export const radioCheckServerEvents = [
  z.object({ type: z.literal('radioCheck.answer'), offerId: offerIdSchema, answerSdp: z.string() }),
  z.object({
    type: z.literal('radioCheck.closed'),
    offerId: offerIdSchema,
    outcome: radioCheckOutcomeSchema,
  }),
] as const;

export type RadioCheckOutcome = z.infer<typeof radioCheckOutcomeSchema>;
