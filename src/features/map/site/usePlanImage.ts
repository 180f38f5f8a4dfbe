import { useEffect, useEffectEvent, useState } from 'react';

import type { MediaFile } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { downloadRoomFile } from '../../base/files/fileTransfer';
import { toStoredFile } from '../../base/files/toStoredFile';

const RETRY_DELAY_MS = 10_000;

/** Neither field is set while the image loads. */
export interface PlanImage {
  uri?: string;
  hasFailed?: boolean;
}

/** Returns the phone's copy of `image`, which is downloaded once and kept as long as its plan. */
export function usePlanImage(image: MediaFile | undefined): PlanImage {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<PlanImage & { url?: string }>({});
  const url = image?.url;

  const loadFile = useEffectEvent(
    async (signal: AbortSignal) =>
      image && dispatch(downloadRoomFile(image, toStoredFile(image), { signal })),
  );

  useEffect(() => {
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function updateResult() {
      const file = await loadFile(controller.signal).catch(() => null);
      if (!controller.signal.aborted) {
        setResult({ url, uri: file?.uri, hasFailed: !file });
        retryTimer = file ? undefined : setTimeout(() => void updateResult(), RETRY_DELAY_MS);
      }
    }

    if (url) {
      void updateResult();
    }
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [url]);

  return result.url === url ? result : {};
}
