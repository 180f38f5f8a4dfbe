import type { ServerContext } from '../../context.js';
import * as messageRepository from '../../repositories/messages.js';
import * as reactionRepository from '../../repositories/reactions.js';
import { idSchema } from '../../schemas/common.js';
import type { Reaction } from '../../schemas/messages.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import { requirePermission } from '../access/permissions.js';
import { commitChatChange, recordUpdate } from './eventLog.js';
import {
  type MessageTarget,
  requireMutableMessage,
  requireVisibleMessage,
} from './messageViews.js';
import { CHAT_RATE_LIMIT } from './sending.js';

const REACTION_EVENT_INTERVAL_MS = 250;

async function publishRoomReactions(context: ServerContext, roomId: string): Promise<void> {
  await commitChatChange(context, roomId, async (transaction, now) => {
    const messageIds = await messageRepository.clearUnpublishedReactions(transaction, roomId);
    return messageIds.length > 0 ? recordUpdate(transaction, roomId, messageIds, now) : undefined;
  });
}

/** Publishes the reactions that a server committed just before it stopped. */
export async function publishPendingReactions(context: ServerContext): Promise<void> {
  for (const roomId of await messageRepository.listRoomIdsWithUnpublishedReactions(context.db)) {
    await publishRoomReactions(context, roomId);
  }
}

/** Flags the message instead of logging an event, so that a burst of reactions becomes one event. */
export async function setReaction(
  context: ServerContext,
  userId: string,
  target: MessageTarget,
  emoji: string | null,
): Promise<void> {
  const { roomId, messageId } = target;
  await context.rateLimiter.consume(CHAT_RATE_LIMIT, userId);
  await commitChatChange(context, roomId, async (transaction, now) => {
    await requirePermission(transaction, userId, roomId, 'chat');
    await requireMutableMessage(transaction, target, now);
    if (emoji) {
      await reactionRepository.upsertReaction(transaction, {
        messageId,
        userId,
        emoji,
        createdAt: now,
      });
    } else {
      await reactionRepository.deleteReaction(transaction, messageId, userId);
    }
    await messageRepository.updateMessage(transaction, messageId, {
      hasUnpublishedReactions: true,
    });
    return undefined;
  });
  context.coalescer.schedule(`reactions:${roomId}`, REACTION_EVENT_INTERVAL_MS, () =>
    publishRoomReactions(context, roomId),
  );
}

export async function listReactions(
  { db, clock }: ServerContext,
  userId: string,
  target: MessageTarget,
  { cursor, limit }: PageQuery,
): Promise<Page<Reaction>> {
  await requirePermission(db, userId, target.roomId, 'view');
  const message = await requireVisibleMessage(db, target, clock.now());
  const afterUserId = decodeCursor(idSchema, cursor);
  const reactions = await reactionRepository.listReactions(
    db,
    userId,
    message.id,
    afterUserId,
    limit + 1,
  );
  return buildPage(reactions, limit, reaction => reaction.userId);
}
