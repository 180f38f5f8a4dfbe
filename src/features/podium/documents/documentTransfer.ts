import type { EncryptedContent, StageDocument } from '../../../api/generated';
import type { UploadOptions } from '../../../api/HttpClient';
import type { AppThunk } from '../../../app/redux';
import type { DownloadRequest, LocalFile } from '../../../platform/files';
import { sendEncrypted } from '../../base/encryption/sendingThunks';
import { isEncryptedFile, toFileDescriptor } from '../../base/files/encryptedFiles';
import { downloadRoomFile, uploadPickedFile } from '../../base/files/fileTransfer';
import { toStoredFile } from '../../base/files/toStoredFile';

// A document's bytes and name leave the phone only in `presentDocument`, and arrive only in `loadDocument`.

export function presentDocument(
  { roomId, file, pageCount }: { roomId: string; file: LocalFile; pageCount: number },
  options: UploadOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    const upload = await dispatch(uploadPickedFile(roomId, file, options));
    const sendRequest = (encryptedContent?: EncryptedContent) =>
      realtime.request({
        type: 'doc.open',
        roomId,
        fileUrl: upload.url,
        pageCount,
        ...encryptedContent,
      });
    await (isEncryptedFile(upload)
      ? dispatch(
          sendEncrypted(
            roomId,
            { kind: 'document', content: toFileDescriptor(upload) },
            sendRequest,
          ),
        )
      : sendRequest());
  };
}

/** Stores the document under its id. The screens show the returned file and its name. */
export function loadDocument(
  { id, file }: StageDocument,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<LocalFile | null>> {
  return downloadRoomFile(file, { ...toStoredFile(file), key: id }, options);
}
