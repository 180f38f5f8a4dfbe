import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { MessageRow } from '../../db/tables/messages.js';
import type { MessageDetails } from '../../repositories/messageJson.js';
import { findMessage, updateMessage } from '../../repositories/messages.js';
import { findRoom } from '../../repositories/rooms.js';
import { findProfiles } from '../../repositories/users.js';
import type { AiState } from '../../schemas/ai.js';
import { ASSISTANT_AUTHOR_ID } from '../../schemas/messages.js';
import { findAiDenial } from '../access/aiAccess.js';
import { type ChatLogEvent, commitChatChange, recordUpdate } from '../chat/eventLog.js';
import { getRemovalReason, loadMessages, type MessageTarget } from '../chat/messageViews.js';
import { createMessage } from '../chat/sending.js';
import { convertNamesToMentions } from './convertNamesToMentions.js';
import { createPrompt, listSources } from './prompt.js';

async function findPendingQuestion(
  db: Database,
  { roomId, messageId }: MessageTarget,
  now: Date,
): Promise<MessageRow | undefined> {
  const message = await findMessage(db, roomId, messageId);
  const isPending = message?.assistantState === 'pending' && !getRemovalReason(message, now);
  return isPending ? message : undefined;
}

async function createAnswer(
  transaction: Database,
  { roomId, messageId }: MessageTarget,
  text: string,
  sources: MessageDetails[],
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
  return createMessage(transaction, room, ASSISTANT_AUTHOR_ID, answer, now, expiryDeadlines);
}

/** Stores the state and the answer in one transaction, so that a repeated job never answers twice. */
async function completeQuestion(
  context: ServerContext,
  target: MessageTarget,
  assistantState: AiState,
  answer?: { text: string; sources: MessageDetails[] },
): Promise<void> {
  const { roomId, messageId } = target;
  let answerEvent: ChatLogEvent | undefined;
  await commitChatChange(context, roomId, async (transaction, now) => {
    if (!(await findPendingQuestion(transaction, target, now))) {
      return undefined;
    }
    await updateMessage(transaction, messageId, { assistantState });
    const updateEvent = await recordUpdate(transaction, roomId, [messageId], now);
    if (answer) {
      answerEvent = await createAnswer(transaction, target, answer.text, answer.sources, now);
    }
    return updateEvent;
  });
  if (answerEvent) {
    context.hub.sendToRoom(roomId, answerEvent);
  }
}

export async function answerQuestion(
  context: ServerContext,
  target: MessageTarget,
  signal?: AbortSignal,
): Promise<void> {
  const { clock, db, languageModel, logger } = context;
  const question = await findPendingQuestion(db, target, clock.now());
  if (!question) {
    return;
  }
  const denial = await findAiDenial(db, target.roomId);
  if (denial || !languageModel) {
    await completeQuestion(context, target, denial ?? 'not_configured');
    return;
  }
  try {
    const sources = await listSources(db, question, clock.now());
    const text = await languageModel.completeText({ ...createPrompt(sources), signal });
    await completeQuestion(context, target, 'ready', { text, sources });
  } catch (error) {
    signal?.throwIfAborted();
    logger.warn({ err: error, ...target }, 'Answering an assistant question failed');
    await completeQuestion(context, target, 'failed');
  }
}
