import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { selectHasGapAfter } from '../chatSelectors';
import { selectRoomChat } from '../chatSlice';
import { loadFirstUnreadPages } from '../historyThunks';

/** While `isNeeded`, loads the first unread message if it is older than the history on the phone. */
export function useUnreadHistory(
  roomId: string,
  isNeeded: boolean,
): 'ready' | 'loading' | 'unavailable' {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isMissing = useAppSelector(
    state =>
      isNeeded && selectHasGapAfter(state, roomId, selectRoomChat(state, roomId).lastReadSequence),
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

  if (!isMissing) {
    return 'ready';
  }
  return isOnline && !hasFinished ? 'loading' : 'unavailable';
}
