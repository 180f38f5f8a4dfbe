import { z } from 'zod';

import { idSchema } from '../schemas/common.js';
import { usageSchema } from '../schemas/usage.js';
import { getUsage } from '../services/accounts/usage.js';
import { deleteOwnAttachmentMessage } from '../services/chat/removal.js';
import { defineOperation } from './operation.js';

export const usageOperations = [
  defineOperation({
    operationId: 'getUsage',
    method: 'get',
    path: '/me/usage',
    summary: "Get the use of the account's quotas",
    tags: ['Usage'],
    response: usageSchema,
    handle: (context, { userId }) => getUsage(context, userId),
  }),
  defineOperation({
    operationId: 'deleteLargeMessage',
    method: 'delete',
    path: '/me/usage/messages/{messageId}',
    summary:
      "Delete one of the user's messages that has attachments, also in a room that they left",
    tags: ['Usage'],
    params: z.object({ messageId: idSchema }),
    handle: (context, { userId, params }) =>
      deleteOwnAttachmentMessage(context, userId, params.messageId),
  }),
];
