import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { selectChatErrorCode, selectHasGapAfter } from '../chatSelectors';
import { selectRoomChat } from '../chatSlice';
import { loadFirstUnreadPages } from '../historyThunks';

/** While `isNeeded`, loads the first unread message if it is older than the history on the phone. */
export function useUnreadHistory(
  roomId: string,
  isNeeded: boolean,
): 'ready' | 'loading' | 'unavailable' {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  // The snapshot that replaces a preview usually holds the first unread message.
  const isAwaitingSnapshot = useAppSelector(
    state =>
      isOnline &&
      selectRoomChat(state, roomId).preview !== null &&
      !selectChatErrorCode(state, roomId),
  );
  const isMissing = useAppSelector(
    state =>
      isNeeded &&
      !isAwaitingSnapshot &&
      selectHasGapAfter(state, roomId, selectRoomChat(state, roomId).lastReadSequence),
  );
  const [hasFinished, setHasFinished] = useState(false);

  useEffect(() => {
    if (!isMissing || !isOnline) {
      return;
    }
    let isCurrent = true;
    const finishLoading = () => isCurrent && setHasFinished(true);
    dispatch(loadFirstUnreadPages(roomId)).then(finishLoading, finishLoading);
    return () => {
      isCurrent = false;
      setHasFinished(false);
    };
  }, [dispatch, isMissing, isOnline, roomId]);

  if (isAwaitingSnapshot) {
    return 'loading';
  }
  if (!isMissing) {
    return 'ready';
  }
  return isOnline && !hasFinished ? 'loading' : 'unavailable';
}
