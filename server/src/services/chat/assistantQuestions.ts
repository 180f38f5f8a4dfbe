import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import { updateMessage } from '../../repositories/messages.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import type { AiState } from '../../schemas/ai.js';
import { messageParamsSchema } from '../../schemas/messages.js';
import { requirePermission } from '../access/permissions.js';
import { getClientDenial } from '../ai/AiGateway.js';
import { aiPayloadShape, isAiInProgress } from '../ai/aiJobs.js';
import { haveConsented } from '../ai/consent.js';
import { commitChatChange, recordUpdate } from './eventLog.js';
import { type MessageTarget, requireVisibleMessage } from './messageViews.js';

export const QUESTION_RATE_LIMIT = { name: 'assistant questions', maxCount: 10, windowSec: 300 };
const ROOM_RATE_LIMIT = { name: 'assistant questions in a room', maxCount: 40, windowSec: 300 };

export const answerQuestionJob = {
  name: 'answerAssistantQuestion',
  payloadSchema: messageParamsSchema.extend(aiPayloadShape),
  maxAttempts: 25,
  maxDelayMinutes: 10,
};

export function isAssistantQuestion(body: string): boolean {
  return /^\s*[@＠]assistant(?![\p{sc=Latin}\p{N}_])/iu.test(body);
}

export function requireUnencryptedRoom({ room }: RoomAccess): void {
  if (room.encrypted) {
    throw new ApiError('assistant_unavailable', `Room ${room.id} is encrypted`);
  }
}

async function admitQuestion(
  context: ServerContext,
  transaction: Database,
  access: RoomAccess,
): Promise<AiState> {
  const { rateLimiter } = context;
  const denial = getClientDenial(context, 'languageModel', access);
  if (denial) {
    return denial;
  }
  if (!(await haveConsented(transaction, [access.membership.userId]))) {
    return 'consent_required';
  }
  try {
    await rateLimiter.consume(QUESTION_RATE_LIMIT, access.membership.userId);
    await rateLimiter.consume(ROOM_RATE_LIMIT, access.room.id);
    return 'pending';
  } catch {
    return 'rate_limited';
  }
}

/**
 * Queues the answer, or stores on the message why there will be none. A refused question is still
 * posted, so that it never blocks the sender's outbox. Call inside `commitChatChange`.
 */
export async function requestAnswer(
  context: ServerContext,
  transaction: Database,
  access: RoomAccess,
  messageId: string,
): Promise<AiState> {
  const assistantState = await admitQuestion(context, transaction, access);
  await updateMessage(transaction, messageId, { assistantState });
  if (assistantState === 'pending') {
    await enqueueJob(transaction, answerQuestionJob, { roomId: access.room.id, messageId });
  }
  return assistantState;
}

/** Does nothing unless the message is a question whose answer failed or was refused. */
export async function retryQuestion(
  context: ServerContext,
  userId: string,
  target: MessageTarget,
): Promise<void> {
  const { roomId, messageId } = target;
  await commitChatChange(context, roomId, async (transaction, now) => {
    const access = await requirePermission(transaction, userId, roomId, 'chat');
    requireUnencryptedRoom(access);
    const { authorId, assistantState } = await requireVisibleMessage(transaction, target, now);
    if (authorId !== userId) {
      throw new ApiError('forbidden', `User is not the author of message ${messageId}`);
    }
    if (!assistantState || isAiInProgress(assistantState) || assistantState === 'ready') {
      return undefined;
    }
    if ((await requestAnswer(context, transaction, access, messageId)) === 'rate_limited') {
      throw new ApiError('rate_limited', 'The rate limit of assistant questions is exhausted');
    }
    return recordUpdate(transaction, roomId, [messageId], now);
  });
}
