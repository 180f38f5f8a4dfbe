import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { appendEvent } from '../../repositories/chatEvents.js';
import * as messageRepository from '../../repositories/messages.js';
import type { RemovableMessage } from '../../repositories/messages.js';
import { findMessageWithAttachments } from '../../repositories/usage.js';
import type { ClientEventOf, ServerEventOf } from '../../schemas/events.js';
import { getFileId } from '../../schemas/files.js';
import type { RemovalReason } from '../../schemas/messages.js';
import { requirePermission } from '../access/permissions.js';
import { deleteAttachments } from '../files/files.js';
import { type ChatLogEvent, commitChatChange, recordInvalidation } from './eventLog.js';
import { type MessageTarget, requireMutableMessage } from './messageViews.js';

const REMOVAL_BATCH_SIZE = 500;

/** Deletion, expiry and account deletion all erase content here. */
async function eraseMessages(
  transaction: Database,
  messages: RemovableMessage[],
  now: Date,
): Promise<void> {
  const messageIds = messages.map(message => message.id);
  const fileIds = messages.flatMap(message => message.attachments.map(({ url }) => getFileId(url)));
  await messageRepository.replaceWithTombstones(transaction, messageIds, now);
  await deleteAttachments(transaction, fileIds, now);
}

async function removeMessages(
  transaction: Database,
  roomId: string,
  messages: RemovableMessage[],
  reason: RemovalReason,
  now: Date,
): Promise<ServerEventOf<'chat.removed'>> {
  await eraseMessages(transaction, messages, now);
  const messageIds = messages.map(message => message.id);
  const eventId = await appendEvent(transaction, roomId, messageIds, now);
  const removals = messageIds.map(messageId => ({ messageId, reason }));
  return { type: 'chat.removed', roomId, eventId, removals };
}

export async function deleteMessage(
  context: ServerContext,
  userId: string,
  target: MessageTarget,
): Promise<void> {
  const { roomId } = target;
  await commitChatChange(context, roomId, async (transaction, now) => {
    await requirePermission(transaction, userId, roomId, 'view');
    const message = await requireMutableMessage(transaction, target, now);
    if (message.authorId !== userId) {
      await requirePermission(transaction, userId, roomId, 'moderate');
    }
    return removeMessages(transaction, roomId, [message], 'deleted', now);
  });
}

/** Needs no membership, because the files count against the author's quota after they have left. */
export async function deleteOwnAttachmentMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<void> {
  const roomId = (await findMessageWithAttachments(context.db, userId, messageId))?.roomId;
  if (roomId) {
    await commitChatChange(context, roomId, async (transaction, now) => {
      const message = await findMessageWithAttachments(transaction, userId, messageId);
      return message && removeMessages(transaction, roomId, [message], 'deleted', now);
    });
  }
}

/** For a sender who got no acknowledgement, and so does not know whether the message was posted. */
export async function cancelMessage(
  context: ServerContext,
  userId: string,
  { roomId, clientMessageId }: ClientEventOf<'chat.cancel'>,
): Promise<void> {
  await commitChatChange(context, roomId, async (transaction, now) => {
    await requirePermission(transaction, userId, roomId, 'view');
    const sent = await messageRepository.findSentMessage(transaction, userId, clientMessageId);
    const message = sent && (await messageRepository.findMessage(transaction, roomId, sent.id));
    return message && !message.removedAt
      ? removeMessages(transaction, roomId, [message], 'deleted', now)
      : undefined;
  });
}

/** Returns the number of messages removed. */
async function removeExpiredBatch(context: ServerContext, roomId: string): Promise<number> {
  const event = await commitChatChange(context, roomId, async (transaction, now) => {
    const batch = await messageRepository.listExpiredMessages(
      transaction,
      roomId,
      now,
      REMOVAL_BATCH_SIZE,
    );
    return batch.length > 0
      ? removeMessages(transaction, roomId, batch, 'expired', now)
      : undefined;
  });
  return event?.removals.length ?? 0;
}

export async function deleteExpiredMessages(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  for (const roomId of await messageRepository.listRoomIdsWithExpiredMessages(db, clock.now())) {
    let removedCount;
    do {
      removedCount = await removeExpiredBatch(context, roomId);
    } while (removedCount === REMOVAL_BATCH_SIZE);
  }
}

/**
 * Call in the transaction that deletes the user, before the deletion. Send each returned event to
 * its room after the commit: phones then drop the cached name, and any deleted messages.
 */
export async function removeMessageAuthor(
  transaction: Database,
  userId: string,
  { shouldDeleteMessages, now }: { shouldDeleteMessages: boolean; now: Date },
): Promise<ChatLogEvent[]> {
  const events: ChatLogEvent[] = [];
  for (const roomId of await messageRepository.listRoomIdsOfAuthor(transaction, userId)) {
    events.push(await recordInvalidation(transaction, roomId));
  }
  if (shouldDeleteMessages) {
    let batch;
    do {
      batch = await messageRepository.listMessagesOfAuthor(transaction, userId, REMOVAL_BATCH_SIZE);
      await eraseMessages(transaction, batch, now);
    } while (batch.length === REMOVAL_BATCH_SIZE);
  }
  return events;
}
