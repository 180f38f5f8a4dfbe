import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '../../../api/errors';
import type { ListMessagesApiArg, Message, MessagePage } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import { deduplicateById } from '../../../utils/deduplicateById';

export type MediaCategory = NonNullable<ListMessagesApiArg['category']>;
/** What the server is asked for. `all` is the unfiltered history. */
export type MediaFilter = MediaCategory | 'all';

interface Paging {
  /** Absent before the first page, and null after the last. */
  cursor?: string | null;
  /** Set while a page loads. */
  requestId?: string;
  errorCode?: RequestErrorCode;
}

interface RoomMediaState {
  /** In the server's form, from every filter. */
  messages: Message[];
  paging: Record<MediaFilter, Paging>;
}

type PageAction<Fields = unknown> = PayloadAction<
  { filter: MediaFilter; requestId: string } & Fields
>;

const initialState: RoomMediaState = {
  messages: [],
  paging: { photos: {}, files: {}, links: {}, all: {} },
};

/** The pages that the open Room media screen has loaded. Not persisted. */
export const roomMediaSlice = createSlice({
  name: 'roomMedia',
  initialState,
  reducers: {
    mediaPageRequested({ paging }, { payload: { filter, requestId } }: PageAction) {
      paging[filter] = { cursor: paging[filter].cursor, requestId };
    },
    mediaPageLoaded(state, { payload }: PageAction<{ page: MessagePage }>) {
      const { filter, requestId, page } = payload;
      if (state.paging[filter].requestId === requestId) {
        state.paging[filter] = { cursor: page.nextCursor };
        state.messages = deduplicateById([...state.messages, ...page.items]);
      }
    },
    mediaPageFailed({ paging }, { payload }: PageAction<{ errorCode: RequestErrorCode }>) {
      const { filter, requestId, errorCode } = payload;
      if (paging[filter].requestId === requestId) {
        paging[filter] = { cursor: paging[filter].cursor, errorCode };
      }
    },
    roomMediaClosed: () => initialState,
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('chat.updated'), (state, { payload }) => {
        for (const message of payload.messages) {
          const index = state.messages.findIndex(({ id }) => id === message.id);
          if (index !== -1) {
            state.messages[index] = message;
          }
        }
      })
      .addCase(getEventAction('chat.removed'), (state, { payload }) => {
        const removedIds = new Set(payload.removals.map(({ messageId }) => messageId));
        state.messages = state.messages.filter(({ id }) => !removedIds.has(id));
      })
      .addCase(getEventAction('chat.invalidated'), () => initialState)
      // Removals can have been missed, so the screen loads its pages again.
      .addCase(getEventAction('connection.ready'), () => initialState);
  },
});

export const { mediaPageFailed, mediaPageLoaded, mediaPageRequested, roomMediaClosed } =
  roomMediaSlice.actions;
