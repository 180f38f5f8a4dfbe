import { z } from 'zod';

import { idSchema } from './common.js';
import { roomStateSchema } from './rooms.js';
import { profileSchema } from './users.js';

const splashKindSchema = z.enum(['opening', 'closing']).meta({ id: 'SplashKind' });

const splashSchema = z
  .object({ kind: splashKindSchema, remainingMs: z.int() })
  .meta({ id: 'Splash' });

const targetIdSchema = idSchema.optional().describe('For moderators. Defaults to the sender.');

export const podiumClientEvents = [
  z
    .object({ type: z.literal('stage.sync'), roomId: idSchema })
    .describe('Asks for stage.splash, hand.state and hand.queue.'),
  z.object({ type: z.literal('stage.start'), roomId: idSchema }),
  z.object({ type: z.literal('stage.end'), roomId: idSchema }),
  z.object({ type: z.literal('stage.skipSplash'), roomId: idSchema }),
  z
    .object({ type: z.literal('stage.leave'), roomId: idSchema, targetId: targetIdSchema })
    .describe('A presenter or a guest returns to the audience.'),
  z.object({ type: z.literal('hand.raise'), roomId: idSchema }),
  z.object({
    type: z.literal('hand.lower'),
    roomId: idSchema,
    targetId: targetIdSchema,
  }),
  z
    .object({ type: z.literal('hand.invite'), roomId: idSchema, targetId: idSchema })
    .describe('Makes the target a guest, who may speak until the broadcast ends.'),
] as const;

export const podiumServerEvents = [
  z
    .object({
      type: z.literal('stage.changed'),
      roomId: idSchema,
      state: roomStateSchema,
      splash: splashSchema.nullable(),
    })
    .describe('The broadcast started or ended.'),
  z.object({ type: z.literal('stage.splash'), roomId: idSchema, splash: splashSchema.nullable() }),
  z
    .object({ type: z.literal('hand.state'), roomId: idSchema, isRaised: z.boolean() })
    .describe("The receiver's own hand."),
  z
    .object({
      type: z.literal('hand.queue'),
      roomId: idSchema,
      totalCount: z.int(),
      users: z.array(profileSchema).describe('The first 50 who are in the audio, in order.'),
    })
    .describe('Sent to moderators and to the listed users. Coalesced per room.'),
] as const;

export type Splash = z.infer<typeof splashSchema>;
