// A document's bytes and name leave the phone only in `presentDocument`, and arrive only in `loadDocument`.
import type { StageDocument } from '../../api/generated';
import type { UploadOptions } from '../../api/HttpClient';
import type { AppThunk } from '../../app/redux';
import type { DownloadRequest, LocalFile } from '../../platform/files';

export function presentDocument(
  { roomId, file, pageCount }: { roomId: string; file: LocalFile; pageCount: number },
  options: UploadOptions,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { http, realtime }) => {
    const { url } = await http.uploadFile(file, options);
    await realtime.request({ type: 'doc.open', roomId, fileUrl: url, pageCount });
  };
}

/** Stores the document under its id. The screens show the returned file and its name. */
export function loadDocument(
  { id, file: { url, name, mime, sizeBytes } }: StageDocument,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<LocalFile | null>> {
  return async (_dispatch, _getState, { http, services: { fileStore } }) => {
    const storedFile = { key: id, name, mime, sizeBytes };
    await fileStore.downloadFile({ ...http.getFileSource(url), ...options }, storedFile);
    return fileStore.findFile(storedFile);
  };
}
