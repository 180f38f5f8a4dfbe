import { z } from 'zod';

import { idSchema } from './common.js';
import { offerIdSchema } from './media.js';
import { roleSchema } from './members.js';
import { profileSchema } from './users.js';

const MAX_SUBSCRIPTION_COUNT = 16;
const MAX_LAYER = 2;

const videoKindSchema = z.enum(['camera', 'screen']).meta({ id: 'VideoKind' });

const videoSourceSchema = z
  .object({ senderId: idSchema, kind: videoKindSchema })
  .meta({ id: 'VideoSource' });

const videoSubscriptionSchema = z
  .object({
    ...videoSourceSchema.shape,
    slotIndex: z
      .int()
      .min(0)
      .describe('The index among the video m-lines of the media.join offer.'),
    maxLayer: z.int().min(0).max(MAX_LAYER).describe('Simulcast layer 0 is the smallest.'),
  })
  .meta({ id: 'VideoSubscription' });

const callParticipantSchema = z
  .object({
    ...profileSchema.shape,
    role: roleSchema,
    isMutedByHost: z.boolean(),
    isMicrophoneOn: z.boolean(),
    isCameraOn: z.boolean(),
    isSharingScreen: z.boolean(),
    hasWeakConnection: z.boolean(),
  })
  .meta({ id: 'CallParticipant' });

export const callClientEvents = [
  z
    .object({ type: z.literal('call.microphone'), roomId: idSchema, isOn: z.boolean() })
    .describe(
      'Sets what others see, and unblocks a microphone that was on at call.revoked. It is off after every media.join.',
    ),
  z
    .object({
      type: z.literal('video.publish'),
      roomId: idSchema,
      kind: videoKindSchema,
      offerId: offerIdSchema,
      offerSdp: z.string(),
    })
    .describe('Opens a video uplink. A room has one shared screen at a time.'),
  z.object({ type: z.literal('video.unpublish'), roomId: idSchema, kind: videoKindSchema }),
  z
    .object({
      type: z.literal('video.subscribe'),
      roomId: idSchema,
      subscriptions: z.array(videoSubscriptionSchema).max(MAX_SUBSCRIPTION_COUNT),
    })
    .describe('Replaces the subscriptions, most important first. Repeat after every media.join.'),
  z
    .object({ type: z.literal('video.stillAck'), roomId: idSchema })
    .describe('Answers video.still. Without it, the next still waits for 30 s.'),
] as const;

export const callServerEvents = [
  z
    .object({
      type: z.literal('call.participants'),
      roomId: idSchema,
      participants: z.array(callParticipantSchema),
    })
    .describe('Everyone in a conference, or on the stage of a podium, in the order of joining.'),
  z
    .object({ type: z.literal('call.speakers'), roomId: idSchema, userIds: z.array(idSchema) })
    .describe('Up to three users who are speaking, in the order in which they started.'),
  z
    .object({ type: z.literal('call.revoked'), roomId: idSchema, sendGrantId: idSchema })
    .describe(
      'The permission to send was withdrawn. The client switches its microphone, camera and screen off.',
    ),
  z.object({
    type: z.literal('video.answer'),
    roomId: idSchema,
    offerId: offerIdSchema,
    answerSdp: z.string(),
  }),
  z
    .object({ type: z.literal('video.closed'), roomId: idSchema, offerId: offerIdSchema })
    .describe('The relay lost or closed the uplink.'),
  z
    .object({
      type: z.literal('video.demand'),
      roomId: idSchema,
      offerId: offerIdSchema,
      layerCount: z.int(),
    })
    .describe('Only the lowest layerCount layers of the uplink are watched.'),
  z
    .object({
      type: z.literal('video.slot'),
      roomId: idSchema,
      slotIndex: z.int(),
      source: videoSourceSchema.nullable(),
    })
    .describe('The slot now shows this source, or has stopped.'),
  z
    .object({ type: z.literal('video.full'), roomId: idSchema, isFull: z.boolean() })
    .describe(
      'Whether the user gets video.still in place of a podium’s shared screen. To its sharer: whether anyone does.',
    ),
  z
    .object({
      type: z.literal('video.still'),
      roomId: idSchema,
      senderId: idSchema,
      imageBase64: z.string().describe('A WebP file.'),
    })
    .describe('The newest picture of the shared screen.'),
] as const;

export type CallParticipant = z.infer<typeof callParticipantSchema>;
