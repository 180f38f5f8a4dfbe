import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MessageRow } from '../../db/tables/messages.js';
import { insertAnswerSources } from '../../repositories/aiConsent.js';
import { findMessage, updateMessage } from '../../repositories/messages.js';
import { findRoom } from '../../repositories/rooms.js';
import { findProfiles } from '../../repositories/users.js';
import type { AiState } from '../../schemas/ai.js';
import { ASSISTANT_AUTHOR_ID } from '../../schemas/messages.js';
import { AiGateway } from '../ai/AiGateway.js';
import { type AiPayload, handleAiFailure, isAiInProgress } from '../ai/aiJobs.js';
import { answerQuestionJob } from '../chat/assistantQuestions.js';
import { type ChatLogEvent, commitChatChange, recordUpdate } from '../chat/eventLog.js';
import { getRemovalReason, loadMessages, type MessageTarget } from '../chat/messageViews.js';
import { createMessage } from '../chat/sending.js';
import { convertNamesToMentions } from './convertNamesToMentions.js';
import { type Answer, generateAnswer } from './prompt.js';
import { listAuthorIds, loadSources } from './sources.js';

async function findPendingQuestion(
  db: Database,
  { roomId, messageId }: MessageTarget,
  now: Date,
): Promise<MessageRow | undefined> {
  const message = await findMessage(db, roomId, messageId);
  const isPending =
    message && isAiInProgress(message.assistantState) && !getRemovalReason(message, now);
  return isPending ? message : undefined;
}

async function createAnswer(
  transaction: Database,
  { roomId, messageId }: MessageTarget,
  { text, sources }: Answer,
  now: Date,
): Promise<ChatLogEvent> {
  const messages = sources.map(source => source.message);
  const userIds = [
    ...new Set(messages.flatMap(({ authorId, mentions }) => mentions.concat(authorId ?? []))),
  ];
  const people = await findProfiles(transaction, userIds);
  const visibleMessages = await loadMessages(
    transaction,
    messages.map(({ id }) => id),
    now,
  );
  const room = await findRoom(transaction, roomId);
  if (!room || visibleMessages.length < messages.length || people.length < userIds.length) {
    throw new Error('A source message or an account was removed while the answer was generated');
  }
  // The answer can quote any of its sources.
  const expiryDeadlines = messages.flatMap(message => message.expiresAt ?? []);
  const answer = {
    ...convertNamesToMentions(text, people),
    clientMessageId: messageId,
    replyToId: messageId,
  };
  const event = await createMessage(
    transaction,
    room,
    ASSISTANT_AUTHOR_ID,
    answer,
    now,
    expiryDeadlines,
  );
  await insertAnswerSources(transaction, event.message.id, listAuthorIds(sources));
  return event;
}

/** Stores the state and the answer in one transaction, so that a repeated job never answers twice. */
async function storeOutcome(
  context: ServerContext,
  target: MessageTarget,
  assistantState: AiState,
  answer?: Answer,
): Promise<void> {
  const { roomId, messageId } = target;
  let answerEvent: ChatLogEvent | undefined;
  await commitChatChange(context, roomId, async (transaction, now) => {
    const question = await findPendingQuestion(transaction, target, now);
    if (!question || question.assistantState === assistantState) {
      return undefined;
    }
    await updateMessage(transaction, messageId, { assistantState });
    const updateEvent = await recordUpdate(transaction, roomId, [messageId], now);
    if (answer) {
      answerEvent = await createAnswer(transaction, target, answer, now);
    }
    return updateEvent;
  });
  if (answerEvent) {
    context.hub.sendToRoom(roomId, answerEvent);
  }
}

export async function answerQuestion(
  context: ServerContext,
  payload: MessageTarget & AiPayload,
  signal?: AbortSignal,
): Promise<void> {
  const { clock, db } = context;
  const question = await findPendingQuestion(db, payload, clock.now());
  if (!question) {
    return;
  }
  try {
    const { sources, hasOmittedMessages } = await loadSources(db, question, clock.now());
    if (sources[0]?.message.id !== question.id) {
      await storeOutcome(context, payload, 'consent_required');
      return;
    }
    const gateway = new AiGateway(context, question.roomId, signal);
    const model = gateway.createLanguageModel(listAuthorIds(sources));
    const answer = await generateAnswer(model, sources, hasOmittedMessages);
    await storeOutcome(context, payload, 'ready', answer);
  } catch (error) {
    signal?.throwIfAborted();
    const failure = { jobType: answerQuestionJob, payload, error };
    await handleAiFailure(context, failure, state => storeOutcome(context, payload, state));
  }
}
