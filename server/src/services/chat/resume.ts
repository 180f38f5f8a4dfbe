import type { ServerContext } from '../../context.js';
import { hashContent } from '../../lib/hash.js';
import {
  type ChatState,
  findChatChanges,
  listChatPreviews,
  listChatStates,
} from '../../repositories/chatStates.js';
import { listDetailsByIds, listSnapshotDetails } from '../../repositories/messageDetails.js';
import type { MessageDetails } from '../../repositories/messageJson.js';
import { RECENT_MESSAGE_COUNT } from '../../repositories/newestMessages.js';
import type { ChatSync } from '../../schemas/messages.js';
import type { ChatCursors } from '../../schemas/sync.js';
import { requirePermission } from '../access/permissions.js';
import { getRemovalReason, toViewerMessage } from './messageViews.js';

// A room's `eventId` is read before its content, so the content is never older than it.

/** Once the histories of a synchronization hold this many messages, the others become previews. */
const MAX_SYNC_MESSAGE_COUNT = 1000;

type SyncEntry = [roomId: string, sync: ChatSync];

function createEmptySync({ eventId, lastReadSequence, readPositions }: ChatState): ChatSync {
  const content = { snapshotStartSequence: null, messages: [], removals: [] };
  return { ...content, eventId, lastReadSequence, readPositions };
}

function createChanges(state: ChatState, rows: MessageDetails[], now: Date): ChatSync {
  const sync = createEmptySync(state);
  for (const row of rows.filter(({ message }) => message.roomId === state.roomId)) {
    const reason = getRemovalReason(row.message, now);
    if (reason) {
      sync.removals.push({ messageId: row.message.id, reason });
    } else {
      sync.messages.push(toViewerMessage(row, now));
    }
  }
  return sync;
}

async function loadSnapshot(
  { db, clock }: ServerContext,
  userId: string,
  state: ChatState,
): Promise<ChatSync> {
  const now = clock.now();
  const rows = await listSnapshotDetails(db, userId, state.roomId, now);
  return {
    ...createChanges(state, rows, now),
    snapshotStartSequence: rows.at(-RECENT_MESSAGE_COUNT)?.message.sequence ?? 0,
  };
}

async function loadHistories(
  context: ServerContext,
  userId: string,
  states: ChatState[],
): Promise<SyncEntry[]> {
  const changedIds = states.flatMap(state => state.changedIds ?? []);
  const rows = await listDetailsByIds(context.db, userId, changedIds);
  const entries: SyncEntry[] = [];
  for (const state of states) {
    const sync = state.changedIds
      ? createChanges(state, rows, context.clock.now())
      : await loadSnapshot(context, userId, state);
    entries.push([state.roomId, sync]);
  }
  return entries;
}

async function loadPreviews(
  { db, clock }: ServerContext,
  userId: string,
  states: ChatState[],
): Promise<SyncEntry[]> {
  if (states.length === 0) {
    return [];
  }
  const now = clock.now();
  const roomIds = states.map(state => state.roomId);
  const previews = await listChatPreviews(db, userId, roomIds, now);
  const messageIds = previews
    .flatMap(({ latestId, mentionId }) => [latestId, mentionId])
    .filter(id => id !== null);
  const rows = await listDetailsByIds(db, userId, messageIds);
  return states.map(state => {
    const changes = createChanges(state, rows, now);
    const snapshotStartSequence = changes.messages.at(-1)?.sequence ?? 0;
    const { olderUnreadCount = 0 } = previews.find(({ roomId }) => roomId === state.roomId) ?? {};
    // A chat without events has no history to load later.
    const preview = state.eventId > 0 ? { olderUnreadCount } : undefined;
    return [state.roomId, { ...changes, snapshotStartSequence, preview }];
  });
}

export async function syncChat(
  context: ServerContext,
  userId: string,
  roomId: string,
  lastEventId: number | null = null,
): Promise<ChatSync> {
  const changes = await findChatChanges(context.db, userId, roomId, lastEventId);
  if (changes) {
    const { state, rows } = changes;
    return state.changedIds
      ? createChanges(state, rows, context.clock.now())
      : loadSnapshot(context, userId, state);
  }
  // Throws the denial, unless the user has been admitted since the first query.
  await requirePermission(context.db, userId, roomId, 'view');
  return syncChat(context, userId, roomId, lastEventId);
}

/** Returns the chats of `roomIds` that differ from `cursors`. A room without a cursor gets a preview. */
export async function syncChats(
  context: ServerContext,
  userId: string,
  roomIds: string[],
  cursors: ChatCursors,
): Promise<Record<string, ChatSync>> {
  const histories = new Map(cursors.histories.map(cursor => [cursor.roomId, cursor]));
  const otherRoomIds = roomIds.filter(roomId => !histories.has(roomId));
  const states = await listChatStates(context.db, userId, [
    ...histories.values(),
    ...otherRoomIds.map(roomId => ({ roomId, lastEventId: null })),
  ]);

  function hasChanged({ roomId, eventId, readPositions }: ChatState): boolean {
    const history = histories.get(roomId);
    return history
      ? eventId !== history.lastEventId || hashContent(readPositions) !== history.readPositions
      : eventId !== cursors.previews[roomId];
  }

  const historyStates: ChatState[] = [];
  const previewStates: ChatState[] = [];
  let messageCount = 0;
  for (const state of states.filter(hasChanged)) {
    const changeCount = state.changedIds?.length ?? RECENT_MESSAGE_COUNT;
    if (histories.has(state.roomId) && messageCount + changeCount <= MAX_SYNC_MESSAGE_COUNT) {
      messageCount += changeCount;
      historyStates.push(state);
    } else {
      previewStates.push(state);
    }
  }
  return Object.fromEntries([
    ...(await loadHistories(context, userId, historyStates)),
    ...(await loadPreviews(context, userId, previewStates)),
  ]);
}
