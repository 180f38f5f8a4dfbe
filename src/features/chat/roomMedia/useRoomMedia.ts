import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';

import { toRequestError } from '../../../api/errors';
import type { Room } from '../../../api/generated';
import { type AppThunk, useAppDispatch, useAppSelector } from '../../../app/redux';
import { useServerTime } from '../../base/connection/useServerTime';
import { selectDecryptionContext } from '../../base/encryption/encryptionSelectors';
import { fetchPage } from '../historyThunks';
import { limitOlderPage } from '../lib/encryptedMessages';
import { listMediaItems, selectMediaMessages } from './mediaItems';
import {
  type MediaCategory,
  type MediaFilter,
  mediaPageFailed,
  mediaPageLoaded,
  mediaPageRequested,
} from './roomMediaSlice';

const PAGE_SIZE = 100;
const ITEM_COUNT_STEP = 30;
/** To the server, every encrypted attachment is a file, and no envelope has a link. */
const ENCRYPTED_FILTERS = { photos: 'files', files: 'files', links: 'all' } as const;

function loadMediaPage(roomId: string, filter: MediaFilter): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const request = { filter, requestId: nanoid() };
    dispatch(mediaPageRequested(request));
    try {
      const response = await fetchPage(http, {
        roomId,
        category: filter === 'all' ? undefined : filter,
        cursor: getState().roomMedia.paging[filter].cursor ?? undefined,
        limit: PAGE_SIZE,
      });
      const page = limitOlderPage(response, selectDecryptionContext(getState(), roomId));
      dispatch(mediaPageLoaded({ ...request, page }));
    } catch (error) {
      dispatch(mediaPageFailed({ ...request, errorCode: toRequestError(error).code }));
    }
  };
}

/** Loads pages until they hold enough items to show, because the phone can reject a whole page. */
export function useRoomMedia({ id: roomId, encrypted }: Room, category: MediaCategory) {
  const dispatch = useAppDispatch();
  const filter = encrypted ? ENCRYPTED_FILTERS[category] : category;
  const paging = useAppSelector(state => state.roomMedia.paging[filter]);
  const messages = useAppSelector(state => selectMediaMessages(state, roomId));
  const nowMs = useServerTime(1000);
  const [requestedCount, setRequestedCount] = useState(ITEM_COUNT_STEP);

  const loadedItems = useMemo(
    () => messages.flatMap(message => listMediaItems(message, category)),
    [category, messages],
  );
  const items = loadedItems.filter(
    ({ message: { expiresAt } }) => !expiresAt || Date.parse(expiresAt) > nowMs,
  );
  const isBusy =
    paging.requestId !== undefined ||
    messages.some(message => message.unreadableStatus === 'pending');
  const needsPage = paging.cursor !== null && !paging.errorCode && items.length < requestedCount;

  useEffect(() => {
    if (needsPage && !isBusy) {
      void dispatch(loadMediaPage(roomId, filter));
    }
  }, [dispatch, filter, isBusy, needsPage, paging, roomId]);

  return {
    items,
    isLoading: isBusy || needsPage,
    errorCode: paging.errorCode,
    loadMore: () => setRequestedCount(items.length + ITEM_COUNT_STEP),
    retryLoading: () => dispatch(loadMediaPage(roomId, filter)),
  };
}
