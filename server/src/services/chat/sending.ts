import { randomUUID } from 'node:crypto';

import { min } from 'date-fns/min';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { findSenderAccess } from '../../repositories/chatAccess.js';
import { filterActiveMemberIds } from '../../repositories/chatMembers.js';
import { findMessage } from '../../repositories/messages.js';
import { postMessage } from '../../repositories/postMessage.js';
import type { ClientEventOf, ServerEventOf } from '../../schemas/events.js';
import type { MediaFile } from '../../schemas/files.js';
import { ASSISTANT_AUTHOR_ID, type Message } from '../../schemas/messages.js';
import { requireLoadedPermission } from '../access/permissions.js';
import { requireRoomEncryption } from '../encryption/currentKey.js';
import { attachFile } from '../files/files.js';
import {
  isAssistantQuestion,
  requestAnswer,
  requireUnencryptedRoom,
} from './assistantQuestions.js';
import { commitChatChange } from './eventLog.js';
import { parseBody } from './messageBody.js';
import { loadMessages, toMessage } from './messageViews.js';

/** High enough for a phone that sends its whole offline queue. */
export const CHAT_RATE_LIMIT = { name: 'chat changes', maxCount: 600, windowSec: 60 };

export type NewMessage = Omit<ClientEventOf<'chat.send'>, 'type' | 'roomId'>;

function getExpiry({ messageTtlSec }: RoomRow, now: Date, deadlines: Date[]): Date | null {
  const candidates = messageTtlSec
    ? [...deadlines, new Date(now.getTime() + messageTtlSec * 1000)]
    : deadlines;
  return candidates.length > 0 ? min(candidates) : null;
}

/**
 * Call inside `commitChatChange`. `authorId` is a user id or `ASSISTANT_AUTHOR_ID`. The message
 * expires no later than any of `expiryDeadlines`.
 */
export async function createMessage(
  transaction: Database,
  room: RoomRow,
  authorId: string,
  { clientMessageId, body, attachments: uploads = [], mentions, replyToId }: NewMessage,
  now: Date,
  expiryDeadlines: Date[] = [],
): Promise<ServerEventOf<'chat.message'>> {
  const roomId = room.id;
  const isFromAssistant = authorId === ASSISTANT_AUTHOR_ID;
  const authorUserId = isFromAssistant ? null : authorId;
  const expiresAt = getExpiry(room, now, expiryDeadlines);
  const quotedMessage = replyToId ? await findMessage(transaction, roomId, replyToId) : undefined;
  if (replyToId && (!quotedMessage || quotedMessage.notice)) {
    throw new ApiError('not_found', `replyToId: Room ${roomId} has no message ${replyToId}`);
  }
  const attachments: MediaFile[] = [];
  for (const { url, role } of uploads) {
    const file = await attachFile(transaction, authorId, url, { roomId, expiresAt });
    attachments.push({ ...file, role });
  }
  const details = await postMessage(transaction, {
    ...parseBody(room, body, attachments),
    id: randomUUID(),
    roomId,
    authorId: authorUserId,
    isFromAssistant,
    askerId: isFromAssistant ? (quotedMessage?.authorId ?? null) : null,
    clientMessageId,
    replyToId: replyToId ?? null,
    attachments,
    mentions: await filterActiveMemberIds(transaction, roomId, mentions),
    createdAt: now,
    expiresAt,
  });
  const message = toMessage(details, now);
  return { type: 'chat.message', roomId, eventId: message.sequence, message };
}

/** Returns null for a retry of a message that has been removed since. */
export async function sendMessage(
  context: ServerContext,
  userId: string,
  roomId: string,
  newMessage: NewMessage,
): Promise<Message | null> {
  await context.rateLimiter.consume(CHAT_RATE_LIMIT, userId);
  let existingMessage: Message | undefined;
  const event = await commitChatChange(context, roomId, async (transaction, now) => {
    const key = { userId, roomId, clientMessageId: newMessage.clientMessageId };
    const { access: loadedAccess, duplicate } = await findSenderAccess(transaction, key);
    const access = requireLoadedPermission(loadedAccess, roomId, 'chat');
    const { room } = access;
    if (!duplicate && isAssistantQuestion(newMessage.body)) {
      requireUnencryptedRoom(access);
      const question = await createMessage(transaction, room, userId, newMessage, now);
      const assistantState = await requestAnswer(context, transaction, access, question.message.id);
      return { ...question, message: { ...question.message, assistantState } };
    }
    if (!duplicate) {
      await requireRoomEncryption(transaction, room, newMessage);
      return createMessage(transaction, room, userId, newMessage, now);
    }
    if (duplicate.roomId !== roomId) {
      throw new ApiError('invalid_request', 'clientMessageId: Already used in another room');
    }
    [existingMessage] = await loadMessages(transaction, [duplicate.id], now);
    return undefined;
  });
  return event?.message ?? existingMessage ?? null;
}
