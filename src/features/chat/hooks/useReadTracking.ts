import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { roomRead, selectOpenChatRoomId } from '../chatSlice';
import type { ChatRow } from '../lib/chatRows';
import { isSent } from '../lib/messageContent';

/** Marks messages as read while the user can see them, and with them every older one. */
export function useReadTracking(roomId: string, viewableRows: ChatRow[], isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(
    state => isEnabled && selectIsForeground(state) && selectOpenChatRoomId(state) === roomId,
  );
  const messages = viewableRows.map(row => row.entry).filter(isSent);
  const newestMessage = messages.sort((first, second) => first.sequence - second.sequence).at(-1);

  useEffect(() => {
    if (isVisible && newestMessage) {
      dispatch(roomRead({ roomId, messageId: newestMessage.id, sequence: newestMessage.sequence }));
    }
  }, [dispatch, isVisible, newestMessage, roomId]);
}
