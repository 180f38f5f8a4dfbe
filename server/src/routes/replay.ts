import { roomParamsSchema } from '../schemas/common.js';
import { replayQuerySchema, replayTurnPageSchema } from '../schemas/replay.js';
import { listReplayTurns } from '../services/replay/timeline.js';
import { defineOperation } from './operation.js';

export const replayOperations = [
  defineOperation({
    operationId: 'listReplayTurns',
    method: 'get',
    path: '/rooms/{roomId}/turns',
    summary: 'List the turns that the user can replay, newest first',
    tags: ['Replay'],
    params: roomParamsSchema,
    query: replayQuerySchema,
    response: replayTurnPageSchema,
    handle: (context, { userId, params, query }) =>
      listReplayTurns(context, userId, params.roomId, query),
  }),
];
