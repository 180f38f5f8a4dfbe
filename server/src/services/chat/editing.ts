import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { filterActiveMemberIds } from '../../repositories/chatMembers.js';
import { MAX_PINNED_MESSAGE_COUNT } from '../../repositories/messageDetails.js';
import * as messageRepository from '../../repositories/messages.js';
import { enqueueNotification } from '../../repositories/notifications.js';
import type { ClientEventOf } from '../../schemas/events.js';
import { requirePermission } from '../access/permissions.js';
import { requireRoomEncryption } from '../encryption/currentKey.js';
import { commitChatChange, recordUpdate } from './eventLog.js';
import { parseBody } from './messageBody.js';
import { requireMutableMessage } from './messageViews.js';
import { CHAT_RATE_LIMIT } from './sending.js';

export async function editMessage(
  context: ServerContext,
  userId: string,
  edit: ClientEventOf<'chat.edit'>,
): Promise<void> {
  const { roomId, messageId } = edit;
  await context.rateLimiter.consume(CHAT_RATE_LIMIT, userId);
  await commitChatChange(context, roomId, async (transaction, now) => {
    const { room } = await requirePermission(transaction, userId, roomId, 'chat');
    const message = await requireMutableMessage(transaction, edit, now);
    if (message.authorId !== userId) {
      throw new ApiError('forbidden', `User is not the author of message ${messageId}`);
    }
    await requireRoomEncryption(transaction, room, edit);
    const mentions = await filterActiveMemberIds(transaction, roomId, edit.mentions);
    await messageRepository.updateMessage(transaction, messageId, {
      ...parseBody(room, edit.body, message.attachments),
      mentions,
      editedAt: now,
    });
    const addedMentions = mentions.filter(id => !message.mentions.includes(id)).sort();
    if (addedMentions.length > 0) {
      await enqueueNotification(transaction, {
        kind: 'message',
        roomId,
        subjectId: messageId,
        authorId: userId,
        addedMentions,
        createdAt: now,
      });
    }
    return recordUpdate(transaction, roomId, [messageId], now);
  });
}

export async function setMessagePinned(
  context: ServerContext,
  userId: string,
  { roomId, messageId, pinned }: Omit<ClientEventOf<'chat.pin'>, 'type'>,
): Promise<void> {
  await context.rateLimiter.consume(CHAT_RATE_LIMIT, userId);
  await commitChatChange(context, roomId, async (transaction, now) => {
    await requirePermission(transaction, userId, roomId, 'pinMessage');
    const message = await requireMutableMessage(transaction, { roomId, messageId }, now);
    if (message.pinned === pinned) {
      return undefined;
    }
    const pinnedMessageCount = await messageRepository.countPinnedMessages(
      transaction,
      roomId,
      now,
    );
    if (pinned && pinnedMessageCount >= MAX_PINNED_MESSAGE_COUNT) {
      throw new ApiError(
        'too_many_pins',
        `Room ${roomId} already has ${MAX_PINNED_MESSAGE_COUNT} pins`,
      );
    }
    await messageRepository.updateMessage(transaction, messageId, { pinned });
    return recordUpdate(transaction, roomId, [messageId], now);
  });
}
