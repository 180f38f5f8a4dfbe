import { roomParamsSchema } from '../schemas/common.js';
import { inviteParamsSchema, inviteSchema } from '../schemas/invites.js';
import { membershipSchema } from '../schemas/members.js';
import { acceptInvite, createInvite } from '../services/invites.js';
import { defineOperation } from './operation.js';

export const inviteOperations = [
  defineOperation({
    operationId: 'createInvite',
    method: 'post',
    path: '/rooms/{roomId}/invites',
    summary: 'Create an invite',
    tags: ['Invites'],
    params: roomParamsSchema,
    response: inviteSchema,
    status: 201,
    handle: (context, { userId, params }) => createInvite(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'acceptInvite',
    method: 'post',
    path: '/invites/{code}/accept',
    summary: 'Join the room of an invite',
    tags: ['Invites'],
    params: inviteParamsSchema,
    response: membershipSchema,
    handle: (context, { userId, params }) => acceptInvite(context, userId, params.code),
  }),
];
