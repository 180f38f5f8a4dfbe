import { aiProviderSchema } from '../schemas/ai.js';
import { messageParamsSchema } from '../schemas/messages.js';
import { retryQuestion } from '../services/chat/assistantQuestions.js';
import { defineOperation } from './operation.js';

export const assistantOperations = [
  defineOperation({
    operationId: 'getAiProvider',
    method: 'get',
    path: '/ai-provider',
    summary: 'Get who receives the speech and text of users who consent to AI processing',
    tags: ['Assistant'],
    response: aiProviderSchema,
    handle: ({ aiProviderName }) => Promise.resolve({ name: aiProviderName ?? null }),
  }),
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
