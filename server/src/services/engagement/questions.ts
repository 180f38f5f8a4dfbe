import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { createItemVersion } from '../../repositories/itemVersions.js';
import * as questionRepository from '../../repositories/questions.js';
import { buildPage, decodeCursor } from '../../schemas/pagination.js';
import {
  type Question,
  type QuestionPage,
  type QuestionParams,
  type QuestionQuery,
  questionSortKeySchema,
  type SharedQuestion,
} from '../../schemas/questions.js';
import { requirePermission } from '../access/permissions.js';
import {
  CREATION_RATE_LIMIT,
  listMissingIds,
  requireCreatorOrModerator,
  UPDATE_INTERVAL_MS,
} from './engagement.js';

export async function requireQuestion(
  db: Database,
  { roomId, questionId }: QuestionParams,
): Promise<SharedQuestion> {
  const [question] = await questionRepository.findQuestions(db, roomId, [questionId]);
  if (!question) {
    throw new ApiError('not_found', `Room ${roomId} has no question ${questionId}`);
  }
  return question;
}

export function publishQuestionChange(
  { coalescer, db, hub }: ServerContext,
  { roomId, questionId }: QuestionParams,
): void {
  coalescer.scheduleBatch(`questions:${roomId}`, UPDATE_INTERVAL_MS, questionId, async ids => {
    const version = await createItemVersion(db);
    const questions = await questionRepository.findQuestions(db, roomId, ids);
    const deletedIds = listMissingIds(ids, questions);
    hub.sendToRoom(roomId, { type: 'qa.updated', roomId, questions, deletedIds, version });
  });
}

export async function listQuestions(
  { db }: ServerContext,
  userId: string,
  roomId: string,
  { sort, cursor, limit }: QuestionQuery,
): Promise<QuestionPage> {
  await requirePermission(db, userId, roomId, 'view');
  const after = decodeCursor(questionSortKeySchema, cursor);
  const questions = await questionRepository.listQuestions(db, {
    roomId,
    sort,
    after,
    limit: limit + 1,
  });
  const upvotedIds = await questionRepository.listUpvotedIds(db, roomId, userId);
  const page = buildPage(
    questions.map(question => ({ ...question, upvoted: upvotedIds.includes(question.id) })),
    limit,
    question => questionSortKeySchema.parse(question),
  );
  return { ...page, upvotedIds };
}

export async function askQuestion(
  context: ServerContext,
  userId: string,
  roomId: string,
  text: string,
): Promise<Question> {
  const { db, clock, rateLimiter } = context;
  await requirePermission(db, userId, roomId, 'chat');
  await rateLimiter.consume(CREATION_RATE_LIMIT, userId);
  const { id } = await questionRepository.insertQuestion(db, {
    roomId,
    authorId: userId,
    text,
    createdAt: clock.now(),
  });
  const params = { roomId, questionId: id };
  publishQuestionChange(context, params);
  return { ...(await requireQuestion(db, params)), upvoted: false };
}

export async function setUpvote(
  context: ServerContext,
  userId: string,
  params: QuestionParams,
  upvoted: boolean,
): Promise<void> {
  await requirePermission(context.db, userId, params.roomId, 'view');
  const question = await requireQuestion(context.db, params);
  await questionRepository.setUpvote(context.db, question.id, userId, upvoted);
  publishQuestionChange(context, params);
}

export async function setAnswered(
  context: ServerContext,
  userId: string,
  params: QuestionParams,
  answered: boolean,
): Promise<void> {
  await requirePermission(context.db, userId, params.roomId, 'moderate');
  const question = await requireQuestion(context.db, params);
  await questionRepository.setAnswered(context.db, question.id, answered);
  publishQuestionChange(context, params);
}

export async function deleteQuestion(
  context: ServerContext,
  userId: string,
  params: QuestionParams,
): Promise<void> {
  const access = await requirePermission(context.db, userId, params.roomId, 'view');
  const question = await requireQuestion(context.db, params);
  requireCreatorOrModerator(access, question.authorId);
  await questionRepository.deleteQuestion(context.db, question.id);
  publishQuestionChange(context, params);
}
