import { randomUUID } from 'node:crypto';

import { min } from 'date-fns/min';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { findSenderAccess } from '../../repositories/chatAccess.js';
import { filterActiveMemberIds } from '../../repositories/chatMembers.js';
import type { MessageDetails } from '../../repositories/messageJson.js';
import { findMessage } from '../../repositories/messages.js';
import { type NewMessageRow, postMessage, tryPostMessage } from '../../repositories/postMessage.js';
import type { ClientEventOf, ServerEventOf } from '../../schemas/events.js';
import type { MediaFile } from '../../schemas/files.js';
import { ASSISTANT_AUTHOR_ID, type Message } from '../../schemas/messages.js';
import { requireLoadedPermission } from '../access/permissions.js';
import { requireRoomEncryption } from '../encryption/currentKey.js';
import { attachFile } from '../files/files.js';
import { queueRoomChange } from '../rooms/roomTransactions.js';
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

function createRow(
  room: Pick<RoomRow, 'id' | 'encrypted'>,
  authorId: string,
  { clientMessageId, body }: NewMessage,
  now: Date,
  attachments: MediaFile[] = [],
): NewMessageRow {
  const isFromAssistant = authorId === ASSISTANT_AUTHOR_ID;
  return {
    id: randomUUID(),
    roomId: room.id,
    authorId: isFromAssistant ? null : authorId,
    isFromAssistant,
    askerId: null,
    clientMessageId,
    replyToId: null,
    attachments,
    mentions: [],
    createdAt: now,
    expiresAt: null,
    ...parseBody(room, body, attachments),
  };
}

function toMessageEvent(details: MessageDetails, now: Date): ServerEventOf<'chat.message'> {
  const message = toMessage(details, now);
  return { type: 'chat.message', roomId: message.roomId, eventId: message.sequence, message };
}

/**
 * Call inside `commitChatChange`. `authorId` is a user id or `ASSISTANT_AUTHOR_ID`. The message
 * expires no later than any of `expiryDeadlines`.
 */
export async function createMessage(
  transaction: Database,
  room: RoomRow,
  authorId: string,
  newMessage: NewMessage,
  now: Date,
  expiryDeadlines: Date[] = [],
): Promise<ServerEventOf<'chat.message'>> {
  const roomId = room.id;
  const { attachments: uploads = [], mentions, replyToId } = newMessage;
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
    ...createRow(room, authorId, newMessage, now, attachments),
    askerId: authorId === ASSISTANT_AUTHOR_ID ? (quotedMessage?.authorId ?? null) : null,
    replyToId: replyToId ?? null,
    mentions: await filterActiveMemberIds(transaction, roomId, mentions),
    expiresAt,
  });
  return toMessageEvent(details, now);
}

function isPlainText(newMessage: NewMessage): boolean {
  const { body, attachments, mentions, replyToId } = newMessage;
  const hasReferences = Boolean(attachments?.length || mentions?.length || replyToId);
  return !hasReferences && !('keyEpoch' in newMessage) && !isAssistantQuestion(body);
}

/**
 * Plain text from an active member needs one statement instead of a transaction's five. Returns
 * `undefined` if it has posted nothing, and the transaction then finds the reason.
 */
async function tryPostPlainText(
  { clock, db, hub }: ServerContext,
  userId: string,
  roomId: string,
  newMessage: NewMessage,
): Promise<Message | undefined> {
  const now = clock.now();
  const row = createRow({ id: roomId, encrypted: false }, userId, newMessage, now);
  const details = await tryPostMessage(db, row);
  const event = details && toMessageEvent(details, now);
  if (event) {
    hub.sendToRoom(roomId, event);
  }
  return event?.message;
}

/** Returns null for a retry of a message that has been removed since. */
export async function sendMessage(
  context: ServerContext,
  userId: string,
  roomId: string,
  newMessage: NewMessage,
): Promise<Message | null> {
  await context.rateLimiter.consume(CHAT_RATE_LIMIT, userId);
  const plainMessage =
    isPlainText(newMessage) &&
    (await queueRoomChange(context, roomId, () =>
      tryPostPlainText(context, userId, roomId, newMessage),
    ));
  if (plainMessage) {
    return plainMessage;
  }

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
