import { toRequestError } from '../../api/errors';
import type { ChatSync, ListMessagesApiArg, Message, MessagePage } from '../../api/generated';
import type { HttpClient } from '../../api/HttpClient';
import type { AppThunk } from '../../app/redux';
import { selectBlockedUserIds } from '../base/blocks/blocksSlice';
import { selectDecryptionContext } from '../base/encryption/encryptionSelectors';
import {
  adjacentPageLoaded,
  selectRoomChat,
  surroundingPagesLoaded,
  syncFailed,
  syncFinished,
  syncStarted,
} from './chatSlice';
import { limitOlderPage } from './lib/encryptedMessages';
import { getPageBoundary, type PageDirection } from './lib/historyPages';
import { isBlockedMessage } from './lib/isBlockedMessage';

// These requests bypass the query cache, which would keep a second copy of expired messages.

export function fetchPage(http: HttpClient, { roomId, ...params }: ListMessagesApiArg) {
  return http.request<MessagePage>({ url: `/rooms/${roomId}/messages`, params });
}

/** Resumes from the last applied event, or replaces a preview with the recent history. */
export function syncRoom(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    dispatch(syncStarted({ roomId, viewerId: getState().account.user?.id ?? null }));
    const { lastEventId } = selectRoomChat(getState(), roomId);
    try {
      const url = `/rooms/${roomId}/chat`;
      const sync = await http.request<ChatSync>({ url, params: { lastEventId } });
      dispatch(syncFinished({ roomId, sync, requestedEventId: lastEventId ?? 0 }));
    } catch (error) {
      dispatch(syncFailed({ roomId, errorCode: toRequestError(error).code }));
      throw error;
    }
  };
}

/** Continues past pages that hold only the messages of blocked users. */
export function loadVisiblePage(roomId: string, direction: PageDirection): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const fromSequence = getPageBoundary(selectRoomChat(getState(), roomId), direction);
    if (fromSequence === null) {
      return;
    }
    const response = await fetchPage(http, { roomId, direction, fromSequence });
    const decryptionContext = selectDecryptionContext(getState(), roomId);
    const page = direction === 'older' ? limitOlderPage(response, decryptionContext) : response;
    dispatch(adjacentPageLoaded({ roomId, direction, fromSequence, page }));
    if (page.items.every(message => isBlockedMessage(message, selectBlockedUserIds(getState())))) {
      await dispatch(loadVisiblePage(roomId, direction));
    }
  };
}

/** Shows the history around one message, without loading everything that is newer. */
export function loadSurroundingPages(roomId: string, messageId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const url = `/rooms/${roomId}/messages/${messageId}`;
    const { sequence } = await http.request<Message>({ url });
    const pages = await Promise.all([
      fetchPage(http, { roomId, direction: 'older', fromSequence: sequence + 1 }),
      fetchPage(http, { roomId, direction: 'newer', fromSequence: sequence }),
    ]);
    dispatch(surroundingPagesLoaded({ roomId, pages }));
  };
}

/** Shows the history around the first message that the user has not read. */
export function loadFirstUnreadPages(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const newerPage = await fetchPage(http, {
      roomId,
      direction: 'newer',
      fromSequence: selectRoomChat(getState(), roomId).lastReadSequence,
      since: 'joining',
    });
    const fromSequence = newerPage.items[0]?.sequence;
    const olderPage = await fetchPage(http, { roomId, direction: 'older', fromSequence });
    dispatch(surroundingPagesLoaded({ roomId, pages: [olderPage, newerPage] }));
  };
}
