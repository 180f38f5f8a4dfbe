import { z } from 'zod';

import { aiStateSchema } from './ai.js';
import { idSchema, roomParamsSchema, timestampSchema } from './common.js';
import { mediaFileSchema } from './files.js';
import { createPageSchema, pageQuerySchema } from './pagination.js';
import { roomNoticeSchema } from './roomNotices.js';
import { createLineSchema } from './text.js';
import { profileSchema } from './users.js';

export const ASSISTANT_AUTHOR_ID = 'assistant';

export const sequenceSchema = z.int32().min(0);
const sequenceParameterSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const messageParamsSchema = roomParamsSchema.extend({ messageId: idSchema });

const removalReasonSchema = z.enum(['deleted', 'expired']).meta({ id: 'RemovalReason' });

export const messageRemovalSchema = z
  .object({ messageId: idSchema, reason: removalReasonSchema })
  .meta({ id: 'MessageRemoval' });

const quoteSchema = z
  .object({
    id: idSchema,
    sequence: z.int().describe("Orders the room's messages. Not contiguous."),
    authorId: z.string().nullable().describe('A user id, "assistant", or null for a deleted user.'),
    author: profileSchema.nullable(),
    askerId: idSchema.optional().describe('On an answer of the assistant: the user who asked.'),
    body: z.string().describe('Ciphertext in an encrypted room.'),
    attachments: z.array(mediaFileSchema),
    expiresAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Quote' });

export const messageSchema = z
  .object({
    ...quoteSchema.shape,
    roomId: idSchema,
    clientMessageId: z.string(),
    replyToId: idSchema.nullable(),
    quote: quoteSchema.nullable().describe('The message of `replyToId`, while it exists.'),
    quoteRemovalReason: removalReasonSchema.nullable(),
    mentions: z.array(idSchema),
    mentionNames: z.array(z.string()),
    assistantState: aiStateSchema.nullable().describe('Set on a question to the assistant.'),
    notice: roomNoticeSchema
      .optional()
      .describe(
        'A change that the author made to the room. The server wrote it, and `body` is empty.',
      ),
    pinned: z.boolean(),
    reactions: z.array(z.object({ emoji: z.string(), count: z.int() })),
    ownReaction: z
      .string()
      .nullable()
      .optional()
      .describe("The viewer's emoji. Absent from events that the whole room receives."),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema),
    nextCursor: z.string().nullable(),
    eventId: z.int().describe('The page reflects every event up to this one.'),
  })
  .meta({ id: 'MessagePage' });

export const messageQuerySchema = pageQuerySchema.extend({
  direction: z.enum(['older', 'newer']).default('older'),
  since: z
    .enum(['joining'])
    .optional()
    .describe('Omits the messages from before the caller joined.'),
  category: z
    .enum(['photos', 'files', 'links'])
    .optional()
    .describe(
      'Only messages with photos or videos, with other files, or with text that resembles a link. Every attachment of an encrypted room counts as a file.',
    ),
  fromSequence: sequenceParameterSchema.optional().describe('Exclusive. `cursor` overrides it.'),
  query: createLineSchema(1, 200).optional().describe('Words, or their beginnings, to search for.'),
});

export const readPositionsSchema = z
  .array(z.object({ userId: idSchema, sequence: z.int() }).meta({ id: 'ReadPosition' }))
  .describe(
    'The two furthest positions, which tell any author whether someone else has read. Every position in an encrypted room.',
  );

export const chatSyncQuerySchema = z.object({ lastEventId: sequenceParameterSchema.optional() });

export const chatSyncSchema = z
  .object({
    eventId: z.int(),
    snapshotStartSequence: z
      .int()
      .nullable()
      .describe(
        'null: `messages` holds the changes. Otherwise it replaces the cache, and holds the pins, the newest unread mentions and every message from this sequence on.',
      ),
    messages: z.array(messageSchema),
    removals: z.array(messageRemovalSchema),
    lastReadSequence: z.int(),
    readPositions: readPositionsSchema,
    preview: z
      .object({ olderUnreadCount: z.int().describe('Those before the snapshot, up to 99.') })
      .meta({ id: 'ChatPreview' })
      .optional()
      .describe('Marks a snapshot of only the newest message and the newest unread mention.'),
  })
  .meta({ id: 'ChatSync' });

const reactionSchema = z
  .object({ messageId: idSchema, userId: idSchema, emoji: z.string(), user: profileSchema })
  .meta({ id: 'Reaction' });

export const reactionPageSchema = createPageSchema('ReactionPage', reactionSchema);
export const readerPageSchema = createPageSchema('ReaderPage', profileSchema);

export type Message = z.infer<typeof messageSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type RemovalReason = z.infer<typeof removalReasonSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
export type ChatSync = z.infer<typeof chatSyncSchema>;
export type Reaction = z.infer<typeof reactionSchema>;
