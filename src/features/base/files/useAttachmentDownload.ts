import { useEffect, useRef, useState } from 'react';

import type { MediaFile } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch } from '../../../app/redux';
import type { LocalFile } from '../../../platform/files';
import { downloadRoomFile } from './fileTransfer';
import { toStoredFile } from './toStoredFile';

/** Opens or shares an attachment, after downloading it once. `onError` receives the user's words. */
export function useAttachmentDownload(onError: (message: string) => void) {
  const dispatch = useAppDispatch();
  const { fileStore, fileUi } = useDependencies().services;
  const controllerRef = useRef<AbortController>(null);
  /** From 0 to 1 during a download. */
  const [progress, setProgress] = useState<number | null>(null);

  const cancelDownload = () => controllerRef.current?.abort();
  useEffect(() => cancelDownload, []);

  async function downloadFile(attachment: MediaFile): Promise<LocalFile | null> {
    const file = toStoredFile(attachment);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      return await dispatch(
        downloadRoomFile(attachment, file, { signal, onProgress: setProgress }),
      );
    } catch {
      if (!signal.aborted) {
        onError('That couldn’t be downloaded. Check your connection and try again.');
      }
      return null;
    } finally {
      setProgress(null);
    }
  }

  async function getLocalFile(attachment: MediaFile): Promise<LocalFile | null> {
    return (await fileStore.findFile(toStoredFile(attachment))) ?? downloadFile(attachment);
  }

  async function openAttachment(attachment: MediaFile): Promise<void> {
    const file = await getLocalFile(attachment);
    if (file && !(await fileUi.openFile(file))) {
      onError('No app on this phone opens that file. You can still share it.');
    }
  }

  async function shareAttachment(attachment: MediaFile): Promise<void> {
    const file = await getLocalFile(attachment);
    if (file) {
      await fileUi.shareFile(file);
    }
  }

  return { progress, cancelDownload, openAttachment, shareAttachment };
}
