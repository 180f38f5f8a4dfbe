import type { OnViewableItemsChangedInfo } from '@legendapp/list/react-native';
import { useCallback, useEffect, useState } from 'react';

import type { Message } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsForeground } from '../../connection/connectionSlice';
import { roomRead, selectOpenChatRoomId } from '../chatSlice';
import type { ChatRow } from '../lib/chatRows';
import { isSent } from '../lib/messageContent';

/** Marks messages as read while the user can see them. Returns the list's viewability callback. */
export function useReadTracking(roomId: string) {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(
    state => selectIsForeground(state) && selectOpenChatRoomId(state) === roomId,
  );
  const [newestMessage, setNewestMessage] = useState<Message>();

  useEffect(() => {
    if (isVisible && newestMessage) {
      dispatch(roomRead({ roomId, messageId: newestMessage.id, sequence: newestMessage.sequence }));
    }
  }, [dispatch, isVisible, newestMessage, roomId]);

  return useCallback(({ viewableItems }: OnViewableItemsChangedInfo<ChatRow>) => {
    const messages = viewableItems.map(({ item }) => item.entry).filter(isSent);
    setNewestMessage(messages.sort((first, second) => first.sequence - second.sequence).at(-1));
  }, []);
}
