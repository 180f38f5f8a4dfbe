import { roomParamsSchema } from '../schemas/common.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import {
  leaderboardSchema,
  newPollSchema,
  pollPageSchema,
  pollParamsSchema,
  pollSchema,
} from '../schemas/polls.js';
import { getLeaderboard, resetLeaderboard } from '../services/engagement/leaderboard.js';
import { closePoll, createPoll, deletePoll, listPolls } from '../services/engagement/polls.js';
import { defineOperation } from './operation.js';

export const pollOperations = [
  defineOperation({
    operationId: 'listPolls',
    method: 'get',
    path: '/rooms/{roomId}/polls',
    summary: 'List polls and quizzes, newest first',
    tags: ['Polls'],
    params: roomParamsSchema,
    query: pageQuerySchema,
    response: pollPageSchema,
    handle: (context, { userId, params, query }) =>
      listPolls(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'createPoll',
    method: 'post',
    path: '/rooms/{roomId}/polls',
    summary: 'Open a poll or quiz',
    tags: ['Polls'],
    params: roomParamsSchema,
    body: newPollSchema,
    response: pollSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, body }) => createPoll(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'closePoll',
    method: 'post',
    path: '/rooms/{roomId}/polls/{pollId}/close',
    summary: 'Close a poll or quiz now',
    tags: ['Polls'],
    params: pollParamsSchema,
    handle: (context, { userId, params }) => closePoll(context, userId, params),
  }),
  defineOperation({
    operationId: 'deletePoll',
    method: 'delete',
    path: '/rooms/{roomId}/polls/{pollId}',
    summary: 'Delete a poll or quiz with its votes',
    tags: ['Polls'],
    params: pollParamsSchema,
    handle: (context, { userId, params }) => deletePoll(context, userId, params),
  }),
  defineOperation({
    operationId: 'getLeaderboard',
    method: 'get',
    path: '/rooms/{roomId}/leaderboard',
    summary: 'Rank members by correct answers, then by lower total time',
    tags: ['Leaderboard'],
    params: roomParamsSchema,
    response: leaderboardSchema,
    handle: (context, { userId, params }) => getLeaderboard(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'resetLeaderboard',
    method: 'delete',
    path: '/rooms/{roomId}/leaderboard',
    summary: 'Remove the quizzes closed so far from the leaderboard',
    tags: ['Leaderboard'],
    params: roomParamsSchema,
    handle: (context, { userId, params }) => resetLeaderboard(context, userId, params.roomId),
  }),
];
