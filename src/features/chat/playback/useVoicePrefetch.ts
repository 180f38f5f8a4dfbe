import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import type { Attachment } from '../../base/files/toStoredFile';
import { isVoiceMessage } from '../lib/attachments';
import { loadLocalCopy } from './loadLocalCopy';

/** About 90 seconds. A longer download could compete with a live turn on a weak signal. */
const MAX_PREFETCH_BYTES = 600_000;

/** Downloads a short voice message while it is shown, so that it plays at once and offline. */
export function useVoicePrefetch(file: Attachment): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    const controller = new AbortController();
    if (isOnline && isVoiceMessage(file) && file.sizeBytes <= MAX_PREFETCH_BYTES) {
      void dispatch(loadLocalCopy(file, { signal: controller.signal }));
    }
    return () => controller.abort();
  }, [dispatch, file, isOnline]);
}
