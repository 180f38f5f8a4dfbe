import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsOnline } from '../../connection/connectionSlice';
import { selectRoomChat } from '../chatSlice';
import { loadVisiblePage } from '../historyThunks';
import { getPageBoundary, type PageDirection } from '../lib/historyPages';

/** Pages the history at one end of the list. */
export function useHistoryPaging(roomId: string, direction: PageDirection) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasMore = useAppSelector(
    state => getPageBoundary(selectRoomChat(state, roomId), direction) !== null,
  );
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  useEffect(() => {
    if (status === 'loading') {
      dispatch(loadVisiblePage(roomId, direction)).then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      );
    }
  }, [direction, dispatch, roomId, status]);

  useEffect(() => {
    if (isOnline) {
      setStatus(previous => (previous === 'failed' ? 'loading' : previous));
    }
  }, [isOnline]);

  const loadPage = useCallback(() => setStatus('loading'), []);
  return { hasMore, isLoading: status === 'loading', loadPage };
}

export type HistoryPaging = ReturnType<typeof useHistoryPaging>;
