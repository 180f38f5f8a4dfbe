import type { MediaFile } from '../../../api/generated';
import { hashFileSecret } from '../../../crypto/fileCipher';
import type { StoredFile } from '../../../platform/files';
import { isEncryptedFile } from './encryptedFiles';

/** A file that waits on this phone to be uploaded. */
export type QueuedFile = StoredFile & Pick<MediaFile, 'role'>;

export type Attachment = MediaFile | QueuedFile;

/** Returns where this phone keeps its copy of `attachment`. */
export function toStoredFile(attachment: Attachment): StoredFile {
  if ('key' in attachment) {
    return attachment;
  }
  const { url, name, mime, sizeBytes } = attachment;
  // The server chooses `url`, so it alone must not select a copy that another signature covers.
  const variant = isEncryptedFile(attachment) ? hashFileSecret(attachment.secret) : undefined;
  return { key: url.slice(url.lastIndexOf('/') + 1), variant, name, mime, sizeBytes };
}
