import { roomParamsSchema } from '../schemas/common.js';
import { memberPageSchema } from '../schemas/members.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { listMembers } from '../services/members.js';
import { defineOperation } from './operation.js';

export const memberOperations = [
  defineOperation({
    operationId: 'listMembers',
    method: 'get',
    path: '/rooms/{roomId}/members',
    summary: 'List the active members, hosts first',
    tags: ['Members'],
    params: roomParamsSchema,
    query: pageQuerySchema,
    response: memberPageSchema,
    handle: (context, { userId, params, query }) =>
      listMembers(context, userId, params.roomId, query),
  }),
];
