import { createSlice, current, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '../../api/errors';
import type { ChatSync, MessagePage } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { userBlocked, userUnblocked } from '../base/blocks/blocksSlice';
import { clockSynchronized } from '../base/connection/connectionSlice';
import { synchronizationStarted } from '../base/connection/syncSlice';
import { roomsRemoved } from '../base/rooms/roomsSlice';
import { receiveAcknowledgement, receiveEvents, receiveSync } from './lib/eventLog';
import {
  type AdjacentPage,
  receiveAdjacentPage,
  receiveSurroundingPages,
} from './lib/historyPages';
import {
  EMPTY_ROOM_CHAT,
  removeExpiredMessages,
  revertEarlyExpiry,
  type RoomChat,
  trimHistory,
} from './lib/roomChat';

interface ChatState {
  rooms: Record<string, RoomChat>;
  isCacheLoaded: boolean;
  /** The room that the user entered last, on any tab. */
  enteredRoomId: string | null;
  /** The room whose Chat tab has focus. */
  openRoomId: string | null;
  /** The room whose Chat tab lost focus while it was scrolled back. It keeps its place. */
  scrolledBackRoomId: string | null;
  highlightedMessageId: string | null;
}

interface SyncResponse {
  roomId: string;
  sync: ChatSync;
  requestedEventId: number;
}

export type RoomAction<Fields = unknown> = PayloadAction<{ roomId: string } & Fields>;

const isLogEvent = isAnyOf(
  getEventAction('chat.message'),
  getEventAction('chat.updated'),
  getEventAction('chat.removed'),
  getEventAction('chat.invalidated'),
);

/** `update` receives a plain object, because a draft would wrap each message in a proxy. */
function upsertRoom(state: ChatState, roomId: string, update: (chat: RoomChat) => RoomChat): void {
  const chat = state.rooms[roomId];
  state.rooms[roomId] = update(chat ? current(chat) : EMPTY_ROOM_CHAT);
}

function updateRoom(state: ChatState, roomId: string, update: (chat: RoomChat) => RoomChat): void {
  if (state.rooms[roomId]) {
    upsertRoom(state, roomId, update);
  }
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState: (): ChatState => ({
    rooms: {},
    isCacheLoaded: false,
    enteredRoomId: null,
    openRoomId: null,
    scrolledBackRoomId: null,
    highlightedMessageId: null,
  }),
  reducers: {
    cacheLoaded(state, action: PayloadAction<Record<string, RoomChat>>) {
      state.rooms = action.payload;
      state.isCacheLoaded = true;
    },
    syncStarted(state, { payload: { roomId, viewerId } }: RoomAction<Pick<RoomChat, 'viewerId'>>) {
      const chat = state.rooms[roomId] ?? EMPTY_ROOM_CHAT;
      // A preview needs a snapshot, and its events wait for that.
      const lastEventId = chat.preview ? null : chat.lastEventId;
      state.rooms[roomId] = { ...chat, viewerId, lastEventId, isStale: false };
    },
    syncFinished(state, { payload }: PayloadAction<SyncResponse>) {
      const { roomId, sync, requestedEventId } = payload;
      updateRoom(state, roomId, chat => receiveSync(chat, sync, requestedEventId));
    },
    chatsSynchronized(
      state,
      { payload }: PayloadAction<{ responses: SyncResponse[] } & Pick<RoomChat, 'viewerId'>>,
    ) {
      const { responses, viewerId } = payload;
      for (const { roomId, sync, requestedEventId } of responses) {
        upsertRoom(state, roomId, chat =>
          receiveSync({ ...chat, viewerId }, sync, requestedEventId),
        );
      }
    },
    roomEntered(state, { payload: { roomId, openedAtMs } }: RoomAction<{ openedAtMs: number }>) {
      state.enteredRoomId = roomId;
      upsertRoom(state, roomId, chat => ({ ...chat, openedAtMs }));
    },
    syncFailed(state, { payload }: RoomAction<{ errorCode: RequestErrorCode }>) {
      const { roomId, errorCode } = payload;
      updateRoom(state, roomId, chat => ({ ...chat, isStale: true, syncErrorCode: errorCode }));
    },
    adjacentPageLoaded(state, { payload }: RoomAction<AdjacentPage>) {
      updateRoom(state, payload.roomId, chat => receiveAdjacentPage(chat, payload));
    },
    surroundingPagesLoaded(state, { payload }: RoomAction<{ pages: [MessagePage, MessagePage] }>) {
      updateRoom(state, payload.roomId, chat => receiveSurroundingPages(chat, ...payload.pages));
    },
    historyReleased(state, { payload }: RoomAction) {
      updateRoom(state, payload.roomId, trimHistory);
      if (state.scrolledBackRoomId === payload.roomId) {
        state.scrolledBackRoomId = null;
      }
    },
    expiryReached(state, { payload: nowMs }: PayloadAction<number>) {
      for (const roomId of Object.keys(state.rooms)) {
        updateRoom(state, roomId, chat => removeExpiredMessages(chat, nowMs));
      }
    },
    reactionSaved(state, { payload }: RoomAction<{ messageId: string; emoji: string | null }>) {
      const { roomId, messageId, emoji } = payload;
      updateRoom(state, roomId, chat => ({
        ...chat,
        messages: chat.messages.map(message =>
          message.id === messageId ? { ...message, ownReaction: emoji } : message,
        ),
      }));
    },
    roomRead(state, { payload }: RoomAction<{ messageId: string; sequence: number }>) {
      const chat = state.rooms[payload.roomId];
      if (chat && payload.sequence > chat.lastReadSequence) {
        chat.lastReadSequence = payload.sequence;
        chat.unreportedReadMessageId = payload.messageId;
      }
    },
    readReported(state, { payload }: RoomAction<{ messageId: string }>) {
      const chat = state.rooms[payload.roomId];
      if (chat?.unreportedReadMessageId === payload.messageId) {
        chat.unreportedReadMessageId = null;
      }
    },
    chatFocused(state, { payload }: RoomAction) {
      state.openRoomId = payload.roomId;
    },
    chatBlurred(state, { payload }: RoomAction<{ isScrolledBack: boolean }>) {
      state.scrolledBackRoomId = payload.isScrolledBack ? payload.roomId : null;
      if (state.openRoomId === payload.roomId) {
        state.openRoomId = null;
      }
    },
    highlightChanged(state, action: PayloadAction<string | null>) {
      state.highlightedMessageId = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        roomIds.forEach(roomId => delete state.rooms[roomId]);
      })
      .addCase(synchronizationStarted, state => {
        // It resumes every history. A stale preview stays so until its replacement arrives.
        for (const chat of Object.values(state.rooms).filter(({ preview }) => !preview)) {
          chat.isStale = false;
        }
      })
      .addCase(clockSynchronized, (state, { payload: { serverTimeMs } }) => {
        for (const roomId of Object.keys(state.rooms)) {
          updateRoom(state, roomId, chat => revertEarlyExpiry(chat, serverTimeMs));
        }
      })
      .addCase(getEventAction('chat.ack'), (state, { payload: { roomId, message } }) => {
        if (message) {
          updateRoom(state, roomId, chat => receiveAcknowledgement(chat, message));
        }
      })
      .addCase(getEventAction('chat.read'), (state, { payload: { roomId, readPositions } }) => {
        updateRoom(state, roomId, chat => ({ ...chat, readPositions }));
      })
      .addMatcher(isAnyOf(userBlocked, userUnblocked), state => {
        // The server counts reactions without those of blocked users, so each history needs a snapshot.
        for (const chat of Object.values(state.rooms).filter(({ preview }) => !preview)) {
          chat.lastEventId = null;
          chat.isStale = true;
        }
      })
      .addMatcher(isLogEvent, (state, { payload: event }) => {
        const isInUse = [state.openRoomId, state.scrolledBackRoomId].includes(event.roomId);
        const shouldTrim = event.type === 'chat.message' && !isInUse;
        // An event can overtake the response that adds its room.
        upsertRoom(state, event.roomId, chat =>
          receiveEvents(shouldTrim ? trimHistory(chat) : chat, [event]),
        );
      });
  },
  selectors: {
    selectRoomChat: (state, roomId: string) => state.rooms[roomId] ?? EMPTY_ROOM_CHAT,
    selectOpenChatRoomId: state => state.openRoomId,
  },
});

export const {
  adjacentPageLoaded,
  cacheLoaded,
  chatBlurred,
  chatFocused,
  chatsSynchronized,
  expiryReached,
  highlightChanged,
  historyReleased,
  reactionSaved,
  readReported,
  roomEntered,
  roomRead,
  surroundingPagesLoaded,
  syncFailed,
  syncFinished,
  syncStarted,
} = chatSlice.actions;
export const { selectOpenChatRoomId, selectRoomChat } = chatSlice.selectors;
