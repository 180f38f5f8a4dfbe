import { messageParamsSchema } from '../schemas/messages.js';
import { retryQuestion } from '../services/chat/assistantQuestions.js';
import { defineOperation } from './operation.js';

export const assistantOperations = [
  defineOperation({
    operationId: 'retryAssistantQuestion',
    method: 'post',
    path: '/rooms/{roomId}/messages/{messageId}/assistant-retry',
    summary: 'Ask the assistant again after it failed or refused to answer',
    tags: ['Assistant'],
    params: messageParamsSchema,
    handle: (context, { userId, params }) => retryQuestion(context, userId, params),
  }),
];
