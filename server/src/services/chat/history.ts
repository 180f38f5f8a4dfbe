import type { ServerContext } from '../../context.js';
import { getOnlyRow } from '../../db/client.js';
import { extractQueryTerms } from '../../lib/textMatching.js';
import { findHistoryPage } from '../../repositories/chatAccess.js';
import { listDetailsByIds, listHistory } from '../../repositories/messageDetails.js';
import type { MessageDetails } from '../../repositories/messageJson.js';
import type { RoomAccess } from '../../repositories/rooms.js';
import {
  type Message,
  type MessagePage,
  type MessageQuery,
  sequenceSchema,
} from '../../schemas/messages.js';
import { buildPage, decodeCursor } from '../../schemas/pagination.js';
import { requireLoadedPermission, requirePermission } from '../access/permissions.js';
import { type MessageTarget, requireVisibleMessage, toViewerMessage } from './messageViews.js';

export async function listMessages(
  { db, clock }: ServerContext,
  userId: string,
  roomId: string,
  { cursor, limit, direction, fromSequence, query, since, category }: MessageQuery,
): Promise<MessagePage> {
  const now = clock.now();
  const filter = {
    roomId,
    now,
    direction,
    limit: limit + 1,
    fromSequence: decodeCursor(sequenceSchema, cursor) ?? fromSequence,
  };
  function toPage({ room }: RoomAccess, rows: MessageDetails[]): MessagePage {
    const messages = rows.map(row => toViewerMessage(row, now));
    return {
      ...buildPage(messages, limit, message => message.sequence),
      eventId: room.lastEventId,
    };
  }

  if (query === undefined && !since && !category) {
    const { access, rows } = await findHistoryPage(db, { ...filter, userId });
    return toPage(requireLoadedPermission(access, roomId, 'view'), rows);
  }
  const access = await requirePermission(db, userId, roomId, 'view');
  const rows = await listHistory(db, userId, {
    ...filter,
    category,
    createdSince: since && access.membership.joinedAt,
    searchTerms: query === undefined ? undefined : extractQueryTerms(query),
  });
  return toPage(access, rows);
}

export async function getMessage(
  { db, clock }: ServerContext,
  userId: string,
  target: MessageTarget,
): Promise<Message> {
  await requirePermission(db, userId, target.roomId, 'view');
  const now = clock.now();
  const { id } = await requireVisibleMessage(db, target, now);
  return toViewerMessage(getOnlyRow(await listDetailsByIds(db, userId, [id])), now);
}
