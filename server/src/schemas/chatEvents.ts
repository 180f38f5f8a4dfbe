import { z } from 'zod';

import { idSchema } from './common.js';
import { keyEpochSchema } from './encryption.js';
import { attachmentRoleSchema, fileUrlSchema, omitPosters } from './files.js';
import { INPUT_LIMITS } from './limits.js';
import { messageRemovalSchema, messageSchema, readPositionsSchema } from './messages.js';

const EMOJI_PATTERN = new RegExp('^\\p{RGI_Emoji}$', 'v');

const clientMessageIdSchema = z.string().regex(/^[!-~]{1,128}$/);
const targetFields = { roomId: idSchema, messageId: idSchema };
const logFields = { roomId: idSchema, eventId: z.int() };
const contentFields = {
  body: z
    .string()
    .describe(`Up to ${INPUT_LIMITS.messageMaxLength} characters, or ciphertext of any length.`),
  mentions: z.array(idSchema).max(100).optional(),
  keyEpoch: keyEpochSchema.optional(),
};

export const chatClientEvents = [
  z
    .object({
      type: z.literal('chat.send'),
      roomId: idSchema,
      clientMessageId: clientMessageIdSchema,
      ...contentFields,
      attachments: z
        .array(z.object({ url: fileUrlSchema, role: attachmentRoleSchema.optional() }))
        .max(2 * INPUT_LIMITS.messageMaxAttachmentCount)
        .refine(
          files => omitPosters(files).length <= INPUT_LIMITS.messageMaxAttachmentCount,
          `Expected at most ${INPUT_LIMITS.messageMaxAttachmentCount} attachments besides posters`,
        )
        .refine(
          files =>
            files.every(
              ({ role }, index) =>
                role?.type !== 'poster' || (index > 0 && !files[index - 1]?.role),
            ),
          'Expected each poster to follow an attachment without a role',
        )
        .optional(),
      replyToId: idSchema.nullish(),
    })
    .describe('Idempotent: a repeated `clientMessageId` is acknowledged and not posted again.'),
  z
    .object({
      type: z.literal('chat.cancel'),
      roomId: idSchema,
      clientMessageId: clientMessageIdSchema,
    })
    .describe("Deletes the sender's message with this `clientMessageId`, if it was posted."),
  z.object({ type: z.literal('chat.edit'), ...targetFields, ...contentFields }),
  z.object({ type: z.literal('chat.delete'), ...targetFields }),
  z.object({ type: z.literal('chat.pin'), ...targetFields, pinned: z.boolean() }),
  z
    .object({
      type: z.literal('chat.react'),
      ...targetFields,
      emoji: z
        .string()
        .refine(text => EMOJI_PATTERN.test(text), 'Expected one emoji')
        .nullable(),
    })
    .describe("Replaces the sender's reaction to the message. null removes it."),
  z.object({ type: z.literal('chat.read'), ...targetFields }),
  z.object({ type: z.literal('chat.typing'), roomId: idSchema }),
] as const;

export const chatServerEvents = [
  z.object({
    type: z.literal('chat.ack'),
    roomId: idSchema,
    clientMessageId: z.string(),
    message: messageSchema.nullable().describe('null if it was posted earlier and is now removed.'),
  }),
  z.object({ type: z.literal('chat.message'), ...logFields, message: messageSchema }),
  z.object({ type: z.literal('chat.updated'), ...logFields, messages: z.array(messageSchema) }),
  z.object({
    type: z.literal('chat.removed'),
    ...logFields,
    removals: z.array(messageRemovalSchema),
  }),
  z
    .object({ type: z.literal('chat.invalidated'), ...logFields })
    .describe('Too many messages changed to list. A resume returns a snapshot.'),
  z
    .object({ type: z.literal('chat.read'), roomId: idSchema, readPositions: readPositionsSchema })
    .describe('Coalesced per room.'),
  z
    .object({ type: z.literal('chat.typing'), roomId: idSchema, userId: idSchema })
    .describe('Coalesced per room.'),
] as const;
