import { roomParamsSchema } from '../schemas/common.js';
import {
  contactPageSchema,
  contactQuerySchema,
  inviteesSchema,
  inviteIdParamsSchema,
  invitePageSchema,
  inviteParamsSchema,
  inviteSchema,
  newInviteSchema,
  receivedInvitePageSchema,
} from '../schemas/invites.js';
import { joinRequestSchema, membershipSchema } from '../schemas/members.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { roomPreviewSchema } from '../schemas/rooms.js';
import {
  declineInvite,
  inviteContacts,
  listContacts,
  listReceivedInvites,
} from '../services/joining/addressedInvites.js';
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
    operationId: 'listContacts',
    method: 'get',
    path: '/rooms/{roomId}/contacts',
    summary: "List the people of the user's other rooms who can be invited to this one, by name",
    tags: ['Invites', 'Blocks'],
    params: roomParamsSchema,
    query: contactQuerySchema,
    response: contactPageSchema,
    handle: (context, { userId, params, query }) =>
      listContacts(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'inviteContacts',
    method: 'post',
    path: '/rooms/{roomId}/invites/addressed',
    summary: "Send an invite to each of several people from the user's other rooms, or renew it",
    tags: ['Invites'],
    params: roomParamsSchema,
    body: inviteesSchema,
    handle: (context, { userId, params, body }) =>
      inviteContacts(context, userId, params.roomId, body.userIds),
  }),
  defineOperation({
    operationId: 'listReceivedInvites',
    method: 'get',
    path: '/me/invites',
    summary: "List the invites that await the user's answer, newest first",
    tags: ['ReceivedInvites'],
    response: receivedInvitePageSchema,
    handle: (context, { userId }) => listReceivedInvites(context, userId),
  }),
  defineOperation({
    operationId: 'declineInvite',
    method: 'post',
    path: '/invites/{code}/decline',
    summary: 'Decline an invite that is addressed to the user',
    tags: ['Invites', 'ReceivedInvites'],
    params: inviteParamsSchema,
    handle: (context, { userId, params }) => declineInvite(context, userId, params.code),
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
    tags: ['Invites', 'Rooms', 'ReceivedInvites'],
    params: inviteParamsSchema,
    body: joinRequestSchema,
    response: membershipSchema,
    handle: (context, { userId, params, body }) => joinRoom(context, userId, params, body.password),
  }),
];
