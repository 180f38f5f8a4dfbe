import { roomParamsSchema } from '../schemas/common.js';
import {
  chatSyncQuerySchema,
  chatSyncSchema,
  messagePageSchema,
  messageParamsSchema,
  messageQuerySchema,
  messageSchema,
  reactionPageSchema,
  readerPageSchema,
} from '../schemas/messages.js';
import { pageQuerySchema } from '../schemas/pagination.js';
import { getMessage, listMessages } from '../services/chat/history.js';
import { listReactions } from '../services/chat/reactions.js';
import { listReaders } from '../services/chat/readReceipts.js';
import { syncChat } from '../services/chat/resume.js';
import { defineOperation } from './operation.js';

export const messageOperations = [
  defineOperation({
    operationId: 'syncChat',
    method: 'get',
    path: '/rooms/{roomId}/chat',
    summary: 'Resume from lastEventId, or get a snapshot',
    tags: ['Messages'],
    params: roomParamsSchema,
    query: chatSyncQuerySchema,
    response: chatSyncSchema,
    handle: (context, { userId, params, query }) =>
      syncChat(context, userId, params.roomId, query.lastEventId),
  }),
  defineOperation({
    operationId: 'listMessages',
    method: 'get',
    path: '/rooms/{roomId}/messages',
    summary: 'List or search messages, by default the newest first',
    tags: ['Messages'],
    params: roomParamsSchema,
    query: messageQuerySchema,
    response: messagePageSchema,
    handle: (context, { userId, params, query }) =>
      listMessages(context, userId, params.roomId, query),
  }),
  defineOperation({
    operationId: 'getMessage',
    method: 'get',
    path: '/rooms/{roomId}/messages/{messageId}',
    summary: 'Get one message',
    tags: ['Messages'],
    params: messageParamsSchema,
    response: messageSchema,
    handle: (context, { userId, params }) => getMessage(context, userId, params),
  }),
  defineOperation({
    operationId: 'listReactions',
    method: 'get',
    path: '/rooms/{roomId}/messages/{messageId}/reactions',
    summary: 'List who reacted to a message',
    tags: ['Reactions'],
    params: messageParamsSchema,
    query: pageQuerySchema,
    response: reactionPageSchema,
    handle: (context, { userId, params, query }) => listReactions(context, userId, params, query),
  }),
  defineOperation({
    operationId: 'listReaders',
    method: 'get',
    path: '/rooms/{roomId}/messages/{messageId}/readers',
    summary: 'List who has read a message',
    tags: ['Readers'],
    params: messageParamsSchema,
    query: pageQuerySchema,
    response: readerPageSchema,
    handle: (context, { userId, params, query }) => listReaders(context, userId, params, query),
  }),
];
