import type { AppThunk } from '../../../app/redux';
import type { DownloadRequest, LocalFile } from '../../../platform/files';
import { downloadRoomFile } from '../../base/files/fileTransfer';
import { type Attachment, toStoredFile } from '../../base/files/toStoredFile';

/** Downloads `file` unless the phone has it. Resolves with null if the download fails. */
export function loadLocalCopy(
  file: Attachment,
  options: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): AppThunk<Promise<LocalFile | null>> {
  return (dispatch, _getState, { services }) =>
    'url' in file
      ? dispatch(downloadRoomFile(file, toStoredFile(file), options)).catch(() => null)
      : services.fileStore.findFile(file);
}
