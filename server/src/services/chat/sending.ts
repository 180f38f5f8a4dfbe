import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.js';
import { type Database, getOnlyRow } from '../../db/client.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { appendEvent } from '../../repositories/chatEvents.js';
import { filterActiveMemberIds } from '../../repositories/chatMembers.js';
import * as messageRepository from '../../repositories/messages.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import type { ClientEventOf, ServerEventOf } from '../../schemas/events.js';
import type { MediaFile } from '../../schemas/files.js';
import { ASSISTANT_AUTHOR_ID, type Message } from '../../schemas/messages.js';
import { attachFile } from '../files.js';
import { requirePermission } from '../permissions.js';
import { commitChatChange } from './eventLog.js';
import { parseBody } from './messageBody.js';
import { loadMessages } from './messageViews.js';

/** High enough for a phone that sends its whole offline queue. */
export const CHAT_RATE_LIMIT = { name: 'chat changes', maxCount: 600, windowSec: 60 };

export type NewMessage = Omit<ClientEventOf<'chat.send'>, 'type' | 'roomId'>;

/** Call inside `commitChatChange`. `authorId` is a user id or `ASSISTANT_AUTHOR_ID`. */
export async function createMessage(
  transaction: Database,
  room: RoomRow,
  authorId: string,
  { clientMessageId, body, attachments: uploads = [], mentions, replyToId }: NewMessage,
  now: Date,
): Promise<ServerEventOf<'chat.message'>> {
  const id = randomUUID();
  const roomId = room.id;
  const isFromAssistant = authorId === ASSISTANT_AUTHOR_ID;
  const authorUserId = isFromAssistant ? null : authorId;
  const storedBody = parseBody(room, body, uploads.length);
  const expiresAt = room.messageTtlSec ? new Date(now.getTime() + room.messageTtlSec * 1000) : null;
  const attachments: MediaFile[] = [];
  for (const { url } of uploads) {
    attachments.push(await attachFile(transaction, authorId, url, { roomId, expiresAt }));
  }
  const eventId = await appendEvent(transaction, roomId, [id], now);
  await messageRepository.insertMessage(transaction, {
    ...storedBody,
    id,
    roomId,
    sequence: eventId,
    authorId: authorUserId,
    isFromAssistant,
    clientMessageId,
    replyToId,
    attachments,
    mentions: await filterActiveMemberIds(transaction, roomId, mentions),
    createdAt: now,
    expiresAt,
  });
  await enqueueNotification(transaction, {
    kind: 'message',
    roomId,
    subjectId: id,
    authorId: authorUserId,
    createdAt: now,
  });
  const message = getOnlyRow(await loadMessages(transaction, [id], now));
  return { type: 'chat.message', roomId, eventId, message };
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
    const { room } = await requirePermission(transaction, userId, roomId, 'chat');
    const duplicate = await messageRepository.findSentMessage(
      transaction,
      userId,
      newMessage.clientMessageId,
    );
    if (!duplicate) {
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
