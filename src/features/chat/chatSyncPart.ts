import type { ChatCursors } from '../../api/generated';
import { hashContent } from '../../utils/hashContent';
import { MAX_CURSOR_COUNT, type SyncPart } from '../base/connection/syncThunks';
import { selectActiveRoomIds } from '../base/rooms/roomsSlice';
import { chatsSynchronized } from './chatSlice';
import type { RoomChat } from './lib/roomChat';

/** The server answers a room that has no cursor with a preview. */
function createCursors(chats: Record<string, RoomChat>): ChatCursors {
  const cursors: ChatCursors = { histories: [], previews: {} };
  const entries = Object.entries(chats).sort(([, a], [, b]) => b.openedAtMs - a.openedAtMs);
  for (const [roomId, chat] of entries.slice(0, MAX_CURSOR_COUNT)) {
    const { isStale, lastEventId, messages, preview, readPositions } = chat;
    if (preview && lastEventId !== null && !isStale) {
      cursors.previews[roomId] = lastEventId;
    } else if (!preview && (lastEventId !== null || messages.length > 0)) {
      cursors.histories.push({ roomId, lastEventId, readPositions: hashContent(readPositions) });
    }
  }
  return cursors;
}

export const chatSyncPart: SyncPart = (dispatch, getState) => {
  const initialChats = getState().chat.rooms;
  return {
    cursors: { chats: createCursors(initialChats) },
    applyChanges({ chats = {} }) {
      const responses = selectActiveRoomIds(getState()).flatMap(roomId => {
        const sync = chats[roomId];
        const requestedEventId = initialChats[roomId]?.lastEventId ?? 0;
        return sync ? { roomId, sync, requestedEventId } : [];
      });
      dispatch(chatsSynchronized({ responses, viewerId: getState().account.user?.id ?? null }));
    },
  };
};
