import { roomParamsSchema } from '../schemas/common.js';
import {
  inviteIdParamsSchema,
  invitePageSchema,
  inviteParamsSchema,
  inviteSchema,
  newInviteSchema,
} from '../schemas/invites.js';
import { joinRequestSchema, membershipSchema } from '../schemas/members.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { roomPreviewSchema } from '../schemas/rooms.js';
import {
  createInvite,
  ensurePersonalInvite,
  listInvites,
  revokeInvite,
} from '../services/joining/invites.js';
import { joinRoom, previewRoom } from '../services/joining/joining.js';
import { defineOperation } from './operation.js';

export const inviteOperations = [
  defineOperation({
    operationId: 'createInvite',
    method: 'post',
    path: '/rooms/{roomId}/invites',
    summary: 'Create an invite',
    tags: ['Invites'],
    params: roomParamsSchema,
    body: newInviteSchema,
    response: inviteSchema,
    status: 201,
    isIdempotent: true,
    handle: (context, { userId, params, body }) =>
      createInvite(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'ensurePersonalInvite',
    method: 'put',
    path: '/rooms/{roomId}/invites/personal',
    summary: "Get the user's invite without limits, created if absent",
    tags: ['Invites'],
    params: roomParamsSchema,
    response: inviteSchema,
    handle: (context, { userId, params }) => ensurePersonalInvite(context, userId, params.roomId),
  }),
  defineOperation({
    operationId: 'listInvites',
    method: 'get',
    path: '/rooms/{roomId}/invites',
    summary: 'List the invites that are neither revoked nor expired, newest first',
    tags: ['Invites', 'Members'],
    params: roomParamsSchema,
    query: pageQuerySchema,
    response: invitePageSchema,
    handle: (context, { userId, params, query }) =>
      listInvites(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'revokeInvite',
    method: 'delete',
    path: '/rooms/{roomId}/invites/{inviteId}',
    summary: 'Revoke an invite',
    tags: ['Invites'],
    params: inviteIdParamsSchema,
    handle: (context, { userId, params }) =>
      revokeInvite(context, userId, params.roomId, params.inviteId),
  }),
  defineOperation({
    operationId: 'previewInvite',
    method: 'get',
    path: '/invites/{code}',
    summary: 'Describe the room of an invite, or return the refusal that accepting it would get',
    tags: ['Previews'],
    params: inviteParamsSchema,
    response: roomPreviewSchema,
    handle: (context, { userId, params }) => previewRoom(context, userId, params),
  }),
  defineOperation({
    operationId: 'acceptInvite',
    method: 'post',
    path: '/invites/{code}/accept',
    summary: 'Join the room of an invite, or its waiting room',
    tags: ['Invites', 'Rooms'],
    params: inviteParamsSchema,
    body: joinRequestSchema,
    response: membershipSchema,
    handle: (context, { userId, params, body }) => joinRoom(context, userId, params, body.password),
  }),
];
