import { z } from 'zod';

import {
  durationSecSchema,
  idSchema,
  itemVersionSchema,
  roomParamsSchema,
  timestampSchema,
} from './common.js';
import { scheduledTimeSchema } from './engagement.js';
import { INPUT_LIMITS } from './limits.js';
import { createPageSchema } from './pagination.js';
import { createNameSchema } from './text.js';
import { profileSchema } from './users.js';

export const pollParamsSchema = roomParamsSchema.extend({ pollId: idSchema });

/** The fields that are the same for every member. */
const sharedPollSchema = z
  .object({
    id: idSchema,
    roomId: idSchema,
    creatorId: idSchema.nullable(),
    question: z.string(),
    options: z.array(z.string()),
    isQuiz: z.boolean(),
    correctIndex: z.int().optional().describe('Present only on a closed quiz.'),
    closesAt: timestampSchema.nullable(),
    isClosed: z.boolean(),
    voteCount: z.int(),
    tallies: z.array(z.int()).optional().describe('Votes per option. Absent on an open quiz.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SharedPoll' });

export const pollSchema = z
  .object({ ...sharedPollSchema.shape, ownOptionIndex: z.int().nullable() })
  .meta({ id: 'Poll' });

export const pollPageSchema = createPageSchema('PollPage', pollSchema);

export const newPollSchema = z
  .object({
    question: createNameSchema(INPUT_LIMITS.pollQuestionMaxLength),
    options: z
      .array(createNameSchema(INPUT_LIMITS.pollOptionMaxLength))
      .min(INPUT_LIMITS.pollMinOptionCount)
      .max(INPUT_LIMITS.pollMaxOptionCount)
      .refine(options => new Set(options).size === options.length, 'Expected distinct options'),
    isQuiz: z.boolean().default(false),
    correctIndex: z.int().nullish(),
    closesAt: scheduledTimeSchema.nullish(),
    durationSec: durationSecSchema.optional(),
  })
  .refine(poll => poll.isQuiz === (typeof poll.correctIndex === 'number'), {
    path: ['correctIndex'],
    message: 'Expected a value if and only if isQuiz is true',
  })
  .meta({ id: 'NewPoll' });

const leaderboardEntrySchema = z
  .object({ rank: z.int(), user: profileSchema, score: z.int(), totalAnsweredMs: z.int() })
  .meta({ id: 'LeaderboardEntry' });

export const leaderboardSchema = z
  .object({
    quizCount: z.int(),
    entries: z.array(leaderboardEntrySchema).describe('The top 10, then the viewer if lower.'),
  })
  .meta({ id: 'Leaderboard' });

export const pollClientEvents = [
  z.object({ type: z.literal('poll.vote'), ...pollParamsSchema.shape, optionIndex: z.int32() }),
] as const;

export const pollServerEvents = [
  z
    .object({
      type: z.literal('poll.updated'),
      roomId: idSchema,
      polls: z.array(sharedPollSchema),
      deletedIds: z.array(idSchema),
      version: itemVersionSchema,
    })
    .describe('Polls were created, voted on, closed or deleted. Coalesced per room.'),
  z.object({ type: z.literal('leaderboard.changed'), roomId: idSchema }),
] as const;

export type SharedPoll = z.infer<typeof sharedPollSchema>;
export type Poll = z.infer<typeof pollSchema>;
export type NewPoll = z.infer<typeof newPollSchema>;
export type PollParams = z.infer<typeof pollParamsSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
