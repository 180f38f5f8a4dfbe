import { roomParamsSchema } from '../schemas/common.js';
import { membershipSchema } from '../schemas/members.js';
import {
  admissionResultSchema,
  moderationLogPageSchema,
  moderationRequestSchema,
} from '../schemas/moderation.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { admitWaitingMembers } from '../services/joining/waitingRoom.js';
import { listModerationLog, moderateMember } from '../services/moderation/moderation.js';
import { defineOperation } from './operation.js';

export const moderationOperations = [
  defineOperation({
    operationId: 'moderateMember',
    method: 'post',
    path: '/rooms/{roomId}/moderation',
    summary: 'Mute, unmute, remove, ban, unban, admit or deny a person, or change their role',
    tags: ['Members'],
    params: roomParamsSchema,
    body: moderationRequestSchema,
    response: membershipSchema,
    handle: (context, { userId, params, body }) =>
      moderateMember(context, userId, params.roomId, body),
  }),
  defineOperation({
    operationId: 'listModerationLog',
    method: 'get',
    path: '/rooms/{roomId}/moderation',
    summary: 'List the moderation log, newest first',
    tags: ['Members'],
    params: roomParamsSchema,
    query: pageQuerySchema,
    response: moderationLogPageSchema,
    handle: (context, { userId, params, query }) =>
      listModerationLog(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'admitAll',
    method: 'post',
    path: '/rooms/{roomId}/moderation/admit-all',
    summary: 'Admit the waiting people in order of arrival until the room is full',
    tags: ['Members'],
    params: roomParamsSchema,
    response: admissionResultSchema,
    handle: (context, { userId, params }) => admitWaitingMembers(context, userId, params.roomId),
  }),
];
