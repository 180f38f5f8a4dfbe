import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import * as chatMemberRepository from '../../repositories/chatMembers.js';
import { listReadPositions } from '../../repositories/chatStates.js';
import { findMessage } from '../../repositories/messages.js';
import { idSchema } from '../../schemas/common.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import type { Profile } from '../../schemas/users.js';
import { requirePermission } from '../access/permissions.js';
import { type MessageTarget, requireVisibleMessage } from './messageViews.js';

const READ_EVENT_INTERVAL_MS = 500;

/** Accepts a removed message too, because a phone can report what it read while offline. */
export async function markMessageRead(
  { db, hub, coalescer }: ServerContext,
  userId: string,
  { roomId, messageId }: MessageTarget,
): Promise<void> {
  await requirePermission(db, userId, roomId, 'view');
  const message = await findMessage(db, roomId, messageId);
  if (!message) {
    throw new ApiError('not_found', `Room ${roomId} has no message ${messageId}`);
  }
  if (await chatMemberRepository.advanceReadPosition(db, userId, message)) {
    coalescer.schedule(`reads:${roomId}`, READ_EVENT_INTERVAL_MS, async () => {
      const readPositions = await listReadPositions(db, roomId);
      hub.sendToRoom(roomId, { type: 'chat.read', roomId, readPositions });
    });
  }
}

export async function listReaders(
  { db, clock }: ServerContext,
  userId: string,
  target: MessageTarget,
  { cursor, limit }: PageQuery,
): Promise<Page<Profile>> {
  await requirePermission(db, userId, target.roomId, 'view');
  const message = await requireVisibleMessage(db, target, clock.now());
  const afterUserId = decodeCursor(idSchema, cursor);
  const readers = await chatMemberRepository.listReaders(db, message, afterUserId, limit + 1);
  return buildPage(readers, limit, reader => reader.id);
}
