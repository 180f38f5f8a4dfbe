import { z } from 'zod';

import { idSchema, itemVersionSchema, roomParamsSchema, timestampSchema } from './common.js';
import { creationKeySchema } from './creationKey.js';
import { INPUT_LIMITS } from './limits.js';
import { createPageShape, pageQuerySchema } from './pagination.js';
import { createNameSchema } from './text.js';
import { profileSchema } from './users.js';

export const questionParamsSchema = roomParamsSchema.extend({ questionId: idSchema });

/** The fields that are the same for every member. */
const sharedQuestionSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    authorId: idSchema,
    author: profileSchema,
    text: z.string(),
    upvoteCount: z.int(),
    answered: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SharedQuestion' });

export const questionSchema = z
  .object({ ...sharedQuestionSchema.shape, upvoted: z.boolean().describe('By the viewer.') })
  .meta({ id: 'Question' });

export const questionPageSchema = z
  .object({
    ...createPageShape(questionSchema),
    upvotedIds: z
      .array(idSchema)
      .describe(
        "All of the viewer's upvotes in the room. qa.updated can bring a question of any page.",
      ),
  })
  .meta({ id: 'QuestionPage' });

const questionSortSchema = z.enum(['votes', 'newest']).meta({ id: 'QuestionSort' });

export const questionQuerySchema = pageQuerySchema.extend({
  sort: questionSortSchema.default('votes'),
});

export const questionSortKeySchema = creationKeySchema.extend({
  answered: z.boolean(),
  upvoteCount: z.int32().nonnegative(),
});

export const newQuestionSchema = z
  .object({ text: createNameSchema(INPUT_LIMITS.questionMaxLength) })
  .meta({ id: 'NewQuestion' });

export const questionUpdateSchema = z
  .object({ answered: z.boolean() })
  .meta({ id: 'QuestionUpdate' });

export const questionClientEvents = [
  z.object({
    type: z.literal('qa.upvote'),
    ...questionParamsSchema.shape,
    upvoted: z.boolean().default(true).describe('false withdraws the upvote.'),
  }),
] as const;

export const questionServerEvents = [
  z
    .object({
      type: z.literal('qa.updated'),
      roomId: idSchema,
      questions: z.array(sharedQuestionSchema),
      deletedIds: z.array(idSchema),
      version: itemVersionSchema,
    })
    .describe('Questions were asked, upvoted, answered or deleted. Coalesced per room.'),
] as const;

export type SharedQuestion = z.infer<typeof sharedQuestionSchema>;
export type Question = z.infer<typeof questionSchema>;
export type QuestionPage = z.infer<typeof questionPageSchema>;
export type QuestionParams = z.infer<typeof questionParamsSchema>;
export type QuestionQuery = z.infer<typeof questionQuerySchema>;
export type QuestionSort = z.infer<typeof questionSortSchema>;
export type QuestionSortKey = z.infer<typeof questionSortKeySchema>;
