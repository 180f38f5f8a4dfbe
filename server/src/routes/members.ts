import { roomParamsSchema } from '../schemas/common.js';
import {
  memberPageSchema,
  memberQuerySchema,
  ownershipTransferSchema,
} from '../schemas/members.js';
import { roomSchema } from '../schemas/rooms.js';
import { leaveRoom, listMembers } from '../services/rooms/members.js';
import { transferOwnership } from '../services/rooms/ownership.js';
import { defineOperation } from './operation.js';

export const memberOperations = [
  defineOperation({
    operationId: 'listMembers',
    method: 'get',
    path: '/rooms/{roomId}/members',
    summary: 'List members, hosts first. Only hosts can list waiting and banned people',
    tags: ['Members'],
    params: roomParamsSchema,
    query: memberQuerySchema,
    response: memberPageSchema,
    handle: (context, { userId, params, query }) =>
      listMembers(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'leaveRoom',
    method: 'post',
    path: '/rooms/{roomId}/leave',
    summary: 'Leave a room or its waiting room',
    tags: ['Rooms'],
    params: roomParamsSchema,
    handle: (context, { userId, params }) => leaveRoom(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'transferOwnership',
    method: 'post',
    path: '/rooms/{roomId}/transfer',
    summary: 'Make another member the owner, and stay as a co-host',
    tags: ['Rooms', 'Members'],
    params: roomParamsSchema,
    body: ownershipTransferSchema,
    response: roomSchema,
    handle: (context, { userId, params, body }) =>
      transferOwnership(context, userId, params.roomId, body.targetId),
  }),
];
