import type { LegendListRef } from '@legendapp/list/react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { type RootState, useAppDispatch, useAppSelector } from '../../../app/redux';
import { useCurrentUser } from '../../account/useCurrentUser';
import { getServerTimeMs } from '../../connection/serverTime';
import { useToast } from '../../toast/useToast';
import { selectMessagesAfter, selectShownEntries, selectUnreadCount } from '../chatSelectors';
import {
  chatBlurred,
  chatFocused,
  highlightChanged,
  historyReleased,
  selectRoomChat,
} from '../chatSlice';
import { loadSurroundingPages } from '../historyThunks';
import { buildRows, findEntryIndex } from '../lib/chatRows';
import { getPageBoundary } from '../lib/historyPages';

type ListAnchor = { type: 'unread' | 'latest' } | { type: 'message'; messageId: string };

/** The unread divider stays where it was when the chat opened, while reading moves on. */
function captureReadPosition(state: RootState, roomId: string) {
  return {
    sequence: selectRoomChat(state, roomId).lastReadSequence,
    capturedAtMs: getServerTimeMs(state),
  };
}

/** The rows of the message list, and every way to move through them. */
export function useTimeline(roomId: string) {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const userId = useCurrentUser().id;
  const listRef = useRef<LegendListRef>(null);
  const [readPosition, setReadPosition] = useState(() =>
    captureReadPosition(store.getState(), roomId),
  );
  const [{ anchor, listKey }, setListState] = useState<{ anchor: ListAnchor; listKey: number }>({
    anchor: { type: 'unread' },
    listKey: 0,
  });

  const entries = useAppSelector(state => selectShownEntries(state, roomId));
  const firstUnread = useAppSelector(state => {
    const [message] = selectMessagesAfter(state, roomId, readPosition.sequence);
    return message && Date.parse(message.createdAt) <= readPosition.capturedAtMs
      ? message
      : undefined;
  });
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

  useFocusEffect(
    useCallback(() => {
      dispatch(chatFocused({ roomId }));
      if (selectUnreadCount(store.getState(), roomId) > 0) {
        setReadPosition(captureReadPosition(store.getState(), roomId));
        remountList({ type: 'unread' });
      }
      return () => void dispatch(chatBlurred({ roomId }));
    }, [dispatch, remountList, roomId, store]),
  );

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
    listRef,
    listKey,
    /** `undefined` starts the list at its end. */
    initialPosition: getInitialPosition(),
    jumpToMessage,
    scrollToMessage,
    scrollToLatest,
  };
}

export type Timeline = ReturnType<typeof useTimeline>;
