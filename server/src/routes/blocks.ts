import { blockedUserPageSchema, blockParamsSchema } from '../schemas/blocks.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { blockUser, listBlockedUsers, unblockUser } from '../services/moderation/blocks.js';
import { defineOperation } from './operation.js';

export const blockOperations = [
  defineOperation({
    operationId: 'listBlockedUsers',
    method: 'get',
    path: '/me/blocks',
    summary: 'List the people whom the user has blocked',
    tags: ['Blocks'],
    query: pageQuerySchema,
    response: blockedUserPageSchema,
    handle: (context, { userId, query }) => listBlockedUsers(context, userId, query),
  }),
  defineOperation({
    operationId: 'blockUser',
    method: 'put',
    path: '/me/blocks/{blockedId}',
    summary: 'Block a person in every room',
    tags: ['Blocks', 'ReceivedInvites'],
    params: blockParamsSchema,
    handle: (context, { userId, params }) => blockUser(context, userId, params.blockedId),
  }),
  defineOperation({
    operationId: 'unblockUser',
    method: 'delete',
    path: '/me/blocks/{blockedId}',
    summary: 'Unblock a person',
    tags: ['Blocks', 'ReceivedInvites'],
    params: blockParamsSchema,
    handle: (context, { userId, params }) => unblockUser(context, userId, params.blockedId),
  }),
];
