import { roomParamsSchema } from '../schemas/common.js';
import {
  newQuestionSchema,
  questionPageSchema,
  questionParamsSchema,
  questionQuerySchema,
  questionSchema,
  questionUpdateSchema,
} from '../schemas/questions.js';
import {
  askQuestion,
  deleteQuestion,
  listQuestions,
  setAnswered,
} from '../services/engagement/questions.js';
import { defineOperation } from './operation.js';

export const questionOperations = [
  defineOperation({
    operationId: 'listQuestions',
    method: 'get',
    path: '/rooms/{roomId}/questions',
    summary: 'List questions by votes, with answered ones last, or newest first',
    tags: ['Questions'],
    params: roomParamsSchema,
    query: questionQuerySchema,
    response: questionPageSchema,
    handle: (context, { userId, params, query }) =>
      listQuestions(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'askQuestion',
    method: 'post',
    path: '/rooms/{roomId}/questions',
    summary: 'Ask a question',
    tags: ['Questions'],
    params: roomParamsSchema,
    body: newQuestionSchema,
    response: questionSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, body }) =>
      askQuestion(context, userId, params.roomId, body.text),
  }),
  defineOperation({
    operationId: 'updateQuestion',
    method: 'patch',
    path: '/rooms/{roomId}/questions/{questionId}',
    summary: 'Mark a question as answered or unanswered',
    tags: ['Questions'],
    params: questionParamsSchema,
    body: questionUpdateSchema,
    handle: (context, { userId, params, body }) =>
      setAnswered(context, userId, params, body.answered),
  }),
  defineOperation({
    operationId: 'deleteQuestion',
    method: 'delete',
    path: '/rooms/{roomId}/questions/{questionId}',
    summary: 'Delete a question',
    tags: ['Questions'],
    params: questionParamsSchema,
    handle: (context, { userId, params }) => deleteQuestion(context, userId, params),
  }),
];
