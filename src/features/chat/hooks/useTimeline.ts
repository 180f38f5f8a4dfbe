import type { LegendListRef } from '@legendapp/list/react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { type RootState, useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { getServerTimeMs } from '../../base/connection/serverTime';
import { selectIsSyncDue } from '../../base/connection/syncSlice';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { useToast } from '../../base/toast/useToast';
import {
  selectHasGapAfter,
  selectMessagesAfter,
  selectShownEntries,
  selectUnreadCount,
} from '../chatSelectors';
import {
  chatBlurred,
  chatFocused,
  highlightChanged,
  historyReleased,
  selectOpenChatRoomId,
  selectRoomChat,
} from '../chatSlice';
import { loadSurroundingPages } from '../historyThunks';
import { buildRows, findEntryIndex } from '../lib/chatRows';
import { getPageBoundary } from '../lib/historyPages';
import { useUnreadHistory } from './useUnreadHistory';

type ListAnchor = { type: 'unread' | 'latest' } | { type: 'message'; messageId: string };

/** The unread divider stays where it was when the chat opened, while reading moves on. */
function captureReadPosition(state: RootState, roomId: string) {
  return {
    sequence: selectRoomChat(state, roomId).lastReadSequence,
    capturedAtMs: getServerTimeMs(state),
  };
}

function selectFirstUnread(
  state: RootState,
  roomId: string,
  { sequence, capturedAtMs }: ReturnType<typeof captureReadPosition>,
) {
  if (selectHasGapAfter(state, roomId, sequence)) {
    return undefined;
  }
  const [message] = selectMessagesAfter(state, roomId, sequence);
  return message && Date.parse(message.createdAt) <= capturedAtMs ? message : undefined;
}

/** The rows of the message list, and every way to move through them. */
export function useTimeline(roomId: string) {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const userId = useCurrentUser().id;
  const listRef = useRef<LegendListRef>(null);
  const isScrolledBackRef = useRef(false);
  const setIsScrolledBack = useCallback((isScrolledBack: boolean) => {
    isScrolledBackRef.current = isScrolledBack;
  }, []);
  const [readPosition, setReadPosition] = useState(() =>
    captureReadPosition(store.getState(), roomId),
  );
  const [{ anchor, listKey }, setListState] = useState<{ anchor: ListAnchor; listKey: number }>({
    anchor: { type: 'unread' },
    listKey: 0,
  });

  const isForeground = useAppSelector(selectIsForeground);
  const isOpen = useAppSelector(state => selectOpenChatRoomId(state) === roomId);
  const isLoaded = useAppSelector(state => selectRoomChat(state, roomId).lastEventId !== null);
  const entries = useAppSelector(state => selectShownEntries(state, roomId));
  const firstUnread = useAppSelector(state => selectFirstUnread(state, roomId, readPosition));
  const unreadStatus = useUnreadHistory(roomId, isOpen && anchor.type === 'unread');
  const hasOlderMessages = useAppSelector(
    state => getPageBoundary(selectRoomChat(state, roomId), 'older') !== null,
  );
  const rows = useMemo(
    () => buildRows(entries, userId, firstUnread, hasOlderMessages),
    [entries, userId, firstUnread, hasOlderMessages],
  );

  const remountList = useCallback(
    (nextAnchor: ListAnchor) =>
      setListState(previous => ({ anchor: nextAnchor, listKey: previous.listKey + 1 })),
    [],
  );

  /** Leaves the list where it is if nothing is unread. */
  const anchorAtUnread = useCallback(() => {
    const state = store.getState();
    setReadPosition(captureReadPosition(state, roomId));
    if (selectUnreadCount(state, roomId) === 0) {
      setListState(previous => ({ ...previous, anchor: { type: 'unread' } }));
      return;
    }
    const { detachedRange, lastReadSequence } = selectRoomChat(state, roomId);
    if (detachedRange && detachedRange.end < lastReadSequence) {
      dispatch(historyReleased({ roomId }));
    }
    remountList({ type: 'unread' });
  }, [dispatch, remountList, roomId, store]);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) {
        return;
      }
      dispatch(chatFocused({ roomId }));
      const { scrolledBackRoomId, highlightedMessageId } = store.getState().chat;
      // A jump from another screen starts before the focus event, and keeps its anchor.
      if (isLoaded && scrolledBackRoomId !== roomId && highlightedMessageId === null) {
        anchorAtUnread();
      }
      return () =>
        void dispatch(
          chatBlurred({ roomId, isScrolledBack: isLoaded && isScrolledBackRef.current }),
        );
    }, [anchorAtUnread, dispatch, isForeground, isLoaded, roomId, store]),
  );

  // A list at its end would follow the backlog of an outage, and so mark all of it as read.
  const isSyncDue = useAppSelector(selectIsSyncDue);
  useEffect(() => {
    const hasFocus = selectOpenChatRoomId(store.getState()) === roomId;
    if (isSyncDue && hasFocus && !isScrolledBackRef.current) {
      anchorAtUnread();
    }
  }, [anchorAtUnread, isSyncDue, roomId, store]);

  // A resume can deliver the unread messages after the chat has opened.
  const hasDivider = firstUnread !== undefined;
  useEffect(() => {
    if (hasDivider) {
      setListState(previous =>
        previous.anchor.type === 'unread'
          ? { ...previous, listKey: previous.listKey + 1 }
          : previous,
      );
    }
  }, [hasDivider]);

  useEffect(() => () => void dispatch(historyReleased({ roomId })), [dispatch, roomId]);

  const jumpToMessage = useCallback(
    async (messageId: string) => {
      try {
        if (findEntryIndex(selectShownEntries(store.getState(), roomId), messageId) === -1) {
          await dispatch(loadSurroundingPages(roomId, messageId));
        }
        remountList({ type: 'message', messageId });
        dispatch(highlightChanged(messageId));
      } catch (error) {
        showError(error);
      }
    },
    [dispatch, remountList, roomId, showError, store],
  );

  /** Animates to a message that the list holds, and jumps to any other. */
  const scrollToMessage = useCallback(
    (messageId: string) => {
      const index = findEntryIndex(selectShownEntries(store.getState(), roomId), messageId);
      if (index === -1) {
        void jumpToMessage(messageId);
      } else {
        void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
        dispatch(highlightChanged(messageId));
      }
    },
    [dispatch, jumpToMessage, roomId, store],
  );

  const scrollToLatest = useCallback(() => {
    if (selectRoomChat(store.getState(), roomId).detachedRange) {
      dispatch(historyReleased({ roomId }));
      remountList({ type: 'latest' });
    } else {
      // A row that was just sent has only an estimated height until the next frame.
      requestAnimationFrame(() => void listRef.current?.scrollToEnd({ animated: false }));
    }
  }, [dispatch, remountList, roomId, store]);

  function getInitialPosition() {
    const position =
      anchor.type === 'message'
        ? { index: findEntryIndex(entries, anchor.messageId), viewPosition: 0.5 }
        : { index: rows.findIndex(row => row.startsUnread), viewPosition: 0 };
    return anchor.type === 'latest' || position.index === -1 ? undefined : position;
  }

  return {
    rows,
    hasOlderMessages,
    unreadStatus,
    listRef,
    listKey,
    /** `undefined` starts the list at its end. */
    initialPosition: getInitialPosition(),
    jumpToMessage,
    scrollToMessage,
    scrollToLatest,
    setIsScrolledBack,
  };
}

export type Timeline = ReturnType<typeof useTimeline>;
