import type { ServerContext } from '../../context.js';
import type { MembershipRow, RoomRow } from '../../db/tables/rooms.js';
import { listEvents } from '../../repositories/chatEvents.js';
import { listFurthestReadPositions } from '../../repositories/chatMembers.js';
import { listDetailsByIds, listHistory } from '../../repositories/messageDetails.js';
import type { ChatSync } from '../../schemas/messages.js';
import { requirePermission } from '../access/permissions.js';
import { MAX_PINNED_MESSAGE_COUNT } from './editing.js';
import { getRemovalReason, toViewerMessage } from './messageViews.js';

/** Enough for the app to count unread messages up to "99+". */
const SNAPSHOT_MESSAGE_COUNT = 100;
const SNAPSHOT_MENTION_COUNT = 20;
const MAX_RESUME_CHANGE_COUNT = 500;

type SyncContent = Pick<ChatSync, 'snapshotStartSequence' | 'messages' | 'removals'>;

async function loadSnapshot(
  { db, clock }: ServerContext,
  membership: MembershipRow,
): Promise<SyncContent> {
  const { userId, roomId } = membership;
  const now = clock.now();
  const filter = { roomId, now, direction: 'older' } as const;
  const recentRows = await listHistory(db, userId, { ...filter, limit: SNAPSHOT_MESSAGE_COUNT });
  const startSequence = recentRows[SNAPSHOT_MESSAGE_COUNT - 1]?.message.sequence ?? 0;
  const olderPinnedRows = await listHistory(db, userId, {
    ...filter,
    fromSequence: startSequence,
    pinned: true,
    limit: MAX_PINNED_MESSAGE_COUNT,
  });
  const olderMentionRows =
    startSequence > membership.lastReadSequence
      ? await listHistory(db, userId, {
          ...filter,
          fromSequence: startSequence,
          unreadMentionsOf: membership,
          limit: SNAPSHOT_MENTION_COUNT,
        })
      : [];
  const rows = [
    ...recentRows,
    ...olderPinnedRows,
    ...olderMentionRows.filter(row => !row.message.pinned),
  ];
  return {
    snapshotStartSequence: startSequence,
    messages: rows
      .map(row => toViewerMessage(row, now))
      .sort((first, second) => first.sequence - second.sequence),
    removals: [],
  };
}

/** Returns `undefined` when the log cannot cover the range, or a snapshot would be smaller. */
async function loadChanges(
  { db, clock }: ServerContext,
  userId: string,
  room: RoomRow,
  lastEventId: number,
): Promise<SyncContent | undefined> {
  const missedEventCount = room.lastEventId - lastEventId;
  const content: SyncContent = { snapshotStartSequence: null, messages: [], removals: [] };
  if (missedEventCount === 0) {
    return content;
  }
  if (missedEventCount > MAX_RESUME_CHANGE_COUNT) {
    return undefined;
  }
  const events = await listEvents(db, room.id, lastEventId, room.lastEventId);
  const messageIds = [...new Set(events.flatMap(event => event.messageIds))];
  if (events.length !== missedEventCount || messageIds.length > MAX_RESUME_CHANGE_COUNT) {
    return undefined;
  }
  const now = clock.now();
  for (const row of await listDetailsByIds(db, userId, messageIds)) {
    const reason = getRemovalReason(row.message, now);
    if (reason) {
      content.removals.push({ messageId: row.message.id, reason });
    } else {
      content.messages.push(toViewerMessage(row, now));
    }
  }
  return content;
}

/** `eventId` is read before the content, so the content is never older than it. */
export async function syncChat(
  context: ServerContext,
  userId: string,
  roomId: string,
  lastEventId: number | undefined,
): Promise<ChatSync> {
  const { room, membership } = await requirePermission(context.db, userId, roomId, 'view');
  const changes =
    lastEventId === undefined ? undefined : await loadChanges(context, userId, room, lastEventId);
  return {
    ...(changes ?? (await loadSnapshot(context, membership))),
    eventId: room.lastEventId,
    lastReadSequence: membership.lastReadSequence,
    readPositions: await listFurthestReadPositions(context.db, room),
  };
}
