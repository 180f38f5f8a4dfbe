import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { selectRoomChat } from '../chatSlice';
import { loadVisiblePage } from '../historyThunks';
import { getPageBoundary, type PageDirection } from '../lib/historyPages';

/** Loads pages at one end of the list for as long as `isNeeded` is true. */
export function useHistoryPaging(roomId: string, direction: PageDirection, isNeeded: boolean) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const boundary = useAppSelector(state =>
    getPageBoundary(selectRoomChat(state, roomId), direction),
  );
  const [failedBoundary, setFailedBoundary] = useState<number>();
  const isLoading = isNeeded && boundary !== null && boundary !== failedBoundary;

  useEffect(() => {
    if (isLoading) {
      dispatch(loadVisiblePage(roomId, direction)).catch(() => setFailedBoundary(boundary));
    }
  }, [boundary, direction, dispatch, isLoading, roomId]);

  useEffect(() => {
    if (isOnline) {
      setFailedBoundary(undefined);
    }
  }, [isOnline]);

  return { hasMore: boundary !== null, isLoading, loadPage: () => setFailedBoundary(undefined) };
}

export type HistoryPaging = ReturnType<typeof useHistoryPaging>;
